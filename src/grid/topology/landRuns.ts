import { getCellWidthKm, type MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { BIOME, type TerrainLayers } from '@model/terrain';
import type { Topology } from '@model/topology';

export type TracedLayers = Pick<TerrainLayers, 'elevation' | 'biome' | 'countyId'>;

/** Consecutive cells of one row that are above sea level, in one county, and all dry or all lake. */
export interface LandRun {
  countyId: number;
  x: number;
  y: number;
  length: number;
  isLake: boolean;
}

export interface LandScan {
  /** In row-major order. */
  runs: LandRun[];
  /** One more than the highest id in the `countyId` layer, under water or not. */
  countyCount: number;
}

/** The only step of tracing that visits every cell. */
export function scanLand(
  { width, height }: MapGrid,
  { elevation, biome, countyId: countyIds }: TracedLayers,
  seaLevel: number,
  context: JobContext,
): LandScan {
  const lakeBiome = BIOME.lake;
  const runs: LandRun[] = [];
  let highestCountyId = -1;
  for (let y = 0; y < height; y++) {
    context.throwIfCancelled();
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    for (let index = rowStart; index < rowEnd;) {
      const runStart = index++;
      const countyId = countyIds[runStart];
      if (countyId < 0) continue;
      if (countyId > highestCountyId) highestCountyId = countyId;
      if (elevation[runStart] <= seaLevel) continue;
      const isLake = biome[runStart] === lakeBiome;
      while (
        index < rowEnd &&
        countyIds[index] === countyId &&
        elevation[index] > seaLevel &&
        (biome[index] === lakeBiome) === isLake
      ) {
        index++;
      }
      runs.push({ countyId, x: runStart - rowStart, y, length: index - runStart, isLake });
    }
  }
  return { runs, countyCount: highestCountyId + 1 };
}

/** A county's centre is the middle of a long dry run near its mean row. */
export function measureCounties(
  grid: MapGrid,
  { runs, countyCount }: LandScan,
): Pick<Topology, 'countyAreasKm2' | 'countyCenterCellIndices'> {
  const cellAreasKm2 = Array.from(
    { length: grid.height },
    (_, y) => getCellWidthKm(grid, y + 0.5) * grid.kmPerCell,
  );
  const dryRuns = runs.filter((run) => !run.isLake);
  const areasKm2 = new Float64Array(countyCount);
  const rowMoments = new Float64Array(countyCount);
  dryRuns.forEach(({ countyId, y, length }) => {
    const areaKm2 = length * cellAreasKm2[y];
    areasKm2[countyId] += areaKm2;
    rowMoments[countyId] += areaKm2 * y;
  });

  const countyCenterCellIndices = new Int32Array(countyCount).fill(-1);
  const bestScores = new Float64Array(countyCount).fill(-Infinity);
  dryRuns.forEach(({ countyId, x, y, length }) => {
    const score = length - 2 * Math.abs(y - rowMoments[countyId] / areasKm2[countyId]);
    if (score <= bestScores[countyId]) return;
    bestScores[countyId] = score;
    countyCenterCellIndices[countyId] = y * grid.width + x + (length >> 1);
  });
  return { countyAreasKm2: new Float32Array(areasKm2), countyCenterCellIndices };
}
