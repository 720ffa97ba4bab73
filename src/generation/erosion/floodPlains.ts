import { getLeftNormal } from '@grid/curves';
import { visitDisc } from '@grid/disc';
import { scalePoint } from '@grid/points';
import { getCellCenter, type Point } from '@model/geometry';
import { sin } from '@model/portableMath';

import { smoothStep } from '../interpolation';
import type { Random } from '../random';
import { getTypicalDischarge } from './discharge';
import { followReceivers } from './downstream';
import type { Flow, Level, LevelFields } from './level';

/** A river builds a flood plain when it drains this many cells. */
const MIN_BASIN_CELL_COUNT = 130;
/** Flood plains narrow to nothing between these values of steepness. */
const PLAIN_STEEPNESS_M = 150;
const GORGE_STEEPNESS_M = 600;
const MAX_MEANDER_AMPLITUDE_CELLS = 2.6;
/** Bounds of the phase that a meander advances in one cell of the unrefined level. */
const MIN_PHASE_STEP_RAD = 0.5;
const MAX_PHASE_STEP_RAD = 1.7;
/** A meander swings across the direction of this many cells downstream. */
const DIRECTION_CELL_COUNT = 4;
const PLAIN_RADIUS_PER_AMPLITUDE = 2.8;

/** The plain is level, and covered in alluvium, where the falloff of its disc exceeds this. */
const LEVEL_FALLOFF = 0.6;
/** From the axis of a plain to its rim. On a perfect flat, every cell would be a pit. */
const PLAIN_RISE_M = 1;

/** One cell of a large river on a plain, in cells of the doubled grid. */
export interface Reach {
  cellIndex: number;
  valleyPoint: Point;
  meanderPoint: Point;
  amplitudeCells: number;
  floorElevation: number;
}

/** `channelIndices` lists each cell after its receiver. */
export function findReaches(
  { grid, elevation, steepness }: Level,
  { receivers, discharge }: Flow,
  channelIndices: number[],
  random: Random,
): Reach[] {
  const minDischarge = getTypicalDischarge(grid, MIN_BASIN_CELL_COUNT);
  const phases = new Map<number, number>();
  return channelIndices
    .filter((index) => discharge[index] >= minDischarge && steepness[index] < GORGE_STEEPNESS_M)
    .map((index) => {
      const phaseRad =
        (phases.get(receivers[index]) ?? 0) +
        random.nextInRange(MIN_PHASE_STEP_RAD, MAX_PHASE_STEP_RAD);
      phases.set(index, phaseRad);
      const amplitudeCells =
        Math.min(
          MAX_MEANDER_AMPLITUDE_CELLS,
          Math.sqrt(Math.sqrt(discharge[index] / minDischarge)),
        ) * smoothStep(GORGE_STEEPNESS_M, PLAIN_STEEPNESS_M, steepness[index]);
      const path = followReceivers(receivers, index, (_, length) => length < DIRECTION_CELL_COUNT);
      const center = getCellCenter(grid, index);
      const normal = getLeftNormal([center, getCellCenter(grid, path[path.length - 1])], 0);
      const offsetCells = amplitudeCells * sin(phaseRad);
      const valleyPoint = scalePoint(center, 2);
      return {
        cellIndex: index,
        valleyPoint,
        meanderPoint: [
          valleyPoint[0] + normal[0] * offsetCells,
          valleyPoint[1] + normal[1] * offsetCells,
        ],
        amplitudeCells,
        floorElevation: elevation[index],
      };
    });
}

/** Levels the land beside each reach to the floor of its valley. Returns the cells that were levelled. */
export function depositFloodPlains(reaches: Reach[], { grid, elevation }: LevelFields): number[] {
  const alluviumCellIndices: number[] = [];
  for (const { valleyPoint, amplitudeCells, floorElevation } of reaches) {
    visitDisc(grid, valleyPoint, PLAIN_RADIUS_PER_AMPLITUDE * amplitudeCells, (index, falloff) => {
      if (elevation[index] <= 0) return;
      const share = falloff < LEVEL_FALLOFF ? falloff / LEVEL_FALLOFF : 1;
      const excessM = elevation[index] - floorElevation - PLAIN_RISE_M * (1 - falloff);
      // Raising low ground would build levees, which turn tributaries to run beside the river.
      if (excessM > 0) elevation[index] -= share * excessM;
      if (share === 1) alluviumCellIndices.push(index);
    });
  }
  return alluviumCellIndices;
}
