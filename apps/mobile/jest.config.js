const ESM_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lottie-react-native',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!@formatjs)'],
};

module.exports = {
  // The first screen test of a worker compiles React Native, which is slow with a cold cache.
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    // jest-expo replaces the global fetch, so tests that call a server run in plain Node.
    {
      ...nodeProject,
      displayName: 'api',
      testMatch: ['<rootDir>/test/api/**/*.test.ts'],
      globalSetup: '<rootDir>/test/api/support/startMemoryServer.js',
      globalTeardown: '<rootDir>/test/api/support/stopMemoryServer.js',
    },
    {
      displayName: 'screens',
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
        'node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
      ],
    },
  ],
};
