import { dependencies } from '../../package.json';
import { LIBRARIES_BY_LICENSE } from '../../src/screens/settings/libraries';

test('the credits list every dependency of the app', () => {
  const creditedNames = Object.values(LIBRARIES_BY_LICENSE).flat();

  expect(creditedNames.sort()).toEqual(Object.keys(dependencies).sort());
});
