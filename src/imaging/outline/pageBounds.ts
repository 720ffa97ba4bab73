import { clamp, maxBy } from 'es-toolkit';

import type { GridSize } from '@model/geometry';

import type { GreyImage } from './greyImage';
import {
  type Axis,
  getAxes,
  getLinePosition,
  type LineFamily,
  measureLines,
  type Span,
  type StraightLine,
} from './straightLines';

/** A sheet on a table lies at up to about 20 degrees. */
const MAX_SLOPE = 0.36;
/** A page edge or frame lies within this share of the image from its side. */
const MAX_MARGIN_SHARE = 0.32;
/** A line farther than this share of the image inside a frame belongs to the drawing. */
const MAX_FRAME_SPACING_SHARE = 0.18;
/** Coverage of a line that may be one side of a sheet, and of one that is accepted as a side. */
const MIN_CANDIDATE_COVERAGE = 0.5;
const MIN_FRAME_COVERAGE = 0.8;
/** Inside a frame, coverage falls by this much within `FRAME_FALLOFF_PIXELS`. */
const MIN_COVERAGE_DROP = 0.35;
const FRAME_FALLOFF_PIXELS = 2;
/** Lines whose depths differ by at most this many pixels are fits of the same frame. */
const SAME_FRAME_PIXELS = 3;

/** The lines that bound the page on one axis: top and bottom, or left and right. */
interface AxisBounds {
  first?: StraightLine;
  last?: StraightLine;
}

export type PageBounds = [horizontal: AxisBounds, vertical: AxisBounds];

export const WHOLE_IMAGE: PageBounds = [{}, {}];

/** The line just inside the innermost frame on one side. */
function findInnerEdge(
  families: LineFamily[],
  side: keyof AxisBounds,
  minCoverage: number,
): StraightLine | undefined {
  const candidates: { line: StraightLine; depth: number; coverageDrop: number }[] = [];
  for (const { slope, coverages } of families) {
    const breadth = coverages.length;
    const getOffset = (depth: number): number => (side === 'first' ? depth : breadth - 1 - depth);
    for (let depth = 0; depth < breadth * MAX_MARGIN_SHARE; depth++) {
      const coverage = coverages[getOffset(depth)];
      if (coverage < minCoverage) continue;
      const offset = getOffset(depth + FRAME_FALLOFF_PIXELS);
      const coverageDrop = coverage - coverages[offset];
      if (coverageDrop >= MIN_COVERAGE_DROP) {
        candidates.push({ line: { offset, slope }, depth, coverageDrop });
      }
    }
  }
  const depths = candidates.map(({ depth }) => depth).sort((first, second) => first - second);
  const maxSpacing = families[0].coverages.length * MAX_FRAME_SPACING_SHARE;
  const innerDepth = depths.find(
    (depth, index) => (depths[index + 1] ?? Infinity) - depth > maxSpacing,
  );
  if (innerDepth === undefined) return undefined;
  const innermost = candidates.filter(
    ({ depth }) => Math.abs(depth - innerDepth) <= SAME_FRAME_PIXELS,
  );
  return maxBy(innermost, ({ coverageDrop }) => coverageDrop)?.line;
}

/** Finds the edges of the sheet and any drawn frame: long straight ink near the image's sides. */
export function findPageBounds(ink: GreyImage, threshold: number): PageBounds {
  function findBounds(axis: Axis, minCoverage: number, span?: Span): AxisBounds {
    const families = measureLines(axis, (index) => ink.levels[index] >= threshold, MAX_SLOPE, span);
    return {
      first: findInnerEdge(families, 'first', minCoverage),
      last: findInnerEdge(families, 'last', minCoverage),
    };
  }
  /** A sheet may fill only part of the image, so a side is measured between the two that it joins. */
  function findSides(axis: Axis, otherAxis: Axis): AxisBounds {
    const { first, last } = findBounds(otherAxis, MIN_CANDIDATE_COVERAGE);
    const span = first && last ? { start: first.offset, end: last.offset } : undefined;
    return findBounds(axis, MIN_FRAME_COVERAGE, span);
  }
  const [horizontal, vertical] = getAxes(ink);
  return [findSides(horizontal, vertical), findSides(vertical, horizontal)];
}

/** 1 for the cells outside the bounds. `scale` is the grid's size relative to the bounds' image. */
export function markMargin(grid: GridSize, bounds: PageBounds, scale: number): Uint8Array {
  const isMargin = new Uint8Array(grid.width * grid.height);
  getAxes(grid).forEach((axis, axisIndex) => {
    const { length, breadth, alongStride, acrossStride } = axis;
    const { first, last } = bounds[axisIndex];
    const getPosition = (line: StraightLine, along: number): number =>
      clamp(getLinePosition(axis, { ...line, offset: line.offset * scale }, along), 0, breadth);
    for (let along = 0; along < length; along++) {
      const start = first ? getPosition(first, along) : 0;
      const end = last ? getPosition(last, along) + scale : breadth;
      for (let across = 0; across < start; across++) {
        isMargin[along * alongStride + across * acrossStride] = 1;
      }
      for (let across = end; across < breadth; across++) {
        isMargin[along * alongStride + across * acrossStride] = 1;
      }
    }
  });
  return isMargin;
}

/** Indices of the first and last cell of the page in every row and column. */
export function listEdgeCells(grid: GridSize, isMargin: Uint8Array): Int32Array {
  const edgeCells: number[] = [];
  for (const { length, breadth, alongStride, acrossStride } of getAxes(grid)) {
    for (let along = 0; along < length; along++) {
      let first = along * alongStride;
      let last = first + (breadth - 1) * acrossStride;
      while (first <= last && isMargin[first]) first += acrossStride;
      while (first <= last && isMargin[last]) last -= acrossStride;
      if (first <= last) edgeCells.push(first, last);
    }
  }
  return Int32Array.from(edgeCells);
}
