import { getCellAreaKm2, type MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { BIOME, NO_COUNTY, type TerrainLayers } from '@model/terrain';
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
  /** By county id, one of its cells, under water or not. */
  sampleCellIndices: number[];
}

/** The first index after `start` at which lake cells begin or end, or the length of `biome`. */
function findLakeEdge(biome: Uint8Array, start: number): number {
  if (biome[start] !== BIOME.lake) {
    const lakeStart = biome.indexOf(BIOME.lake, start);
    return lakeStart < 0 ? biome.length : lakeStart;
  }
  let lakeEnd = start;
  while (biome[lakeEnd] === BIOME.lake) lakeEnd++;
  return lakeEnd;
}

/** The only step of tracing that visits every cell. */
export function scanLand(
  { width, height }: MapGrid,
  { elevation, biome, countyId: countyIds }: TracedLayers,
  seaLevel: number,
  context: JobContext,
): LandScan {
  const runs: LandRun[] = [];
  const sampleCellIndices: number[] = [];
  let sampledCountyId = NO_COUNTY;
  let lakeEdge = 0;
  let index = 0;
  for (let y = 0; y < height; y++) {
    context.throwIfCancelled();
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    while (index < rowEnd) {
      const runStart = index++;
      const countyId = countyIds[runStart];
      if (countyId < 0) {
        while (countyIds[index] < 0) index++;
        continue;
      }
      if (countyId !== sampledCountyId) {
        sampledCountyId = countyId;
        sampleCellIndices[countyId] = runStart;
      }
      if (elevation[runStart] <= seaLevel) continue;
      if (runStart >= lakeEdge) lakeEdge = findLakeEdge(biome, runStart);
      const limit = lakeEdge < rowEnd ? lakeEdge : rowEnd;
      while (index < limit && countyIds[index] === countyId && elevation[index] > seaLevel) index++;
      const isLake = biome[runStart] === BIOME.lake;
      runs.push({ countyId, x: runStart - rowStart, y, length: index - runStart, isLake });
    }
  }
  return { runs, sampleCellIndices };
}

/** A county's centre is the middle of a long dry run near its mean row. */
export function measureCounties(
  grid: MapGrid,
  { runs, sampleCellIndices }: LandScan,
): Pick<Topology, 'countyAreasKm2' | 'countyCenterCellIndices'> {
  const countyCount = sampleCellIndices.length;
  const cellAreasKm2 = Array.from({ length: grid.height }, (_, y) => getCellAreaKm2(grid, y + 0.5));
  const dryRuns = runs.filter((run) => !run.isLake);
  const areasKm2 = new Float64Array(countyCount);
  const rowMoments = new Float64Array(countyCount);
  dryRuns.forEach(({ countyId, y, length }) => {
    const areaKm2 = length * cellAreasKm2[y];
    areasKm2[countyId] += areaKm2;
    rowMoments[countyId] += areaKm2 * y;
  });

  const countyCenterCellIndices = new Int32Array(sampleCellIndices).map((index) => ~index);
  const bestScores = new Float64Array(countyCount).fill(-Infinity);
  dryRuns.forEach(({ countyId, x, y, length }) => {
    const score = length - 2 * Math.abs(y - rowMoments[countyId] / areasKm2[countyId]);
    if (score <= bestScores[countyId]) return;
    bestScores[countyId] = score;
    countyCenterCellIndices[countyId] = y * grid.width + x + (length >> 1);
  });
  return { countyAreasKm2: new Float32Array(areasKm2), countyCenterCellIndices };
}
