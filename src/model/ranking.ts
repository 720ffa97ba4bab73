/** A copy of `items`, highest score first. Ties keep their order on every engine. */
export function rankByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  const scores = items.map((item) => getScore(item));
  return scores
    .map((_, index) => index)
    .sort((first, second) => scores[second] - scores[first] || first - second)
    .map((index) => items[index]);
}
