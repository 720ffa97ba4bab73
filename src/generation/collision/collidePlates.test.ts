import { labelComponents } from '@grid/components';

import { createStageContext } from '../../../test/fixtures/createStageContext';
import { TECTONIC_SETTING } from '../types';
import { collidePlates } from './collidePlates';

/** Collision on one motionless continental plate that fills the grid. */
function collideUniformPlate(overlapCount, params) {
  const context = {
    ...createStageContext({ size: 'medium', ...params }),
    constrainCrust: undefined,
  };
  const cellCount = context.coarseGrid.width * context.coarseGrid.height;
  return collidePlates(context, {
    plateId: new Uint16Array(cellCount),
    crust: new Float32Array(cellCount).fill(0.4),
    overlapCount: new Float32Array(cellCount).fill(overlapCount),
    getVelocity: () => ({ x: 0, y: 0 }),
  });
}

function getMedianMassifUplift(overlapCount, massifStrength) {
  const baseUplift = collideUniformPlate(0, { massifStrength }).uplift;
  const { uplift } = collideUniformPlate(overlapCount, { massifStrength });
  return uplift.map((value, index) => value - baseUplift[index]).sort()[uplift.length / 2];
}

test.each([
  { overlapCount: 0.5, massifStrength: 0, expectedRatio: 0 },
  { overlapCount: 0.5, massifStrength: 100, expectedRatio: 2 },
  { overlapCount: 1.5, massifStrength: 50, expectedRatio: 3 },
])(
  'massif uplift is proportional to overlap $overlapCount and strength $massifStrength',
  ({ overlapCount, massifStrength, expectedRatio }) => {
    const ratio =
      getMedianMassifUplift(overlapCount, massifStrength) / getMedianMassifUplift(0.5, 50);
    expect(ratio).toBeCloseTo(expectedRatio, 1);
  },
);

test.each([0, 1, 3])(
  'a plate with no boundary gets the %d inland ranges requested',
  (inlandRanges) => {
    const { setting } = collideUniformPlate(0, { inlandRanges });
    const isRange = setting.map(
      (value) => value === TECTONIC_SETTING.foldBelt || value === TECTONIC_SETTING.collisionZone,
    );
    const { components } = labelComponents(
      createStageContext({ size: 'medium' }).coarseGrid,
      isRange,
      8,
    );
    expect(components.filter(({ value, cellCount }) => value === 1 && cellCount > 50)).toHaveLength(
      inlandRanges,
    );
  },
);
