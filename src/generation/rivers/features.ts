import { maxBy, meanBy } from 'es-toolkit';

import { blurField } from '@grid/blur';
import { resampleCurve } from '@grid/curves';
import { computeDistanceKm } from '@grid/distance';
import { scalePoint } from '@grid/points';
import { sampleField, scaleGrid } from '@grid/resample';
import { stampStroke } from '@grid/strokes';
import { getCellCenter, getCellIndex, type MapGrid, type Point } from '@model/geometry';
import { cos, sin } from '@model/portableMath';
import { rankByScore } from '@model/ranking';

import type { ModeSetup, UnnamedTerrain } from '../types';

type Feature = Omit<UnnamedTerrain['features'][number], 'id'>;

const STEP_CELLS = 2;
const TURNS_RAD = [0, -0.2, 0.2];
const HEADING_COUNT = 12;
/** Distances from a peak, in steps, at which each heading is tested. */
const STRIKE_PROBE_STEPS = [-3, -1.5, 1.5, 3];
const MIN_SPINE_POINT_COUNT = 3;
/** A spine ends where its field falls below this share of the value at its start. */
const END_VALUE_SHARE = 0.55;

interface FeatureRule {
  kind: Feature['kind'];
  /** The least value of the field at which a feature starts. */
  minValue: number;
  maxStepCount: number;
  /** Cells of the search grid for each feature. */
  cellsPerFeature: number;
  getBreadthCells: (meanValue: number) => number;
  /** No other feature of the kind comes closer to the edge of this one. */
  clearanceCells: number;
}

/** Its field is the smoothed elevation in metres. */
const RANGE_RULE: FeatureRule = {
  kind: 'range',
  minValue: 900,
  maxStepCount: 9,
  cellsPerFeature: 900,
  getBreadthCells: () => 6,
  clearanceCells: 3,
};
/** Its field is the distance from land and from the edge of the grid, in cells. */
const SEA_RULE: FeatureRule = {
  kind: 'sea',
  minValue: 3,
  maxStepCount: 6,
  cellsPerFeature: 1700,
  getBreadthCells: (distance) => 2 * distance,
  clearanceCells: 16,
};

/** Finds the mountain ranges and the seas, as ridges of smooth fields on a small grid. */
export function findFeatures(
  { grid, coarseGrid }: ModeSetup,
  elevation: Float32Array,
): UnnamedTerrain['features'] {
  const searchGrid = scaleGrid(coarseGrid, 1 / 2);
  const { width, height, kmPerCell } = searchGrid;
  const scale = grid.width / width;
  const landHeights = new Float32Array(width * height);
  const isShore = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const sample = elevation[((row + 0.5) * grid.width + column + 0.5) * scale];
      const isEdge = row === 0 || column === 0 || row === height - 1 || column === width - 1;
      if (sample > 0) landHeights[row * width + column] = sample;
      if (sample > 0 || isEdge) isShore[row * width + column] = 1;
    }
  }
  const shoreDistances = computeDistanceKm(searchGrid, isShore).map(
    (distanceKm) => distanceKm / kmPerCell,
  );
  return [
    ...traceRidges(searchGrid, blurField(searchGrid, landHeights, 1), RANGE_RULE),
    ...traceRidges(searchGrid, shoreDistances, SEA_RULE),
  ].map(({ kind, spine, breadth }, id) => ({
    id,
    kind,
    spine: spine.map((point) => scalePoint(point, scale)),
    breadth: breadth * scale,
  }));
}

function traceRidges(grid: MapGrid, field: Float32Array, rule: FeatureRule): Feature[] {
  const claimed = new Float32Array(field.length);
  const getValue = ([x, y]: Point): number => {
    const isInside = x > 0 && y > 0 && x < grid.width && y < grid.height;
    return isInside && claimed[getCellIndex(grid, x, y)] === 0 ? sampleField(grid, field, x, y) : 0;
  };
  const features: Feature[] = [];
  for (const index of findPeakIndices(grid, field, rule.minValue)) {
    if (claimed[index] > 0 || features.length >= field.length / rule.cellsPerFeature) continue;
    const spine = traceSpine(getCellCenter(grid, index), getValue, rule.maxStepCount);
    if (spine.length < MIN_SPINE_POINT_COUNT) continue;
    const breadth = rule.getBreadthCells(meanBy(spine, getValue));
    const radiusCells = breadth / 2 + rule.clearanceCells;
    stampStroke(
      grid,
      claimed,
      resampleCurve(spine, radiusCells).map((point) => ({ point, radiusCells, height: 1 })),
    );
    features.push({ kind: rule.kind, spine, breadth });
  }
  return features;
}

/** The local maxima of `field` above `minValue`, highest first. */
function findPeakIndices({ width }: MapGrid, field: Float32Array, minValue: number): number[] {
  const indices: number[] = [];
  field.forEach((value, index) => {
    if (value < minValue) return;
    if (
      value >=
      Math.max(field[index - 1], field[index + 1], field[index - width], field[index + width])
    )
      indices.push(index);
  });
  return rankByScore(indices, (index) => field[index]);
}

function movePoint([x, y]: Point, headingRad: number, distance: number): Point {
  return [x + distance * cos(headingRad), y + distance * sin(headingRad)];
}

/** Follows the ridge through `peak` in both directions, in gentle curves. */
function traceSpine(
  peak: Point,
  getValue: (point: Point) => number,
  maxStepCount: number,
): Point[] {
  const endValue = END_VALUE_SHARE * getValue(peak);
  const followRidge = (from: Point, headingRad: number, stepCount: number): Point[] => {
    const turnRad =
      maxBy(TURNS_RAD, (turn) => getValue(movePoint(from, headingRad + turn, 2 * STEP_CELLS))) ?? 0;
    const next = movePoint(from, headingRad + turnRad, STEP_CELLS);
    if (stepCount === 0 || getValue(next) < endValue) return [];
    return [next, ...followRidge(next, headingRad + turnRad, stepCount - 1)];
  };
  const headings = Array.from(
    { length: HEADING_COUNT },
    (_, index) => (index * Math.PI) / HEADING_COUNT,
  );
  const strikeRad =
    maxBy(headings, (heading) =>
      meanBy(STRIKE_PROBE_STEPS, (steps) => getValue(movePoint(peak, heading, steps * STEP_CELLS))),
    ) ?? 0;
  return [
    ...followRidge(peak, strikeRad + Math.PI, maxStepCount).reverse(),
    peak,
    ...followRidge(peak, strikeRad, maxStepCount),
  ];
}
