import type { TracedLayers } from '@grid/topology/landRuns';
import { getCellAreaKm2, type MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { MAX_SEA_LEVEL, MIN_SEA_LEVEL } from '@model/limits';
import { BIOME } from '@model/terrain';

/** What the preview needs from the layers, for every sea level at once. */
export interface SeaLevelProfile {
  /** Dry land by `seaLevel - MIN_SEA_LEVEL`. */
  landAreasKm2: number[];
  /** By county id, the elevation of its highest dry cell, and at least `MIN_SEA_LEVEL`. */
  countyPeakElevations: Float32Array;
}

export interface ProfileInput {
  grid: MapGrid;
  layers: TracedLayers;
  countyCount: number;
}

const LEVEL_COUNT = MAX_SEA_LEVEL - MIN_SEA_LEVEL + 1;

/** An empty histogram with one bin for each sea level. */
export function createLevelHistogram(): number[] {
  return new Array<number>(LEVEL_COUNT).fill(0);
}

/** The bin of the highest sea level that leaves `elevation` dry. It must exceed `MIN_SEA_LEVEL`. */
export function getLevelBin(elevation: number): number {
  return elevation > MAX_SEA_LEVEL ? LEVEL_COUNT - 1 : Math.ceil(elevation) - 1 - MIN_SEA_LEVEL;
}

/** Turns amounts binned by `getLevelBin` into the amount that is dry at each sea level. */
export function accumulateDryAmounts(histogram: number[]): number[] {
  const totals = histogram.slice();
  for (let bin = LEVEL_COUNT - 2; bin >= 0; bin--) totals[bin] += totals[bin + 1];
  return totals;
}

/** One pass over the grid, after which a slider step is a table lookup. */
export function measureSeaLevelProfile(
  { grid, layers: { elevation, biome, countyId }, countyCount }: ProfileInput,
  context: JobContext,
): SeaLevelProfile {
  const histogram = createLevelHistogram();
  const countyPeakElevations = new Float32Array(countyCount).fill(MIN_SEA_LEVEL);
  const lakeBiome = BIOME.lake;
  for (let y = 0; y < grid.height; y++) {
    context.throwIfCancelled();
    const cellAreaKm2 = getCellAreaKm2(grid, y + 0.5);
    const rowEnd = (y + 1) * grid.width;
    for (let index = y * grid.width; index < rowEnd; index++) {
      const height = elevation[index];
      if (height <= MIN_SEA_LEVEL || biome[index] === lakeBiome) continue;
      histogram[getLevelBin(height)] += cellAreaKm2;
      const id = countyId[index];
      if (height > countyPeakElevations[id]) countyPeakElevations[id] = height;
    }
  }
  return { landAreasKm2: accumulateDryAmounts(histogram), countyPeakElevations };
}
