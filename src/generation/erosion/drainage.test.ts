import { PLANET_BOUNDS } from '@model/geometry';

import { createRandom } from '../random';
import { followReceivers } from './downstream';
import { routeDrainage } from './drainage';
import { createLevel } from './level';

const WALL_ELEVATION_M = 2000;

/** Routes a valley with the given profile between two walls. Results are by column. */
function routeValley(profile, { bounds, ...setup } = {}) {
  const width = profile.length;
  const grid = { width, height: 3, kmPerCell: 2, bounds };
  const elevation = new Float32Array(3 * width).fill(WALL_ELEVATION_M);
  elevation.set(profile, width);
  const level = createLevel({ grid, ...setup }, { grid, elevation }, createRandom(1, 'test'));
  const { receivers } = routeDrainage(level, () => undefined);
  return {
    elevations: elevation.slice(width, 2 * width),
    getEndColumn: (column) => followReceivers(receivers, width + column).at(-1) - width,
  };
}

test('a depression fills just above its sill', () => {
  expect(routeValley([-900, 100, 20, 300, 400]).elevations[2]).toBeCloseTo(100.3, 0);
});

test('water crosses a filled depression and the shelf to the deep sea', () => {
  expect(routeValley([-900, -50, 100, 20, 300, 400]).getEndColumn(4)).toBe(0);
});

test('a deep enclosed sea takes the water around it', () => {
  expect(routeValley([-900, 100, -50, -300, 300, 400]).getEndColumn(4)).toBe(3);
});

test('a shallow enclosed sea silts up', () => {
  expect(routeValley([-900, 100, -5, 300, 400]).elevations[2]).toBeGreaterThan(0);
});

test('a fixed coast keeps a shallow enclosed sea', () => {
  expect(routeValley([-900, 100, -5, 300, 400], { hasFixedCoast: true }).elevations[2]).toBe(-5);
});

test('a fixed cell takes in water', () => {
  const constraints = { getFixedCellIndices: ({ width }) => [width + 2] };
  expect(routeValley([-900, 100, 20, 300, 400], { constraints }).getEndColumn(3)).toBe(2);
});

test('water leaves a map without sea across its edge', () => {
  expect(routeValley([400, 300, 200, 100]).getEndColumn(0)).toBe(3);
});

test('water crosses the antimeridian of a planet', () => {
  expect(routeValley([50, -900, 900, 200, 100], { bounds: PLANET_BOUNDS }).getEndColumn(3)).toBe(1);
});
