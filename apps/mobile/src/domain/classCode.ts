export const CLASS_CODE_LENGTH = 6;

const CODE_IN_SENTENCE = /\b[A-Z0-9]{6}\b/g;

/** Ignores case and white space, and finds the code in a pasted invitation. */
export function normalizeClassCode(text: string): string {
  const compactText = text.replace(/\s/g, '').toUpperCase();
  return text.match(CODE_IN_SENTENCE)?.at(-1) ?? compactText.slice(0, CLASS_CODE_LENGTH);
}
