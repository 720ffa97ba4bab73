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
  const getColumn = (x: number): number => Math.floor((x + shiftX) / bucketSize);
  const getRow = (y: number): number => Math.floor((y + shiftY) / bucketSize);
  const columnCount = getColumn(viewport.width + MARGIN) + 1;
  const rowCount = getRow(viewport.height + MARGIN) + 1;
  const isBlocked = new Uint8Array(columnCount * rowCount);

  /** Calls `test` with the index range of each row of `box`, until it returns false. */
  function testRows(box: Box, test: (start: number, end: number) => boolean): boolean {
    const startColumn = Math.max(0, getColumn(box.minX));
    const endColumn = Math.min(columnCount, getColumn(box.maxX) + 1);
    const endRow = startColumn < endColumn ? Math.min(rowCount, getRow(box.maxY) + 1) : 0;
    for (let row = Math.max(0, getRow(box.minY)); row < endRow; row++) {
      if (!test(row * columnCount + startColumn, row * columnCount + endColumn)) return false;
    }
    return true;
  }

  function blockRange(start: number, end: number): boolean {
    isBlocked.fill(1, start, end);
    return true;
  }

  function isRangeFree(start: number, end: number): boolean {
    for (let index = start; index < end; index++) if (isBlocked[index]) return false;
    return true;
  }

  function blockLine(line: Line): void {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1];
      const deltaX = line[index][0] - from[0];
      const deltaY = line[index][1] - from[1];
      const stepShare = bucketSize / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      for (let share = 0; share < 1; share += stepShare) {
        const column = ((from[0] + deltaX * share + shiftX) / bucketSize) | 0;
        const row = ((from[1] + deltaY * share + shiftY) / bucketSize) | 0;
        const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
        if (isInside) isBlocked[row * columnCount + column] = 1;
      }
    }
  }

  return {
    blockLine,
    blockBox: (box) => testRows(box, blockRange),
    isFree: (box) => testRows(box, isRangeFree),
  };
}
