import { blurField } from '@grid/blur';

import type { Landforms } from './landforms';

/** Heights that a narrow stroke reaches, that a wide area adds, and of the hills around both. */
const RIDGE_HEIGHT_M = 4000;
const CORE_HEIGHT_M = 500;
const FOOTHILL_HEIGHT_M = 500;
const CORE_RADIUS_CELLS = 4;
/** The share of a painted mountain's height that does not depend on the massif strength. */
const FIXED_HEIGHT_SHARE = 0.65;
/** The share of their height that ranges keep where a complete map shows none. */
const UNPAINTED_HEIGHT_SHARE = 0.18;

export interface PaintedMountains {
  /** By cell of the coarse grid, the share that is painted as mountain. */
  shares: Float32Array;
  /** Whether the picture shows every mountain, so that the plates may add only hills. */
  isComplete: boolean;
}

export function addPaintedMountains(
  { grid, fields }: Landforms,
  { shares, isComplete }: PaintedMountains,
  massifFactor: number,
): void {
  if (isComplete) {
    for (const kind of ['massif', 'foldBelt', 'arc', 'volcano', 'plateau', 'foothills'] as const) {
      fields[kind] = fields[kind].map((heightM) => heightM * UNPAINTED_HEIGHT_SHARE);
    }
  }
  const ridgeShares = blurField(grid, shares, 1);
  const coreShares = blurField(grid, shares, CORE_RADIUS_CELLS);
  const heightFactor = FIXED_HEIGHT_SHARE + (1 - FIXED_HEIGHT_SHARE) * massifFactor;
  const { foldBelt, foothills } = fields;
  shares.forEach((share, index) => {
    const heightM =
      (RIDGE_HEIGHT_M * (share + ridgeShares[index])) / 2 +
      CORE_HEIGHT_M * coreShares[index] * ridgeShares[index];
    foldBelt[index] = Math.max(foldBelt[index], heightFactor * heightM);
    foothills[index] = Math.max(
      foothills[index],
      FOOTHILL_HEIGHT_M * Math.sqrt(Math.max(0, coreShares[index])),
    );
  });
}
