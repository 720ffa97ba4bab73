import { drawReliefFrame } from '../frames/reliefFrame';
import { ROCK_PROPERTIES } from '../geology/rocks';
import { createRandom, type Random } from '../random';
import type { CoarseWorld, StageContext, Surface } from '../types';
import { findMouthIndices, removeIslets } from './coast';
import { carveDistributaries, depositDeltas, getDeltaCellIndices, type Delta } from './deltas';
import { accumulateDischarge } from './discharge';
import { routeDrainage } from './drainage';
import { drownValleys } from './inlets';
import { formLakes } from './lakes';
import { createLevel, type Flow, type Level } from './level';
import { applyRebound, getMeanHeights } from './rebound';
import { refineLevel } from './refine';
import { erodeLevel } from './streamPower';

/** Iterations on the coarse grid that rebound follows. They decide where the main valleys run. */
const REBOUND_ITERATION_COUNT = 4;
/** The share of the stage's time that has passed after those iterations. */
const REBOUND_PROGRESS = 0.15;

/** The Erosion stage: cuts valleys on the coarse grid, then doubles it up to the full grid. */
export function erodeTerrain(context: StageContext, coarseWorld: CoarseWorld): Surface {
  const random = createRandom(context.request.params.seed, 'erosion');
  const { level, deltas, alluviumCellIndices } = erodeCoarseLevels(context, coarseWorld, random);
  const flow = runIteration(context, level);
  const distributaries = deltas.flatMap((delta) => carveDistributaries(level, flow, delta, random));
  return {
    elevation: level.elevation,
    rainfall: level.rainfall,
    discharge: flow.discharge,
    drainage: { receivers: flow.receivers, order: flow.order },
    lakeBasins: formLakes(context, coarseWorld, level, flow, random),
    distributaries,
    alluviumCellIndices: alluviumCellIndices.concat(
      deltas.flatMap((delta) => getDeltaCellIndices(level, delta)),
    ),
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
  while (level.cellSize > 2) {
    level = refineLevel(context, level, flow, random).level;
    flow = runIteration(context, level);
    if (level.cellSize > 2) flow = runIteration(context, level);
  }
  const isCoastFree = !context.hasFixedCoast;
  if (isCoastFree) drownValleys(level, findMouthIndices(level, flow), random);
  flow = runIteration(context, level);
  const mouthIndices = isCoastFree ? findMouthIndices(level, flow) : [];
  const deltas = depositDeltas(level, flow, mouthIndices);
  removeIslets(level, mouthIndices);
  context.reportProgress(1 / 2, drawReliefFrame(level.grid, level.elevation));
  return { ...refineLevel(context, level, flow, random), deltas };
}

function cutMainValleys(
  context: StageContext,
  { tectonics, geology, climate }: CoarseWorld,
  random: Random,
): Level {
  const grid = context.coarseGrid;
  const elevation = tectonics.elevation.slice();
  const steepness = tectonics.uplift.map(
    (uplift, index) => uplift / ROCK_PROPERTIES[geology.rockType[index]].erodibility,
  );
  const level = createLevel(
    context,
    { grid, elevation, steepness, rainfall: climate.rainfall },
    random,
  );
  const targetHeights = getMeanHeights(grid, elevation);
  for (let iteration = 1; iteration <= REBOUND_ITERATION_COUNT; iteration++) {
    runIteration(context, level);
    applyRebound(grid, elevation, targetHeights);
    context.reportProgress(
      (REBOUND_PROGRESS * iteration) / REBOUND_ITERATION_COUNT,
      drawReliefFrame(grid, elevation),
    );
  }
  return level;
}

function runIteration({ constraints, throwIfCancelled }: StageContext, level: Level): Flow {
  constraints?.constrainElevation(level.grid, level.elevation);
  const drainage = routeDrainage(level, throwIfCancelled);
  const flow = { ...drainage, discharge: accumulateDischarge(level, drainage, throwIfCancelled) };
  erodeLevel(level, flow, throwIfCancelled);
  return flow;
}
