import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useShadows } from '../../theme';

interface PanelProps {
  className?: string;
  children: ReactNode;
}

/** The raised panel, of which a screen has at most one. It clips a picture to its corners. */
export function Panel({ className = '', children }: PanelProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-panel border border-divider bg-containerBackground ${className}`}
      style={useShadows().panel}
    >
      {children}
    </View>
  );
}
