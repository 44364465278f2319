import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createTiming, durationsMs, ThemeProvider, useThemeScheme } from '../../theme';
import { FadeInView } from '../base/FadeInView';
import { IconButton } from '../base/IconButton';
import { StyledText } from '../base/StyledText';

const ENTRANCE_OFFSET = 240;
const DRAG_START_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 96;
const MIN_TOP_GAP = 24;
const MIN_BOTTOM_PADDING = 16;

/** True hides every sheet below it, because iOS presents no second modal beside an open one. */
export const SheetsHiddenContext = createContext(false);

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back action. */
  onClose(): void;
  /** A picture before the title. */
  leading?: ReactNode;
  hasCloseButton?: boolean;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  leading,
  hasCloseButton = true,
  footer,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  const dragY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragY.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => dragY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      dragY.set(withTiming(0, createTiming(durationsMs.sheet)));
      if (translationY > DRAG_CLOSE_DISTANCE) onClose();
    });

  return (
    <Animated.View style={[styles.shrink, dragStyle]}>
      <View
        className="shrink rounded-t-sheet bg-containerBackground"
        style={{ paddingBottom }}
        onAccessibilityEscape={onClose}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} className="gap-3 px-gutter pb-2 pt-2.5">
            <View className="h-[5px] w-10 self-center rounded-full bg-divider" />
            <View className="min-h-12 flex-row items-center gap-3.5">
              {leading}
              <StyledText
                role="heading"
                variant="headlineSmall"
                maxFontSizeMultiplier={1.5}
                className="flex-1"
              >
                {title}
              </StyledText>
              {hasCloseButton && (
                <IconButton
                  icon={X}
                  variant="neutral"
                  accessibilityLabel={t('common.close')}
                  onPress={onClose}
                />
              )}
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          className="grow-0"
          contentContainerClassName="px-gutter"
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-grid px-gutter pt-4">{footer}</View>}
      </View>
    </Animated.View>
  );
}

/**
 * It closes without an animation, so that another sheet can open at once: iOS does not present
 * a modal while the previous one is still on screen.
 */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactElement | null {
  const scheme = useThemeScheme();
  const insets = useSafeAreaInsets();
  const areSheetsHidden = useContext(SheetsHiddenContext);
  if (!isVisible || areSheetsHidden) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      {/* A modal has its own root view, outside the app's gesture root and theme view. */}
      <GestureHandlerRootView>
        <ThemeProvider scheme={scheme}>
          <FadeInView durationMs={durationsMs.sheet} style={StyleSheet.absoluteFill}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={panelProps.onClose}
              className="flex-1 bg-modalBackdrop"
            />
          </FadeInView>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.container, { paddingTop: insets.top + MIN_TOP_GAP }]}
          >
            <FadeInView
              durationMs={durationsMs.sheet}
              offsetY={ENTRANCE_OFFSET}
              style={styles.shrink}
            >
              <SheetPanel {...panelProps} />
            </FadeInView>
          </KeyboardAvoidingView>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  shrink: { flexShrink: 1 },
});
