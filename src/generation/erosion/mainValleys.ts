import { drawReliefFrame } from '../frames/reliefFrame';
import { ROCK_PROPERTIES } from '../geology/rocks';
import { createFractalNoise } from '../noise';
import type { Random } from '../random';
import type { CoarseWorld, StageContext } from '../types';
import { runIteration } from './iteration';
import { createLevel, type Level } from './level';
import { applyRebound } from './rebound';

const ITERATION_COUNT = 3;
/** Long enough for the whole river network to approach its steady state. */
const LONG_TIME_STEP = 5;
/** The share of the stage's time that these iterations take. */
const MAIN_VALLEY_PROGRESS = 0.15;
const INITIAL_NOISE = { wavelengthCells: 4, persistence: 0.8 };
/** Relative deviation of the initial heights, and the least share of its height that a cell keeps. */
const INITIAL_DEVIATION = 0.3;
const MIN_INITIAL_SHARE = 0.2;
/** The land starts below this height, so that rivers are older than the ranges that they cross. */
const MAX_INITIAL_HEIGHT_M = 500;
/** Deviation of the low swells that keep the rivers of a plain from running straight. */
const PLAIN_SWELL_M = 22;

/**
 * Erodes the coarse grid while the ranges rise. It starts from low, uneven land, because water on
 * a smooth flank would cut parallel gullies in place of branching valleys.
 */
export function cutMainValleys(
  context: StageContext,
  { tectonics, geology, climate }: CoarseWorld,
  random: Random,
): Level {
  const grid = context.coarseGrid;
  const noise = createFractalNoise(grid, random, INITIAL_NOISE);
  context.throwIfCancelled();
  const elevation = tectonics.elevation.map((height, index) => {
    if (height <= 0) return height;
    const share = Math.max(MIN_INITIAL_SHARE, 1 + INITIAL_DEVIATION * noise[index]);
    return (share * height) / (1 + height / MAX_INITIAL_HEIGHT_M);
  });
  const steepness = tectonics.uplift.map(
    (uplift, index) => uplift / ROCK_PROPERTIES[geology.rockType[index]].erodibility,
  );
  const level = createLevel(
    context,
    { grid, elevation, steepness, rainfall: climate.rainfall },
    random,
  );
  for (let iteration = 1; iteration <= ITERATION_COUNT; iteration++) {
    runIteration(context, level, LONG_TIME_STEP);
    context.reportProgress((MAIN_VALLEY_PROGRESS * iteration) / ITERATION_COUNT);
  }
  // Height that the uplift does not explain is that of plateaus and high plains, which rise whole.
  tectonics.elevation.forEach((height, index) => {
    const riseM = Math.max(0, height - tectonics.uplift[index]);
    const swellM = Math.min(PLAIN_SWELL_M, INITIAL_DEVIATION * riseM) * noise[index];
    if (elevation[index] > 0) elevation[index] += Math.max(0, riseM + swellM);
  });
  applyRebound(grid, elevation, tectonics.elevation);
  context.reportProgress(MAIN_VALLEY_PROGRESS, drawReliefFrame(grid, elevation));
  return level;
}
