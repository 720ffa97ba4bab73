import { inRange, medianBy, range } from 'es-toolkit';

import type { GreyImage } from './greyImage';
import {
  type Axis,
  getAxes,
  getLinePosition,
  measureLines,
  type Span,
  type StraightLine,
} from './straightLines';

/** A hand-held photo is tilted by up to about 9 degrees. */
const MAX_SLOPE = 0.16;
/** A printed line, with the blur of a photo, lies within this many pixels of its fitted course. */
const LINE_RADIUS = 3;
/** Least ink strength by which a printed line exceeds the paper on both sides. */
const MIN_LINE_CONTRAST = 4;
const MIN_LINE_COVERAGE = 0.6;
/** Least coverage by which a printed line exceeds the paper's texture beside it. */
const MIN_LINE_PROMINENCE = 0.25;
/** Fewer parallel lines than this belong to the drawing. */
const MIN_LINE_COUNT = 3;
/** A cross-section with this many times the line's median ink, in sum or at its peak, holds a stroke. */
const STROKE_SUM_RATIO = 1.6;
const STROKE_PEAK_RATIO = 1.35;

function findRuledLines({ levels }: GreyImage, axis: Axis): StraightLine[] {
  const { acrossStride } = axis;
  const sideStride = acrossStride * LINE_RADIUS;
  const isRidge = (index: number): boolean =>
    levels[index] >= levels[index - sideStride] + MIN_LINE_CONTRAST &&
    levels[index] >= levels[index + sideStride] + MIN_LINE_CONTRAST &&
    levels[index] >= levels[index - acrossStride] &&
    levels[index] > levels[index + acrossStride];

  const lines = range(axis.breadth).map((offset) => ({ offset, slope: 0, coverage: 0 }));
  for (const { slope, coverages } of measureLines(axis, isRidge, MAX_SLOPE)) {
    coverages.forEach((coverage, offset) => {
      if (coverage > lines[offset].coverage) lines[offset] = { offset, slope, coverage };
    });
  }
  const peaks = lines.filter((line) => {
    if (line.coverage < MIN_LINE_COVERAGE) return false;
    const start = Math.max(0, line.offset - 2 * LINE_RADIUS);
    const coverages = lines
      .slice(start, line.offset + 2 * LINE_RADIUS + 1)
      .map(({ coverage }) => coverage);
    const isPeak = start + coverages.indexOf(Math.max(...coverages)) === line.offset;
    return isPeak && line.coverage - Math.min(...coverages) >= MIN_LINE_PROMINENCE;
  });
  // The lines of a frame lie only near the sides.
  const hasCentralLine = peaks.some(({ offset }) => inRange(offset / axis.breadth, 1 / 3, 2 / 3));
  return hasCentralLine && peaks.length >= MIN_LINE_COUNT ? peaks : [];
}

/** Erases the `span` of a line in place, except where a stroke crosses it. */
export function eraseLine({ levels }: GreyImage, axis: Axis, line: StraightLine, span: Span): void {
  const { breadth, alongStride, acrossStride } = axis;
  const crossSections = range(span.start, span.end).map((along) => {
    const position = getLinePosition(axis, line, along);
    const first = along * alongStride + Math.max(0, position - LINE_RADIUS) * acrossStride;
    const last = along * alongStride + Math.min(breadth - 1, position + LINE_RADIUS) * acrossStride;
    let sum = 0;
    let peak = 0;
    for (let index = first; index <= last; index += acrossStride) {
      sum += levels[index];
      if (levels[index] > peak) peak = levels[index];
    }
    return { first, last, sum, peak };
  });
  const maxSum = medianBy(crossSections, ({ sum }) => sum) * STROKE_SUM_RATIO;
  const maxPeak = medianBy(crossSections, ({ peak }) => peak) * STROKE_PEAK_RATIO;
  for (const { first, last, sum, peak } of crossSections) {
    if (sum > maxSum || peak > maxPeak) continue;
    for (let index = first; index <= last; index += acrossStride) levels[index] = 0;
  }
}

/** Erases the printed lines of ruled or graph paper from the ink strengths, in place. */
export function eraseRuledLines(ink: GreyImage): void {
  for (const axis of getAxes(ink)) {
    const span = { start: 0, end: axis.length };
    for (const line of findRuledLines(ink, axis)) eraseLine(ink, axis, line, span);
  }
}
