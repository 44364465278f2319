import type { Card, Stage } from '../domain/types';

const lightColors = {
  screenBackground: '#FFFFFF',
  containerBackground: '#FFFFFF',
  fillMuted: '#F2F5F5',
  verseBackground: '#FAF6EE',
  divider: '#E0E6E6',
  foreground: '#172326',
  foregroundMuted: '#526164',
  outline: '#7C8A8C',
  primary: '#0B7A75',
  primaryPressed: '#085F5B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF3F0',
  onPrimaryContainer: '#075C58',
  reward: '#F4A62A',
  onReward: '#172326',
  rewardContainer: '#FFF3DB',
  rewardForeground: '#8A5200',
  success: '#2A7526',
  successContainer: '#E6F5DF',
  error: '#BC3326',
  errorContainer: '#FDECE8',
  onStatus: '#FFFFFF',
  inverseBackground: '#172326',
  inverseForeground: '#FFFFFF',
  revealBackground: '#0A1F24',
  modalBackdrop: '#08141694',
};

export type ColorScheme = 'light' | 'dark';
export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  screenBackground: '#111819',
  containerBackground: '#1A2325',
  fillMuted: '#232E30',
  verseBackground: '#1F2829',
  divider: '#313E40',
  foreground: '#EFF4F4',
  foregroundMuted: '#A9B7B8',
  outline: '#7F8F91',
  primary: '#4CC9BE',
  primaryPressed: '#7ADBD2',
  onPrimary: '#06282A',
  primaryContainer: '#123B3A',
  onPrimaryContainer: '#9FE7DF',
  reward: '#F4A62A',
  onReward: '#172326',
  rewardContainer: '#382B12',
  rewardForeground: '#FFC966',
  success: '#86D478',
  successContainer: '#1C331B',
  error: '#FF9485',
  errorContainer: '#40201C',
  onStatus: '#111819',
  inverseBackground: '#EFF4F4',
  inverseForeground: '#172326',
  revealBackground: '#0A1F24',
  modalBackdrop: '#08141694',
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

export interface TopicColors {
  tint: string;
  /** For rings and marks. Its contrast on `tint` is too low for text. */
  accent: string;
}

/** Indexed by topic id minus 1. */
export const topicColorsByScheme: Record<ColorScheme, readonly TopicColors[]> = {
  light: [
    { tint: '#E2F3F0', accent: '#0B7A75' },
    { tint: '#FDE9ED', accent: '#C93F62' },
    { tint: '#FBEAE0', accent: '#B9502B' },
    { tint: '#E1F2F8', accent: '#2482A3' },
    { tint: '#FFF0D9', accent: '#C55A0A' },
    { tint: '#E7EAF8', accent: '#2B3A7A' },
    { tint: '#E8F4E0', accent: '#447F33' },
    { tint: '#EEECFC', accent: '#5666BE' },
  ],
  dark: [
    { tint: '#16302F', accent: '#4CC9BE' },
    { tint: '#332228', accent: '#F08BA2' },
    { tint: '#32251F', accent: '#E8906B' },
    { tint: '#182C34', accent: '#7CC4D6' },
    { tint: '#33291A', accent: '#F79A45' },
    { tint: '#1F253B', accent: '#9AA8EE' },
    { tint: '#1E2E1D', accent: '#8CC678' },
    { tint: '#27273C', accent: '#A9B3F2' },
  ],
};

interface CardFrameColors {
  gradient: string[];
  paper: string;
  ornament: string;
}

/** A card looks the same in both schemes. */
export const cardFrameColors: Record<Card['rarity'], CardFrameColors> = {
  common: { gradient: ['#E8B48A', '#B5683A', '#DDA173'], paper: '#FFF6EC', ornament: '#9A4F24' },
  rare: { gradient: ['#9FC4F5', '#3559B5', '#7FA8EC'], paper: '#F1F6FF', ornament: '#3559B5' },
  epic: { gradient: ['#FFE9A3', '#DB8E12', '#FFD668'], paper: '#FFF8E4', ornament: '#A96500' },
};

export const confettiColors = ['#F4A62A', '#E4607F', '#5B9BE0', '#5FAE55'] as const;

export type Shadows = Record<'panel' | 'action' | 'overlay', { boxShadow?: string }>;

export const shadowsByScheme: Record<ColorScheme, Shadows> = {
  light: {
    panel: { boxShadow: '0 6px 20px rgba(12, 40, 44, 0.09)' },
    action: { boxShadow: '0 4px 12px rgba(11, 122, 117, 0.24)' },
    overlay: { boxShadow: '0 12px 32px rgba(12, 40, 44, 0.22)' },
  },
  dark: { panel: {}, action: {}, overlay: {} },
};

