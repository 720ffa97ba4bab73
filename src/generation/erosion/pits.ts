import FlatQueue from 'flatqueue';

import { createNeighborOffsets, NEIGHBOR_COUNT } from '@grid/neighbors';
import { isWrapped, type MapGrid } from '@model/geometry';
import { rankByScore } from '@model/ranking';

import { NO_RECEIVER } from '../types';
import type { Descent } from './descent';
import type { Level } from './level';

/** Cells that the searches visit between two polls for cancellation. */
const VISITS_PER_POLL = 8000;

/** States of a cell. An `OPEN` one keeps its receiver unless a pit's path crosses it. */
const OPEN = 0;
const ON_EDGE = 1;
const DRAINED = 2;

/** The memory that the searches of one level share. */
interface ExitSearch {
  level: Level;
  states: Uint8Array;
  /** By cell, one more than the index of the last pit whose search reached it. */
  searchIds: Int32Array;
  /** By cell, the index offset of the step by which that search reached it. */
  steps: Int16Array;
  offsetsByColumn: Int32Array[];
  queue: FlatQueue<number>;
  visitCount: number;
  throwIfCancelled: () => void;
}

/**
 * Leads the water of each pit over its lowest pass, by changing the `receivers` along that path.
 * The lowest pit goes first, so every cell below a pit already drains and no path forms a loop.
 */
export function drainPits(
  level: Level,
  { receivers, pitIndices }: Descent,
  throwIfCancelled: () => void,
): void {
  const { grid, elevation } = level;
  const states = createStates(grid);
  const steps = new Int16Array(elevation.length);
  const search = {
    level,
    states,
    searchIds: new Int32Array(elevation.length),
    steps,
    offsetsByColumn: createNeighborOffsets(grid),
    queue: new FlatQueue<number>(),
    visitCount: 0,
    throwIfCancelled,
  };
  for (const index of level.fixedCellIndices) {
    states[index] = DRAINED;
    receivers[index] = NO_RECEIVER;
  }
  for (const pit of rankByScore(pitIndices, (index) => -elevation[index])) {
    if (states[pit] === DRAINED) continue;
    const exit = findExit(search, pit);
    if (states[exit] === ON_EDGE) receivers[exit] = NO_RECEIVER;
    states[exit] = DRAINED;
    for (let index = exit; index !== pit; index -= steps[index]) {
      receivers[index - steps[index]] = index;
      states[index - steps[index]] = DRAINED;
    }
  }
}

function createStates(grid: MapGrid): Uint8Array {
  const { width, height } = grid;
  const states = new Uint8Array(width * height).fill(ON_EDGE);
  const margin = isWrapped(grid) ? 0 : 1;
  for (let row = 1; row < height - 1; row++) {
    states.fill(OPEN, row * width + margin, (row + 1) * width - margin);
  }
  return states;
}

/**
 * Visits cells outward from `pit`, lowest first, and returns the first that is lower, drained or
 * on the edge of the grid. The bottom of an enclosed sea is its own exit.
 */
function findExit(search: ExitSearch, pit: number): number {
  const { states, searchIds, steps, offsetsByColumn, queue } = search;
  const { grid, elevation, minEnclosedSeaDepthM } = search.level;
  const pitM = elevation[pit];
  const maxPassM = pitM <= -minEnclosedSeaDepthM ? 0 : Infinity;
  const searchId = pit + 1;
  searchIds[pit] = searchId;
  queue.clear();
  for (let index: number | undefined = pit; index !== undefined; index = queue.pop()) {
    if (elevation[index] > maxPassM) break;
    if (elevation[index] < pitM || states[index] !== OPEN) return index;
    if (++search.visitCount % VISITS_PER_POLL === 0) search.throwIfCancelled();
    const offsets = offsetsByColumn[index % grid.width];
    for (let direction = 0; direction < NEIGHBOR_COUNT; direction++) {
      const neighbor = index + offsets[direction];
      if (searchIds[neighbor] === searchId) continue;
      searchIds[neighbor] = searchId;
      steps[neighbor] = neighbor - index;
      // Most pits lie on a flat, beside a cell that drains.
      if (states[neighbor] === DRAINED && elevation[neighbor] <= pitM) return neighbor;
      queue.push(neighbor, elevation[neighbor]);
    }
  }
  return pit;
}
