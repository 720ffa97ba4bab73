import type { GridSize } from './geometry';
import type { MapMode, MapSize } from './project';

export const MAX_SEED = 0xffffffff;
export const MAX_MASSIF_STRENGTH = 100;
export const MAX_INLAND_RANGES = 10;
export const MAX_WIND_DIRECTION_DEG = 359;

/** In characters, not UTF-16 units. */
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 4000;

/** The largest change of one Apply, in metres. */
export const MAX_SEA_LEVEL_STEP = 200;
/** Bounds of the sea level relative to the original, in metres. */
export const MIN_SEA_LEVEL = -400;
export const MAX_SEA_LEVEL = 400;

export const MAX_SETTLEMENT_POPULATION = 100_000_000;
export const MIN_CITY_POPULATION = 1000;
export const MIN_VILLAGE_POPULATION = 100;
export const MAX_VILLAGE_POPULATION = 900;
export const MIN_VILLAGE_SPACING_CELLS = 3;

/** An input mask needs at least this share of land, and of sea. */
export const MIN_MASK_SHARE = 0.02;

/** The largest backup that can be imported. 500 continent-size maps take about half of it. */
export const MAX_BACKUP_BYTES = 64e9;
export const MAX_BACKUP_MAP_COUNT = 5000;

export const CONTINENT_KM_PER_CELL = 2;

export const GRID_SIZES: Record<MapSize | 'planet', GridSize> = {
  small: { width: 512, height: 384 },
  medium: { width: 1024, height: 768 },
  continent: { width: 2048, height: 1536 },
  planet: { width: 2048, height: 1024 },
};

/** `size` applies to random mode only. */
export function getGridSize(mode: MapMode, size: MapSize = 'medium'): GridSize {
  if (mode === 'planet') return GRID_SIZES.planet;
  return GRID_SIZES[mode === 'random' ? size : 'medium'];
}
