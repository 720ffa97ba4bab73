import { range } from 'es-toolkit';

import { sampleField } from '@grid/resample';
import type { GridSize } from '@model/geometry';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import { MASK_CLASS } from '@model/project';

import { createKeyedNoise } from './keyedDetail';
import type { Relief } from './relief';
import { getSamplePositions } from './sampling';

interface Side {
  cellIndices: number[];
  /** From a cell of the side to the next one toward the middle of the grid. */
  inwardOffset: number;
}

/** Features per planet cell, and height as a share of the uplift, of the ridges along an edge. */
const RIDGE_OCTAVES = [
  { scale: 1, share: 0.45 },
  { scale: 2, share: 0.22 },
];
/** Noise takes at most this share of a cell's height or depth. */
const MAX_NOISE_SHARE = 0.6;
const MIN_SHORE_OFFSET_M = 3;
/** Cells of each level over which the difference from the pinned edge fades. */
const BLEND_DEPTH_CELLS = 4;

function listSides({ width, height }: GridSize): Side[] {
  const cellCount = width * height;
  return [
    { cellIndices: range(width), inwardOffset: width },
    { cellIndices: range(cellCount - width, cellCount), inwardOffset: -width },
    { cellIndices: range(0, cellCount, width), inwardOffset: 1 },
    { cellIndices: range(width - 1, cellCount, width), inwardOffset: -1 },
  ];
}

/** By cell index, the elevation of the region's outermost cells. It depends only on the planet. */
export function computeEdgeElevations(
  excerpt: PlanetExcerpt,
  relief: Relief,
  mask: Uint8Array,
): Map<number, number> {
  const { grid, regionGrid, regionRect } = excerpt;
  const { xs, ys } = getSamplePositions(regionRect, regionGrid);
  const octaves = RIDGE_OCTAVES.map(({ scale, share }) => ({
    share,
    getNoise: createKeyedNoise(excerpt, 'edges', scale),
  }));
  const computeElevation = (index: number): number => {
    const x = xs[index % regionGrid.width];
    const y = ys[Math.floor(index / regionGrid.width)];
    const sign = mask[index] === MASK_CLASS.land ? 1 : -1;
    const offsetM = Math.max(MIN_SHORE_OFFSET_M, sign * sampleField(grid, relief.elevation, x, y));
    if (sign < 0) return -offsetM;
    const ridgeShare = octaves.reduce(
      (total, { share, getNoise }) => total + share * getNoise(x, y),
      0,
    );
    return (
      offsetM +
      Math.max(-MAX_NOISE_SHARE * offsetM, ridgeShare * sampleField(grid, relief.uplift, x, y))
    );
  };
  const edgeIndices = listSides(regionGrid).flatMap(({ cellIndices }) => cellIndices);
  return new Map(edgeIndices.map((index) => [index, computeElevation(index)]));
}

/**
 * Bends the ground beside each edge toward `pinnedElevations`, so that pinning leaves no step. It
 * adds a smooth offset, which keeps the valleys that erosion has cut, and moves no cell across
 * sea level.
 */
export function blendEdges(
  grid: GridSize,
  elevation: Float32Array,
  pinnedElevations: Map<number, number>,
): void {
  for (const { cellIndices, inwardOffset } of listSides(grid)) {
    cellIndices.forEach((edgeIndex) => {
      const differenceM = (pinnedElevations.get(edgeIndex) ?? 0) - elevation[edgeIndex];
      for (let depth = 1; depth < BLEND_DEPTH_CELLS; depth++) {
        const index = edgeIndex + depth * inwardOffset;
        const blended = elevation[index] + differenceM * (1 - depth / BLEND_DEPTH_CELLS);
        if (blended * elevation[index] > 0) elevation[index] = blended;
      }
    });
  }
}
