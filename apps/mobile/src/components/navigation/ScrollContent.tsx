import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { Divider } from '../base/Divider';
import { useContentContainerStyle } from './ScreenLayout';

interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  ref?: Ref<ScrollView>;
  /** Applies to the content, which is at least as high as the viewport. */
  className?: string;
  children: ReactNode;
}

/** The padded, scrolling body of a screen. A hairline appears above it once it has scrolled. */
export function ScrollContent({
  className = '',
  onScroll,
  children,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View className="flex-1">
      <ScrollView
        {...scrollProps}
        contentContainerStyle={useContentContainerStyle()}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={(event) => {
          setIsScrolled(event.nativeEvent.contentOffset.y > 0);
          onScroll?.(event);
        }}
      >
        <View className={`grow ${className}`}>{children}</View>
      </ScrollView>
      {isScrolled && <Divider className="absolute inset-x-0 top-0" />}
    </View>
  );
}
