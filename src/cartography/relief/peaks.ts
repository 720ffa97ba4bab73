import { clamp } from 'es-toolkit';

import { NEIGHBOR_COUNT } from '@grid/neighbors';
import type { GridSize } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import { rankByScore } from '@model/ranking';

/** The summits on which Sepia draws mountains and hills, by peak index, from north to south. */
export interface Peaks {
  cellIndices: Int32Array;
  /** A blend of local relief and elevation, in metres. It selects the symbol. */
  prominences: Float32Array;
  /** The smallest zoom step at which the peak's symbol has room. */
  minZoomSteps: Int32Array;
}

interface Summit {
  x: number;
  y: number;
  prominence: number;
  minZoomStep: number;
}

const MIN_ZOOM_STEP = -5;
const MAX_ZOOM_STEP = 8;
/** From this step, symbols are small enough for every summit to have one. */
const UNCROWDED_ZOOM_STEP = 6;

/** Each block of cells offers its highest cell as a summit. Peaks are in the order of their blocks. */
export const PEAK_BLOCK_CELLS = 3;
/** A summit is measured against the ground this many cells away, as a ridge and as a range. */
const RIDGE = { radius: 4, weight: 0.35 };
const RANGE = { radius: 15, weight: 0.36 };
const MIN_SUMMIT_ELEVATION = 280;
const MIN_RIDGE_HEIGHT = 110;
const ELEVATION_WEIGHT = 0.1;
const MIN_HILL_PROMINENCE = 260;
export const MIN_MOUNTAIN_PROMINENCE = 680;
const MOUNTAIN_WIDTH = { atUnitScale: 20, exponent: 0.44 };
/** A symbol keeps free the 3 by 3 buckets round it. This is the size of one, in mountain widths. */
const BUCKET_SIZE = { x: 0.33, y: 0.19 };

/** Symbols are laid out for steps of scale, each larger than the last by the square root of two. */
export function getZoomStep(scale: number): number {
  return clamp(Math.round(2 * Math.log2(scale)), MIN_ZOOM_STEP, MAX_ZOOM_STEP);
}

export function getZoomStepScale(zoomStep: number): number {
  return 2 ** (zoomStep / 2);
}

/** In screen points. It grows more slowly than the map, so zooming in reveals more peaks. */
export function getMountainWidth(zoomStep: number): number {
  return MOUNTAIN_WIDTH.atUnitScale * getZoomStepScale(zoomStep) ** MOUNTAIN_WIDTH.exponent;
}

function findHighestCell(
  elevation: Float32Array,
  neighborOffsets: number[],
  center: number,
): number {
  let highestIndex = center;
  let maxElevation = elevation[center];
  for (let neighbor = 0; neighbor < NEIGHBOR_COUNT; neighbor++) {
    const index = center + neighborOffsets[neighbor];
    if (elevation[index] <= maxElevation) continue;
    highestIndex = index;
    maxElevation = elevation[index];
  }
  return highestIndex;
}

/** How far the ground falls on both sides of the cell, along the axis where it falls most. */
function measureRidgeHeight(elevation: Float32Array, axisSteps: number[], index: number): number {
  const top = elevation[index];
  let lowestFlank = top;
  for (let axis = axisSteps.length - 1; axis >= 0; axis--) {
    const step = axisSteps[axis];
    const before = elevation[index - step];
    if (before >= top) continue;
    const after = elevation[index + step];
    if (after >= top) continue;
    const flank = (before + after) / 2;
    if (flank < lowestFlank) lowestFlank = flank > 0 ? flank : 0;
  }
  return top - lowestFlank;
}

function findSummits(
  { width, height }: GridSize,
  elevation: Float32Array,
  context: JobContext,
): Summit[] {
  const getAxisSteps = (radius: number): number[] =>
    [1, width, width + 1, width - 1].map((step) => step * radius);
  const [ridgeSteps, rangeSteps] = [getAxisSteps(RIDGE.radius), getAxisSteps(RANGE.radius)];
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const margin = RANGE.radius + 1;
  const summits: Summit[] = [];
  for (let y = margin; y < height - margin; y += PEAK_BLOCK_CELLS) {
    context.throwIfCancelled();
    const rowEnd = (y + 1) * width - margin;
    for (let center = y * width + margin; center < rowEnd; center += PEAK_BLOCK_CELLS) {
      if (elevation[center] < MIN_SUMMIT_ELEVATION) continue;
      const index = findHighestCell(elevation, neighborOffsets, center);
      const ridgeHeight = measureRidgeHeight(elevation, ridgeSteps, index);
      if (ridgeHeight < MIN_RIDGE_HEIGHT) continue;
      const rangeHeight = measureRidgeHeight(elevation, rangeSteps, index);
      const prominence =
        RIDGE.weight * ridgeHeight +
        RANGE.weight * rangeHeight +
        ELEVATION_WEIGHT * elevation[index];
      if (prominence < MIN_HILL_PROMINENCE) continue;
      const column = index % width;
      summits.push({
        x: column,
        y: (index - column) / width,
        prominence,
        minZoomStep: UNCROWDED_ZOOM_STEP,
      });
    }
  }
  return summits;
}

/** Adds to `placed` each of `summits`, in order, whose symbol has room at `zoomStep`. */
function placeSummits(grid: GridSize, summits: Summit[], placed: Summit[], zoomStep: number): void {
  const widthCells = getMountainWidth(zoomStep) / getZoomStepScale(zoomStep);
  const bucketWidth = widthCells * BUCKET_SIZE.x;
  const bucketHeight = widthCells * BUCKET_SIZE.y;
  const columnCount = Math.ceil(grid.width / bucketWidth) + 2;
  const isBlocked = new Uint8Array(columnCount * (Math.ceil(grid.height / bucketHeight) + 2));
  const placedCount = placed.length;
  const candidates = placed.concat(summits);
  for (let index = 0, count = candidates.length; index < count; index++) {
    const summit = candidates[index];
    const bucket =
      ((summit.y / bucketHeight + 1) | 0) * columnCount + ((summit.x / bucketWidth + 1) | 0);
    if (index >= placedCount) {
      if (isBlocked[bucket]) continue;
      summit.minZoomStep = zoomStep;
      placed.push(summit);
    }
    for (let center = bucket - columnCount; center <= bucket + columnCount; center += columnCount) {
      isBlocked[center - 1] = isBlocked[center] = isBlocked[center + 1] = 1;
    }
  }
}

export function findPeaks(grid: GridSize, elevation: Float32Array, context: JobContext): Peaks {
  const summits = findSummits(grid, elevation, context);
  const rankedSummits = rankByScore(summits, ({ prominence }) => prominence);
  const placed: Summit[] = [];
  for (let zoomStep = MIN_ZOOM_STEP; zoomStep < UNCROWDED_ZOOM_STEP; zoomStep++) {
    context.throwIfCancelled();
    placeSummits(grid, rankedSummits, placed, zoomStep);
  }
  return {
    cellIndices: new Int32Array(summits.map(({ x, y }) => y * grid.width + x)),
    prominences: new Float32Array(summits.map(({ prominence }) => prominence)),
    minZoomSteps: new Int32Array(summits.map(({ minZoomStep }) => minZoomStep)),
  };
}
