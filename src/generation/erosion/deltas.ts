import { maxBy, uniq } from 'es-toolkit';

import { resampleCurve } from '@grid/curves';
import { visitDisc } from '@grid/disc';
import { getCellCenter, getCellIndex, type Point } from '@model/geometry';
import { atan2 } from '@model/portableMath';

import type { Random } from '../random';
import { createRandomCurve } from '../randomCurve';
import { getTypicalDischarge } from './discharge';
import { followReceivers, lowerCells } from './downstream';
import { MIN_LAND_ELEVATION_M, type Flow, type Level } from './level';

/** A river builds a delta when it drains this many cells of the full grid. */
const MIN_BASIN_CELL_COUNT = 4200;
const MIN_LENGTH_CELLS = 10;
const MAX_LENGTH_CELLS = 19;
/** Directions of the lobes, relative to the main channel. */
const LOBE_ANGLES_RAD = [-1.1, -0.55, 0, 0.55, 1.1];
/** A lobe's radius at the apex as a share of its length, and the radius that it adds to that. */
const LOBE_RADIUS_SHARE = 0.36;
const TIP_RADIUS_CELLS = 1.5;
const DISC_SPACING_CELLS = 2.5;
const CHANNEL_TURN_RAD = 0.06;
/** Sediment that reaches deeper water is lost. */
const MAX_WATER_DEPTH_M = 900;
const DELTA_HEIGHT_M = 8;
/** A distributary crosses only land below this elevation. */
const MAX_PLAIN_ELEVATION_M = 45;
/** The river passes within this distance of the apex after the grid has doubled. */
const APEX_RADIUS_CELLS = 2.5;

/** In cells of the full grid. */
export interface Delta {
  apex: Point;
  headingRad: number;
  lengthCells: number;
}

export function getMinDeltaDischarge({ grid, cellSize }: Level): number {
  return getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT / (cellSize * cellSize));
}

/** A delta for each large river, facing the open water. */
export function findDeltas(level: Level, { discharge }: Flow, mouthIndices: number[]): Delta[] {
  const { grid, elevation, cellSize } = level;
  const minDischarge = getMinDeltaDischarge(level);
  return mouthIndices
    .filter((mouth) => discharge[mouth] >= minDischarge)
    .map((mouth) => {
      const [x, y] = getCellCenter(grid, mouth);
      const lengthCells = Math.round(
        Math.min(MAX_LENGTH_CELLS, MIN_LENGTH_CELLS * Math.sqrt(discharge[mouth] / minDischarge)),
      );
      let seawardX = 0;
      let seawardY = 0;
      visitDisc(grid, [x, y], lengthCells / cellSize, (index) => {
        if (elevation[index] > 0) return;
        const seaPoint = getCellCenter(grid, index);
        seawardX += seaPoint[0] - x;
        seawardY += seaPoint[1] - y;
      });
      return {
        apex: [x * cellSize, y * cellSize],
        headingRad: atan2(seawardY, seawardX),
        lengthCells,
      };
    });
}

function createChannel(
  start: Point,
  headingRad: number,
  stepCount: number,
  random: Random,
): Point[] {
  return createRandomCurve(random, {
    start,
    headingRad,
    stepCount,
    stepCells: 1,
    turnRad: CHANNEL_TURN_RAD,
  });
}

/** Builds a fan of new land on the full grid, with a bed for the river, and returns its cells. */
export function depositDelta(
  { grid, elevation, steepness }: Level,
  { apex, headingRad, lengthCells }: Delta,
  random: Random,
): number[] {
  const cellIndices: number[] = [];
  const fillCell = (index: number): void => {
    if (elevation[index] > 0 || elevation[index] < -MAX_WATER_DEPTH_M) return;
    elevation[index] = DELTA_HEIGHT_M;
    steepness[index] = 0;
    cellIndices.push(index);
  };
  for (const angleRad of LOBE_ANGLES_RAD) {
    const spine = resampleCurve(
      createChannel(apex, headingRad + angleRad, lengthCells, random),
      DISC_SPACING_CELLS,
    );
    spine.forEach((point, step) => {
      const taper = Math.sqrt(1 - step / (spine.length - 1));
      visitDisc(grid, point, TIP_RADIUS_CELLS + LOBE_RADIUS_SHARE * lengthCells * taper, fillCell);
    });
  }
  const carveCell = (index: number): void => {
    elevation[index] = Math.min(elevation[index], MIN_LAND_ELEVATION_M);
    steepness[index] = 0;
  };
  visitDisc(grid, apex, APEX_RADIUS_CELLS, carveCell);
  for (const [x, y] of createChannel(apex, headingRad, lengthCells + TIP_RADIUS_CELLS, random)) {
    carveCell(getCellIndex(grid, x, y));
  }
  return cellIndices;
}

/** Cuts the branches that leave each delta's river at the apex, and returns their courses. */
export function carveDistributaries(
  level: Level,
  flow: Flow,
  deltas: Delta[],
  random: Random,
): number[][] {
  const { elevation } = level;
  // A branch is dropped when a later one that crosses it has cut below it.
  return deltas
    .flatMap((delta) => carveBranches(level, flow, delta, random))
    .filter((course) =>
      course.slice(1).every((index, position) => elevation[index] <= elevation[course[position]]),
    );
}

function carveBranches(
  { grid, elevation }: Level,
  { receivers, discharge }: Flow,
  { apex, headingRad, lengthCells }: Delta,
  random: Random,
): number[][] {
  const apexIndices: number[] = [];
  visitDisc(grid, apex, APEX_RADIUS_CELLS, (index) => apexIndices.push(index));
  const minDischarge = getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT / 2);
  const fork = maxBy(
    apexIndices.filter((index) => discharge[index] >= minDischarge),
    (index) => elevation[index],
  );
  if (fork === undefined) return [];
  return LOBE_ANGLES_RAD.filter((angleRad) => angleRad !== 0).flatMap((angleRad) => {
    const points = createChannel(
      getCellCenter(grid, fork),
      headingRad + angleRad,
      2 * lengthCells,
      random,
    );
    const path = uniq(points.map(([x, y]) => getCellIndex(grid, x, y)));
    const landLength = path.findIndex((index) => elevation[index] <= 0);
    const landPath = path.slice(0, landLength);
    const heights = landPath.map((index) => elevation[index]);
    if (landLength < lengthCells / 2 || Math.max(...heights) > MAX_PLAIN_ELEVATION_M) return [];
    lowerCells(elevation, receivers, landPath, Math.min(...heights));
    return [[...landPath, ...followReceivers(receivers, path[landLength])]];
  });
}
