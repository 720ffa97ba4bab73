import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { GRID_SIZES } from '@model/limits';
import { DEFAULT_PARAMS, MASK_CLASS } from '@model/project';

import { generatePhysicalWorld, generateWorld } from './pipeline';
import { hashCoordinates } from './random';

const { width, height } = GRID_SIZES.small;

function createRequest(mode, getClass, overrides = {}) {
  const cells = new Uint8Array(width * height).map((_, index) =>
    getClass(index % width, Math.floor(index / width)),
  );
  const params = { ...DEFAULT_PARAMS, seed: 5, ...overrides };
  return { mode, mask: { width, height, cells }, params, nameLanguage: 'en' };
}

const isOnIsland = (x, y) => Math.hypot(x - width / 2, y - height / 2) < 150;

describe.each([
  ['an island cut by straits one cell wide', (x, y) => isOnIsland(x, y) && x !== 250 && x !== y],
  ['land on every edge around an enclosed sea', (x, y) => !isOnIsland(x, y)],
  ['one-cell islands and ponds', (x, y) => isOnIsland(x, y) !== hashCoordinates(1, x, y) < 0.002],
])('an outline of %s', (_description, isLand) => {
  const request = createRequest('outline', isLand);
  const { map } = generateWorld(request, SILENT_CONTEXT);

  test('is kept cell for cell', () => {
    const wrongElevations = map.terrain.layers.elevation.filter(
      (elevation, index) => elevation > 0 !== (request.mask.cells[index] === MASK_CLASS.land),
    );
    expect(wrongElevations).toHaveLength(0);
  });

  test('gives a map whose invariants hold', () => {
    expect(findInvariantViolations(map)).toEqual([]);
  });
});

test('painted mountains rise far above the other land, even at massif strength 0', () => {
  const getClass = (x, y) => {
    if (!isOnIsland(x, y)) return MASK_CLASS.sea;
    return Math.abs(y - 150) < 10 ? MASK_CLASS.mountain : MASK_CLASS.land;
  };
  const request = createRequest('fromMap', getClass, { massifStrength: 0 });
  const { elevation } = generatePhysicalWorld(request, SILENT_CONTEXT).terrain.layers;
  const getMeanElevation = (maskClass) => {
    const heights = elevation.filter((_, index) => request.mask.cells[index] === maskClass);
    return heights.reduce((sum, value) => sum + value, 0) / heights.length;
  };
  expect(getMeanElevation(MASK_CLASS.mountain) - getMeanElevation(MASK_CLASS.land)).toBeGreaterThan(
    700,
  );
});
