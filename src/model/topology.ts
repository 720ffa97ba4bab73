/**
 * The coast and the county borders at one sea level, as shared arcs. It depends only on the layers
 * and the sea level, so a political edit regroups arcs and traces nothing.
 *
 * An arc runs between two junctions, or is a closed ring whose last point repeats the first. Left
 * and right are as seen on screen when moving along the arc. The left side is always a county.
 */
export interface Topology {
  /** Smoothed x, y pairs of all arcs. */
  coordinates: Float32Array;
  /** Arc `i` holds the points from `arcOffsets[i]` up to, but excluding, `arcOffsets[i + 1]`. */
  arcOffsets: Int32Array;
  arcLeftCountyIds: Int32Array;
  /** A county id, `SEA_SIDE` or `GRID_EDGE_SIDE`. */
  arcRightCountyIds: Int32Array;
  arcLengthsKm: Float32Array;
  /** Dry land by county id; 0 for a county that is wholly under water. */
  countyAreasKm2: Float32Array;
  /**
   * By county id, the index of a dry cell near its centre. It is negative when the county has no
   * dry land: `~index` of one of its cells.
   */
  countyCenterCellIndices: Int32Array;
}

/** The right side of a coast arc. */
export const SEA_SIDE = -1;
/** The right side of an arc along the edge of the grid. */
export const GRID_EDGE_SIDE = -2;
