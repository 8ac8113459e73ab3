/** Edits of the colors and constants inside a system, which have a name and no id. */

/** Replaces the item named `originalName` in place, or appends `item` if there is none. */
export function putNamedItem<Item extends { name: string }>(
  items: readonly Item[],
  item: Item,
  originalName = item.name,
): Item[] {
  return items.some(({ name }) => name === originalName)
    ? items.map((candidate) => (candidate.name === originalName ? item : candidate))
    : [...items, item];
}

export function removeNamedItem<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item[] {
  return items.filter((item) => item.name !== name);
}
