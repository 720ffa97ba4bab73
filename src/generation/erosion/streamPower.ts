import { POLL_INTERVAL_MASK } from '../polling';
import { NO_RECEIVER } from '../types';
import { getTypicalDischarge, TYPICAL_RAIN_MM } from './discharge';
import { MIN_LAND_ELEVATION_M, type Flow, type Level } from './level';

/** Rise of a ridge cell of the full grid over its receiver, as a share of its steepness. */
const RIDGE_RISE_SHARE = 0.2;
/** Length of one iteration, relative to the time in which a ridge adjusts to its stream. */
const TIME_STEP = 0.6;

/**
 * One implicit step of the stream-power law. It moves the land toward the profile whose slope is
 * uplift divided by erodibility and the root of discharge, and large rivers get there fastest.
 * No cell ends below its receiver or crosses sea level.
 */
export function erodeLevel(
  { grid, elevation, steepness, rainfall, cellSize }: Level,
  { receivers, order, discharge }: Flow,
  throwIfCancelled: () => void,
): void {
  const { width } = grid;
  const straightRiseShare = RIDGE_RISE_SHARE * Math.sqrt(cellSize);
  const diagonalRiseShare = straightRiseShare * Math.SQRT2;
  const dischargePerMm = getTypicalDischarge(grid, 1) / TYPICAL_RAIN_MM;
  const orderLength = order.length;
  for (let position = 0; position < orderLength; position++) {
    if ((position & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    const index = order[position];
    const height = elevation[index];
    const receiver = receivers[index];
    if (height <= 0 || receiver === NO_RECEIVER) continue;
    const offset = receiver > index ? receiver - index : index - receiver;
    const riseShare = offset === 1 || offset === width ? straightRiseShare : diagonalRiseShare;
    const receiverHeight = elevation[receiver];
    const baseLevel = receiverHeight > 0 ? receiverHeight : MIN_LAND_ELEVATION_M;
    // Discharge counts relative to the local rain, because bare, dry ground erodes more easily.
    const power = Math.sqrt(1 + discharge[index] / (dischargePerMm * (rainfall[index] + 1)));
    const steadyRise = (riseShare * steepness[index]) / power;
    const rise = height > baseLevel ? height - baseLevel : 0;
    elevation[index] = baseLevel + steadyRise + (rise - steadyRise) / (1 + TIME_STEP * power);
  }
}
