import { createBlockMap } from '../../test/fixtures/blockMap';
import { findInvariantViolations } from './invariants';
import { findStructuralDefects } from './structuralDefects';

const createMap = () => createBlockMap(['Aa1* Ba1* Ba1_ ...']);

function addRiver({ terrain }, xs) {
  terrain.rivers.push({ id: 0, points: xs.map((x) => [x, 8]), pointDischarges: xs, discharge: 1 });
}

function addVillage({ politics: { settlements } }, changes) {
  settlements.push({
    ...settlements[0],
    id: 9,
    name: 'Thorp',
    kind: 'village',
    isFillVillage: true,
    x: 1,
    ...changes,
  });
}

test('a sound map has no violations', () => {
  const map = createMap();
  addRiver(map, [24, 40, 56]);
  addVillage(map, {});
  expect(findInvariantViolations(map)).toEqual([]);
});

test.each([
  [
    'elevation has a value that is not finite',
    ({ terrain }) => (terrain.layers.elevation[0] = NaN),
  ],
  ['a cell has no valid county', ({ terrain }) => (terrain.layers.countyId[0] = -1)],
  ['an arc has an unknown county', ({ topology }) => (topology.arcLeftCountyIds[0] = 3)],
  ['county 2 has an unknown commandery', ({ politics }) => (politics.counties[2].commanderyId = 5)],
  ['province 1 has an unknown seat', ({ politics }) => (politics.provinces[1].seatCountyId = 9)],
  [
    'submerged province 7 has an unknown county',
    ({ politics }) => (politics.submerged = { provinces: [{ id: 7, countyIds: [9] }] }),
  ],
  ['settlement 0 has a duplicate id', (map) => addVillage(map, { id: 0 })],
])('structural defect: %s', (expected, damageMap) => {
  const map = createMap();
  damageMap(map);
  expect(findStructuralDefects(map)).toEqual([expected]);
});

test.each([
  ['country 1 has a duplicate name', ({ politics }) => (politics.countries[1].name = 'a')],
  [
    'country 0 has its capital outside it',
    ({ politics }) => (politics.countries[0].capitalSettlementId = 1),
  ],
  ['country 0 is empty', ({ politics }) => (politics.provinces[0].countryId = 1)],
  ['settlement 0, 1 is not on dry land', ({ politics }) => (politics.placementSeaLevel = 300)],
  [
    'settlement 0 is too small for a city',
    ({ politics }) => (politics.settlements[0].kind = 'city'),
  ],
  ['village 9 has a population outside the limits', (map) => addVillage(map, { population: 901 })],
  ['village 9 is too near another settlement', (map) => addVillage(map, { x: 6 })],
  [
    'road 0 leaves dry land',
    ({ politics }) =>
      politics.roads.push({
        id: 0,
        fromId: 0,
        toId: 1,
        points: [
          [8, 8],
          [56, 8],
        ],
      }),
  ],
  ['river 0 climbs', (map) => addRiver(map, [40, 24, 56])],
  ['river 0 ends on dry land', (map) => addRiver(map, [24, 40])],
])('violation: %s', (expected, damageMap) => {
  const map = createMap();
  damageMap(map);
  expect(findInvariantViolations(map)).toContain(expected);
});
