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

  /** Blocks the buckets under `box` if `shouldBlock`; otherwise returns whether all are free. */
  function scanBox(box: Box, shouldBlock: boolean): boolean {
    const firstColumn = box.minX > -MARGIN ? getColumn(box.minX) : 0;
    const firstRow = box.minY > -MARGIN ? getRow(box.minY) : 0;
    const lastColumn = Math.min(getColumn(box.maxX), columnCount - 1);
    const lastRow = getRow(box.maxY);
    for (let row = firstRow; row <= lastRow && row < rowCount; row++) {
      const lastIndex = row * columnCount + lastColumn;
      for (let index = row * columnCount + firstColumn; index <= lastIndex; index++) {
        if (shouldBlock) isBlocked[index] = 1;
        else if (isBlocked[index]) return false;
      }
    }
    return true;
  }

  function blockLine(line: Line): void {
    for (let index = line.length - 1; index > 0; index--) {
      const fromX = line[index - 1][0];
      const fromY = line[index - 1][1];
      const deltaX = line[index][0] - fromX;
      const deltaY = line[index][1] - fromY;
      const stepShare = bucketSize / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      for (let share = 0; share < 1; share += stepShare) {
        const column = getColumn(fromX + deltaX * share);
        const row = getRow(fromY + deltaY * share);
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
