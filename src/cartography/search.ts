import { deburr } from 'es-toolkit';

import { getEntities, type NamedEntityKind } from '@model/entities';
import { memoizeByIdentity } from '@model/memoize';
import type { EntityRef, WorldMap } from '@model/worldMap';

type Searchable = { id: number; name?: string; note?: string };

/** Among matches of the same quality, earlier kinds come first. */
const SEARCHED_KINDS: NamedEntityKind[] = [
  'country',
  'landmark',
  'sea',
  'range',
  'settlement',
  'river',
  'lake',
  'province',
  'commandery',
];

/** Letters such as ø and æ, which have no decomposition. */
const UNDECOMPOSED_LETTERS = /[\u00df-\u017f]/g;
const IGNORED_CHARACTERS = /[\u0300-\u036f '’.\-\u30fb]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

/** Removes what a search ignores: case, accents, width, kana script, spaces and apostrophes. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNDECOMPOSED_LETTERS, deburr)
    .replace(IGNORED_CHARACTERS, '')
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA));
}

/** Folded as one string, because each Unicode call is slow on Hermes. No name has a line break. */
const getFoldedNames = memoizeByIdentity((entities: Searchable[]) =>
  foldText(entities.map((entity) => entity.name ?? '').join('\n')).split('\n'),
);

/** Whole names first, then names that begin with the query, names that hold it, and notes. */
export function searchMap(map: WorldMap, query: string, maxResultCount: number): EntityRef[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return [];

  const matches: Record<'whole' | 'prefix' | 'infix' | 'note', EntityRef[]> = {
    whole: [],
    prefix: [],
    infix: [],
    note: [],
  };
  const getQuality = (foldedName: string, note?: string): keyof typeof matches | undefined => {
    const matchIndex = foldedName.indexOf(foldedQuery);
    if (matchIndex === 0) return foldedName === foldedQuery ? 'whole' : 'prefix';
    if (matchIndex > 0) return 'infix';
    return note !== undefined && foldText(note).includes(foldedQuery) ? 'note' : undefined;
  };
  for (const kind of SEARCHED_KINDS) {
    const entities: Searchable[] = getEntities(map, kind);
    const foldedNames = getFoldedNames(entities);
    entities.forEach(({ id, note }, index) => {
      const quality = getQuality(foldedNames[index], note);
      if (quality) matches[quality].push({ kind, id });
    });
  }
  return Object.values(matches).flat().slice(0, maxResultCount);
}
