import { getLocalizedField, i18n } from '../../../src/i18n';
import { en } from '../../../src/i18n/locales/en';
import { hi } from '../../../src/i18n/locales/hi';

/** Replaces each string of `translations` with the sorted list of its placeholders. */
function extractPlaceholders(translations) {
  if (typeof translations === 'string') return [...new Set(translations.match(/{{.+?}}/g))].sort();
  return Object.fromEntries(
    Object.entries(translations)
      // English may spell out a count of 1, but the Hindi singular also covers 0.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('every Hindi string has the placeholders of its English string', () => {
  expect(extractPlaceholders(hi)).toEqual(extractPlaceholders(en));
});

test('a count of 0 takes the singular in Hindi', () => {
  expect(i18n.t('common.offline.unsent', { lng: 'hi', count: 0 })).toBe('0 बदलाव भेजना बाकी है।');
});

test('a count of 0 takes the plural in English', () => {
  expect(i18n.t('common.points', { lng: 'en', count: 0 })).toBe('0 points');
});

test('an interpolated name stays literal text', () => {
  const name = "D'Souza <b> $t(common.back)";

  expect(i18n.t('common.switchProfile', { lng: 'en', name })).toBe(`${name}, switch profile`);
});

test.each([
  ['hi', 'सत्य'],
  ['en', 'Truth'],
])('getLocalizedField in %s returns %s', (language, expected) => {
  expect(getLocalizedField({ nameHi: 'सत्य', nameEn: 'Truth' }, 'name', language)).toBe(expected);
});
