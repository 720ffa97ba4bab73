import { isEqual, maxBy, mean, meanBy, range, sumBy } from 'es-toolkit';

import { regeneratePolitics } from '@generation/settlement/regeneratePolitics';
import { getCellIndex, getCellWidthKm, getDistanceKm, getLonLat } from '@model/geometry';
import { isPlanetId } from '@model/ids';
import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { getCountyOwnerIds } from '@model/ownership';
import { containsLonLat, getAdjacentFrames } from '@model/regionFrame';
import { BIOME } from '@model/terrain';
import { getRiverCourse } from '@model/water';

import {
  findAntimeridianFrame,
  generateTestPlanet,
  generateTestRegion,
} from '../../../test/fixtures/generateTestPlanet';

// One file holds both groups of tests, so that the planet is generated once.
const planet = generateTestPlanet();

/** A stream that starts on an edge with more cubic metres per second than this has crossed it. */
const MAX_SOURCE_DISCHARGE = 200;

const listColumn = ({ width, height }, column) => range(column, width * height, width);
const listRow = ({ width }, row) => range(row * width, (row + 1) * width);
const isLand = (map, index) => map.terrain.layers.elevation[index] > 0;
const getOwnerId = (map, level, index) =>
  getCountyOwnerIds(map.politics, level)[map.terrain.layers.countyId[index]];
const listIdentities = (entities) => entities.map(({ id, name }) => ({ id, name }));
const listInherited = (entities) => entities.filter(({ id }) => isPlanetId(id));

describe('a planet', () => {
  const { grid, terrain, politics } = planet;
  const listBelt = (minLat, maxLat) =>
    range(0, grid.height, 4)
      .filter((row) => {
        const lat = Math.abs(getLonLat(grid, grid.bounds, [0, row + 0.5])[1]);
        return lat >= minLat && lat <= maxLat;
      })
      .flatMap((row) => listRow(grid, row));
  const getBiomeShare = (indices, biome) =>
    meanBy(indices, (index) => Number(terrain.layers.biome[index] === biome));

  test('keeps every invariant', () => {
    expect(findInvariantViolations(planet)).toEqual([]);
  });

  test('has land on 25 to 40% of its surface', () => {
    const getArea = (index) => getCellWidthKm(grid, index / grid.width);
    const samples = range(0, grid.width * grid.height, 61);
    const landShare =
      sumBy(
        samples.filter((index) => isLand(planet, index)),
        getArea,
      ) / sumBy(samples, getArea);
    expect(landShare).toBeGreaterThan(0.25);
    expect(landShare).toBeLessThan(0.4);
  });

  test.each(Object.keys(terrain.layers))('has no seam in %s at the antimeridian', (layerName) => {
    const layer = terrain.layers[layerName];
    const getDifference = (first, second) =>
      layer instanceof Float32Array ? Math.abs(first - second) : Number(first !== second);
    const measureStep = (column) =>
      meanBy(listColumn(grid, 0), (start) =>
        getDifference(layer[start + column], layer[start + ((column + 1) % grid.width)]),
      );
    const nearbySteps = [...range(0, 8), ...range(grid.width - 9, grid.width - 1)].map(measureStep);
    expect(measureStep(grid.width - 1)).toBeLessThan(1.5 * Math.max(...nearbySteps));
  });

  test.each([0, grid.height - 1])('has nearly one elevation around the pole in row %d', (row) => {
    const elevations = listRow(grid, row).map((index) => terrain.layers.elevation[index]);
    expect(Math.max(...elevations) - Math.min(...elevations)).toBeLessThan(30);
  });

  test.each([
    ['tropicalForest', 0, 8],
    ['desert', 22, 30],
  ])('has %s on over a quarter of the land at latitudes %d to %d', (biomeName, minLat, maxLat) => {
    const land = listBelt(minLat, maxLat).filter((index) => isLand(planet, index));
    expect(getBiomeShare(land, BIOME[biomeName])).toBeGreaterThan(0.25);
  });

  test('has ice caps', () => {
    expect(getBiomeShare(listBelt(84, 90), BIOME.ice)).toBeGreaterThan(0.99);
  });

  test('has a river that reaches the sea over 2,000 km from its source', () => {
    const courses = terrain.rivers
      .map((river) => getRiverCourse(planet, river))
      .filter((course) => course.length > 0);
    const seaCourses = courses.filter(
      (course) => !isLand(planet, getCellIndex(grid, ...course.at(-1))),
    );
    expect(
      Math.max(...seaCourses.map((course) => getDistanceKm(grid, course[0], course.at(-1)))),
    ).toBeGreaterThan(2000);
  });

  test('gives everything that regions inherit an id in the planet range', () => {
    const { rivers, lakes, features, deposits } = terrain;
    const entities = [
      rivers,
      lakes,
      features,
      deposits,
      politics.countries,
      politics.provinces,
      politics.settlements,
    ].flat();
    expect(listInherited(entities)).toHaveLength(entities.length);
  });
});

