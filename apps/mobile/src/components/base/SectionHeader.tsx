import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyledText } from './StyledText';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end, such as "16 of 40 lessons". */
  detail?: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeader({
  title,
  detail,
  trailing,
  className = '',
}: SectionHeaderProps): ReactElement {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 pb-2 pt-3 ${className}`}
    >
      <StyledText role="heading" aria-level={2} variant="titleMedium" className="shrink">
        {title}
      </StyledText>
      {!!detail && (
        <StyledText variant="bodySmall" color="foregroundMuted" className="shrink">
          {detail}
        </StyledText>
      )}
      {trailing}
    </View>
  );
}
