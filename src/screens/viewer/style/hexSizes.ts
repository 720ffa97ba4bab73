import { KM_PER_UNIT, type DistanceUnit } from '@model/viewSettings';

/** In kilometres or miles: round numbers, and the 3, 6, 12 and 24 miles of tabletop rules. */
export const HEX_SIZES = [1, 2, 3, 5, 6, 10, 12, 15, 20, 24, 30, 40, 50, 60, 100, 150, 200];

export function getHexSizeKm(sizeIndex: number, unit: DistanceUnit): number {
  return HEX_SIZES[sizeIndex] * KM_PER_UNIT[unit];
}

/** The index of the size in `unit` that is nearest to `sizeKm`. */
export function findHexSizeIndex(sizeKm: number, unit: DistanceUnit): number {
  const errors = HEX_SIZES.map((_, index) => Math.abs(getHexSizeKm(index, unit) - sizeKm));
  return errors.indexOf(Math.min(...errors));
}

/** The unit in which the size was chosen. No size in miles is a whole number of kilometres. */
export function getHexSizeUnit(sizeKm: number): DistanceUnit {
  return Number.isInteger(sizeKm) ? 'km' : 'mi';
}
