import fc from 'fast-check';

import { getCountyPosition } from '@model/adjacency';
import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { getById } from '@model/memoize';
import { findPoliticsViolations } from '@model/politicsInvariants';

import { createTinyMap } from '../../../test/fakes/tinyMap';
import { generateTestMap } from '../../../test/fixtures/generateTestMap';
import { regeneratePolitics } from '../settlements';
import { setNote, setSecret } from './annotations';
import { addPlace, deletePlace, findSiteProblem, getNewPlaceRef, movePlace } from './placement';
import { isCapital, makeCapital, resizeSettlement } from './settlementSize';

const weston = { kind: 'settlement', id: 0 };

/** Free dry sites on the existing roads, and so on a landmass that has some. */
function listRoadsideSites(map) {
  return map.politics.roads
    .map(({ points }) => points[points.length >> 1])
    .filter((point) => !findSiteProblem(map, { kind: 'settlement' }, point));
}

function addTown() {
  const baseMap = generateTestMap();
  const [point] = listRoadsideSites(baseMap);
  return {
    map: addPlace(baseMap, { kind: 'town', name: 'Newtown', point }),
    town: getNewPlaceRef(baseMap, 'town'),
    point,
  };
}

function listRoadEnds(map, settlementId) {
  return map.politics.roads.flatMap(({ fromId, toId, points }) => [
    ...(fromId === settlementId ? [points[0]] : []),
    ...(toId === settlementId ? [points.at(-1)] : []),
  ]);
}

test.each([
  ['a settlement in the sea', { kind: 'settlement' }, [1, 1], 'inWater'],
  ['a landmark in the sea', { kind: 'landmark' }, [1, 1], undefined],
  ['a landmark beyond the grid', { kind: 'landmark' }, [32, 5], 'outsideMap'],
  ['a landmark on a city', { kind: 'landmark' }, [11.8, 12.5], 'occupied'],
  ['a city beside its own position', weston, [11.8, 12.5], undefined],
])('the site problem of %s is as expected', (_description, place, point, expectedProblem) => {
  expect(findSiteProblem(createTinyMap(), place, point)).toBe(expectedProblem);
});

test('a new town gets a road', () => {
  const { map, town, point } = addTown();
  expect(listRoadEnds(map, town.id)).toContainEqual(point);
});

test('roads follow a moved town', () => {
  const { map, town } = addTown();
  const point = listRoadsideSites(map).at(5);
  expect(new Set(listRoadEnds(movePlace(map, town, point), town.id).map(String))).toEqual(
    new Set([String(point)]),
  );
});

test('a deleted town leaves no road', () => {
  const { map, town } = addTown();
  expect(listRoadEnds(deletePlace(map, town), town.id)).toEqual([]);
});

test('a capital that moves abroad is replaced', () => {
  expect(isCapital(movePlace(createTinyMap(), weston, [19.5, 15.5]), weston.id)).toBe(false);
});

test('a blank note removes the note', () => {
  const map = setNote(setNote(createTinyMap(), weston, 'Haunted'), weston, ' \r\n');
  expect(map.politics.settlements[0].note).toBeUndefined();
});

describe('Re-place keeps', () => {
  let town, point, regenerated;

  beforeAll(() => {
    let map;
    ({ map, town, point } = addTown());
    map = makeCapital(resizeSettlement(map, town.id, { kind: 'town', population: 4321 }), town.id);
    map = setNote(map, town, 'Haunted');
    map = setNote(map, { kind: 'country', id: map.politics.countries[0].id }, 'At war');
    map = setSecret(map, { kind: 'deposit', id: map.terrain.deposits[0].id }, true);
    map = addPlace(map, { kind: 'lair', name: 'Wyrm Hole', point: [5, 5] });
    regenerated = regeneratePolitics(map, SILENT_CONTEXT);
  });

  test("the user's town with its size and note", () => {
    expect(getById(regenerated.politics.settlements, town.id)).toMatchObject({
      name: 'Newtown',
      x: point[0],
      kind: 'town',
      population: 4321,
      note: 'Haunted',
    });
  });

  test('the chosen capital', () => {
    expect(isCapital(regenerated, town.id)).toBe(true);
  });

  test("a nation's note", () => {
    expect(regenerated.politics.countries.map(({ note }) => note)).toContain('At war');
  });

  test('a secret deposit', () => {
    expect(regenerated.terrain.deposits[0].isSecret).toBe(true);
  });

  test('a landmark', () => {
    expect(regenerated.landmarks).toMatchObject([{ name: 'Wyrm Hole' }]);
  });
});

test('the invariants hold after any sequence of place edits', () => {
  const edits = {
    add: (map, _settlement, point) =>
      addPlace(map, { kind: 'city', name: `Place ${point}`, point }),
    move: (map, settlement, point) => movePlace(map, settlement, point),
    delete: (map, settlement) => deletePlace(map, settlement),
    shrink: (map, { id }) => resizeSettlement(map, id, { kind: 'village', population: 12 }),
    promote: (map, { id }) => makeCapital(map, id),
  };
  // Low indices are capitals and cities, whose edits have the most consequences.
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(edits)),
    fc.oneof(fc.nat(8), fc.nat(1000)),
    fc.nat(1000),
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 8, maxLength: 8 }), (steps) => {
      let map = generateTestMap();
      for (const [editName, settlementIndex, countyIndex] of steps) {
        const { settlements, counties } = map.politics;
        const point = getCountyPosition(map, countyIndex % counties.length);
        if (findSiteProblem(map, { kind: 'settlement' }, point)) continue;
        map = edits[editName](
          map,
          { kind: 'settlement', id: settlements[settlementIndex % settlements.length].id },
          point,
        );
        expect(findPoliticsViolations(map)).toEqual([]);
      }
      expect(findInvariantViolations(map)).toEqual([]);
    }),
    { seed: 10, numRuns: 12 },
  );
});
