import { PLANET_BOUNDS } from '@model/geometry';

import { doubleField, halveField, sampleField } from './resample';

const grid = { width: 2, height: 2, kmPerCell: 1 };
const field = Float32Array.of(0, 8, 16, 24);

test('doubling interpolates between cell centres', () => {
  expect([...doubleField(grid, field).subarray(0, 4)]).toEqual([0, 2, 6, 8]);
});

test('doubling interpolates between rows and extends the outermost ones', () => {
  const firstColumn = doubleField(grid, field).filter((_, index) => index % 4 === 0);
  expect([...firstColumn]).toEqual([0, 4, 12, 16]);
});

test('doubling a planet interpolates across the antimeridian', () => {
  expect([...doubleField({ ...grid, bounds: PLANET_BOUNDS }, field).subarray(0, 4)]).toEqual([
    2, 2, 6, 6,
  ]);
});

test('halving averages four cells', () => {
  expect([...halveField(grid, field)]).toEqual([12]);
});

test('a sample between four cells is their mean', () => {
  expect(sampleField(grid, field, 1, 1)).toBe(12);
});

test('a sample outside the grid is that of the nearest cell', () => {
  expect(sampleField(grid, field, 9, -9)).toBe(8);
});
