import type { ViewProps } from 'react-native';

export function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction || 0, 0), 1);
}

export function getProgressBarProps(accessibilityLabel: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampFraction(fraction) * 100),
  };
}
