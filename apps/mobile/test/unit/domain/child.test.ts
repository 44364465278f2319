import { findDisplayNameError, normalizeDisplayName } from '../../../src/domain/displayName';
import { getStage } from '../../../src/domain/stage';

test.each([
  ['shishu', [1, 2, 3]],
  ['bal', [4, 5, 6]],
  ['kishor', [7, 8, 9]],
  ['tarun', [10, 11, 12]],
])('the stage %s has the classes %p', (stage, classNumbers) => {
  expect(classNumbers.map(getStage)).toEqual([stage, stage, stage]);
});

test.each(['श्रुति', 'लक्ष्मीप्रिया त्रिवेदी', 'a'.repeat(20)])('%s is valid and unchanged', (name) => {
  expect(findDisplayNameError(name)).toBeNull();
  expect(normalizeDisplayName(name)).toBe(name);
});

test.each([
  ['a single space', ' ', 'empty'],
  ['only a vowel sign', 'ि', 'empty'],
  ['21 letters', 'a'.repeat(21), 'tooLong'],
  ['more than 240 bytes of marks', 'क' + 'ं'.repeat(80), 'tooLong'],
  ['a line break', 'Asha\nRao', 'invalidCharacter'],
])('a name with %s is refused', (_, name, expectedError) => {
  expect(findDisplayNameError(name)).toBe(expectedError);
});

test('a name is trimmed', () => {
  expect(normalizeDisplayName(' Asha\r\n')).toBe('Asha');
});

test('a name is composed to NFC', () => {
  expect(normalizeDisplayName('Zoe\u0308')).toBe('Zoë');
});
