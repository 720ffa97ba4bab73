import { visitDisc } from '@grid/disc';
import type { GridSize } from '@model/geometry';
import type { PlanetExcerpt } from '@model/planetExcerpt';

import type { Channel } from './channels';
import { getMagnification } from './sampling';

/** A border within this many planet cells of one of the planet's rivers follows that river. */
const SNAP_DISTANCE_CELLS = 1.2;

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
  const { width, height } = excerpt.regionGrid;
  const offsets = [-1, 1, -width, width];
  const riverCells = channels.flatMap(({ river, cells }) => (river ? cells : []));
  const radiusCells = SNAP_DISTANCE_CELLS * getMagnification(excerpt);
  const states = new Uint8Array(width * height);
  const openIndices: number[] = [];
  const openCell = (index: number): void => {
    if (states[index] === OPEN || !isInterior(excerpt.regionGrid, index)) return;
    states[index] = OPEN;
    openIndices.push(index);
  };
  for (
    let riverCellIndex = 0;
    riverCellIndex < riverCells.length;
    riverCellIndex += Math.ceil(radiusCells / 2)
  ) {
    throwIfCancelled();
    const disc: number[] = [];
    visitDisc(excerpt.regionGrid, riverCells[riverCellIndex].point, radiusCells, (index) =>
      disc.push(index),
    );
    const provinceId = provinceIds[disc[0]];
    if (disc.some((index) => provinceIds[index] !== provinceId)) disc.forEach(openCell);
  }
  for (const { index } of riverCells) states[index] = states[index] === OPEN ? OPEN_RIVER : SETTLED;

  const queue = openIndices.flatMap((index) =>
    offsets.map((offset) => index + offset).filter((neighbor) => states[neighbor] === SETTLED),
  );
  throwIfCancelled();
  for (let head = 0; head < queue.length; head++) {
    const index = queue[head];
    offsets.forEach((offset) => {
      if (!states[index + offset]) return;
      if (states[index + offset] === OPEN) queue.push(index + offset);
      states[index + offset] = SETTLED;
      provinceIds[index + offset] = provinceIds[index];
    });
  }
}

function isInterior({ width, height }: GridSize, index: number): boolean {
  return index >= width && index < width * (height - 1) && (index + 1) % width > 1;
}
