import type { River } from '@model/terrain';

import { doBoxesOverlap } from '../labels/boxes';
import type { Viewport } from '../viewport';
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
const MIN_WIDTH = 0.3;
const WIDTH_RATIO = 1.16;
const DISCHARGE_RATIO = 1.62;
const WIDTH_CLASS_COUNT = 22;
/** From its source, a river widens by at most this many classes per vertex. */
const MAX_CLASSES_PER_VERTEX = 2;

/** Splits `river` where its width class changes, and adds each reach to its class. */
function addReaches(
  river: River,
  minDischarge: number,
  viewport: Viewport,
  widthClasses: RiverLines[],
): void {
  const { points, pointDischarges } = river;
  const lastIndex = points.length - 1;
  let classIndex = -1;
  let nextDischarge = minDischarge;
  let reachStart = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const maxClassIndex = Math.min((index + 1) * MAX_CLASSES_PER_VERTEX, WIDTH_CLASS_COUNT - 1);
    const reachClassIndex = classIndex;
    while (pointDischarges[index] >= nextDischarge && classIndex < maxClassIndex) {
      classIndex++;
      nextDischarge *= DISCHARGE_RATIO;
    }
    if (classIndex === reachClassIndex && index < lastIndex) continue;
    if (reachClassIndex >= 0) {
      const reach = points.slice(reachStart, index + 1);
      widthClasses[reachClassIndex].lines.push(projectLine(viewport, reach));
    }
    reachStart = index;
  }
}

/** The rivers that show in `viewport`, thinnest first. Zooming in reveals smaller ones. */
export function getRiverLines(
  rivers: readonly River[],
  kmPerCell: number,
  viewport: Viewport,
): RiverLines[] {
  const minDischarge = TYPICAL_RUNOFF * MIN_CATCHMENT_AREA * (kmPerCell / viewport.scale) ** 2;
  const cullBox = getCullBox(viewport);
  const widthClasses = Array.from({ length: WIDTH_CLASS_COUNT }, (_, classIndex): RiverLines => ({
    width: MIN_WIDTH * WIDTH_RATIO ** classIndex,
    lines: [],
  }));
  rivers
    .filter(({ pointDischarges }) => pointDischarges[pointDischarges.length - 1] >= minDischarge)
    .filter(({ points }) => doBoxesOverlap(getMemoizedBox(points), cullBox))
    .forEach((river) => addReaches(river, minDischarge, viewport, widthClasses));
  return widthClasses.filter(({ lines }) => lines.length > 0);
}
