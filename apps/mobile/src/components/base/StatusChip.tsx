import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { StyledText } from './StyledText';

const APPEARANCES = {
  neutral: { className: 'bg-fillMuted', color: 'foregroundMuted' },
  primary: { className: 'bg-primaryContainer', color: 'onPrimaryContainer' },
  reward: { className: 'bg-rewardContainer', color: 'rewardForeground' },
  success: { className: 'bg-successContainer', color: 'success' },
  error: { className: 'bg-errorContainer', color: 'error' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface StatusChipProps {
  label: string;
  tone?: keyof typeof APPEARANCES;
  icon?: IconComponent;
  className?: string;
}

export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  className = '',
}: StatusChipProps): ReactElement {
  const appearance = APPEARANCES[tone];
  return (
    <View
      className={`min-h-7 shrink flex-row items-center gap-1 rounded-panel px-2.5 py-0.5 ${appearance.className} ${className}`}
    >
      {icon && <Icon icon={icon} color={appearance.color} size={16} />}
      <StyledText variant="labelSmall" color={appearance.color} className="shrink">
        {label}
      </StyledText>
    </View>
  );
}
