import { getCellIndex, getCellWidthKm, getDistanceKm, PLANET_BOUNDS } from './geometry';

const flatGrid = { width: 100, height: 50, kmPerCell: 2 };
const planetGrid = { width: 360, height: 180, kmPerCell: 111.19, bounds: PLANET_BOUNDS };

test('a position on the far edge belongs to the last cell', () => {
  expect(getCellIndex(flatGrid, 100, 50)).toBe(4999);
});

test('a flat distance is the cell distance times kmPerCell', () => {
  expect(getDistanceKm(flatGrid, [1, 1], [4, 5])).toBe(10);
});

test('a planet distance takes the short way across the antimeridian', () => {
  expect(getDistanceKm(planetGrid, [359.5, 90], [0.5, 90])).toBeCloseTo(111.19, 1);
});

test('a planet cell at 60 degrees is half as wide as one at the equator', () => {
  expect(getCellWidthKm(planetGrid, 30) / getCellWidthKm(planetGrid, 90)).toBeCloseTo(0.5);
});
