const SOURCE_DIRECTORY = './apps/mobile/src';

/** Each layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'store',
  'sync',
  'downloads',
  'api',
  'database',
  'services',
];

const DEVICE_LIBRARIES = [
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  'expo-clipboard',
  'expo-crypto',
  'expo-speech-recognition',
  'react-native-audio-api',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-keychain',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-video',
];

const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const BROWSER_GLOBALS = ['caches', 'document', 'localStorage', 'location', 'navigator', 'window'];

const OS_DEPENDENT_APIS = [
  { property: 'toLocaleDateString' },
  { property: 'toLocaleString' },
  { property: 'toLocaleTimeString' },
  { object: 'Intl', property: 'DateTimeFormat' },
];

const lucideRootImports = ['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': this entry adds 2.4 MB to the bundle.",
}));

const deviceLibraryImports = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/services/native may import a device library. Use its service interface.',
};

/** Limits the imports of `target` from src/ to `allowedPaths`. */
function createImportZone(target, allowedPaths) {
  return {
    target: `${SOURCE_DIRECTORY}/${target}`,
    from: SOURCE_DIRECTORY,
    except: [target, ...allowedPaths],
    message: `src/${target} may import only: ${allowedPaths.join(', ')}.`,
  };
}

const importZones = [
  ...LAYERS.map((layer, index) => {
    const rendersViews = index < LAYERS.indexOf('store');
    const viewPaths = rendersViews ? ['components', 'theme'] : [];
    const lowerLayers = LAYERS.slice(index + 1);
    return createImportZone(layer, [...lowerLayers, ...viewPaths, 'domain', 'i18n', 'routes.ts']);
  }),
  createImportZone('components', ['domain', 'theme', 'i18n', 'routes.ts']),
  createImportZone('theme', ['domain']),
  createImportZone('i18n', ['domain']),
  createImportZone('routes.ts', ['domain']),
  createImportZone('domain', ['api/schema.gen.ts']),
  {
    target: [SOURCE_DIRECTORY, './apps/mobile/index.js'],
    from: ['./apps/mobile/dev', './apps/mobile/test', './apps/mobile/e2e'],
    message: 'Release code must not import development or test code.',
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', '@typescript-eslint'],
  env: { es2022: true },
  ignorePatterns: [
    '*.gen.ts',
    'apps/mobile/android/',
    'apps/mobile/build/',
    'apps/mobile/dev/dist/',
    'apps/mobile/ios/',
    'apps/mobile/test-results/',
    'content/out/',
  ],
  reportUnusedDisableDirectives: true,
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    curly: 'off',
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    '@typescript-eslint/no-restricted-imports': ['error', { paths: lucideRootImports }],
  },
  overrides: [
    {
      files: ['*.js', '*.cjs', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest' },
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/eslint-recommended'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['apps/mobile/test/**'], env: { jest: true } },
    {
      files: ['apps/mobile/src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'crypto', message: 'Hermes has no crypto. Use the services.' },
          { name: 'Buffer', message: 'Hermes has no Buffer.' },
          ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Phones lack this browser API.' })),
          { name: '__DEV__', message: 'Hand stand-ins in from an entry in dev/.' },
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
          ...OS_DEPENDENT_APIS.map((api) => ({
            ...api,
            message: 'The result depends on the operating system. Use the formatters in src/i18n.',
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'src/ targets phones only. Hand browser stand-ins in from dev/.',
          },
        ],
      },
    },
    {
      files: ['apps/mobile/src/**'],
      excludedFiles: ['apps/mobile/src/services/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: lucideRootImports, patterns: [deviceLibraryImports] },
        ],
      },
    },
  ],
};
