import type { MapGrid, Point } from '@model/geometry';

import type { Random } from '../random';
import { createTaperedStroke, stampStroke } from '../strokes';
import type { ModeSetup } from '../types';

const LANDFORM_KINDS = [
  'foldBelt',
  'arc',
  'oldOrogen',
  'foothills',
  'plateau',
  'rift',
  'trench',
  'oceanRidge',
] as const;
type LandformKind = (typeof LANDFORM_KINDS)[number];

/** Accumulates the landforms of the Collision stage on the coarse grid. */
export interface Landforms {
  grid: MapGrid;
  /** Converts a landform size, which is given for `landformScale` 1, to cells. */
  cellsPerKm: number;
  random: Random;
  /** By kind, the height or depth in metres that the landform adds to each cell. */
  fields: Record<LandformKind, Float32Array>;
}

export interface LandformSize {
  radiusKm: number;
  heightM: number;
}

export function createLandforms(
  { coarseGrid, landformScale }: ModeSetup,
  random: Random,
): Landforms {
  const cellCount = coarseGrid.width * coarseGrid.height;
  const entries = LANDFORM_KINDS.map((kind) => [kind, new Float32Array(cellCount)]);
  return {
    grid: coarseGrid,
    cellsPerKm: landformScale / coarseGrid.kmPerCell,
    random,
    fields: Object.fromEntries(entries),
  };
}

export function addLandform(
  { grid, cellsPerKm, fields }: Landforms,
  kind: LandformKind,
  points: Point[],
  { radiusKm, heightM }: LandformSize,
): void {
  stampStroke(grid, fields[kind], createTaperedStroke(points, radiusKm * cellsPerKm, heightM));
}
