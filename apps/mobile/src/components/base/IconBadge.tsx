import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../theme';
import { Icon, type IconComponent } from './Icon';

interface IconBadgeProps {
  icon?: IconComponent;
  color?: 'primary' | 'success' | 'error';
  size?: number;
  /** Separates the badge from a picture under it. */
  hasOutline?: boolean;
  className?: string;
}

/** A filled circle with an icon, by default a check mark. */
export function IconBadge({
  icon = Check,
  color = 'primary',
  size = 28,
  hasOutline = false,
  className = '',
}: IconBadgeProps): ReactElement {
  const colors = useThemeColors();
  const outlineClassName = hasOutline ? 'border-2 border-screenBackground' : '';
  return (
    <View
      className={`items-center justify-center rounded-full ${outlineClassName} ${className}`}
      style={{ width: size, height: size, backgroundColor: colors[color] }}
    >
      <Icon
        icon={icon}
        color={color === 'primary' ? 'onPrimary' : 'onStatus'}
        size={Math.round(size * 0.6)}
        strokeWidth={3}
      />
    </View>
  );
}
