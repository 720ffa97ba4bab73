import { POLL_INTERVAL_MASK } from '../polling';
import { NO_RECEIVER } from '../types';
import { getTypicalDischarge, TYPICAL_RAIN_MM } from './discharge';
import { MAX_ELEVATION_M, MIN_LAND_ELEVATION_M, type Flow, type Level } from './level';

/** By cell size, the rise of a hillslope cell over its receiver, as a share of its steepness. */
const HILLSLOPE_RISE_SHARES: Record<number, number> = { 1: 0.23, 2: 0.36, 4: 0.6, 8: 0.8 };
/** A stream that drains this many cells has half the slope of a hillside. */
const HALF_SLOPE_CELL_COUNT = 5;
/** The rise per cell of the full grid that even the largest river needs to carry its sediment. */
const MIN_RISE_M = 0.45;

/**
 * One implicit step of a stream-power law. It moves the land toward the profile whose slope grows
 * with steepness and falls with discharge, at a rate that grows with the root of discharge.
 * No cell ends below its receiver or crosses sea level.
 */
export function erodeLevel(
  { grid, elevation, steepness, rainfall, cellSize }: Level,
  { receivers, order, discharge }: Flow,
  timeStep: number,
  throwIfCancelled: () => void,
): void {
  const { width } = grid;
  const riseShare = HILLSLOPE_RISE_SHARES[cellSize];
  const dischargePerMm = getTypicalDischarge(grid, 1) / TYPICAL_RAIN_MM;
  const minRise = MIN_RISE_M * cellSize;
  const orderLength = order.length;
  // An interpreter would look the global up again for each cell.
  const { sqrt, SQRT2 } = Math;
  for (let position = 0; position < orderLength; position++) {
    if ((position & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    const index = order[position];
    const height = elevation[index];
    const receiver = receivers[index];
    if (height <= 0 || receiver === NO_RECEIVER) continue;
    const offset = receiver > index ? receiver - index : index - receiver;
    const distance = offset === 1 || offset === width ? 1 : SQRT2;
    const receiverHeight = elevation[receiver];
    const baseLevel = receiverHeight > 0 ? receiverHeight : MIN_LAND_ELEVATION_M;
    // Discharge counts relative to the local rain, because bare, dry ground erodes more easily.
    const basinCellCount = 1 + discharge[index] / (dischargePerMm * (rainfall[index] + 1));
    const hillslopeRise = riseShare * steepness[index] * (1 - baseLevel / MAX_ELEVATION_M);
    const steadyRise =
      distance * (minRise + hillslopeRise / (1 + basinCellCount / HALF_SLOPE_CELL_COUNT));
    const rise = height > baseLevel ? height - baseLevel : 0;
    elevation[index] =
      baseLevel + steadyRise + (rise - steadyRise) / (1 + timeStep * sqrt(basinCellCount));
  }
}
