import { maxBy, meanBy } from 'es-toolkit';

import type { GridSize, Point } from '@model/geometry';

import { NO_LABEL } from '../morphology';
import { getAxes } from './straightLines';

/** Lengths in mask cells. Two areas are neighbours across a line up to this wide. */
const MAX_LINE_WIDTH = 28;
/** A shorter boundary is a gap in a line or a corner, and says nothing about the coast. */
const MIN_BOUNDARY_LENGTH = 40;
/** The same limit as a share of the smaller area's width. */
const MIN_BOUNDARY_SHARE = 0.5;
/** A boundary with a smaller standard deviation from its axis was drawn with a ruler. */
const MAX_STRAIGHT_DEVIATION = 1.8;
/** Boundaries are sampled on rows and columns this far apart. */
const SCAN_SPACING = 4;

/** The areas of bare paper between the lines of a drawing. */
export interface PaperAreas extends GridSize {
  /** `NO_LABEL` on ink. */
  labels: Int32Array;
  cellCounts: number[];
  edgeCells: Int32Array;
  /** Mask cells per cell of this grid. */
  cellSize: number;
}

interface Boundary {
  areas: [number, number];
  points: Point[];
}

function findBoundaries(areas: PaperAreas, edgeLengths: Map<number, number>): Boundary[] {
  const { labels, width, cellSize } = areas;
  const boundaries = new Map<string, Boundary>();
  function addCrossing(fromIndex: number, toIndex: number): void {
    const first = Math.min(labels[fromIndex], labels[toIndex]);
    const second = Math.max(labels[fromIndex], labels[toIndex]);
    if (!edgeLengths.has(first) || !edgeLengths.has(second)) return;
    const key = `${first},${second}`;
    const boundary = boundaries.get(key) ?? { areas: [first, second], points: [] };
    const x = ((fromIndex % width) + (toIndex % width)) / 2;
    const y = (Math.floor(fromIndex / width) + Math.floor(toIndex / width)) / 2;
    boundary.points.push([x * cellSize, y * cellSize]);
    boundaries.set(key, boundary);
  }

  for (const { length, breadth, alongStride, acrossStride } of getAxes(areas)) {
    const maxIndexGap = (MAX_LINE_WIDTH / cellSize) * acrossStride;
    for (let along = 0; along < length; along += SCAN_SPACING / cellSize) {
      let previousLabel = NO_LABEL;
      let previousIndex = -Infinity;
      for (let across = 0; across < breadth; across++) {
        const index = along * alongStride + across * acrossStride;
        const label = labels[index];
        if (label === NO_LABEL) continue;
        if (label !== previousLabel && index - previousIndex <= maxIndexGap) {
          addCrossing(previousIndex, index);
        }
        previousLabel = label;
        previousIndex = index;
      }
    }
  }
  return Array.from(boundaries.values()).filter((boundary) => {
    const smallerArea = Math.min(...boundary.areas.map((label) => areas.cellCounts[label]));
    const minLength = Math.sqrt(smallerArea) * cellSize * MIN_BOUNDARY_SHARE;
    return boundary.points.length * SCAN_SPACING >= Math.max(MIN_BOUNDARY_LENGTH, minLength);
  });
}

/** Tests the smaller eigenvalue of the points' covariance. */
function isStraight({ points }: Boundary): boolean {
  const meanX = meanBy(points, ([x]) => x);
  const meanY = meanBy(points, ([, y]) => y);
  const varianceX = meanBy(points, ([x]) => (x - meanX) ** 2);
  const varianceY = meanBy(points, ([, y]) => (y - meanY) ** 2);
  const covariance = meanBy(points, ([x, y]) => (x - meanX) * (y - meanY));
  const minorVariance =
    (varianceX + varianceY) / 2 - Math.hypot((varianceX - varianceY) / 2, covariance);
  return minorVariance <= MAX_STRAIGHT_DEVIATION ** 2;
}

/**
 * The labels of the areas that are sea. Only an area that reaches the edge of the page can be:
 * the most open one, those that only ruled lines (a graticule, compass lines) divide from it, and
 * those that lie alone on the far side of the land.
 */
export function findSeaAreas(areas: PaperAreas): Set<number> {
  const edgeLengths = new Map<number, number>();
  areas.edgeCells.forEach((index) => {
    const label = areas.labels[index];
    if (label !== NO_LABEL) edgeLengths.set(label, (edgeLengths.get(label) ?? 0) + 1);
  });
  const mostOpenArea = maxBy(
    Array.from(edgeLengths),
    ([label, edgeLength]) => areas.cellCounts[label] * Math.sqrt(edgeLength),
  );
  if (!mostOpenArea) return new Set();
  const seaAreas = new Set([mostOpenArea[0]]);
  if (edgeLengths.size === 1) return seaAreas;

  const boundaries = findBoundaries(areas, edgeLengths);
  const straightBoundaries = boundaries.filter(isStraight);
  const listNeighbors = (label: number, candidates: Boundary[]): number[] =>
    candidates
      .filter((boundary) => boundary.areas.includes(label))
      .map(({ areas: [first, second] }) => (first === label ? second : first));

  // forEach also visits the labels that are added during the iteration.
  seaAreas.forEach((label) => {
    for (const neighbor of listNeighbors(label, straightBoundaries)) seaAreas.add(neighbor);
  });
  edgeLengths.forEach((_, label) => {
    const neighbors = listNeighbors(label, boundaries);
    const isAlone = neighbors.length <= 1 && !neighbors.some((neighbor) => seaAreas.has(neighbor));
    if (isAlone) seaAreas.add(label);
  });
  return seaAreas;
}
