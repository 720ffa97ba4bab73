import { sampleField } from '@grid/resample';
import { getCellCenter } from '@model/geometry';
import { RADIANS_PER_DEGREE } from '@model/portableMath';

import { createStageContext } from '../../../test/fixtures/createStageContext';
import { simulateClimate } from './simulateClimate';

const grid = createStageContext().coarseGrid;
const MOUNTAIN_RADIUS_CELLS = 16;
const elevation = new Float32Array(grid.width * grid.height).map((_, index) => {
  const [x, y] = getCellCenter(grid, index);
  return 3000 * (1 - Math.hypot(x - grid.width / 2, y - grid.height / 2) / MOUNTAIN_RADIUS_CELLS);
});

function getFlankValue(field, bearingDeg) {
  const x =
    grid.width / 2 + (MOUNTAIN_RADIUS_CELLS / 2) * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const y =
    grid.height / 2 - (MOUNTAIN_RADIUS_CELLS / 2) * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return sampleField(grid, field, x, y);
}

test.each([0, 20, 70, 135, 180, 270, 359])(
  'a wind from %d degrees makes that flank far wetter than the lee',
  (windDirDeg) => {
    const { rainfall } = simulateClimate(createStageContext({ windDirDeg }), { elevation });
    expect(getFlankValue(rainfall, windDirDeg)).toBeGreaterThan(
      4 * getFlankValue(rainfall, windDirDeg + 180),
    );
  },
);

test('the south of a continent is warmer than the north', () => {
  const { temperature } = simulateClimate(createStageContext(), { elevation });
  expect(temperature.at(-1)).toBeGreaterThan(temperature[0]);
});
