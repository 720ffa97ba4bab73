import { KM_PER_DEGREE, PLANET_BOUNDS } from '@model/geometry';

import { computeDistanceKm } from './distance';

test('a distance adds straight and diagonal steps in kilometres', () => {
  const distances = computeDistanceKm(
    { width: 3, height: 2, kmPerCell: 2 },
    Uint8Array.of(0, 0, 0, 0, 0, 1),
  );
  expect(distances[0]).toBeCloseTo(2 + 2 * Math.SQRT2);
});

test('a distance on a planet takes the short way across the antimeridian', () => {
  const grid = { width: 6, height: 1, kmPerCell: 180 * KM_PER_DEGREE, bounds: PLANET_BOUNDS };
  expect(computeDistanceKm(grid, Uint8Array.of(0, 1, 0, 0, 0, 0))[5]).toBeCloseTo(
    120 * KM_PER_DEGREE,
    1,
  );
});
