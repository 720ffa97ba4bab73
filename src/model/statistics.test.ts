import { createTinyMap } from '../../test/fakes/tinyMap';
import { createBlockMap } from '../../test/fixtures/blockMap';
import { getMapStatistics, getRoadCountryIds, getUnitStatistics } from './statistics';

/** Country A surrounds country B and has an island. */
const map = createBlockMap([
  'Aa1* Aa1  Aa1 ... Aa1**_',
  'Aa1  Ba1* Aa1 ... ...',
  'Aa1  Aa1  Aa1 ... ...',
]);

test('a unit’s figures cover its own counties', () => {
  expect(getUnitStatistics(map, 'country', 0)).toMatchObject({
    areaKm2: 9 * 32 * 32,
    population: 1500,
    mainEconomy: 'farming',
  });
});

test('flooded settlements are left out of the population', () => {
  expect(getUnitStatistics({ ...map, seaLevel: 100 }, 'country', 0).population).toBe(500);
});

test('only deposits that a settlement works count as mined', () => {
  const tinyMap = createTinyMap();
  tinyMap.terrain.deposits = [
    { id: 0, kind: 'iron', x: 12, y: 12, richness: 1 },
    { id: 7, kind: 'gem', x: 14, y: 12, richness: 1 },
  ];
  tinyMap.politics.settlements.forEach((settlement) => (settlement.depositIds = [0]));
  expect(getMapStatistics(tinyMap).minedKinds).toEqual(['iron']);
});

test('a road’s countries are listed once each, in the order that it enters them', () => {
  const points = [
    [24, 24],
    [40, 24],
    [24, 26],
  ];
  expect(getRoadCountryIds(map, { points })).toEqual([1, 0]);
});
