import { maxBy, uniq } from 'es-toolkit';

import { visitDisc } from '@grid/disc';
import { getCellIndex, type Point } from '@model/geometry';
import { atan2 } from '@model/portableMath';

import { createRandomCurve, getCellCenter, scalePoint } from '../curves';
import { NOISE_TABLE_LENGTH } from '../noise';
import type { Random } from '../random';
import { getTypicalDischarge } from './discharge';
import { followReceivers, lowerCells } from './downstream';
import { MIN_LAND_ELEVATION_M, type Flow, type Level } from './level';

/** A river builds a delta when it drains this many cells of the level before the last. */
const MIN_BASIN_CELL_COUNT = 800;
const MIN_RADIUS_CELLS = 4;
const MAX_RADIUS_CELLS = 9;
/** Sediment that reaches deeper water is lost. */
const MAX_WATER_DEPTH_M = 220;
const DELTA_HEIGHT_M = 4;
/** A lobe is dry where its falloff, jittered by up to `SHORE_JITTER`, exceeds this. */
const SHORE_FALLOFF = 0.4;
const SHORE_JITTER = 0.16;
/** A distributary crosses only land below this elevation. */
const MAX_PLAIN_ELEVATION_M = 14;
const BRANCH_ANGLES_RAD = [-0.95, -0.45, 0.45, 0.95];
const BRANCH_TURN_RAD = 0.07;
/** How far the river may have moved from the apex when the grid doubled. */
const APEX_SEARCH_RADIUS_CELLS = 3;

/** In cells of the full grid. */
export interface Delta {
  apex: Point;
  center: Point;
  radiusCells: number;
}

/** Builds a lobe of new land on the shelf before each large river, and leads the river over it. */
export function depositDeltas(
  level: Level,
  { receivers, discharge }: Flow,
  mouthIndices: number[],
): Delta[] {
  const { grid, elevation, noiseTable, cellSize } = level;
  const minDischarge = getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT);
  return mouthIndices
    .filter((mouth) => discharge[mouth] >= minDischarge)
    .map((mouth) => {
      const radiusCells = Math.min(
        MAX_RADIUS_CELLS,
        MIN_RADIUS_CELLS * Math.sqrt(discharge[mouth] / minDischarge),
      );
      const course = followReceivers(
        receivers,
        mouth,
        (index, length) => length < radiusCells && elevation[index] > -MAX_WATER_DEPTH_M,
      );
      const center = getCellCenter(grid, course[Math.floor(course.length / 2)]);
      visitDisc(grid, center, radiusCells, (index, falloff) => {
        if (elevation[index] > 0 || elevation[index] < -MAX_WATER_DEPTH_M) return;
        const thickness = falloff + SHORE_JITTER * noiseTable[index % NOISE_TABLE_LENGTH];
        elevation[index] = thickness > SHORE_FALLOFF ? DELTA_HEIGHT_M : -DELTA_HEIGHT_M;
      });
      for (const index of course) elevation[index] = MIN_LAND_ELEVATION_M;
      return {
        apex: scalePoint(getCellCenter(grid, mouth), cellSize),
        center: scalePoint(center, cellSize),
        radiusCells: radiusCells * cellSize,
      };
    });
}

/** The low land of a delta on the full grid. */
export function getDeltaCellIndices(
  { grid, elevation }: Level,
  { center, radiusCells }: Delta,
): number[] {
  const cellIndices: number[] = [];
  visitDisc(grid, center, radiusCells, (index) => {
    if (elevation[index] > 0 && elevation[index] < MAX_PLAIN_ELEVATION_M) cellIndices.push(index);
  });
  return cellIndices;
}

/** Cuts the branches that leave the river at a delta's apex, and returns their courses. */
export function carveDistributaries(
  level: Level,
  { receivers, discharge }: Flow,
  delta: Delta,
  random: Random,
): number[][] {
  const { grid, elevation } = level;
  const { apex, center, radiusCells } = delta;
  const nearApexIndices = getDeltaCellIndices(level, {
    apex,
    center: apex,
    radiusCells: APEX_SEARCH_RADIUS_CELLS,
  });
  const fork = maxBy(nearApexIndices, (index) => discharge[index]);
  if (fork === undefined || discharge[fork] < getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT))
    return [];
  return BRANCH_ANGLES_RAD.flatMap((angleRad) => {
    const points = createRandomCurve(random, {
      start: getCellCenter(grid, fork),
      headingRad: atan2(center[1] - apex[1], center[0] - apex[0]) + angleRad,
      stepCount: 2 * radiusCells,
      stepCells: 1,
      turnRad: BRANCH_TURN_RAD,
    });
    const path = uniq(points.map(([x, y]) => getCellIndex(grid, x, y)));
    const landLength = path.findIndex((index) => elevation[index] <= 0);
    const landPath = path.slice(0, landLength);
    if (
      landLength < radiusCells / 2 ||
      landPath.some((index) => elevation[index] > MAX_PLAIN_ELEVATION_M)
    )
      return [];
    lowerCells(
      elevation,
      receivers,
      landPath,
      Math.min(...landPath.map((index) => elevation[index])),
    );
    return [[...landPath, ...followReceivers(receivers, path[landLength])]];
  });
}
