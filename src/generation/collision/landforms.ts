import { resampleCurve } from '@grid/curves';
import { createTaperedStroke, stampStroke } from '@grid/strokes';
import type { MapGrid, Point } from '@model/geometry';

import type { Random } from '../random';
import type { ModeSetup } from '../types';

const LANDFORM_KINDS = [
  'massif',
  'foldBelt',
  'volcano',
  'arc',
  'oldOrogen',
  'foothills',
  'plateau',
  'basin',
  'rift',
  'trench',
  'oceanRidge',
] as const;
type LandformKind = (typeof LANDFORM_KINDS)[number];

/** Bounds of the size of a volcanic island, its submarine slopes included. */
const MIN_VOLCANO = { radiusKm: 26, heightM: 1000 };
const MAX_VOLCANO = { radiusKm: 62, heightM: 1600 };
const VOLCANO_SCATTER_KM = 16;
const VOLCANO_CHANCE = 0.8;
/** A wide landform looks the same with few nodes, and costs far less. */
const NODE_SPACING_PER_RADIUS = 0.6;

/** Accumulates the landforms of the Collision stage on the coarse grid. */
export interface Landforms {
  grid: MapGrid;
  /** Converts a landform size, which is given for `landformScale` 1, to cells. */
  cellsPerKm: number;
  random: Random;
  /** By kind, the height or depth in metres that the landform adds to each cell. */
  fields: Record<LandformKind, Float32Array>;
}

interface LandformSize {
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
  heightFactor = 1,
): void {
  const radiusCells = radiusKm * cellsPerKm;
  const spine = resampleCurve(points, NODE_SPACING_PER_RADIUS * radiusCells);
  stampStroke(grid, fields[kind], createTaperedStroke(spine, radiusCells, heightM * heightFactor));
}

/** Scatters volcanoes along `points`. The large ones reach the surface as a chain of islands. */
export function addVolcanoes(
  { grid, cellsPerKm, fields, random }: Landforms,
  points: Point[],
): void {
  const drawOffset = (): number => random.nextInRange(-1, 1) * VOLCANO_SCATTER_KM * cellsPerKm;
  for (const [x, y] of points) {
    if (random.nextFloat() > VOLCANO_CHANCE) continue;
    const radiusCells = random.nextInRange(MIN_VOLCANO.radiusKm, MAX_VOLCANO.radiusKm) * cellsPerKm;
    const height = random.nextInRange(MIN_VOLCANO.heightM, MAX_VOLCANO.heightM);
    stampStroke(grid, fields.volcano, [
      { point: [x + drawOffset(), y + drawOffset()], radiusCells, height },
      { point: [x + drawOffset(), y + drawOffset()], radiusCells, height },
    ]);
  }
}
