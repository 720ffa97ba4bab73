import type { Politics } from '@model/politics';

/** What turns a list back into its earlier value. */
interface ListPatch<Item> {
  length: number;
  entries: [index: number, item: Item][];
}

type ListName = 'counties' | 'commanderies' | 'provinces' | 'countries' | 'settlements';

/**
 * The items that one operation replaced. A long session keeps these instead of each `Politics`,
 * which would hold on to all of its lists and their memoized queries.
 */
export type UndoRecord = { [Name in ListName]?: ListPatch<Politics[Name][number]> };

function createPatch<Item>(before: Item[], after: Item[]): ListPatch<Item> | undefined {
  if (before === after) return undefined;
  const entries: ListPatch<Item>['entries'] = [];
  before.forEach((item, index) => {
    if (item !== after[index]) entries.push([index, item]);
  });
  return { length: before.length, entries };
}

function applyPatch<Item>(list: Item[], patch: ListPatch<Item> | undefined): Item[] {
  if (!patch) return list;
  const restored = list.slice(0, patch.length);
  patch.entries.forEach(([index, item]) => {
    restored[index] = item;
  });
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
