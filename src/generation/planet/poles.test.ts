import { filterPolarRows } from './poles';
import { createPlanetGrid } from './sphere/sphereGrid';

const grid = createPlanetGrid(64);

/** Land in the western hemisphere and sea in the eastern one, meeting at both poles. */
function filterHemispheres(row) {
  const field = Float32Array.from({ length: 64 * 32 }, (_, index) =>
    index % 64 < 32 ? 3000 : -1000,
  );
  filterPolarRows(grid, field);
  return new Set(field.subarray(row * 64, (row + 1) * 64).map(Math.round));
}

test.each([0, 31])('the polar filter gives row %d, which surrounds a pole, one value', (row) => {
  expect(filterHemispheres(row)).toEqual(new Set([1000]));
});

test('the polar filter leaves the middle latitudes as they are', () => {
  expect(filterHemispheres(8)).toEqual(new Set([3000, -1000]));
});
