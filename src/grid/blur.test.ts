import { PLANET_BOUNDS } from '@model/geometry';

import { blurField } from './blur';

const grid = { width: 7, height: 1, kmPerCell: 1 };

test('a blur spreads one cell into a tent', () => {
  expect([...blurField(grid, Float32Array.of(0, 0, 0, 9, 0, 0, 0), 1)]).toEqual([
    0, 1, 2, 3, 2, 1, 0,
  ]);
});

test('a blur on a planet spreads across the antimeridian', () => {
  const field = Float32Array.of(9, 0, 0, 0, 0, 0, 0);
  expect([...blurField({ ...grid, bounds: PLANET_BOUNDS }, field, 1)]).toEqual([
    3, 2, 1, 0, 0, 1, 2,
  ]);
});
