import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../base/ActionButton';
import { StyledText } from '../base/StyledText';
import { Illustration, type IllustrationName } from '../images/Illustration';

const MAX_ILLUSTRATION_SIZE = 220;
const ILLUSTRATION_HEIGHT_RATIO = 0.26;

interface StatusViewProps {
  illustration: IllustrationName;
  title: string;
  description?: string;
  action?: ActionButtonProps;
  children?: ReactNode;
}

/** An empty, offline or error state, centred in the free space of a scrolling parent. */
export function StatusView({
  illustration,
  title,
  description,
  action,
  children,
}: StatusViewProps): ReactElement {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_ILLUSTRATION_SIZE, Math.round(height * ILLUSTRATION_HEIGHT_RATIO));
  return (
    <View className="grow items-center justify-center gap-1 py-5">
      <Illustration name={illustration} size={size} className="mb-2" />
      <StyledText role="heading" aria-level={2} variant="headlineSmall" className="text-center">
        {title}
      </StyledText>
      {!!description && (
        <StyledText color="foregroundMuted" className="max-w-[310px] text-center">
          {description}
        </StyledText>
      )}
      {action && <ActionButton {...action} className="mt-4 min-w-[172px] max-w-full" />}
      {children}
    </View>
  );
}
