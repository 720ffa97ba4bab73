import { groupByNumber } from './grouping';

/** A copy of `items`, highest score first. Ties keep their order on every engine. */
export function rankByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  const itemsByScore = groupByNumber(items, getScore);
  // A typed array sorts natively, without calls to a comparator.
  const scores = new Float64Array(Array.from(itemsByScore.keys())).sort().reverse();
  return Array.from(scores).flatMap((score) => itemsByScore.get(score) ?? []);
}
