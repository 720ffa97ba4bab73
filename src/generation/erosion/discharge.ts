import { getCellAreaKm2, type MapGrid } from '@model/geometry';

import { POLL_INTERVAL_MASK } from '../polling';
import { NO_RECEIVER, type Drainage } from '../types';
import type { LevelFields } from './level';

/** Cubic metres per second from a runoff of 1 mm a year on 1 km². */
const DISCHARGE_PER_MM_KM2 = 1000 / (365 * 24 * 3600);
/** At this rainfall half of the rain runs off; the rest evaporates. */
export const TYPICAL_RAIN_MM = 800;

/** The discharge of a basin of `cellCount` cells in a temperate climate. */
export function getTypicalDischarge({ kmPerCell }: MapGrid, cellCount: number): number {
  return cellCount * kmPerCell * kmPerCell * (TYPICAL_RAIN_MM / 2) * DISCHARGE_PER_MM_KM2;
}

/** Passes the runoff of each land cell downstream. The result is in cubic metres per second. */
export function accumulateDischarge(
  { grid, elevation, rainfall }: LevelFields,
  { receivers, order }: Drainage,
  throwIfCancelled: () => void,
): Float32Array {
  const { width, height } = grid;
  const discharge = new Float32Array(width * height);
  const dischargePerMmByRow = new Float32Array(height).map(
    (_, row) => getCellAreaKm2(grid, row + 0.5) * DISCHARGE_PER_MM_KM2,
  );
  for (let position = order.length - 1; position >= 0; position--) {
    if ((position & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    const index = order[position];
    const rain = elevation[index] > 0 ? rainfall[index] : 0;
    const runoffMm = (rain * rain) / (rain + TYPICAL_RAIN_MM);
    const outflow = discharge[index] + runoffMm * dischargePerMmByRow[(index / width) | 0];
    const receiver = receivers[index];
    discharge[index] = outflow;
    if (receiver !== NO_RECEIVER) discharge[receiver] += outflow;
  }
  return discharge;
}
