import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useThemeScheme } from '../../theme';

const HasFooterContext = createContext(false);

/** The bottom safe-area inset, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isAboveTabBar ? 0 : bottom;
}

/** The `contentContainerStyle` of a list that fills a ScreenLayout. */
export function useContentContainerStyle(): ViewStyle {
  const bottomInset = useBottomInset();
  const hasFooter = useContext(HasFooterContext);
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 16 + (hasFooter ? 0 : bottomInset),
  };
}

interface ScreenLayoutProps {
  header?: ReactNode;
  /** An ActionFooter, which stays above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen behind the content, status bar included. */
  backdrop?: ReactNode;
  /** Neither padded nor scrolled: use ScrollContent or a list. */
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  backdrop,
  children,
}: ScreenLayoutProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isDark = useThemeScheme() === 'dark';
  return (
    <View className="flex-1 bg-screenBackground">
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {backdrop}
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {header}
        <HasFooterContext value={Boolean(footer)}>
          <View className="flex-1">{children}</View>
        </HasFooterContext>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
