import type { Theme } from '@react-navigation/native';
import { useThemeScheme } from './ThemeProvider';
import { colorsByScheme, fontFamilies, type ColorScheme } from './tokens';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.screenBackground,
      card: colors.containerBackground,
      text: colors.foreground,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
    },
  };
}

const themesByScheme = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

export function useNavigationTheme(): Theme {
  return themesByScheme[useThemeScheme()];
}
