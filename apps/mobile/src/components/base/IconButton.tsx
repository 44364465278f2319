import type { ReactElement } from 'react';
import { useStageScale, type ColorToken } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';

const APPEARANCES = {
  plain: { className: 'rounded-full', color: 'foreground' },
  neutral: { className: 'rounded-full bg-fillMuted', color: 'foreground' },
  tonal: { className: 'rounded-full bg-primaryContainer', color: 'onPrimaryContainer' },
  inverse: { className: 'rounded-full bg-inverseBackground', color: 'inverseForeground' },
  /** Has the height and corners of an ActionButton, to stand beside one. */
  square: { className: 'rounded-control bg-fillMuted', color: 'foreground' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof APPEARANCES;
  /** The width and height. It is never below the touch size of the stage. */
  size?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  variant = 'plain',
  size = 0,
  className = '',
  ...touchProps
}: IconButtonProps): ReactElement {
  const { buttonHeight, minTouchSize, iconSize } = useStageScale();
  const sideLength = Math.max(size, variant === 'square' ? buttonHeight : minTouchSize);
  const appearance = APPEARANCES[variant];
  return (
    <TouchTarget
      {...touchProps}
      className={`items-center justify-center ${appearance.className} ${className}`}
      style={{ width: sideLength, height: sideLength }}
    >
      <Icon
        icon={icon}
        color={touchProps.isDisabled ? 'outline' : appearance.color}
        size={Math.max(iconSize, Math.round(sideLength * 0.42))}
      />
    </TouchTarget>
  );
}
