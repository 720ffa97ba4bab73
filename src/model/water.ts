import { getCellIndex, type Point } from './geometry';
import { BIOME, type River, type TerrainLayers } from './terrain';
import type { WorldMap } from './worldMap';

/** Whether the cell is neither sea nor lake. */
export function isDryLand(
  layers: Pick<TerrainLayers, 'elevation' | 'biome'>,
  seaLevel: number,
  cellIndex: number,
): boolean {
  return layers.elevation[cellIndex] > seaLevel && layers.biome[cellIndex] !== BIOME.lake;
}

/** Whether the sea covers the position at the map's current sea level. */
export function isFlooded(map: WorldMap, { x, y }: { x: number; y: number }): boolean {
  return map.terrain.layers.elevation[getCellIndex(map.grid, x, y)] <= map.seaLevel;
}

/** The river's points up to and including the first one in the sea; none if its source is. */
export function getRiverCourse(map: WorldMap, river: River): Point[] {
  const mouthIndex = river.points.findIndex((point) =>
    isFlooded(map, { x: point[0], y: point[1] }),
  );
  if (mouthIndex === 0) return [];
  return mouthIndex < 0 ? river.points : river.points.slice(0, mouthIndex + 1);
}
