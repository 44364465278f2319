import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { IconBadge } from '../base/IconBadge';

interface OptionMarkProps extends Omit<ComponentProps<typeof IconBadge>, 'icon' | 'color'> {
  state: 'selected' | 'correct' | 'incorrect';
}

export function OptionMark({ state, ...badgeProps }: OptionMarkProps): ReactElement {
  if (state === 'incorrect') return <IconBadge {...badgeProps} icon={X} color="error" />;
  return <IconBadge {...badgeProps} color={state === 'correct' ? 'success' : 'primary'} />;
}
