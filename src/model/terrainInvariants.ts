import KDBush from 'kdbush';

import { getCellIndex, type Point } from './geometry';
import { BIOME, type River } from './terrain';
import { describeViolations } from './violations';
import type { WorldMap } from './worldMap';

/** A river ends in another, or at the map edge, when its last point is this near it. */
const RIVER_END_TOLERANCE_CELLS = 1.5;

function isClimbing({ grid, terrain }: WorldMap, river: River): boolean {
  const profile = river.points.map(([x, y]) => terrain.layers.elevation[getCellIndex(grid, x, y)]);
  return profile.some((elevation, index) => index > 0 && elevation > profile[index - 1]);
}

/** Rivers are generated for the original sea level, 0. */
function isOutlet({ grid, terrain }: WorldMap, [x, y]: Point): boolean {
  const cellIndex = getCellIndex(grid, x, y);
  return (
    terrain.layers.elevation[cellIndex] <= 0 ||
    terrain.layers.biome[cellIndex] === BIOME.lake ||
    Math.min(x, y, grid.width - x, grid.height - y) <= RIVER_END_TOLERANCE_CELLS
  );
}

function findRiverViolations(map: WorldMap): string[] {
  const { rivers } = map.terrain;
  const pointRiverIds = rivers.flatMap(({ id, points }) => points.map(() => id));
  const pointIndex = new KDBush(pointRiverIds.length);
  rivers.forEach(({ points }) => points.forEach(([x, y]) => pointIndex.add(x, y)));
  pointIndex.finish();

  return describeViolations('river', rivers, {
    climbs: (river) => isClimbing(map, river),
    'ends on dry land': ({ id, points }) => {
      const end = points[points.length - 1];
      const nearIndices = pointIndex.within(end[0], end[1], RIVER_END_TOLERANCE_CELLS);
      return !isOutlet(map, end) && nearIndices.every((index) => pointRiverIds[index] === id);
    },
  });
}

export function findTerrainViolations(map: WorldMap): string[] {
  return [
    ...findRiverViolations(map),
    ...describeViolations('deposit', map.terrain.deposits, {
      'has a richness outside 0 to 1': ({ richness }) => richness < 0 || richness > 1,
    }),
  ];
}
