export * from './motion';
export * from './navigationTheme';
export * from './StageProvider';
export * from './ThemeProvider';
export * from './tokens';
