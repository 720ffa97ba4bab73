import { range } from 'es-toolkit';

import { getEntities, NAMED_ENTITY_KINDS } from '@model/entities';
import { findNameProblem } from '@model/names';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { suggestName } from './suggestName';

const map = generateTestMap();
const [{ x, y }] = map.politics.settlements;

test.each(NAMED_ENTITY_KINDS)('suggestions for a %s are valid and unused', (kind) => {
  const usedNames = getEntities(map, kind).flatMap(({ name }) => name ?? []);
  for (const attemptIndex of range(30)) {
    expect(
      findNameProblem(suggestName(map, { kind, x, y }, attemptIndex), usedNames),
    ).toBeUndefined();
  }
});

test.each(NAMED_ENTITY_KINDS)('a %s gets a suggestion at sea and off the map too', (kind) => {
  const stepCells = 64;
  for (const siteY of range(-stepCells, map.grid.height + 2 * stepCells, stepCells)) {
    for (const siteX of range(-stepCells, map.grid.width + 2 * stepCells, stepCells)) {
      expect(
        findNameProblem(suggestName(map, { kind, x: siteX, y: siteY }, 0), []),
      ).toBeUndefined();
    }
  }
});

test('ten attempts give ten different names', () => {
  const names = range(10).map((attemptIndex) =>
    suggestName(map, { kind: 'country', x, y }, attemptIndex),
  );
  expect(new Set(names).size).toBe(10);
});

test("a suggestion is in the map's name language", () => {
  expect(suggestName({ ...map, nameLanguage: 'ko' }, { kind: 'river', x, y }, 0)).toMatch(
    /^[가-힣]+강$/,
  );
});

test("a landmark's suggestion fits its kind", () => {
  expect(suggestName(map, { kind: 'landmark', landmarkKind: 'tower', x, y }, 0)).toMatch(
    /Tower|Spire|Watch|Beacon/,
  );
});
