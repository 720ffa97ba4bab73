import { blurField } from '@grid/blur';
import { findRunStarts } from '@grid/runs';
import type { MapGrid } from '@model/geometry';

import { drawPlateFrame } from '../frames/plateFrame';
import { CONTINENTAL_CRUST, type ModeSetup, type PlateState, type StageContext } from '../types';
import type { PlateLayout } from './layout';

/** Times at which the plates still approach the places where they first touch, at time 0. */
const APPROACH_TIMES = [-1.8, -1.2, -0.7, -0.25];
const DRIFT_STEP_COUNT = 6;
const FRAME_COUNT = APPROACH_TIMES.length + DRIFT_STEP_COUNT;
/** How far a plate of speed 1 travels, at `landformScale` 1. */
const DRIFT_KM = 115;
/** Buoyancy that a cell loses in each step that no footprint covers it. */
const STRETCH_PER_STEP = 0.117;
const YOUNG_OCEAN_CRUST = -0.25;

/** By plate id, a displacement in whole cells of the coarse grid. */
interface PlateShifts {
  columns: Int32Array;
  rows: Int32Array;
}

type DriftFields = Pick<PlateState, 'plateId' | 'crust' | 'overlapCount'>;

/** The plates before they move. `runStarts` holds the horizontal runs of `plateId`. */
interface Footprints extends Pick<PlateState, 'plateId' | 'crust'> {
  runStarts: number[];
}

/** `timeShare` is 0 when the footprints first touch and 1 at the end of the drift. */
export function getPlateShifts(
  { coarseGrid, landformScale }: ModeSetup,
  { plates }: PlateLayout,
  timeShare: number,
): PlateShifts {
  const driftCells = (timeShare * DRIFT_KM * landformScale) / coarseGrid.kmPerCell;
  return {
    columns: Int32Array.from(plates, ({ velocity }) => Math.round(velocity.x * driftCells)),
    rows: Int32Array.from(plates, ({ velocity }) => Math.round(velocity.y * driftCells)),
  };
}

/** Moves each footprint with its crust along its velocity, and reports a frame for each step. */
export function driftPlates(
  context: StageContext,
  layout: PlateLayout,
  initialCrust: Float32Array,
): PlateState {
  const { coarseGrid } = context;
  const { plates } = layout;
  const footprints = {
    plateId: layout.plateId,
    crust: initialCrust,
    runStarts: findRunStarts(coarseGrid, layout.plateId),
  };
  const fields = {
    plateId: layout.plateId.slice(),
    crust: initialCrust.slice(),
    overlapCount: new Float32Array(initialCrust.length),
  };
  reportApproach(context, layout, footprints);
  for (let step = 1; step <= DRIFT_STEP_COUNT; step++) {
    const timeShare = step / DRIFT_STEP_COUNT;
    const isCovered = placeFootprints(
      coarseGrid,
      footprints,
      getPlateShifts(context, layout, timeShare),
      fields,
    );
    stretchUncoveredCrust(fields.crust, isCovered);
    context.reportProgress(
      (APPROACH_TIMES.length + step) / FRAME_COUNT,
      drawPlateFrame(coarseGrid, fields),
    );
  }
  // The blur softens the steps in the crust at the edges of footprints.
  const crust = blurField(coarseGrid, fields.crust, 1);
  return { ...fields, crust, plates, getVelocity: (plateId) => plates[plateId].velocity };
}

/** Shows the oceans between the footprints closing. No crust changes before they touch. */
function reportApproach(context: StageContext, layout: PlateLayout, footprints: Footprints): void {
  const { coarseGrid } = context;
  const { crust } = footprints;
  APPROACH_TIMES.forEach((timeShare, step) => {
    const fields = {
      plateId: layout.plateId.slice(),
      crust: new Float32Array(crust.length).fill(YOUNG_OCEAN_CRUST),
      overlapCount: new Float32Array(crust.length),
    };
    placeFootprints(coarseGrid, footprints, getPlateShifts(context, layout, timeShare), fields);
    fields.overlapCount.fill(0);
    context.reportProgress(step / FRAME_COUNT, drawPlateFrame(coarseGrid, fields));
  });
}

/** Where footprints overlap, the more buoyant one stays on top. Returns the covered cells. */
function placeFootprints(
  { width, height }: MapGrid,
  { plateId: initialPlateId, crust: initialCrust, runStarts }: Footprints,
  { columns: columnShifts, rows: rowShifts }: PlateShifts,
  { plateId, crust, overlapCount }: DriftFields,
): Uint8Array {
  const isCovered = new Uint8Array(width * height);
  const coverCells = (id: number, offset: number, start: number, end: number): void => {
    isCovered.fill(1, start, end);
    plateId.fill(id, start, end);
    crust.set(initialCrust.subarray(start - offset, end - offset), start);
  };
  for (let run = 0; run < runStarts.length - 1; run++) {
    const id = initialPlateId[runStarts[run]];
    const row = Math.floor(runStarts[run] / width) + rowShifts[id];
    if (row < 0 || row >= height) continue;
    const offset = rowShifts[id] * width + columnShifts[id];
    const end = Math.min(runStarts[run + 1] + offset, (row + 1) * width);
    let target = Math.max(runStarts[run] + offset, row * width);
    while (target < end) {
      if (!isCovered[target]) {
        const freeCount = isCovered.subarray(target, end).indexOf(1);
        const freeEnd = freeCount < 0 ? end : target + freeCount;
        coverCells(id, offset, target, freeEnd);
        target = freeEnd;
        continue;
      }
      const buoyancy = initialCrust[target - offset];
      if (buoyancy > CONTINENTAL_CRUST && crust[target] > CONTINENTAL_CRUST) {
        overlapCount[target] += 1 / DRIFT_STEP_COUNT;
      }
      if (buoyancy >= crust[target]) {
        plateId[target] = id;
        crust[target] = buoyancy;
      }
      target++;
    }
  }
  return isCovered;
}

/** Crust between parting plates thins into a rift valley, then a gulf. */
function stretchUncoveredCrust(crust: Float32Array, isCovered: Uint8Array): void {
  for (let index = isCovered.indexOf(0); index >= 0; index = isCovered.indexOf(0, index + 1)) {
    if (crust[index] > YOUNG_OCEAN_CRUST) crust[index] -= STRETCH_PER_STEP;
  }
}
