import { check } from '@placemarkio/check-geojson';
import { booleanClockwise } from '@turf/boolean-clockwise';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { exportTestMap } from '../../test/fixtures/exportTestMap';
import { generateTestMap } from '../../test/fixtures/generateTestMap';

describe.each([
  ['a continent', undefined],
  ['a region across the antimeridian', { lon0: 170, lat0: 10, lon1: 190, lat1: 25 }],
])('the GeoJSON of %s', (_description, bounds) => {
  let text, getLayer;

  beforeAll(() => {
    const map = generateTestMap();
    text = exportTestMap({ ...map, grid: { ...map.grid, bounds } }, { format: 'geoJson' }).content;
    const { features } = JSON.parse(text);
    getLayer = (layer) => features.filter(({ properties }) => properties.layer === layer);
  });

  test('passes an independent validator', () => {
    expect(check(text).type).toBe('FeatureCollection');
  });

  test('has counterclockwise exteriors and clockwise holes', () => {
    const polygons = getLayer('nations').flatMap(({ geometry }) => geometry.coordinates);
    const miswoundRings = polygons.flatMap((rings) =>
      rings.filter((ring, index) => booleanClockwise(ring) === (index === 0)),
    );
    expect(miswoundRings).toEqual([]);
  });

  test('has no line or ring that crosses the antimeridian', () => {
    const lines = ['nations', 'roads', 'rivers'].flatMap(getLayer).flatMap(
      ({ geometry: { type, coordinates } }) =>
        ({
          LineString: [coordinates],
          MultiLineString: coordinates,
          MultiPolygon: coordinates.flat(),
        })[type],
    );
    const crossingLines = lines.filter((line) =>
      line.some(([lon]) => Math.abs(lon) > 180 || Math.abs(lon - line[0][0]) > 180),
    );
    expect(crossingLines).toEqual([]);
  });

  test('puts each capital inside its nation', () => {
    const cities = getLayer('cities');
    const nationsWithoutCapital = getLayer('nations').filter((nation) => {
      const capital = cities.find(
        ({ properties }) => properties.id === nation.properties.capitalSettlementId,
      );
      return !booleanPointInPolygon(capital, nation);
    });
    expect(nationsWithoutCapital.map(({ properties }) => properties.name)).toEqual([]);
  });
});
