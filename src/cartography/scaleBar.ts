import { getCellWidthKm, type MapGrid } from '@model/geometry';
import { type DistanceUnit, KM_PER_UNIT } from '@model/viewSettings';

const ROUND_LEADING_DIGITS = [5, 2, 1];

/** The longest round distance, in `unit`, that fits in `maxLengthCells` along the row at `y`. */
export function getScaleBar(
  grid: MapGrid,
  y: number,
  maxLengthCells: number,
  unit: DistanceUnit,
): { distance: number; lengthCells: number } {
  const unitsPerCell = getCellWidthKm(grid, y) / KM_PER_UNIT[unit];
  const maxDistance = maxLengthCells * unitsPerCell;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const leadingDigit = ROUND_LEADING_DIGITS.find((digit) => digit * magnitude <= maxDistance) ?? 1;
  const distance = leadingDigit * magnitude;
  return { distance, lengthCells: distance / unitsPerCell };
}
