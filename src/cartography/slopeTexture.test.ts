import { PLANET_BOUNDS } from '@model/geometry';
import { SILENT_CONTEXT } from '@model/jobContext';

import { packSlopeTexture } from './slopeTexture';

const LEVEL_BYTE = 128;
const grid = { width: 2, height: 1, kmPerCell: 20000 };

/** The eastward tilt of each of two cells, in byte steps. */
function getTilts(elevations, bounds?) {
  const packing = { midSlope: 300, minElevation: -400 };
  const { pixels } = packSlopeTexture(
    { ...grid, bounds },
    Float32Array.from(elevations),
    packing,
    SILENT_CONTEXT,
  );
  return [pixels[0] - LEVEL_BYTE, pixels[4] - LEVEL_BYTE];
}

test('opposite slopes pack to opposite tilts', () => {
  expect(getTilts([500, 700])[0]).toBe(-getTilts([500, 300])[0]);
});

test('the same slope tilts more on high ground', () => {
  expect(getTilts([3000, 3200])[0]).toBeGreaterThan(2 * getTilts([0, 200])[0]);
});

test('on a planet the last column slopes towards the first', () => {
  expect(getTilts([700, 500], PLANET_BOUNDS)[1]).toBeGreaterThan(0);
});
