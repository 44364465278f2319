import { computePhoneticKeys } from '../../../src/domain/phoneticKey';
import { scoreRecitation } from '../../../src/domain/speechScore';

const VERSE = 'vidyā dadāti vinayaṃ vinayād yāti pātratām';

describe('computePhoneticKeys', () => {
  test.each([
    ['kṛṣṇa', 'krishna'],
    ['jñāna', 'gyaana'],
    ['śāntiḥ', 'शांति'],
    ['īśvara', 'Eeshwara'],
    ['lakṣmī', 'laxmi'],
    ['phala', 'फ़ल'],
    ['satyaṃ', 'सत्यम्'],
  ])('%s and %s have one key', (iast, spelling) => {
    expect(computePhoneticKeys(spelling)).toEqual(computePhoneticKeys(iast));
  });

  test('different words have different keys', () => {
    expect(new Set(computePhoneticKeys('dharma karma varma')).size).toBe(3);
  });

  test('daṇḍas, digits and punctuation have no key', () => {
    expect(computePhoneticKeys('। ॥ १२ ॥ 3, !')).toEqual([]);
  });
});

describe('scoreRecitation', () => {
  test.each([
    ['Devanagari', 'विद्या ददाति विनयं विनयाद् याति पात्रताम् ।'],
    ['casual Roman', 'Vidya dadaati vinayam, vinayaad yaati paatrataam.'],
    ['mixed scripts', 'विद्या dadati विनयम vinayad याति patratam'],
    ['Hindi spellings', 'विद्या ददाती विनयम विनयाद याती पात्रताम'],
    ['joined words', 'विद्याददाति विनयं विनयाद्याति पात्रताम्'],
    ['split words', 'vidya da dati vinayam vinayad yati patra tam'],
    ['extra words', 'achha vidya dadati umm vinayam vinayad yati patratam ho gaya'],
  ])('%s scores 100', (_description, transcript) => {
    expect(scoreRecitation(VERSE, transcript).score).toBe(100);
  });

  test('an omitted word is not matched, and the score is rounded', () => {
    expect(scoreRecitation(VERSE, 'vidya vinayam vinayad yati patratam')).toEqual({
      score: 83,
      matchedWordIndexes: [0, 2, 3, 4, 5],
    });
  });

  test('a repeated word counts once', () => {
    expect(scoreRecitation(VERSE, 'patratam patratam').matchedWordIndexes).toEqual([5]);
  });

  test.each(['', ' । ', 'मुझे आज स्कूल नहीं जाना है', 'twinkle twinkle little star'])(
    '"%s" scores 0',
    (transcript) => {
      expect(scoreRecitation(VERSE, transcript).score).toBe(0);
    },
  );

  test('an empty verse scores 0', () => {
    expect(scoreRecitation('', 'vidya')).toEqual({ score: 0, matchedWordIndexes: [] });
  });
});
