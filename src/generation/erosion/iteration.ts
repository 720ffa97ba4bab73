import type { StageContext } from '../types';
import { accumulateDischarge } from './discharge';
import { routeDrainage } from './drainage';
import type { Flow, Level } from './level';
import { erodeLevel } from './streamPower';

/** Length of one iteration, relative to the time in which a ridge adjusts to its stream. */
const TIME_STEP = 1.1;

/** Routes the water of `level` and lets it erode for one time step. */
export function runIteration(
  { constraints, throwIfCancelled }: StageContext,
  level: Level,
  timeStep = TIME_STEP,
): Flow {
  constraints?.constrainElevation(level.grid, level.elevation);
  const drainage = routeDrainage(level, throwIfCancelled);
  const flow = { ...drainage, discharge: accumulateDischarge(level, drainage, throwIfCancelled) };
  erodeLevel(level, flow, timeStep, throwIfCancelled);
  return flow;
}
