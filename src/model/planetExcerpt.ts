import type { MapGrid, Point, Rect } from './geometry';
import type { Politics } from './politics';
import type { Lake, LayerName, River, Terrain } from './terrain';

/** Where a region lies on its planet. */
export interface ExcerptLayout {
  planetGrid: MapGrid;
  /** The planet's cells under the region, with a margin. */
  grid: MapGrid;
  /** The planet's column and row of the top left cell of `grid`. The column is not wrapped. */
  originX: number;
  originY: number;
  /** The region, in cells of `grid`. */
  regionRect: Rect;
  regionGrid: Required<MapGrid>;
}

export interface StreamNode {
  /** In the region's cells. */
  point: Point;
  /** Index of the planet's cell. */
  planetIndex: number;
  bedM: number;
  discharge: number;
}

/** A watercourse of the planet, from source to mouth. It may run beyond the region. */
export interface PlanetStream {
  /** Absent for a stream that is too small to be on the planet's map. */
  river?: Pick<River, 'id' | 'name'>;
  nodes: StreamNode[];
  /** False when it ends in the sea or a lake. */
  isTributary: boolean;
}

/** All that a region needs of its planet. The planet itself is too large to copy to a job. */
export interface PlanetExcerpt
  extends ExcerptLayout, Pick<Terrain, 'plates' | 'plateBoundaries' | 'features' | 'deposits'> {
  seed: number;
  /** The part of each of the planet's layers that `grid` covers. */
  layers: Record<LayerName, Float32Array>;
  rivers: PlanetStream[];
  lakes: { lake: Lake; surfaceM: number }[];
  /** Without roads. */
  politics: Politics;
  /** Every name on the planet. */
  names: string[];
}
