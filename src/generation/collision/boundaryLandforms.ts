import { clamp } from 'es-toolkit';

import { offsetCurve } from '@grid/curves';
import type { Point } from '@model/geometry';
import { atan2 } from '@model/portableMath';

import { createRandomCurve } from '../randomCurve';
import type { BoundarySegment } from './boundaries';
import { addLandform, addVolcanoes, type Landforms } from './landforms';

const FOLD_BELT = { radiusKm: 62, heightM: 2300 };
const FRONT_RANGE = { radiusKm: 40, heightM: 1100 };
const FOOTHILLS = { radiusKm: 115, heightM: 320 };
const CORDILLERA = { radiusKm: 58, heightM: 2000 };

const TRENCH = { radiusKm: 38, heightM: 2200 };
const RIFT_VALLEY = { radiusKm: 45, heightM: 1000 };
const RIFT_SHOULDER = { radiusKm: 60, heightM: 450 };
const OCEAN_RIDGE = { radiusKm: 120, heightM: 1300 };
const PLATEAU = { radiusKm: 210, heightM: 1000 };
/** Offsets from the boundary, positive toward the overriding plate. */
const FRONT_RANGE_OFFSET_KM = -85;
const ARC_OFFSET_KM = 45;
const TRENCH_OFFSET_KM = -45;
const RIFT_SHOULDER_OFFSET_KM = 75;
const PLATEAU_OFFSET_KM = 120;
const PLATEAU_CHANCE = 0.25;
const EXTENSION_STEP_KM = 36;
const MAX_EXTENSION_STEP_COUNT = 12;
const EXTENSION_TURN_RAD = 0.13;
/** Bounds of the factor by which the closing speed scales a range. */
const MIN_INTENSITY = 0.3;
const MAX_INTENSITY = 1.2;
const MIN_FRONT_RANGE_INTENSITY = 0.8;

/** Adds what a plate boundary builds. `massifFactor` scales the ranges of a collision. */
export function addBoundaryLandforms(
  landforms: Landforms,
  segment: BoundarySegment,
  massifFactor: number,
): void {
  const intensity = clamp(segment.closingSpeed, MIN_INTENSITY, MAX_INTENSITY);
  if (segment.kind === 'collision') addFoldBelt(landforms, segment, intensity * massifFactor);
  if (segment.kind === 'subduction') addSubductionZone(landforms, segment, intensity);
  if (segment.kind === 'rift') addRift(landforms, segment);
}

function addFoldBelt(landforms: Landforms, { points }: BoundarySegment, intensity: number): void {
  const { random, cellsPerKm } = landforms;
  const spine = extendCurve(landforms, extendCurve(landforms, points).reverse());
  addLandform(landforms, 'foldBelt', spine, FOLD_BELT, intensity);
  addLandform(landforms, 'foothills', spine, FOOTHILLS, intensity);
  if (intensity > MIN_FRONT_RANGE_INTENSITY) {
    const frontSpine = extendCurve(
      landforms,
      offsetCurve(points, FRONT_RANGE_OFFSET_KM * cellsPerKm),
    );
    addLandform(landforms, 'foldBelt', frontSpine, FRONT_RANGE, intensity);
  }
  if (random.nextFloat() < PLATEAU_CHANCE) {
    addLandform(
      landforms,
      'plateau',
      offsetCurve(points, PLATEAU_OFFSET_KM * cellsPerKm),
      PLATEAU,
      intensity,
    );
  }
}

/** Continues a curve beyond its last point by a random length. */
function extendCurve({ random, cellsPerKm }: Landforms, points: Point[]): Point[] {
  const [before, start] = points.slice(-2);
  const extension = createRandomCurve(random, {
    start,
    headingRad: atan2(start[1] - before[1], start[0] - before[0]),
    stepCount: random.nextIndex(Math.min(points.length, MAX_EXTENSION_STEP_COUNT)),
    stepCells: EXTENSION_STEP_KM * cellsPerKm,
    turnRad: EXTENSION_TURN_RAD,
  });
  return [...points, ...extension.slice(1)];
}

function addSubductionZone(
  landforms: Landforms,
  segment: BoundarySegment,
  intensity: number,
): void {
  const { cellsPerKm } = landforms;
  const spine = offsetCurve(segment.points, ARC_OFFSET_KM * cellsPerKm);
  if (segment.isContinental) {
    addLandform(landforms, 'arc', spine, CORDILLERA, intensity);
  } else {
    addVolcanoes(landforms, spine);
  }
  addLandform(
    landforms,
    'trench',
    offsetCurve(segment.points, TRENCH_OFFSET_KM * cellsPerKm),
    TRENCH,
  );
}

function addRift(landforms: Landforms, { points, isContinental }: BoundarySegment): void {
  if (!isContinental) {
    addLandform(landforms, 'oceanRidge', points, OCEAN_RIDGE);
    return;
  }
  addLandform(landforms, 'rift', points, RIFT_VALLEY);
  for (const side of [-1, 1]) {
    const shoulder = offsetCurve(points, side * RIFT_SHOULDER_OFFSET_KM * landforms.cellsPerKm);
    addLandform(landforms, 'foothills', shoulder, RIFT_SHOULDER);
  }
}
