import { drawReliefFrame } from '../frames/reliefFrame';
import { ROCK_PROPERTIES } from '../geology/rocks';
import { createRandom } from '../random';
import type { CoarseWorld, StageContext, Surface } from '../types';
import { routeDrainage } from './drainage';
import { createLevel, type Flow, type Level } from './level';
import { applyRebound, getMeanHeights } from './rebound';
import { refineLevel } from './refine';
import { accumulateDischarge, erodeLevel } from './streamPower';

/** The Erosion stage: cuts valleys on the coarse grid, then doubles it up to the full grid. */
export function erodeTerrain(
  context: StageContext,
  { tectonics, geology, climate }: CoarseWorld,
): Surface {
  const random = createRandom(context.request.params.seed, 'erosion');
  let level = createLevel(
    context,
    {
      grid: context.coarseGrid,
      elevation: tectonics.elevation.slice(),
      steepness: tectonics.uplift.map(
        (uplift, index) => uplift / ROCK_PROPERTIES[geology.rockType[index]].erodibility,
      ),
      rainfall: climate.rainfall,
    },
    random,
  );
  const targetHeights = getMeanHeights(level.grid, level.elevation);
  for (let iteration = 0; iteration < 5; iteration++) {
    runIterations(context, level, 1);
    applyRebound(level.grid, level.elevation, targetHeights);
  }
  let flow = runIterations(context, level, 1);
  while (level.cellSize > 1) {
    level = createLevel(context, refineLevel(level, flow), random);
    flow = runIterations(context, level, Math.min(3, level.cellSize));
  }
  const { discharge, ...drainage } = flow;
  return {
    elevation: level.elevation,
    rainfall: level.rainfall,
    discharge,
    drainage,
    lakeBasins: [],
    alluviumCellIndices: [],
  };
}

function runIterations(context: StageContext, level: Level, iterationCount: number): Flow {
  context.constraints?.constrainElevation(level.grid, level.elevation);
  const drainage = routeDrainage(level, context.throwIfCancelled);
  const discharge = new Float32Array(level.elevation.length);
  accumulateDischarge(level, drainage, discharge);
  const flow = { ...drainage, discharge };
  erodeLevel(level, flow);
  context.reportProgress(1 / level.cellSize, drawReliefFrame(level.grid, level.elevation));
  return iterationCount > 1 ? runIterations(context, level, iterationCount - 1) : flow;
}
