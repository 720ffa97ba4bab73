import { maxBy, mean, range } from 'es-toolkit';

import type { GreyImage } from './greyImage';
import { type Axis, listRuns, type Span, type StraightLine } from './straightLines';

/** Lengths in pixels. Thin lines are sampled on scan lines this far apart. */
const SCAN_SPACING = 8;
const MAX_LINE_WIDTH = 5;
/** Least bare paper on both sides of a thin line, which excludes hatching and ornament. */
const MIN_CLEARANCE = 4;
/** Greatest distance of a sample from its segment. */
const MAX_DEVIATION = 1.5;
/** Greatest distance from a segment of the stroke that continues it on the next scan line. */
const MAX_BEND = 4;
/** The bulge that rounding to pixels can give a straight segment. */
const MAX_BULGE = 0.5;
/** A little over 45 degrees, so that the two axes together cover every direction. */
const MAX_SLOPE = 1.15;
/** Consecutive scan lines on which a crossing stroke or a label may hide a segment. */
const MAX_MISSED_SCAN_COUNT = 4;
const MIN_SAMPLE_COUNT = 4;
/** With fewer samples, a curve cannot be told from a straight line by its bulge. */
export const MIN_STRAIGHT_SAMPLE_COUNT = 9;

export interface LineSegment extends StraightLine, Span {
  axis: Axis;
  /** The number of scan lines on which the segment is visible. */
  sampleCount: number;
}

interface Sample {
  scanIndex: number;
  position: number;
}

/** The positions across the axis at which a scan line crosses the middle of a thin line. */
function findCrossings(ink: GreyImage, axis: Axis, along: number, threshold: number): number[] {
  const runs = listRuns(ink.levels, threshold, axis, along);
  return runs
    .filter(
      ({ start, end }, index) =>
        end - start <= MAX_LINE_WIDTH &&
        start - (runs[index - 1]?.end ?? 0) >= MIN_CLEARANCE &&
        (runs[index + 1]?.start ?? axis.breadth) - end >= MIN_CLEARANCE,
    )
    .map(({ start, end }) => (start + end - 1) / 2);
}

function extrapolatePosition(samples: Sample[], scanIndex: number): number {
  const first = samples[0];
  const last = samples[samples.length - 1];
  const share = (scanIndex - first.scanIndex) / (last.scanIndex - first.scanIndex);
  return first.position + (last.position - first.position) * share;
}

/** Extends two samples with the crossings of later scan lines that are collinear with them. */
function followLine(crossings: number[][], first: Sample, second: Sample): Sample[] {
  let samples = [first, second];
  let missedCount = 0;
  for (let scanIndex = second.scanIndex + 1; scanIndex < crossings.length; scanIndex++) {
    const expected = extrapolatePosition(samples, scanIndex);
    const position = crossings[scanIndex].find(
      (crossing) => Math.abs(crossing - expected) <= MAX_DEVIATION,
    );
    missedCount = position === undefined ? missedCount + 1 : 0;
    if (missedCount > MAX_MISSED_SCAN_COUNT) break;
    if (position === undefined) continue;
    const extended = [...samples, { scanIndex, position }];
    // A curve departs from its chord most in the middle.
    const middle = extended[Math.floor(extended.length / 2)];
    const deviation = middle.position - extrapolatePosition(extended, middle.scanIndex);
    if (Math.abs(deviation) > MAX_DEVIATION) break;
    samples = extended;
  }
  return samples;
}

/** How much farther from the chord the middle half of the samples lies than the outer half. */
function measureBulge(samples: Sample[]): number {
  const deviations = samples.map(
    ({ scanIndex, position }) => position - extrapolatePosition(samples, scanIndex),
  );
  const quarterCount = Math.round(samples.length / 4);
  const outerDeviations = [
    ...deviations.slice(0, quarterCount),
    ...deviations.slice(-quarterCount),
  ];
  return Math.abs(mean(deviations.slice(quarterCount, -quarterCount)) - mean(outerDeviations));
}

/** A nearly straight part of a coast bends away beyond both ends. For the shortest, one counts. */
function isPartOfCurve(crossings: number[][], samples: Sample[]): boolean {
  if (samples.length >= MIN_STRAIGHT_SAMPLE_COUNT && measureBulge(samples) <= MAX_BULGE)
    return false;
  const outerIndices = [samples[0].scanIndex - 1, samples[samples.length - 1].scanIndex + 1];
  const bentEndCount = outerIndices.filter((scanIndex) => {
    const expected = extrapolatePosition(samples, scanIndex);
    return crossings[scanIndex]?.some((crossing) => Math.abs(crossing - expected) <= MAX_BEND);
  }).length;
  return bentEndCount >= (samples.length > MIN_SAMPLE_COUNT ? 2 : 1);
}

/** As few samples as the minimum may be collinear by chance if they skip more than one scan line. */
function isLongEnough(samples: Sample[]): boolean {
  if (samples.length !== MIN_SAMPLE_COUNT) return samples.length > MIN_SAMPLE_COUNT;
  return samples[samples.length - 1].scanIndex - samples[0].scanIndex <= MIN_SAMPLE_COUNT;
}

function createSegment(axis: Axis, samples: Sample[]): LineSegment {
  const getPosition = (along: number): number => extrapolatePosition(samples, along / SCAN_SPACING);
  return {
    axis,
    offset: getPosition(axis.length / 2),
    slope: getPosition(1) - getPosition(0),
    start: Math.max(0, (samples[0].scanIndex - 1) * SCAN_SPACING),
    end: Math.min(axis.length, (samples[samples.length - 1].scanIndex + 1) * SCAN_SPACING),
    sampleCount: samples.length,
  };
}

/** The thin straight strokes within 45 degrees of the axis, wherever they start and end. */
export function findLineSegments(ink: GreyImage, axis: Axis, threshold: number): LineSegment[] {
  const allCrossings = range(0, axis.length, SCAN_SPACING).map((along) =>
    findCrossings(ink, axis, along, threshold),
  );
  const crossings = [...allCrossings];
  const segments: LineSegment[] = [];
  for (let scanIndex = 0; scanIndex < crossings.length - 1; scanIndex++) {
    for (const position of crossings[scanIndex]) {
      const candidates = crossings[scanIndex + 1]
        .filter((next) => Math.abs(next - position) <= MAX_SLOPE * SCAN_SPACING)
        .map((next) =>
          followLine(
            crossings,
            { scanIndex, position },
            { scanIndex: scanIndex + 1, position: next },
          ),
        );
      const samples = maxBy(candidates, ({ length }) => length) ?? [];
      if (!isLongEnough(samples)) continue;
      if (!isPartOfCurve(allCrossings, samples)) segments.push(createSegment(axis, samples));
      // The shortest segments leave their crossings, which a longer one may need.
      if (samples.length === MIN_SAMPLE_COUNT) continue;
      for (const sample of samples) {
        crossings[sample.scanIndex] = crossings[sample.scanIndex].filter(
          (crossing) => crossing !== sample.position,
        );
      }
    }
  }
  return segments;
}
