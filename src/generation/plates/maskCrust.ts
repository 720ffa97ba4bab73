import { blurField } from '@grid/blur';
import { computeDistanceKm } from '@grid/distance';

import { createFractalNoise } from '../noise';
import { createRandom } from '../random';
import type { ModeSetup } from '../types';

/** At this distance from the coast, crust has half of its greatest buoyancy or density. */
const HALF_CRUST_DISTANCE_KM = 170;
const MARGIN_NOISE = { wavelengthCells: 32, persistence: 0.55 };
/** Relative deviation of the width of shelves and coastal plains. */
const MARGIN_DEVIATION = 0.4;
const MIN_MARGIN_FACTOR = 0.3;
/** The share of the mask's crust that rifts and ranges leave in place. */
const KEPT_CRUST_SHARE = 0.55;
/** The root that lets a painted mountain rise straight from the coast. */
const MOUNTAIN_CRUST = 0.3;
/** Removes the creases of the distance field. */
const BLUR_RADIUS_CELLS = 2;

/** Crust on the coarse grid that is continent exactly where `isLand` is set. */
export function createMaskCrust(
  { coarseGrid, landformScale }: ModeSetup,
  isLand: Uint8Array,
  mountainShares: Float32Array,
  seed: number,
): Float32Array {
  const offshoreKm = computeDistanceKm(coarseGrid, isLand);
  const inlandKm = computeDistanceKm(
    coarseGrid,
    isLand.map((value) => 1 - value),
  );
  const noise = createFractalNoise(coarseGrid, createRandom(seed, 'maskCrust'), MARGIN_NOISE);
  const halfDistanceKm = HALF_CRUST_DISTANCE_KM * landformScale;
  const crust = noise.map((deviation, index) => {
    const distanceKm =
      (offshoreKm[index] + inlandKm[index] - coarseGrid.kmPerCell / 2) *
      Math.max(MIN_MARGIN_FACTOR, 1 + MARGIN_DEVIATION * deviation);
    const magnitude = 1 / (1 + halfDistanceKm / distanceKm);
    return isLand[index] ? Math.max(magnitude, MOUNTAIN_CRUST * mountainShares[index]) : -magnitude;
  });
  const smoothCrust = blurField(coarseGrid, crust, BLUR_RADIUS_CELLS);
  restoreMaskCrust(smoothCrust, crust);
  return smoothCrust;
}

/** Returns each cell of `crust` to the side of the coast that it has in `maskCrust`. */
export function restoreMaskCrust(crust: Float32Array, maskCrust: Float32Array): void {
  for (let index = crust.length - 1; index >= 0; index--) {
    const limit = KEPT_CRUST_SHARE * maskCrust[index];
    if (limit > 0 === crust[index] < limit) crust[index] = limit;
  }
}
