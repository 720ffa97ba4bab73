import type { Box } from '../labels/types';
import type { Line } from '../lines/projection';
import type { Viewport } from '../viewport';

/** A coarse record of the parts of the screen that are taken. Coordinates are screen points. */
export interface ClearanceMask {
  blockBox: (box: Box) => void;
  blockLine: (line: Line) => void;
  isFree: (box: Box) => boolean;
}

/** The mask reaches this far beyond the viewport, in screen points. */
const MARGIN = 64;

/** Buckets are anchored to the map, so that overlapping viewports agree on what is free. */
export function createClearanceMask(viewport: Viewport, bucketSize: number): ClearanceMask {
  const getShift = (originCells: number): number => {
    const start = originCells * viewport.scale - MARGIN;
    return MARGIN + start - Math.floor(start / bucketSize) * bucketSize;
  };
  const [shiftX, shiftY] = [getShift(viewport.x), getShift(viewport.y)];
  const getColumn = (x: number): number => ((x + shiftX) / bucketSize) | 0;
  const getRow = (y: number): number => ((y + shiftY) / bucketSize) | 0;
  const columnCount = getColumn(viewport.width + MARGIN) + 1;
  const rowCount = getRow(viewport.height + MARGIN) + 1;
  const isBlocked = new Uint8Array(columnCount * rowCount);

  /** Whether every bucket under `box` was free. Blocks them all if `shouldBlock`. */
  function scanBox(box: Box, shouldBlock: boolean): boolean {
    const firstColumn = box.minX > -MARGIN ? getColumn(box.minX) : 0;
    const lastColumn = getColumn(box.maxX);
    const lastRow = getRow(box.maxY);
    let blockedCount = 0;
    for (
      let row = box.minY > -MARGIN ? getRow(box.minY) : 0;
      row <= lastRow && row < rowCount;
      row++
    ) {
      for (let column = firstColumn; column <= lastColumn && column < columnCount; column++) {
        blockedCount += isBlocked[row * columnCount + column];
        if (shouldBlock) isBlocked[row * columnCount + column] = 1;
      }
      if (blockedCount > 0 && !shouldBlock) break;
    }
    return blockedCount === 0;
  }

  function blockLine(line: Line): void {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1];
      const deltaX = line[index][0] - from[0];
      const deltaY = line[index][1] - from[1];
      const stepShare = bucketSize / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      for (let share = 0; share < 1; share += stepShare) {
        const column = getColumn(from[0] + deltaX * share);
        const row = getRow(from[1] + deltaY * share);
        const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
        if (isInside) isBlocked[row * columnCount + column] = 1;
      }
    }
  }

  return {
    blockLine,
    blockBox: (box) => scanBox(box, true),
    isFree: (box) => scanBox(box, false),
  };
}
