import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShadows, useStageScale, useThemeColors, type ColorToken } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { StyledText } from './StyledText';
import { TouchTarget } from './TouchTarget';

const APPEARANCES = {
  solid: { className: 'bg-primary active:bg-primaryPressed', color: 'onPrimary' },
  neutral: { className: 'bg-fillMuted', color: 'foreground' },
  bordered: { className: 'border border-divider bg-containerBackground', color: 'foreground' },
  destructive: { className: 'bg-error', color: 'onStatus' },
  reward: { className: 'bg-reward', color: 'onReward' },
  plain: { className: '', color: 'foregroundMuted' },
  plainDestructive: { className: '', color: 'error' },
  disabled: { className: 'bg-fillMuted', color: 'foregroundMuted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  isCompact?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'solid',
  isCompact = false,
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ActionButtonProps): ReactElement {
  const { buttonHeight, minTouchSize, iconSize } = useStageScale();
  const colors = useThemeColors();
  const shadows = useShadows();
  const { className: variantClassName, color } = APPEARANCES[isDisabled ? 'disabled' : variant];
  const labelIconSize = iconSize - (isCompact ? 4 : 2);

  return (
    <TouchTarget
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-1.5 ${variantClassName} ${className}`}
      style={[
        { minHeight: isCompact ? minTouchSize : buttonHeight },
        variant === 'solid' && !isDisabled && shadows.action,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={labelIconSize} />}
      <StyledText
        variant={isCompact ? 'actionLabelCompact' : 'actionLabel'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </StyledText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={labelIconSize} />}
    </TouchTarget>
  );
}
