import type { MapGrid } from '@model/geometry';
import { MIN_SEA_LEVEL } from '@model/limits';

import { createNoiseTable } from '../noise';
import type { Random } from '../random';
import type { Drainage, ModeSetup } from '../types';

/** The lowest that erosion and deposition leave land. */
export const MIN_LAND_ELEVATION_M = 0.5;
/** The height that rock can carry. Slopes flatten as they approach it. */
export const MAX_ELEVATION_M = 9000;
/** By cell size, how far down the shelf a level needs its rivers. Coarser levels stop at the coast. */
const SHELF_FLOORS_M: Partial<Record<number, number>> = { 1: MIN_SEA_LEVEL, 2: -120 };
/** Unless the coast is fixed, an enclosed sea shallower than this silts up. */
const MIN_ENCLOSED_SEA_DEPTH_M = 110;

export interface LevelFields {
  grid: MapGrid;
  elevation: Float32Array;
  /** Uplift divided by erodibility, in metres. */
  steepness: Float32Array;
  rainfall: Float32Array;
}

/** One resolution of the coarse-to-fine erosion. */
export interface Level extends LevelFields {
  /** Width of a cell, in cells of the full grid. */
  cellSize: number;
  fixedCellIndices: number[];
  /** Water is routed over the cells above this elevation. */
  floorM: number;
  minEnclosedSeaDepthM: number;
  noiseTable: Float32Array;
}

export interface Flow extends Drainage {
  /** Cubic metres per second. */
  discharge: Float32Array;
}

export function createLevel(
  { grid, constraints, hasFixedCoast }: ModeSetup,
  fields: LevelFields,
  random: Random,
): Level {
  const cellSize = grid.width / fields.grid.width;
  return {
    ...fields,
    cellSize,
    fixedCellIndices: constraints?.getFixedCellIndices?.(fields.grid) ?? [],
    floorM: SHELF_FLOORS_M[cellSize] ?? 0,
    minEnclosedSeaDepthM: hasFixedCoast ? 0 : MIN_ENCLOSED_SEA_DEPTH_M,
    noiseTable: createNoiseTable(random),
  };
}
