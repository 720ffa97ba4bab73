import { range } from 'es-toolkit';

import { visitDisc } from '@grid/disc';
import { getCellIndex, type GridSize, type Point } from '@model/geometry';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import { cos, RADIANS_PER_DEGREE, sin } from '@model/portableMath';

import type { Channel } from './channels';
import { getMagnification } from './sampling';

/** A border within this many planet cells of one of the planet's rivers follows that river. */
const SNAP_DISTANCE_CELLS = 1.2;
const PROBE_STEP_DEG = 30;
const PROBE_DIRECTIONS = range(0, 360, PROBE_STEP_DEG).map((angleDeg): Point => [
  cos(angleDeg * RADIANS_PER_DEGREE),
  sin(angleDeg * RADIANS_PER_DEGREE),
]);

/** The states of a cell. An open one awaits its province; on a river it passes that on no further. */
const SETTLED = 0;
const OPEN = 1;
const OPEN_RIVER = 2;

/**
 * Moves the borders that run beside a planet river onto its refined course, in place: the cells on
 * each bank take the province behind them. The outermost cells of the grid never change.
 */
export function snapBordersToRivers(
  excerpt: PlanetExcerpt,
  channels: Channel[],
  provinceIds: Int32Array,
  throwIfCancelled: () => void,
): void {
  const grid = excerpt.regionGrid;
  const riverCells = channels.flatMap(({ river, cells }) => (river ? cells : []));
  const radiusCells = SNAP_DISTANCE_CELLS * getMagnification(excerpt);
  const states = new Uint8Array(grid.width * grid.height);
  const openIndices: number[] = [];
  const openCell = (index: number): void => {
    if (states[index] === OPEN || !isInterior(grid, index)) return;
    states[index] = OPEN;
    openIndices.push(index);
  };
  for (const riverCellIndex of range(0, riverCells.length, Math.ceil(radiusCells / 2))) {
    throwIfCancelled();
    const { point } = riverCells[riverCellIndex];
    if (isNearBorder(grid, provinceIds, point, radiusCells)) {
      visitDisc(grid, point, radiusCells, openCell);
    }
  }
  for (const { index } of riverCells) states[index] = states[index] === OPEN ? OPEN_RIVER : SETTLED;
  throwIfCancelled();
  settleOpenCells(grid, provinceIds, states, openIndices);
}

/** Whether a point on the circle of `radiusCells` lies in another province than its centre. */
function isNearBorder(
  grid: GridSize,
  provinceIds: Int32Array,
  [x, y]: Point,
  radiusCells: number,
): boolean {
  const provinceId = provinceIds[getCellIndex(grid, x, y)];
  return PROBE_DIRECTIONS.some(
    ([eastward, southward]) =>
      provinceIds[getCellIndex(grid, x + radiusCells * eastward, y + radiusCells * southward)] !==
      provinceId,
  );
}

/** Spreads the provinces of the settled cells over the open ones, breadth first. */
function settleOpenCells(
  { width }: GridSize,
  provinceIds: Int32Array,
  states: Uint8Array,
  openIndices: number[],
): void {
  const offsets = [-1, 1, -width, width];
  const queue: number[] = [];
  for (const index of openIndices) {
    for (const offset of offsets) {
      if (states[index + offset] === SETTLED) queue.push(index + offset);
    }
  }
  for (const index of queue) {
    for (const offset of offsets) {
      if (!states[index + offset]) continue;
      if (states[index + offset] === OPEN) queue.push(index + offset);
      states[index + offset] = SETTLED;
      provinceIds[index + offset] = provinceIds[index];
    }
  }
}

function isInterior({ width, height }: GridSize, index: number): boolean {
  return index >= width && index < width * (height - 1) && (index + 1) % width > 1;
}
