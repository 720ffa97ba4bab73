import { meanBy } from 'es-toolkit';
import FlatQueue from 'flatqueue';

import { getPointDistance } from '@grid/points';
import { getCellCenter } from '@model/geometry';

import { NO_RECEIVER, type LakeBasin } from '../types';
import { followReceivers } from './downstream';
import type { Flow, Level } from './level';

/** A lake covers no ground below this elevation, or higher than this above its centre. */
const MIN_ELEVATION_M = 15;
const MAX_SCOUR_M = 400;
/** Added to each cell's height above the centre. Higher values give rounder lakes. */
const LEVEL_GROUND_COST_M = 22;
/** The shore follows the mean elevation within this distance, and so ignores small gullies. */
const SMOOTHING_REACH_CELLS = 2;
const SMOOTHING_STEPS = [-SMOOTHING_REACH_CELLS, 0, SMOOTHING_REACH_CELLS];
/** A lake reaches at most this many times as far as a round one of its area. */
const MAX_ELONGATION = 2.2;
const SALT_FLAT_SHARE = 0.5;
const CLOSED_LAKE_DEPTH_M = 8;

/** The connected cells around `center` that rise least above it, from the centre outward. */
export function growBasin(
  { grid, elevation }: Level,
  center: number,
  targetCellCount: number,
  isReserved: Uint8Array,
): number[] {
  const { width, height } = grid;
  const centerPoint = getCellCenter(grid, center);
  const sampleOffsets = SMOOTHING_STEPS.flatMap((y) => SMOOTHING_STEPS.map((x) => y * width + x));
  const maxDistanceCells = MAX_ELONGATION * Math.sqrt(targetCellCount / Math.PI);
  const queue = new FlatQueue<number>();
  const visited = new Set<number>();
  const enqueueCell = (index: number): void => {
    if (visited.has(index) || isReserved[index]) return;
    visited.add(index);
    const [x, y] = getCellCenter(grid, index);
    if (Math.min(x, y, width - x, height - y) < SMOOTHING_REACH_CELLS) return;
    if (sampleOffsets.some((offset) => elevation[index + offset] < MIN_ELEVATION_M)) return;
    const scourM = Math.max(
      0,
      meanBy(sampleOffsets, (offset) => elevation[index + offset]) - elevation[center],
    );
    const distanceCells = getPointDistance(centerPoint, [x, y]);
    if (scourM <= MAX_SCOUR_M && distanceCells <= maxDistanceCells)
      queue.push(index, (scourM + LEVEL_GROUND_COST_M) * distanceCells);
  };
  const cellIndices: number[] = [];
  enqueueCell(center);
  for (
    let index = queue.pop();
    index !== undefined && cellIndices.length < targetCellCount;
    index = queue.pop()
  ) {
    cellIndices.push(index);
    [index - 1, index + 1, index - width, index + width].forEach(enqueueCell);
  }
  return cellIndices;
}

/** The cells through which water leaves the set. */
export function findExitIndices(receivers: Int32Array, cellIndices: number[]): number[] {
  const members = new Set(cellIndices);
  return cellIndices.filter((index) => !members.has(receivers[index]));
}

/** Shrinks a level lake into its salt flat, and takes its water away from the valley downstream. */
export function closeBasin(
  elevation: Float32Array,
  { receivers, discharge }: Flow,
  basinIndices: number[],
): LakeBasin {
  const lakeCellCount = Math.ceil(basinIndices.length * (1 - SALT_FLAT_SHARE));
  const cellIndices = basinIndices.slice(0, lakeCellCount);
  for (const index of cellIndices) elevation[index] -= CLOSED_LAKE_DEPTH_M;
  for (const exit of findExitIndices(receivers, cellIndices)) {
    followReceivers(receivers, receivers[exit]).forEach((index) => {
      discharge[index] = Math.max(0, discharge[index] - discharge[exit]);
    });
    receivers[exit] = NO_RECEIVER;
  }
  return { cellIndices, saltFlatCellIndices: basinIndices.slice(lakeCellCount), hasOutlet: false };
}
