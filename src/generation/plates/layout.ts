import { maxBy, range } from 'es-toolkit';

import { blurField } from '@grid/blur';
import { halveField, scaleGrid } from '@grid/resample';
import { getCellIndex, getDistanceKm, type MapGrid, type Point } from '@model/geometry';
import type { Plate } from '@model/terrain';

import { createFractalNoise } from '../noise';
import type { Random } from '../random';
import { refineLabels } from '../refineLabels';
import { CONTINENTAL_CRUST, type ModeSetup } from '../types';
import { chooseVelocities } from './velocities';

/** Mean area of a plate at `landformScale` 1. */
const PLATE_AREA_KM2 = 280_000;
/** More candidates space the plate centres more evenly. */
const CENTER_CANDIDATE_COUNT = 5;
/** Plate centres stay this share of the grid away from its edges. */
const CENTER_MARGIN_SHARE = 0.06;
/** How far noise bends the plate edges, at `landformScale` 1. */
const EDGE_WARP_KM = 80;
const EDGE_WARP_NOISE = { wavelengthCells: 16, persistence: 0.47 };
/** Multiplies the squared distance to crust of the other kind, so that edges follow margins. */
const FOREIGN_CRUST_PENALTY = 2.2;
/** Keeps small banks and bays from becoming detached pieces of plates. */
const MARGIN_BLUR_RADIUS_CELLS = 2;

export interface PlateLayout {
  plates: Plate[];
  plateId: Uint16Array;
}

/** Divides the coarse grid into irregular plates that fit the continents of `crust`. */
export function layOutPlates(setup: ModeSetup, crust: Float32Array, random: Random): PlateLayout {
  const { coarseGrid, landformScale } = setup;
  const kmPerCell = coarseGrid.kmPerCell / landformScale;
  const plateCount = Math.round((crust.length * kmPerCell * kmPerCell) / PLATE_AREA_KM2);
  const layoutGrid = scaleGrid(coarseGrid, 1 / 2);
  const layoutCrust = blurField(
    layoutGrid,
    halveField(coarseGrid, crust),
    MARGIN_BLUR_RADIUS_CELLS,
  );
  const centers = scatterCenters(layoutGrid, plateCount, random);
  const kinds = centers.map((center): Plate['kind'] =>
    layoutCrust[getCellIndex(layoutGrid, ...center)] > CONTINENTAL_CRUST
      ? 'continental'
      : 'oceanic',
  );
  const warpCells = (EDGE_WARP_KM * landformScale) / layoutGrid.kmPerCell;
  const plateId = assignCells(layoutGrid, layoutCrust, { kinds, centers, warpCells }, random);
  const plates = chooseVelocities(layoutGrid, centers, { plateId, crust: layoutCrust }, random).map(
    (velocity, id) => ({ id, velocity, kind: kinds[id] }),
  );
  return { plates, plateId: refineLabels(layoutGrid, plateId, coarseGrid, random) };
}

/** Mitchell's best-candidate sampling. */
function scatterCenters(grid: MapGrid, count: number, random: Random): Point[] {
  const centers: Point[] = [];
  const drawShare = (): number => random.nextInRange(CENTER_MARGIN_SHARE, 1 - CENTER_MARGIN_SHARE);
  const getClearanceKm = (point: Point): number =>
    Math.min(...centers.map((center) => getDistanceKm(grid, point, center)));
  while (centers.length < count) {
    const candidates = range(CENTER_CANDIDATE_COUNT).map((): Point => [
      drawShare() * grid.width,
      drawShare() * grid.height,
    ]);
    centers.push(maxBy(candidates, getClearanceKm) ?? candidates[0]);
  }
  return centers;
}

/** A Voronoi diagram in space that is warped by noise. */
function assignCells(
  grid: MapGrid,
  crust: Float32Array,
  { kinds, centers, warpCells }: { kinds: Plate['kind'][]; centers: Point[]; warpCells: number },
  random: Random,
): Uint16Array {
  const { width } = grid;
  const warpedX = createFractalNoise(grid, random, EDGE_WARP_NOISE).map(
    (noise, index) => (index % width) + noise * warpCells,
  );
  const warpedY = createFractalNoise(grid, random, EDGE_WARP_NOISE).map(
    (noise, index) => index / width + noise * warpCells,
  );
  const cellCount = crust.length;
  const plateId = new Uint16Array(cellCount);
  const lowestCosts = new Float32Array(cellCount).fill(Infinity);
  for (const [id, kind] of kinds.entries()) {
    const [centerX, centerY] = centers[id];
    const continentPenalty = kind === 'continental' ? 1 : FOREIGN_CRUST_PENALTY;
    const oceanPenalty = kind === 'oceanic' ? 1 : FOREIGN_CRUST_PENALTY;
    for (let index = 0; index < cellCount; index++) {
      const deltaX = warpedX[index] - centerX;
      const deltaY = warpedY[index] - centerY;
      const penalty = crust[index] > CONTINENTAL_CRUST ? continentPenalty : oceanPenalty;
      const cost = (deltaX * deltaX + deltaY * deltaY) * penalty;
      if (cost < lowestCosts[index]) {
        lowestCosts[index] = cost;
        plateId[index] = id;
      }
    }
  }
  return plateId;
}
