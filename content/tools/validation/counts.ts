import type { Issue } from '../issues';

/** Returns an issue unless `actual` is from `min` to `max`. */
export function checkCount(
  location: Omit<Issue, 'message'>,
  noun: string,
  actual: number,
  min: number,
  max = min,
): Issue[] {
  if (actual >= min && actual <= max) return [];
  const expected = min === max ? min : `${min} to ${max}`;
  return [{ ...location, message: `expected ${expected} ${noun}, got ${actual}` }];
}

/** Returns an issue for each entry whose value an earlier entry has. */
export const checkUnique = (entries: (Omit<Issue, 'message'> & { value: unknown })[]): Issue[] =>
  entries
    .filter(({ value }, index) => entries.findIndex((entry) => entry.value === value) < index)
    .map(({ value, ...location }) => ({ ...location, message: `"${value}" is a duplicate` }));
