import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from './ScreenLayout';

interface ActionFooterProps {
  /** Sets the children side by side. Give the main button `className="flex-1"`. */
  isRow?: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

const MIN_BOTTOM_PADDING = 12;

/** Holds the main action above the bottom inset. */
export function ActionFooter({
  isRow = false,
  hasDivider = false,
  children,
}: ActionFooterProps): ReactElement {
  const paddingBottom = Math.max(useBottomInset(), MIN_BOTTOM_PADDING);
  const directionClassName = isRow ? 'flex-row' : '';
  const dividerClassName = hasDivider ? 'border-t border-divider' : '';
  return (
    <View
      className={`gap-grid px-gutter pt-3 ${directionClassName} ${dividerClassName}`}
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
