import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import {
  colorsByScheme,
  shadowsByScheme,
  topicColorsByScheme,
  type ColorScheme,
  type Shadows,
  type ThemeColors,
  type TopicColors,
} from './tokens';

const variablesByScheme = {
  light: vars(colorsByScheme.light),
  dark: vars(colorsByScheme.dark),
};

const SchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  /** Overrides the system setting for this subtree. */
  scheme?: ColorScheme;
  children: ReactNode;
}

/** Fills its parent, and sets the CSS variables that the colour classes read. */
export function ThemeProvider({
  scheme: forcedScheme,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = forcedScheme ?? systemScheme;
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={variablesByScheme[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return useContext(SchemeContext);
}

/** For props that take no class, such as those of SVG shapes. */
export function useThemeColors(): ThemeColors {
  return colorsByScheme[useThemeScheme()];
}

export function useShadows(): Shadows {
  return shadowsByScheme[useThemeScheme()];
}

export function useTopicColors(topicId: number): TopicColors {
  return topicColorsByScheme[useThemeScheme()][topicId - 1];
}
