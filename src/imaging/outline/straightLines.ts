import { range } from 'es-toolkit';

import type { GridSize } from '@model/geometry';

/** Neighbouring slopes differ by this many pixels at the ends of a line. */
const SLOPE_STEP_PIXELS = 2;
const SAMPLES_PER_LINE = 80;

/** Addresses a grid so that one algorithm serves both horizontal and vertical lines. */
export interface Axis {
  /** Pixels along a line. */
  length: number;
  /** Pixels across the lines. */
  breadth: number;
  alongStride: number;
  acrossStride: number;
}

export interface StraightLine {
  /** Position across the axis at the middle of the line. */
  offset: number;
  slope: number;
}

/** The lines of one slope. */
export interface LineFamily {
  slope: number;
  /** By offset: the share of the line that lies on marked pixels, from 0 to 1. */
  coverages: Float32Array;
}

/** Part of an axis's length. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function getAxes({ width, height }: GridSize): [horizontal: Axis, vertical: Axis] {
  return [
    { length: width, breadth: height, alongStride: 1, acrossStride: width },
    { length: height, breadth: width, alongStride: width, acrossStride: 1 },
  ];
}

/** The runs of `levels` that reach `threshold`, across the axis at the position `along` it. */
export function listRuns(levels: Uint8Array, threshold: number, axis: Axis, along: number): Span[] {
  const { breadth, alongStride, acrossStride } = axis;
  const firstIndex = along * alongStride;
  const runs: Span[] = [];
  for (let across = 0; across < breadth; across++) {
    const start = across;
    while (across < breadth && levels[firstIndex + across * acrossStride] >= threshold) across++;
    if (across > start) runs.push({ start, end: across });
  }
  return runs;
}

/** Position of the line across the axis, at the position `along` it. */
export function getLinePosition(axis: Axis, line: StraightLine, along: number): number {
  return Math.round(line.offset + line.slope * (along - axis.length / 2));
}

/**
 * Hough transform for the lines within `maxSlope` of the axis, flattest first. A line covers a
 * marked pixel when it passes within one pixel of it.
 */
export function measureLines(
  axis: Axis,
  isMarked: (index: number) => boolean,
  maxSlope: number,
  span: Span = { start: 0, end: axis.length },
): LineFamily[] {
  const { length, breadth, alongStride, acrossStride } = axis;
  const sampleStep = Math.ceil((span.end - span.start) / SAMPLES_PER_LINE);
  const samples: { along: number; positions: number[] }[] = [];
  for (let along = span.start; along < span.end; along += sampleStep) {
    const positions = new Set<number>();
    for (let across = 0; across < breadth; across++) {
      if (!isMarked(along * alongStride + across * acrossStride)) continue;
      for (let position = across - 1; position <= across + 1; position++) positions.add(position);
    }
    samples.push({ along, positions: Array.from(positions) });
  }

  const slopeStep = SLOPE_STEP_PIXELS / (length / 2);
  const risingSlopes = range(1, Math.ceil(maxSlope / slopeStep)).map((index) => index * slopeStep);
  const slopes = [0, ...risingSlopes.flatMap((slope) => [slope, -slope])];
  const sampleShare = 1 / samples.length;
  return slopes.map((slope) => {
    const coverages = new Float32Array(breadth);
    for (const { along, positions } of samples) {
      const shift = Math.round(slope * (along - length / 2));
      for (let index = positions.length - 1; index >= 0; index--) {
        const offset = positions[index] - shift;
        if (offset >= 0 && offset < breadth) coverages[offset] += sampleShare;
      }
    }
    return { slope, coverages };
  });
}
