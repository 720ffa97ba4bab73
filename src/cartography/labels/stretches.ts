import { range } from 'es-toolkit';

import { sampleLine, type MeasuredLine } from '@grid/curves';
import type { Point } from '@model/geometry';

import { fitArc, getReadingAngle, type Arc } from './arcs';

/** Enough points to describe a stretch of the length of a name. */
const STRETCH_SAMPLE_COUNT = 11;
/** The most that a name turns from its first letter to its last, in radians. */
const MAX_TURN = 1;

/** Evenly spaced points between the distances `start` and `end` along `line`. */
export function sampleStretch(line: MeasuredLine, start: number, end: number): Point[] {
  const distances = range(STRETCH_SAMPLE_COUNT).map(
    (index) => start + ((end - start) * index) / (STRETCH_SAMPLE_COUNT - 1),
  );
  return sampleLine(line, distances);
}

/** The gentle arc on which a name that is `textWidth` cells long follows `samples`. */
export function fitArcToStretch(samples: Point[], textWidth: number): Arc {
  const angle = getReadingAngle(samples[0], samples[samples.length - 1]);
  return fitArc(samples, angle, MAX_TURN / textWidth);
}
