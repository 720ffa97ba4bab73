import fc from 'fast-check';

import { getCellCenter, isInsideGrid, PLANET_BOUNDS } from '@model/geometry';

import { createRandom } from '../random';
import { NO_RECEIVER } from '../types';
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

test('water crosses a flat', () => {
  expect(routeValley([-900, 50, 50, 50, 50, 400]).getEndColumn(4)).toBe(0);
});

test('a depression behind a deeper one fills to their common sill', () => {
  expect(routeValley([-900, 100, 10, 60, 30, 400]).elevations[4]).toBeCloseTo(100.6, 0);
});

describe('on any terrain with pits and flats', () => {
  const grid = { width: 9, height: 7, kmPerCell: 2 };
  const cellCount = grid.width * grid.height;
  const routedTerrain = fc
    .array(fc.constantFrom(-900, -200, -20, 0, 5, 5, 30, 30, 200), {
      minLength: cellCount,
      maxLength: cellCount,
    })
    .map((elevations) => {
      const elevation = new Float32Array(elevations);
      const level = createLevel({ grid }, { grid, elevation }, createRandom(1, 'test'));
      return { ...level, ...routeDrainage(level, () => undefined) };
    });
  const isOnEdge = (index) => !isInsideGrid(grid, getCellCenter(grid, index), -1);

  test('each cell above the floor is listed once, after its receiver', () => {
    fc.assert(
      fc.property(routedTerrain, ({ elevation, floorM, receivers, order }) => {
        const misplaced = order.filter(
          (index, position) => order.indexOf(receivers[index]) >= position,
        );
        expect(misplaced).toHaveLength(0);
        expect(new Set(order).size).toBe(elevation.filter((value) => value > floorM).length);
      }),
    );
  });

  test('no water climbs', () => {
    fc.assert(
      fc.property(routedTerrain, ({ elevation, receivers, order }) => {
        expect(
          order.filter((index) => elevation[receivers[index]] > elevation[index]),
        ).toHaveLength(0);
      }),
    );
  });

  test('no water ends on land inside the grid', () => {
    fc.assert(
      fc.property(routedTerrain, ({ elevation, receivers, order }) => {
        const ends = order.filter((index) => receivers[index] === NO_RECEIVER);
        expect(ends.filter((index) => elevation[index] > 0 && !isOnEdge(index))).toHaveLength(0);
      }),
    );
  });
});
