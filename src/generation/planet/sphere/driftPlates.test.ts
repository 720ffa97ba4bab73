import { noop } from 'es-toolkit';

import { labelComponents } from '@grid/components';

import { createPlanetMode } from '../planetMode';
import { driftSpherePlates } from './driftPlates';

const { grid, coarseGrid } = createPlanetMode();
/** Australia covers about this many cells of the coarse grid. */
const MIN_CONTINENT_CELL_COUNT = 1300;

describe.each([1, 2, 3])('the plates of seed %d', (seed) => {
  const frames = [];
  const { crust, overlapCount } = driftSpherePlates({
    grid,
    coarseGrid,
    request: { params: { seed } },
    reportProgress: (_fraction, frame) =>
      frame && frames.push(Buffer.from(frame.pixels).toString('base64')),
    throwIfCancelled: noop,
  });

  test('leave several continents', () => {
    const { components } = labelComponents(
      coarseGrid,
      Uint8Array.from(crust, (value) => value > 0),
      4,
    );
    const continents = components.filter(
      ({ value, cellCount }) => value && cellCount > MIN_CONTINENT_CELL_COUNT,
    );
    expect(continents.length).toBeGreaterThanOrEqual(3);
  });

  test('push continents into each other', () => {
    expect(overlapCount.filter((count) => count >= 1).length).toBeGreaterThan(100);
  });

  test('show their drift in at least eight different frames', () => {
    expect(new Set(frames).size).toBeGreaterThanOrEqual(8);
  });
});
