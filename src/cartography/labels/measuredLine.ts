import { range } from 'es-toolkit';

import type { Point } from '@model/geometry';

import { fitArc, getReadingAngle, type Arc } from './arcs';

/** A polyline of at least two points, with the distance along it to each. */
export interface MeasuredLine {
  points: readonly Point[];
  distances: number[];
  length: number;
}

/** Enough points to describe a stretch of the length of a name. */
const STRETCH_SAMPLE_COUNT = 11;
/** The most that a name turns from its first letter to its last, in radians. */
const MAX_TURN = 1;

export function measureLine(points: readonly Point[]): MeasuredLine {
  let length = 0;
  const distances = points.map((point, index) => {
    const previous = points[index === 0 ? 0 : index - 1];
    length += Math.hypot(point[0] - previous[0], point[1] - previous[1]);
    return length;
  });
  return { points, distances, length };
}

/** Evenly spaced points from `start` to `end`. Beyond its ends, the line continues straight. */
export function sampleStretch(
  { points, distances }: MeasuredLine,
  start: number,
  end: number,
): Point[] {
  let index = 1;
  return range(STRETCH_SAMPLE_COUNT).map((sampleIndex) => {
    const distance = start + ((end - start) * sampleIndex) / (STRETCH_SAMPLE_COUNT - 1);
    while (distances[index] < distance && index < points.length - 1) index++;
    const from = points[index - 1];
    const to = points[index];
    const segmentLength = distances[index] - distances[index - 1];
    const share = segmentLength > 0 ? (distance - distances[index - 1]) / segmentLength : 0;
    return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
  });
}

/** The gentle arc on which a name that is `textWidth` cells long follows `samples`. */
export function fitArcToStretch(samples: Point[], textWidth: number): Arc {
  const angle = getReadingAngle(samples[0], samples[samples.length - 1]);
  return fitArc(samples, angle, MAX_TURN / textWidth);
}
