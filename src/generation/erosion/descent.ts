import { resolveColumn } from '@grid/neighbors';

import { NOISE_TABLE_LENGTH } from '../noise';
import { NO_RECEIVER } from '../types';
import type { Level } from './level';

/**
 * The weight of a diagonal drop against an orthogonal one, and its random deviation. With a fixed
 * weight, valleys follow the eight grid directions.
 */
const DIAGONAL_WEIGHT = 0.73;
const DIAGONAL_WEIGHT_JITTER = 0.3;

export interface Descent {
  /** By cell, a lower neighbour, or `NO_RECEIVER`. */
  receivers: Int32Array;
  /** The cells above the level's floor that have no lower neighbour. */
  pitIndices: number[];
}

/** Gives each cell above `floorM` its steepest neighbour. A loop over the eight is slower. */
export function findDescent(
  { grid, elevation, floorM, noiseTable }: Level,
  throwIfCancelled: () => void,
): Descent {
  const { width, height } = grid;
  const receivers = new Int32Array(width * height).fill(NO_RECEIVER);
  const pitIndices: number[] = [];
  for (let row = 0; row < height; row++) {
    throwIfCancelled();
    const first = row * width;
    const last = first + width - 1;
    const northStep = row > 0 ? -width : 0;
    const southStep = row < height - 1 ? width : 0;
    for (let index = first; index <= last; index++) {
      const elevationM = elevation[index];
      if (elevationM <= floorM) continue;
      const west = index > first ? index - 1 : first + resolveColumn(grid, -1);
      const east = index < last ? index + 1 : first + resolveColumn(grid, width);

      let side = west;
      if (elevation[east] < elevation[side]) side = east;
      if (elevation[index + northStep] < elevation[side]) side = index + northStep;
      if (elevation[index + southStep] < elevation[side]) side = index + southStep;
      let corner = west + northStep;
      if (elevation[east + northStep] < elevation[corner]) corner = east + northStep;
      if (elevation[west + southStep] < elevation[corner]) corner = west + southStep;
      if (elevation[east + southStep] < elevation[corner]) corner = east + southStep;

      const sideSlope = elevationM - elevation[side];
      const cornerSlope =
        (elevationM - elevation[corner]) *
        (DIAGONAL_WEIGHT + DIAGONAL_WEIGHT_JITTER * noiseTable[index % NOISE_TABLE_LENGTH]);
      if (sideSlope > 0 || cornerSlope > 0)
        receivers[index] = sideSlope > cornerSlope ? side : corner;
      else pitIndices.push(index);
    }
  }
  return { receivers, pitIndices };
}
