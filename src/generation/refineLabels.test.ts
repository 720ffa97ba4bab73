import { scaleGrid } from '@grid/resample';

import { createRandom } from './random';
import { refineLabels } from './refineLabels';

test('the last doubling keeps a straight border where it is', () => {
  const grid = { width: 4, height: 1, kmPerCell: 1 };
  const labels = refineLabels(
    grid,
    Uint16Array.of(3, 3, 7, 7),
    scaleGrid(grid, 2),
    createRandom(1, 'test'),
  );
  expect([...labels.subarray(8)]).toEqual([3, 3, 3, 3, 7, 7, 7, 7]);
});
