import { once, sortBy } from 'es-toolkit';

import { getPointDistance } from '@grid/points';
import type { Point } from '@model/geometry';

import { advanceArc, fitArc, getCentroid, subsamplePoints, type Arc } from './arcs';

/** The land of a political unit, as far as its label needs it. */
export interface Area {
  countyCenters: Point[];
  /** Side of the square of equal area, in cells. */
  size: number;
  contains: (x: number, y: number) => boolean;
}

/** An arc that crosses an area from border to border, measured from its middle. */
export interface Chord {
  arc: Arc;
  length: number;
}

/** Where chords are tried, relative to the centroid and in shares of the area's size. */
const ANCHOR_OFFSETS: Point[] = [
  [0, 0],
  [0, -0.11],
  [0, 0.11],
  [0.08, -0.22],
  [-0.08, 0.22],
  [-0.25, -0.05],
  [0.25, 0.05],
  [-0.15, -0.34],
  [0.15, 0.34],
];
const MAX_COUNTY_ANCHOR_COUNT = 6;
/** This many counties give an area's centre, direction and bend. */
const MAX_SAMPLE_COUNT = 32;
/** The step with which a chord is traced, as a share of the area's size. */
const STEP_SHARE = 0.08;
const MAX_STEP_COUNT = 12;
/** The most that a chord turns over a length of the area's size, in radians. */
const MAX_TURN = 0.6;
/** In radians. A steeper name is hard to read, and a slighter tilt looks like a mistake. */
const MAX_TILT = 1.2;
const MIN_TILT = 0.2;

/** The direction in which `points` spread the most, between -π/2 and π/2. */
function getPrincipalAngle(points: Point[], centroid: Point): number {
  let covariance = 0;
  let varianceDifference = 0;
  points.forEach((point) => {
    const deltaX = point[0] - centroid[0];
    const deltaY = point[1] - centroid[1];
    covariance += deltaX * deltaY;
    varianceDifference += deltaX * deltaX - deltaY * deltaY;
  });
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** The signed distance along `arc` to the border, in the direction of `step`. */
function traceToBorder(area: Area, arc: Arc, step: number): number {
  let stepCount = 1;
  for (; stepCount <= MAX_STEP_COUNT; stepCount++) {
    const { x, y } = advanceArc(arc, stepCount * step);
    if (!area.contains(x, y)) break;
  }
  return (stepCount - 0.5) * step;
}

function traceChord(area: Area, arc: Arc): Chord {
  const end = traceToBorder(area, arc, area.size * STEP_SHARE);
  const start = traceToBorder(area, arc, -area.size * STEP_SHARE);
  return { arc: advanceArc(arc, (start + end) / 2), length: end - start };
}

/**
 * For each of several points in the area, most central first, a function that traces a level chord
 * and perhaps a tilted one through it. Most labels fit at the first point, so tracing is deferred.
 */
export function listChordTracers(area: Area): (() => Chord[])[] {
  const { size } = area;
  const countyCenters = subsamplePoints(area.countyCenters, MAX_SAMPLE_COUNT);
  const centroid = getCentroid(countyCenters);
  const principalAngle = getPrincipalAngle(countyCenters, centroid);
  const tilt = Math.sign(principalAngle) * Math.min(Math.abs(principalAngle), MAX_TILT);
  const templates = (Math.abs(tilt) < MIN_TILT ? [0] : [0, tilt]).map((angle) =>
    fitArc(countyCenters, angle, MAX_TURN / size),
  );
  // The middle of a crescent or an archipelago lies outside it; a county's centre never does.
  const countyAnchors = sortBy(subsamplePoints(countyCenters, MAX_COUNTY_ANCHOR_COUNT), [
    (center) => getPointDistance(center, centroid),
  ]);
  const anchors = ANCHOR_OFFSETS.map((offset): Point => [
    centroid[0] + offset[0] * size,
    centroid[1] + offset[1] * size,
  ]).concat(countyAnchors);

  return anchors
    .filter((anchor) => area.contains(anchor[0], anchor[1]))
    .slice(0, ANCHOR_OFFSETS.length)
    .map(([x, y]) =>
      once(() =>
        templates.map(({ angle, curvature }) => traceChord(area, { x, y, angle, curvature })),
      ),
    );
}