describe('a region', () => {
  const frame = findAntimeridianFrame();
  const region = generateTestRegion(frame);
  const { grid } = region;
  const isInFrame = ({ x, y }) =>
    containsLonLat(frame, getLonLat(planet.grid, planet.grid.bounds, [x, y]));
  const getPlanetIndex = (index) => {
    const [lon, lat] = getLonLat(grid, frame, [
      (index % grid.width) + 0.5,
      Math.floor(index / grid.width) + 0.5,
    ]);
    const cellsPerDegree = planet.grid.width / 360;
    return getCellIndex(planet.grid, (lon + 180) * cellsPerDegree, (90 - lat) * cellsPerDegree);
  };
  const samples = range(0, grid.width * grid.height, 97);

  test('keeps every invariant', () => {
    expect(findInvariantViolations(region)).toEqual([]);
  });

  test('has its land where the planet has', () => {
    expect(
      meanBy(samples, (index) =>
        Number(isLand(region, index) === isLand(planet, getPlanetIndex(index))),
      ),
    ).toBeGreaterThan(0.97);
  });

  test('has its provinces where the planet has', () => {
    const isSameProvince = (index) =>
      getOwnerId(region, 'province', index) ===
      getOwnerId(planet, 'province', getPlanetIndex(index));
    expect(
      mean(
        samples
          .filter((index) => isLand(region, index))
          .map(isSameProvince)
          .map(Number),
      ),
    ).toBeGreaterThan(0.95);
  });

  test("has the planet's cities under their ids and names", () => {
    const expected = listIdentities(planet.politics.settlements.filter(isInFrame));
    expect(expected).not.toHaveLength(0);
    expect(listIdentities(region.politics.settlements)).toEqual(expect.arrayContaining(expected));
  });

  test("has the planet's deposits", () => {
    const expectedIds = planet.terrain.deposits.filter(isInFrame).map(({ id }) => id);
    expect(listInherited(region.terrain.deposits).map(({ id }) => id)).toEqual(expectedIds);
  });

  test("has the planet's largest river in the frame under its id and name", () => {
    const countPointsInFrame = (river) =>
      getRiverCourse(planet, river).filter(([x, y]) => isInFrame({ x, y })).length;
    const { id, name } = maxBy(planet.terrain.rivers, countPointsInFrame);
    expect(listIdentities(region.terrain.rivers)).toContainEqual({ id, name });
  });

  test('has many more rivers than it inherits', () => {
    expect(region.terrain.rivers.length).toBeGreaterThan(
      5 * listInherited(region.terrain.rivers).length,
    );
  });

  test('keeps its countries through Re-place', () => {
    const { countries } = regeneratePolitics(region, SILENT_CONTEXT);
    expect(listIdentities(countries)).toEqual(listIdentities(region.politics.countries));
  });

  test('is refused near a pole, with the cause', () => {
    expect(() => generateTestRegion({ lon0: 0, lat0: 70, lon1: 60, lat1: 85 })).toThrow(
      'too near a pole',
    );
  });

  describe.each([
    {
      side: 'east',
      position: 'across the antimeridian',
      overrides: { seed: 7, massifStrength: 100, inlandRanges: 10 },
      ownEdge: listColumn(grid, grid.width - 1),
      otherEdge: listColumn(grid, 0),
    },
    {
      side: 'south',
      position: 'to the south',
      overrides: { seed: 8, massifStrength: 0, inlandRanges: 0 },
      ownEdge: listRow(grid, grid.height - 1),
      otherEdge: listRow(grid, 0),
    },
  ])(
    'and its neighbour $position, made with other parameters,',
    ({ side, overrides, ownEdge, otherEdge }) => {
      const neighbor = generateTestRegion(getAdjacentFrames(frame)[side], overrides);
      const positions = range(ownEdge.length);
      const landPositions = positions.filter((position) => isLand(region, ownEdge[position]));
      const measureAgreement = (edgePositions, getValue, isSame = isEqual) =>
        meanBy(edgePositions, (position) =>
          Number(
            isSame(getValue(region, ownEdge[position]), getValue(neighbor, otherEdge[position])),
          ),
        );

      test('share an edge that crosses land', () => {
        expect(landPositions.length).toBeGreaterThan(200);
      });

      test('both keep every invariant', () => {
        expect(findInvariantViolations(neighbor)).toEqual([]);
      });

      test('agree on land and sea in every cell pair', () => {
        expect(measureAgreement(positions, isLand)).toBe(1);
      });

      test.each(['country', 'province'])('agree on the %s in every pair of land cells', (level) => {
        expect(measureAgreement(landPositions, (map, index) => getOwnerId(map, level, index))).toBe(
          1,
        );
      });

      test('agree on elevation within 10 m in over 99% of cell pairs', () => {
        const isClose = (first, second) => Math.abs(first - second) < 10;
        expect(
          measureAgreement(positions, (map, index) => map.terrain.layers.elevation[index], isClose),
        ).toBeGreaterThan(0.99);
      });

      // A river that runs along the edge changes sides several times.
      test('continue each river within 2 cells of where it reached the edge', () => {
        const listEdgePositions = (map, edge, pointIndex) =>
          map.terrain.rivers
            .filter(
              ({ pointDischarges }) => pointIndex < 0 || pointDischarges[0] > MAX_SOURCE_DISCHARGE,
            )
            .map(({ points }) => edge.indexOf(getCellIndex(grid, ...points.at(pointIndex))))
            .filter((position) => position >= 0);
        const [entries, exits] = [0, -1].map((pointIndex) => [
          ...listEdgePositions(region, ownEdge, pointIndex),
          ...listEdgePositions(neighbor, otherEdge, pointIndex),
        ]);
        const gaps = entries.map((entry) =>
          Math.min(...exits.map((exit) => Math.abs(exit - entry))),
        );
        expect(gaps).not.toHaveLength(0);
        expect(Math.max(...gaps)).toBeLessThanOrEqual(2);
      });
    },
  );
});
