import { drawReliefFrame } from '../frames/reliefFrame';
import { createRandom, type Random } from '../random';
import type { CoarseWorld, StageContext, Surface } from '../types';
import { findMouthIndices, removeIslets } from './coast';
import { carveDistributaries, depositDelta, findDeltas, type Delta } from './deltas';
import { drownValleys } from './inlets';
import { runIteration } from './iteration';
import { formLakes } from './lakes';
import type { Level } from './level';
import { cutMainValleys } from './mainValleys';
import { refineLevel } from './refine';

/** Valleys drown on the level with this cell size, so that inlets are a few cells wide. */
const INLET_CELL_SIZE = 4;
/** Shares of the stage's time that have passed before and after the last doubling. */
const HALF_GRID_PROGRESS = 0.35;
const FULL_GRID_PROGRESS = 0.5;

/** The Erosion stage: cuts valleys on the coarse grid, then doubles it up to the full grid. */
export function erodeTerrain(context: StageContext, coarseWorld: CoarseWorld): Surface {
  const random = createRandom(context.request.params.seed, 'erosion');
  const { level, deltas, alluviumCellIndices } = erodeCoarseLevels(context, coarseWorld, random);
  const deltaCellIndices = deltas.flatMap((delta) => {
    context.throwIfCancelled();
    return depositDelta(level, delta, random);
  });
  context.reportProgress(FULL_GRID_PROGRESS);
  const flow = runIteration(context, level);
  const lakeBasins = formLakes(context, coarseWorld, level, flow, random);
  const distributaries = carveDistributaries(level, flow, deltas, random);
  return {
    elevation: level.elevation,
    rainfall: level.rainfall,
    discharge: flow.discharge,
    drainage: { receivers: flow.receivers, order: flow.order },
    lakeBasins,
    distributaries,
    alluviumCellIndices: alluviumCellIndices.concat(deltaCellIndices),
  };
}

/** Returns the full grid, before its one iteration. */
function erodeCoarseLevels(
  context: StageContext,
  coarseWorld: CoarseWorld,
  random: Random,
): { level: Level; deltas: Delta[]; alluviumCellIndices: number[] } {
  let level = cutMainValleys(context, coarseWorld, random);
  let flow = runIteration(context, level);
  while (level.cellSize > INLET_CELL_SIZE) {
    level = refineLevel(context, level, flow, random).level;
    runIteration(context, level);
    flow = runIteration(context, level);
  }
  if (!context.hasFixedCoast) drownValleys(level, flow, random);

  level = refineLevel(context, level, flow, random).level;
  flow = runIteration(context, level);
  const mouthIndices = context.hasFixedCoast ? [] : findMouthIndices(level, flow);
  const deltas = findDeltas(level, flow, mouthIndices);
  removeIslets(level, mouthIndices);
  context.reportProgress(HALF_GRID_PROGRESS, drawReliefFrame(level.grid, level.elevation));
  return { ...refineLevel(context, level, flow, random), deltas };
}
