import { PLANET_BOUNDS } from '@model/geometry';

import { getScaleBar } from './scaleBar';

const grid = { width: 100, height: 100, kmPerCell: 2 };

test('the bar is the longest round distance that fits', () => {
  expect(getScaleBar(grid, 0, 240, 'km')).toEqual({ distance: 200, lengthCells: 100 });
});

test('a bar in miles is measured in miles', () => {
  expect(getScaleBar(grid, 0, 100, 'mi')).toEqual({
    distance: 100,
    lengthCells: expect.closeTo(80.47),
  });
});

test('on a planet the same distance spans twice the cells at 60 degrees', () => {
  const planet = { width: 360, height: 180, kmPerCell: 111.19, bounds: PLANET_BOUNDS };
  const equatorBar = getScaleBar(planet, 90, 10, 'km');
  expect(getScaleBar(planet, 30, 20, 'km').lengthCells).toBeCloseTo(2 * equatorBar.lengthCells);
});
