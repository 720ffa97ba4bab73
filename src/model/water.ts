import { getCellIndex, type Point } from './geometry';
import { BIOME, type River, type Terrain, type TerrainLayers } from './terrain';
import type { WorldMap } from './worldMap';

/** Whether the cell is neither sea nor lake. */
export function isDryLand(
  layers: Pick<TerrainLayers, 'elevation' | 'biome'>,
  seaLevel: number,
  cellIndex: number,
): boolean {
  return layers.elevation[cellIndex] > seaLevel && layers.biome[cellIndex] !== BIOME.lake;
}

type SeaMap = Pick<WorldMap, 'grid' | 'seaLevel'> & { terrain: Pick<Terrain, 'layers'> };

/** Whether the sea covers the position at the map's current sea level. */
export function isSubmerged({ grid, seaLevel, terrain }: SeaMap, x: number, y: number): boolean {
  return terrain.layers.elevation[getCellIndex(grid, x, y)] <= seaLevel;
}

/** `isSubmerged` for a settlement or any other place. */
export function isFlooded(map: SeaMap, { x, y }: { x: number; y: number }): boolean {
  return isSubmerged(map, x, y);
}

/** Whether generated settlements and roads may be under water. */
export function hasSeaRisen({ seaLevel, politics }: WorldMap): boolean {
  return seaLevel > politics.placementSeaLevel;
}

/** The river's points up to and including the first one in the sea; none if its source is. */
export function getRiverCourse(map: WorldMap, river: River): Point[] {
  const mouthIndex = river.points.findIndex((point) => isSubmerged(map, point[0], point[1]));
  if (mouthIndex === 0) return [];
  return mouthIndex < 0 ? river.points : river.points.slice(0, mouthIndex + 1);
}
