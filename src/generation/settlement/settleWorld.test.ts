import { countBy, meanBy, median, partition, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { generateWorld } from '@generation/pipeline';
import { getUnitBorders } from '@model/adjacency';
import { getCellIndex } from '@model/geometry';
import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { GRID_SIZES, MAX_SEED } from '@model/limits';
import { getCountyOwnerIds, getUnit } from '@model/ownership';
import { getArcPoints } from '@model/polygons';
import { DEFAULT_PARAMS } from '@model/project';
import { getUnitStatistics } from '@model/statistics';
import { BIOME } from '@model/terrain';

import { createSiteSurveyor } from './sites/surveySite';

function generateMap(overrides, nameLanguage = 'en') {
  const params = { ...DEFAULT_PARAMS, size: 'small', ...overrides };
  return generateWorld({ mode: 'random', params, nameLanguage }, SILENT_CONTEXT).map;
}

test.each([
  [0, 0],
  [0, 10],
  [100, 0],
  [100, 10],
])('maps are valid at massif strength %i with %i inland ranges', (massifStrength, inlandRanges) => {
  const property = fc.property(fc.nat(MAX_SEED), fc.nat(359), (seed, windDirDeg) => {
    const map = generateMap({ seed, windDirDeg, massifStrength, inlandRanges });
    expect(findInvariantViolations(map)).toEqual([]);
  });
  fc.assert(property, { seed: massifStrength + inlandRanges, numRuns: 2, endOnFailure: true });
});

test.each([
  ['2% land', (x, y) => Math.hypot(x - 200, y - 150) < 36],
  ['98% land that touches every edge', (x, y) => Math.hypot(x - 200, y - 150) >= 36],
  ['only islets of nine cells', (x, y) => x % 20 < 3 && y % 20 < 3],
  ['only strips one cell wide', (_x, y) => y % 40 === 0],
])('an outline with %s gives a valid map', (_description, isLand) => {
  const { width, height } = GRID_SIZES.small;
  const cells = new Uint8Array(width * height).map((_, index) =>
    isLand(index % width, Math.floor(index / width)),
  );
  const request = {
    mode: 'outline',
    mask: { width, height, cells },
    params: { ...DEFAULT_PARAMS, seed: 1 },
    nameLanguage: 'en',
  };
  expect(findInvariantViolations(generateWorld(request, SILENT_CONTEXT).map)).toEqual([]);
});

test('the name language changes nothing but names', () => {
  const serializeWithoutNames = (nameLanguage) =>
    JSON.stringify(generateMap({ seed: 7 }, nameLanguage).politics, (key, value) =>
      key === 'name' ? undefined : value,
    );
  expect(serializeWithoutNames('ko')).toBe(serializeWithoutNames('en'));
});

describe('a medium map', () => {
  const map = generateMap({ seed: 42, size: 'medium' });
  const { grid, politics, terrain, topology } = map;
  const cities = politics.settlements.filter(({ kind }) => kind === 'city');
  const towns = politics.settlements.filter(({ kind }) => kind === 'town');
  const getElevation = ([x, y]) => terrain.layers.elevation[getCellIndex(grid, x, y)];

  test.each([
    ['countries', 6, 14],
    ['counties', 800, 1500],
  ])('has a number of %s from %i to %i', (listName, min, max) => {
    expect(politics[listName].length).toBeGreaterThanOrEqual(min);
    expect(politics[listName].length).toBeLessThanOrEqual(max);
  });

  test('has no county of fewer than 50 cells', () => {
    expect(Math.min(...topology.countyAreasKm2) / grid.kmPerCell ** 2).toBeGreaterThanOrEqual(50);
  });

  test('has a largest country at least three times the size of its smallest', () => {
    const areas = politics.countries.map(({ id }) => getUnitStatistics(map, 'country', id).areaKm2);
    expect(Math.max(...areas) / Math.min(...areas)).toBeGreaterThan(3);
  });

  test('has its national borders on higher ground than its other borders', () => {
    const countryIds = getCountyOwnerIds(politics, 'country');
    const { arcLeftCountyIds, arcRightCountyIds } = topology;
    const [nationalArcs, innerArcs] = partition(
      [...arcRightCountyIds.keys()].filter((arc) => arcRightCountyIds[arc] >= 0),
      (arc) => countryIds[arcLeftCountyIds[arc]] !== countryIds[arcRightCountyIds[arc]],
    );
    const getMeanElevation = (arcs) =>
      meanBy(
        arcs.flatMap((arc) => getArcPoints(topology, arc)),
        getElevation,
      );
    expect(getMeanElevation(nationalArcs)).toBeGreaterThan(1.3 * getMeanElevation(innerArcs));
  });

  test('gives neighbouring countries different naming cultures', () => {
    for (const { id, cultureId } of politics.countries) {
      const neighborIds = [...getUnitBorders(map, 'country', id).keys()];
      expect(
        neighborIds.map((neighborId) => getUnit(politics, 'country', neighborId).cultureId),
      ).not.toContain(cultureId);
    }
  });

  test('has four of five cities on a river or shore', () => {
    const sites = cities.map(createSiteSurveyor(map));
    expect(meanBy(sites, ({ hasRiver, hasShore }) => Number(hasRiver || hasShore))).toBeGreaterThan(
      0.8,
    );
  });

  test('has under a tenth of its cities in deserts and above 2,000 m', () => {
    const isHostile = ({ x, y }) =>
      getElevation([x, y]) > 2000 ||
      terrain.layers.biome[getCellIndex(grid, x, y)] === BIOME.desert;
    expect(cities.filter(isHostile).length).toBeLessThan(cities.length / 10);
  });

  test('links most deposits to a settlement', () => {
    const linkedIds = new Set(politics.settlements.flatMap(({ depositIds }) => depositIds));
    expect(linkedIds.size).toBeGreaterThan(terrain.deposits.length / 2);
  });

  test('has larger towns where there is ore', () => {
    const [withOre, withoutOre] = partition(towns, ({ depositIds }) => depositIds.length > 0).map(
      (group) => median(group.map(({ population }) => population)),
    );
    expect(withOre).toBeGreaterThan(1.2 * withoutOre);
  });

  test('has towns of all four economies', () => {
    expect(Object.keys(countBy(towns, ({ economy }) => economy)).sort()).toEqual([
      'farming',
      'fishing',
      'mining',
      'trade',
    ]);
  });

  test('has villages before Fill villages', () => {
    expect(sumBy(politics.settlements, ({ kind }) => Number(kind === 'village'))).toBeGreaterThan(
      50,
    );
  });

  test('names its largest river and not its smallest', () => {
    expect([terrain.rivers[0], terrain.rivers.at(-1)].map(({ name }) => name)).toEqual([
      expect.stringContaining('River'),
      undefined,
    ]);
  });
});
