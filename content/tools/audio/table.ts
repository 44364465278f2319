/** Parses white-space separated `key:value` pairs. */
export const parseTable = (text: string): Record<string, string> =>
  Object.fromEntries(
    text
      .trim()
      .split(/\s+/)
      .map((entry) => entry.split(':')),
  );
