import { PLANET_BOUNDS } from '@model/geometry';

import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { renderTestPixels } from '../../test/fixtures/renderTestMap';

test("the neatline does not darken the grid's edge, which is a seam on a globe", async () => {
  const map = generateTestMap();
  const viewport = { x: 0, y: 0, scale: 1, width: 4, height: 4 };
  const options = { viewport, viewSettings: { style: 'blank' }, isUnannotated: true };
  const planet = { ...map, grid: { ...map.grid, bounds: PLANET_BOUNDS } };
  expect(await renderTestPixels({ ...options, map: planet })).toEqual(
    await renderTestPixels(options),
  );
});
