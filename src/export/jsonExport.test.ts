import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sumBy } from 'es-toolkit';

import { movePlace } from '@editing/places/placement';
import { getSignedArea } from '@grid/polyline';
import { getCountyOwnerIds } from '@model/ownership';

import { createTinyMap } from '../../test/fakes/tinyMap';
import { exportTestMap } from '../../test/fixtures/exportTestMap';
import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { JSON_SECTIONS } from './formats';

function readExport(map, sections = JSON_SECTIONS) {
  return JSON.parse(exportTestMap(map, { format: 'json', sections }).content);
}

test('the header describes the map', () => {
  expect(readExport(createTinyMap(), [])).toEqual({
    formatVersion: 1,
    map: {
      name: 'Tiny Isle',
      mode: 'random',
      seed: 1,
      gridWidth: 32,
      gridHeight: 24,
      seaLevel: 0,
      kmPerCell: 2,
    },
  });
});

test('only the checked sections are written', () => {
  expect(Object.keys(readExport(createTinyMap(), ['roads', 'cities']))).toEqual([
    'formatVersion',
    'map',
    'cities',
    'roads',
  ]);
});

test('a nation lists its hierarchy down to the counties', () => {
  expect(readExport(createTinyMap()).nations[1]).toMatchObject({
    name: 'Eastmark',
    population: 3000,
    provinces: [{ name: 'Eastvale', commanderies: [{ name: 'Eastfold', countyIds: [1] }] }],
  });
});

test("a nation's polygons contain its own cities only", () => {
  const { nations, cities } = readExport(createTinyMap());
  const territory = { type: 'MultiPolygon', coordinates: nations[0].polygons };
  expect(cities.map(({ x, y }) => booleanPointInPolygon([x, y], territory))).toEqual([true, false]);
});

test("the area of each nation's polygons is within 3% of its cell count", () => {
  const map = generateTestMap();
  const { elevation, countyId } = map.terrain.layers;
  const ownerIds = getCountyOwnerIds(map.politics, 'country');
  const relativeErrors = readExport(map, ['nations']).nations.map(({ id, polygons }) => {
    const cells = elevation.filter(
      (height, index) => height > 0 && ownerIds[countyId[index]] === id,
    );
    return Math.abs(sumBy(polygons.flat(), getSignedArea) / cells.length - 1);
  });
  expect(Math.max(...relativeErrors)).toBeLessThan(0.03);
});

test('a city under the current sea level is flagged', () => {
  const { cities } = readExport({ ...createTinyMap(), seaLevel: 500 });
  expect(cities.map(({ isFlooded }) => isFlooded)).toEqual([false, true]);
});

test('a road ends exactly at its city', () => {
  const map = movePlace(createTinyMap(), { kind: 'settlement', id: 0 }, [12.3456, 12.5]);
  const { roads, cities } = readExport(map);
  expect(roads[0].points).toContainEqual([cities[0].x, cities[0].y]);
});

test.each(['"Ærø" \\ </script>', '새벽\u2028🏰'])('the name %j reads back unchanged', (name) => {
  const map = createTinyMap();
  map.politics.settlements[0].name = name;
  expect(readExport(map).cities[0].name).toBe(name);
});
