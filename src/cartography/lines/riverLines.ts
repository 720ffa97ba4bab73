import { memoizeByIdentity } from '@model/memoize';
import type { River } from '@model/terrain';

import { doBoxesOverlap } from '../labels/boxes';
import type { Viewport } from '../viewport';
import { MIN_ROUGHENED_SCALE, roughenSegment } from './curves';
import { getMemoizedBox, getCullBox, type Line, projectLine } from './projection';

/** The reaches of all rivers that have one width. */
export interface RiverLines {
  /** In screen points. */
  width: number;
  lines: Line[];
}

/** Runoff of a temperate catchment, in cubic metres per second per square kilometre. */
const TYPICAL_RUNOFF = 0.012;
/** A river shows from where its catchment would cover this much of the screen, in square points. */
const MIN_CATCHMENT_AREA = 190;
/** The thinnest reach, in points. Each class is wider by a step too small to see. */
const MIN_WIDTH = 0.34;
const WIDTH_RATIO = 1.155;
const DISCHARGE_RATIO = 1.62;
const WIDTH_CLASS_COUNT = 22;
/** From a spring, a river widens by at most this many classes per vertex. */
const MAX_CLASSES_PER_VERTEX = 3;
/** A river that starts with more is a delta branch or enters from beyond the map, at full width. */
const MAX_SPRING_CATCHMENT_CELLS = 2000;

const getRoughenedRiver = memoizeByIdentity((river: River): River => {
  const segments = river.points.map((point, index) =>
    index === 0 ? [point] : roughenSegment(river.points[index - 1], point),
  );
  // Discharge grows only at the original vertices, where tributaries join.
  const pointDischarges = segments.flatMap((segment, index) =>
    segment.map((_, step) => river.pointDischarges[step < segment.length - 1 ? index - 1 : index]),
  );
  return { ...river, points: segments.flat(), pointDischarges };
});

/** Makes the curves of two consecutive reaches meet without a corner. */
function joinReaches(upstream: Line, downstream: Line): void {
  upstream.leadOut = downstream[1];
  downstream.leadIn = upstream[upstream.length - 2];
}

/** Splits `river` where its width class changes, and adds each reach to its class. */
function addReaches(
  river: River,
  { minDischarge, maxSpringDischarge }: { minDischarge: number; maxSpringDischarge: number },
  viewport: Viewport,
  widthClasses: RiverLines[],
): void {
  const { points, pointDischarges } = river;
  const lastIndex = points.length - 1;
  const hasSpring = pointDischarges[0] <= maxSpringDischarge;
  const classesPerVertex = hasSpring ? MAX_CLASSES_PER_VERTEX : WIDTH_CLASS_COUNT;
  let classIndex = -1;
  let nextDischarge = minDischarge;
  let reachStart = 0;
  let previousReach: Line | undefined;
  for (let index = 0; index <= lastIndex; index++) {
    if (pointDischarges[index] < nextDischarge && index < lastIndex) continue;
    const maxClassIndex = Math.min((index + 1) * classesPerVertex, WIDTH_CLASS_COUNT - 1);
    const reachClassIndex = classIndex;
    while (pointDischarges[index] >= nextDischarge && classIndex < maxClassIndex) {
      classIndex++;
      nextDischarge *= DISCHARGE_RATIO;
    }
    if (classIndex === reachClassIndex && index < lastIndex) continue;
    if (reachClassIndex >= 0) {
      const reach = projectLine(viewport, points, reachStart, index);
      if (previousReach) joinReaches(previousReach, reach);
      widthClasses[reachClassIndex].lines.push(reach);
      previousReach = reach;
    }
    reachStart = index;
  }
}

/** The rivers that show in `viewport`, thinnest first. Zoom and `density` reveal smaller ones. */
export function getRiverLines(
  rivers: readonly River[],
  kmPerCell: number,
  viewport: Viewport,
  density = 1,
): RiverLines[] {
  const minCatchmentKm2 = (MIN_CATCHMENT_AREA / density) * (kmPerCell / viewport.scale) ** 2;
  const minDischarge = TYPICAL_RUNOFF * minCatchmentKm2;
  const maxSpringDischarge = TYPICAL_RUNOFF * MAX_SPRING_CATCHMENT_CELLS * kmPerCell ** 2;
  const cullBox = getCullBox(viewport);
  const widthClasses = Array.from({ length: WIDTH_CLASS_COUNT }, (_, classIndex): RiverLines => ({
    width: MIN_WIDTH * WIDTH_RATIO ** classIndex,
    lines: [],
  }));
  rivers
    .filter(({ pointDischarges }) => pointDischarges[pointDischarges.length - 1] >= minDischarge)
    .filter(({ points }) => doBoxesOverlap(getMemoizedBox(points), cullBox))
    .map((river) => (viewport.scale < MIN_ROUGHENED_SCALE ? river : getRoughenedRiver(river)))
    .forEach((river) =>
      addReaches(river, { minDischarge, maxSpringDischarge }, viewport, widthClasses),
    );
  return widthClasses.filter(({ lines }) => lines.length > 0);
}
