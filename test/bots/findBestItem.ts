/** Returns the first item with the highest score. */
export function findBestItem<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
