/** Fills a Map and not the object of `groupBy`, whose numeric keys are slow on Hermes. */
export function groupByNumber<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
