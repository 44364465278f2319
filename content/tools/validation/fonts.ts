import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import type { Issue } from '../issues';
import { APP_ASSET_DIRECTORY } from '../paths';

const VERSE_FIELD = /^verse\.(devanagari|wordMeanings\[\d+\]\.word)$/;
/** Provenance, which the app does not show. */
const HIDDEN_FIELD = /^verse\.(edition|variantNote)$/;

const openFont = (name: string): Font =>
  create(readFileSync(join(APP_ASSET_DIRECTORY, 'fonts', name))) as Font;

const textFont = openFont('Mukta-Regular.ttf');
const verseFont = openFont('TiroDevaHindi-Regular.ttf');

/** Returns every string in `value` with its field path. */
function listStrings(value: unknown, field: string): { field: string; text: string }[] {
  if (typeof value === 'string') return [{ field, text: value }];
  if (Array.isArray(value)) {
    return value.flatMap((item, index) => listStrings(item, `${field}[${index}]`));
  }
  return Object.entries(value ?? {}).flatMap(([key, item]) =>
    listStrings(item, field ? `${field}.${key}` : key),
  );
}

function checkGlyphs(text: string, font: Font): string[] {
  return [...new Set(text.replaceAll('\n', ''))].flatMap((character) => {
    const codePoint = character.codePointAt(0)!;
    if (font.hasGlyphForCodePoint(codePoint)) return [];
    const hex = codePoint.toString(16).toUpperCase().padStart(4, '0');
    return `${font.familyName} has no glyph for "${character}" (U+${hex})`;
  });
}

/** Checks that the app's fonts can draw every string of `data`, and that Hindi is Devanagari. */
export function checkScripts(data: unknown, file: string): Issue[] {
  return listStrings(data, '').flatMap(({ field, text }) => {
    if (HIDDEN_FIELD.test(field)) return [];
    const messages = checkGlyphs(text, VERSE_FIELD.test(field) ? verseFont : textFont);
    if (field.endsWith('.hi') && /[a-z]/i.test(text) && !/\p{Script=Devanagari}/u.test(text)) {
      messages.push('must be written in Devanagari');
    }
    return messages.map((message) => ({ file, field, message }));
  });
}
