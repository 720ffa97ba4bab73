import { getCellWidthKm, type MapGrid } from '@model/geometry';

import { NO_RECEIVER, type Drainage } from '../types';
import { MIN_LAND_ELEVATION_M, type Flow, type Level } from './level';

/** Cubic metres per second from a runoff of 1 mm a year on 1 km². */
const DISCHARGE_PER_MM_KM2 = 1000 / (365 * 24 * 3600);
/** At this rainfall half of the rain runs off; the rest evaporates. */
const HALF_RUNOFF_RAIN_MM = 900;
const TYPICAL_RUNOFF_MM = 400;
/** Rise of a ridge cell of the full grid over its receiver, as a share of its steepness. */
const RIDGE_RISE_SHARE = 0.2;
/** Share of the way to the steady-state profile that one iteration covers. */
const RELAXATION = 0.5;

/** The discharge of a basin of `cellCount` cells in a temperate climate. */
export function getTypicalDischarge({ kmPerCell }: MapGrid, cellCount: number): number {
  return cellCount * kmPerCell * kmPerCell * TYPICAL_RUNOFF_MM * DISCHARGE_PER_MM_KM2;
}

/** Adds the runoff of each land cell to `discharge` and passes it downstream. */
export function accumulateDischarge(
  { grid, elevation, rainfall }: Level,
  { receivers, order }: Drainage,
  discharge: Float32Array,
): void {
  const { width, height, kmPerCell } = grid;
  const dischargePerMmByRow = new Float32Array(height).map(
    (_, row) => getCellWidthKm(grid, row + 0.5) * kmPerCell * DISCHARGE_PER_MM_KM2,
  );
  for (let position = order.length - 1; position >= 0; position--) {
    const index = order[position];
    const rain = elevation[index] > 0 ? rainfall[index] : 0;
    const runoffMm = (rain * rain) / (rain + HALF_RUNOFF_RAIN_MM);
    const outflow = discharge[index] + runoffMm * dischargePerMmByRow[(index / width) | 0];
    const receiver = receivers[index];
    discharge[index] = outflow;
    if (receiver !== NO_RECEIVER) discharge[receiver] += outflow;
  }
}

/**
 * Moves the land toward the stream-power profile, on which the slope is uplift divided by
 * erodibility and the root of discharge. No cell ends below its receiver or crosses sea level.
 */
export function erodeLevel(
  { grid, elevation, steepness, rainfall, cellSize }: Level,
  { receivers, order, discharge }: Flow,
): void {
  const { width } = grid;
  const riseShare = RIDGE_RISE_SHARE * Math.sqrt(cellSize);
  const cellDischarge = getTypicalDischarge(grid, 1) / 850;
  const orderLength = order.length;
  for (let position = 0; position < orderLength; position++) {
    const index = order[position];
    const height = elevation[index];
    const receiver = receivers[index];
    if (height <= 0 || receiver === NO_RECEIVER) continue;
    const offset = receiver > index ? receiver - index : index - receiver;
    const distance = offset === 1 || offset === width ? 1 : Math.SQRT2;
    const receiverHeight = elevation[receiver];
    const baseLevel = receiverHeight > 0 ? receiverHeight : MIN_LAND_ELEVATION_M;
    // The added cell of discharge caps the slope where no rain falls.
    const power = Math.sqrt(1 + discharge[index] / (cellDischarge * (rainfall[index] + 1)));
    const profile = baseLevel + (distance * riseShare * steepness[index]) / power;
    const start = height > baseLevel ? height : baseLevel;
    elevation[index] = profile + (start - profile) / (1 + RELAXATION * power);
  }
}
