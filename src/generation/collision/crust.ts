import { sampleField } from '@grid/resample';
import type { MapGrid } from '@model/geometry';

import { smoothStep } from '../interpolation';

/** Buoyancy just behind the coast, where landforms reach their full height. */
export const INLAND_CRUST = 0.08;
/** Buoyancy at the foot of the continental slope. */
export const ABYSS_CRUST = -0.45;
/** The root of a range of this height lifts even the deep sea floor above the surface. */
const EMERGENT_RANGE_HEIGHT_M = 1300;
/** Added noise makes bays in gentle coasts, and displacement makes them in steep ones. */
const CRUST_DEVIATION = 0.04;
const DISPLACEMENT_CELLS = 1.3;

/** Adds the roots of the ranges to the crust of the plates, and bays and headlands to its coasts. */
export function shapeCrust(
  grid: MapGrid,
  plateCrust: Float32Array,
  rangeHeights: Float32Array,
  noise: Float32Array,
): Float32Array {
  const { width } = grid;
  const lastIndex = noise.length - 1;
  const thickened = plateCrust.map((buoyancy, index) =>
    buoyancy < INLAND_CRUST && rangeHeights[index] > 0
      ? buoyancy +
        smoothStep(0, EMERGENT_RANGE_HEIGHT_M, rangeHeights[index]) * (INLAND_CRUST - buoyancy)
      : buoyancy,
  );
  return noise.map((deviation, index) => {
    if (thickened[index] < ABYSS_CRUST) return thickened[index] + CRUST_DEVIATION * deviation;
    const column = index % width;
    // The same noise, read backward, is independent enough for the second axis.
    const x = column + 0.5 + DISPLACEMENT_CELLS * deviation;
    const y = (index - column) / width + 0.5 + DISPLACEMENT_CELLS * noise[lastIndex - index];
    return sampleField(grid, thickened, x, y) + CRUST_DEVIATION * deviation;
  });
}
