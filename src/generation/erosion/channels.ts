import { visitDisc } from '@grid/disc';
import { resolveColumn } from '@grid/neighbors';
import type { Point } from '@model/geometry';

import { NOISE_TABLE_LENGTH } from '../noise';
import { NO_RECEIVER } from '../types';
import { getTypicalDischarge } from './discharge';
import { MIN_LAND_ELEVATION_M, type Flow, type Level, type LevelFields } from './level';

/** A valley keeps its course through a doubling when it drains this many cells. */
export const MIN_CHANNEL_BASIN_CELL_COUNT = 8;
/** The last doubling keeps only the valleys that the one before it kept. */
const MIN_LAST_BASIN_CELL_COUNT = 24;
/** The least size of a drowned valley, on the doubled grid. */
const INLET_RADIUS_CELLS = 1.2;
export const INLET_DEPTH_M = 60;
/** A meandering bed lies this far below its flood plain, so that the river takes no short cut. */
const MEANDER_DEPTH_M = 5;

/** The cells of land and of narrow inlets that carry a stream, each after its receiver. */
export function findChannelIndices(
  { grid, elevation, cellSize }: Level,
  { receivers, order, discharge }: Flow,
): number[] {
  const minDischarge = getTypicalDischarge(
    grid,
    cellSize > 2 ? MIN_CHANNEL_BASIN_CELL_COUNT : MIN_LAST_BASIN_CELL_COUNT,
  );
  const channelIndices: number[] = [];
  const { width } = grid;
  const isConfined = (index: number): boolean =>
    elevation[index] > 0 ||
    elevation[index - 1] +
      elevation[index + 1] +
      elevation[index - width] +
      elevation[index + width] >
      0;
  const orderLength = order.length;
  for (let position = 0; position < orderLength; position++) {
    const index = order[position];
    if (discharge[index] >= minDischarge && isConfined(index) && receivers[index] !== NO_RECEIVER) {
      channelIndices.push(index);
    }
  }
  return channelIndices;
}

/**
 * Cuts the beds of `level`'s streams into the doubled grid, where interpolation has dammed them.
 * A stream passes a random point of each cell, or the point that `meanderPoints` gives.
 */
export function carveChannels(
  level: Level,
  receivers: Int32Array,
  channelIndices: number[],
  meanderPoints: Map<number, Point>,
  { grid: fineGrid, elevation: fineElevation }: LevelFields,
): void {
  const { elevation, noiseTable } = level;
  const { width } = level.grid;
  const getPoint = (index: number): Point =>
    meanderPoints.get(index) ?? [
      2 * (index % width) + 1 + noiseTable[index % NOISE_TABLE_LENGTH],
      2 * ((index / width) | 0) + 1 + noiseTable[(2 * index + 1) % NOISE_TABLE_LENGTH],
    ];
  const getBedElevation = (index: number): number =>
    Math.max(
      MIN_LAND_ELEVATION_M,
      elevation[index] - (meanderPoints.has(index) ? MEANDER_DEPTH_M : 0),
    );
  const floodCell = (fineIndex: number): void => {
    fineElevation[fineIndex] = Math.min(fineElevation[fineIndex], -INLET_DEPTH_M);
  };
  channelIndices.forEach((index) => {
    const from = getPoint(index);
    const to = getPoint(receivers[index]);
    // The remainder takes the short way across the antimeridian.
    const deltaX = ((to[0] - from[0] + 3 * width) % (2 * width)) - width;
    const deltaY = to[1] - from[1];
    const isDrowned = elevation[index] <= 0;
    const startBed = isDrowned ? elevation[index] : getBedElevation(index);
    const drop = isDrowned ? 0 : startBed - getBedElevation(receivers[index]);
    const shareStep = 1 / Math.max(deltaX, -deltaX, deltaY, -deltaY);
    for (let share = 0; share < 1; share += shareStep) {
      const x = from[0] + share * deltaX;
      const y = from[1] + share * deltaY;
      if (isDrowned) visitDisc(fineGrid, [x, y], INLET_RADIUS_CELLS, floodCell);
      const fineIndex = 2 * width * (y | 0) + resolveColumn(fineGrid, x | 0);
      const bed = startBed - share * drop;
      if (bed < fineElevation[fineIndex]) fineElevation[fineIndex] = bed;
    }
  });
}
