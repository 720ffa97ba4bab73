import type { MapGrid } from '@model/geometry';
import { CONTINENT_KM_PER_CELL } from '@model/limits';

/** Discharge thresholds in cubic metres per second. */
export interface RiverDischarges {
  /** Waters a village and needs a ford. */
  small: number;
  /** Carries boats. */
  navigable: number;
  /** Divides counties and holds a border. */
  great: number;
}

const CONTINENT_DISCHARGES: RiverDischarges = { small: 8, navigable: 60, great: 150 };

/** A river counts by its size in the picture, so the thresholds rise with the size of a cell. */
export function getRiverDischarges({ kmPerCell }: MapGrid): RiverDischarges {
  const scale = kmPerCell / CONTINENT_KM_PER_CELL;
  const factor = scale * Math.sqrt(scale);
  return {
    small: CONTINENT_DISCHARGES.small * factor,
    navigable: CONTINENT_DISCHARGES.navigable * factor,
    great: CONTINENT_DISCHARGES.great * factor,
  };
}
