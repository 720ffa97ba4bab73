import type { Politics } from '@model/politics';

type IndexedItem<Item> = [index: number, item: Item];

/** What turns a list back into its earlier value. The indices are those of the earlier list. */
interface ListPatch<Item> {
  /** The items after this many were appended. */
  keptCount: number;
  removed: IndexedItem<Item>[];
  replaced: IndexedItem<Item>[];
}

type ListName = 'counties' | 'commanderies' | 'provinces' | 'countries' | 'settlements';

/**
 * The items that one operation changed. A long session keeps these instead of each `Politics`,
 * which would hold on to all of its lists and their memoized queries.
 */
export type UndoRecord = { [Name in ListName]?: ListPatch<Politics[Name][number]> };

function createPatch<Item extends { id: number }>(
  before: Item[],
  after: Item[],
): ListPatch<Item> | undefined {
  if (before === after) return undefined;
  const patch: ListPatch<Item> = { keptCount: 0, removed: [], replaced: [] };
  before.forEach((item, index) => {
    const successor = after[patch.keptCount];
    if (successor?.id !== item.id) {
      patch.removed.push([index, item]);
      return;
    }
    if (successor !== item) patch.replaced.push([index, item]);
    patch.keptCount++;
  });
  return patch;
}

function applyPatch<Item>(list: Item[], patch: ListPatch<Item> | undefined): Item[] {
  if (!patch) return list;
  const restored = list.slice(0, patch.keptCount);
  for (const [index, item] of patch.removed) restored.splice(index, 0, item);
  for (const [index, item] of patch.replaced) restored[index] = item;
  return restored;
}

export function createUndoRecord(before: Politics, after: Politics): UndoRecord {
  return {
    counties: createPatch(before.counties, after.counties),
    commanderies: createPatch(before.commanderies, after.commanderies),
    provinces: createPatch(before.provinces, after.provinces),
    countries: createPatch(before.countries, after.countries),
    settlements: createPatch(before.settlements, after.settlements),
  };
}

export function applyUndoRecord(politics: Politics, record: UndoRecord): Politics {
  return {
    ...politics,
    counties: applyPatch(politics.counties, record.counties),
    commanderies: applyPatch(politics.commanderies, record.commanderies),
    provinces: applyPatch(politics.provinces, record.provinces),
    countries: applyPatch(politics.countries, record.countries),
    settlements: applyPatch(politics.settlements, record.settlements),
  };
}
