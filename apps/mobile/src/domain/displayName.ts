export const MAX_DISPLAY_NAME_LENGTH = 20;

const MAX_BYTE_COUNT = 240;
const MARKS_AND_JOINERS = /\p{M}|\u200c|\u200d/gu;
const CONTROL_CHARACTER = /\p{Cc}/u;

export type DisplayNameError = 'empty' | 'tooLong' | 'invalidCharacter';

export function normalizeDisplayName(input: string): string {
  return input.trim().normalize('NFC');
}

/** Combining marks and joiners are not counted, so that Devanagari names are not penalized. */
export function countNameCharacters(name: string): number {
  return [...name.replace(MARKS_AND_JOINERS, '')].length;
}

export function findDisplayNameError(
  input: string,
  maxLength: number = MAX_DISPLAY_NAME_LENGTH,
): DisplayNameError | null {
  const name = normalizeDisplayName(input);
  const characterCount = countNameCharacters(name);
  if (characterCount === 0) return 'empty';
  if (CONTROL_CHARACTER.test(name)) return 'invalidCharacter';
  if (characterCount > maxLength || new TextEncoder().encode(name).length > MAX_BYTE_COUNT) {
    return 'tooLong';
  }
  return null;
}
