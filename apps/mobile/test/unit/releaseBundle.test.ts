import { findForbiddenSources } from '../../scripts/release/bundle';

test.each([
  '/apps/mobile/dev/phone.tsx',
  '/apps/mobile/test/fakes/clock.ts',
  '/apps/mobile/src/components/Panel.web.tsx',
  '/node_modules/sql.js/dist/sql-wasm.js',
  '/node_modules/react-native-web/dist/index.js',
])('%s may not ship', (sourcePath) => {
  expect(findForbiddenSources([sourcePath])).toEqual([sourcePath]);
});

test('app code and native libraries may ship', () => {
  const sourcePaths = [
    '/apps/mobile/src/services/device.ts',
    '/node_modules/react-native/index.js',
  ];

  expect(findForbiddenSources(sourcePaths)).toEqual([]);
});
