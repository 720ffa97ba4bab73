import { range } from 'es-toolkit';

import { getLonLat } from '@model/geometry';

import { createCellLookup, createSphereGrid, findAreaQuantile } from './sphereGrid';
import { getDirection } from './vectors';

const grid = createSphereGrid(256);
const indices = range(grid.width * grid.height);
const getCellLonLat = (index) =>
  getLonLat(grid, grid.bounds, [(index % grid.width) + 0.5, Math.floor(index / grid.width) + 0.5]);

test('the cell lookup finds every cell from the direction of its centre', () => {
  const findCellIndex = createCellLookup(grid);
  expect(
    indices.filter((index) => findCellIndex(...getDirection(...getCellLonLat(index))) !== index),
  ).toEqual([]);
});

test('a quarter of the surface lies north of latitude 30', () => {
  const latitudes = Float32Array.from(indices, (index) => getCellLonLat(index)[1]);
  expect(Math.abs(findAreaQuantile(grid, latitudes, 0.25) - 30)).toBeLessThan(1);
});