/** One family per weight: Android falls back to the system font if `fontWeight` is set. */
export const fontFamilies = {
  regular: 'Mukta-Regular',
  semiBold: 'Mukta-SemiBold',
  bold: 'Mukta-Bold',
  extraBold: 'Mukta-ExtraBold',
  sanskrit: 'TiroDevaHindi-Regular',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  paddingTop?: number;
}

/** A `lineHeight` below 1.5 times `fontSize` clips Devanagari vowel signs. */
function createTypeStyle(fontFamily: string, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily, fontSize, lineHeight };
}

/** The Sanskrit font has a low ascent, so its first line needs padding. */
function createSanskritStyle(fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily: fontFamilies.sanskrit, fontSize, lineHeight, paddingTop: 4 };
}

const { regular, semiBold, bold, extraBold } = fontFamilies;

const defaultTypeScale = {
  numericLarge: createTypeStyle(extraBold, 44, 66),
  headlineLarge: createTypeStyle(extraBold, 30, 46),
  headlineSmall: createTypeStyle(bold, 24, 36),
  titleMedium: createTypeStyle(bold, 20, 30),
  storyText: createTypeStyle(regular, 20, 33),
  verseText: createSanskritStyle(28, 48),
  verseSmall: createSanskritStyle(22, 38),
  bodyLarge: createTypeStyle(regular, 18, 28),
  labelLarge: createTypeStyle(semiBold, 18, 27),
  bodySmall: createTypeStyle(regular, 16, 24),
  labelMedium: createTypeStyle(semiBold, 16, 24),
  labelSmall: createTypeStyle(semiBold, 14, 21),
  actionLabel: createTypeStyle(bold, 19, 29),
  actionLabelCompact: createTypeStyle(bold, 17, 26),
};

export type TextVariant = keyof typeof defaultTypeScale;

export interface StageScale {
  typeScale: Record<TextVariant, TypeStyle>;
  minTouchSize: number;
  buttonHeight: number;
  iconSize: number;
}

const defaultScale: StageScale = {
  typeScale: defaultTypeScale,
  minTouchSize: 48,
  buttonHeight: 56,
  iconSize: 24,
};

const shishuScale: StageScale = {
  typeScale: {
    ...defaultTypeScale,
    headlineSmall: createTypeStyle(bold, 26, 39),
    titleMedium: createTypeStyle(bold, 22, 33),
    storyText: createTypeStyle(regular, 26, 42),
    verseText: createSanskritStyle(30, 52),
    verseSmall: createSanskritStyle(24, 41),
    bodyLarge: createTypeStyle(regular, 22, 33),
    labelLarge: createTypeStyle(semiBold, 22, 33),
    bodySmall: createTypeStyle(regular, 18, 27),
    labelMedium: createTypeStyle(semiBold, 18, 27),
    labelSmall: createTypeStyle(semiBold, 16, 24),
    actionLabel: createTypeStyle(bold, 22, 33),
    actionLabelCompact: createTypeStyle(bold, 19, 29),
  },
  minTouchSize: 64,
  buttonHeight: 64,
  iconSize: 28,
};

const secondaryScale: StageScale = {
  ...defaultScale,
  typeScale: {
    ...defaultTypeScale,
    storyText: createTypeStyle(regular, 19, 31),
    verseText: createSanskritStyle(26, 45),
  },
};

export const scalesByStage: Record<Stage, StageScale> = {
  shishu: shishuScale,
  bal: defaultScale,
  kishor: secondaryScale,
  tarun: secondaryScale,
};

/** The limit for text in bars and badges, which cannot wrap. Other text scales freely. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Layouts change below this width, which only the smallest phones have. */
export const NARROW_WINDOW_WIDTH = 360;

export const spacing = { gutter: 20, grid: 10, bar: 64 } as const;

export const radii = { control: 12, panel: 16, sheet: 24 } as const;

export const durationsMs = {
  press: 100,
  reducedMotion: 150,
  snackbarFade: 180,
  skeletonDelay: 200,
  feedback: 220,
  pager: 300,
  sheet: 300,
  progress: 500,
  cardFlip: 700,
  skeletonPulse: 1200,
  lampReveal: 1400,
  snackbarVisible: 3000,
} as const;

export const PRESSED_SCALE = 0.97;
