import { applyPlayerView } from '@model/playerView';
import type { WorldMap } from '@model/worldMap';

import { searchMap } from './search';

function createMap(settlementNames: string[], landmarks: object[] = []): WorldMap {
  const settlements = settlementNames.map((name, id) => ({ id, name, depositIds: [] }));
  return {
    politics: { countries: [], provinces: [], commanderies: [], settlements },
    terrain: { rivers: [{ id: 0 }], lakes: [], features: [], deposits: [] },
    landmarks,
  } as unknown as WorldMap;
}

function findIds(map: WorldMap, query: string, maxResultCount = 10): number[] {
  return searchMap(map, query, maxResultCount).map(({ id }) => id);
}

test.each([
  ['case', 'Ashford', 'ASHF'],
  ['accents in the name', 'Névérön', 'neveron'],
  ['accents in the query', 'Neveron', 'névé'],
  ['letters with a stroke', 'Bjørnstad', 'bjorn'],
  ['hyphens and spaces', 'Pont-sur-Mer', 'pont sur'],
  ['a curly apostrophe', "King's Rest", 'King’s'],
  ['surrounding spaces', 'Ashford', ' ash '],
  ['full-width letters', 'Ashford', 'ａｓｈ'],
  ['the kana script', 'ミヤコ', 'みや'],
  ['a Hangul syllable that is still being typed', '한내', '하'],
])('a search ignores %s', (_description, name, query) => {
  expect(findIds(createMap(['Other', name]), query)).toEqual([1]);
});

test('a whole name ranks before a prefix, and a prefix before an inner match', () => {
  expect(findIds(createMap(['Oxford', 'Fordham', 'Ford']), 'ford')).toEqual([2, 1, 0]);
});

test('the limit keeps the best matches', () => {
  expect(findIds(createMap(['Oxford', 'Fordham', 'Ford']), 'ford', 1)).toEqual([2]);
});

test.each(['', '  ', '-'])('the query "%s" finds nothing', (query) => {
  expect(findIds(createMap(['Pont-sur-Mer']), query)).toEqual([]);
});

const lair = { id: 5, name: 'Black Cave', note: 'The dragon sleeps here' };

test('a note is searched', () => {
  expect(searchMap(createMap([], [lair]), 'dragon', 10)).toEqual([{ kind: 'landmark', id: 5 }]);
});

test('player view gives away no note', () => {
  expect(findIds(applyPlayerView(createMap([], [lair])), 'dragon')).toEqual([]);
});
