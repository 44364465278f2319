/** Returns the items whose name starts with one of `prefixes`, or all items if there is none. */
export function selectByPrefix<Item extends { name: string }>(
  items: Item[],
  prefixes: string[],
): Item[] {
  if (prefixes.length === 0) return items;
  const selected = items.filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
  if (selected.length === 0) throw new Error(`no name starts with: ${prefixes.join(', ')}`);
  return selected;
}
