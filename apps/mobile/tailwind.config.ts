import type { Config } from 'tailwindcss';
import { colorsByScheme, radii, spacing } from './src/theme/tokens';

function toPixelValues(tokens: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));
}

// ThemeProvider sets these variables, so each class follows the colour scheme of its subtree.
const colors = Object.fromEntries(
  Object.keys(colorsByScheme.light).map((token) => [token, `var(--${token})`]),
);

const config: Config = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { spacing: toPixelValues(spacing), borderRadius: toPixelValues(radii) },
  },
};

export default config;
