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
  const columnCount = Math.ceil((viewport.width + MARGIN + shiftX) / bucketSize);
  const rowCount = Math.ceil((viewport.height + MARGIN + shiftY) / bucketSize);
  const isBlocked = new Uint8Array(columnCount * rowCount);

  /** Blocks the buckets under `box` if `shouldBlock`; otherwise returns whether all are free. */
  function scanBox(box: Box, shouldBlock: boolean): boolean {
    const firstColumn = box.minX > -MARGIN ? ((box.minX + shiftX) / bucketSize) | 0 : 0;
    const firstRow = box.minY > -MARGIN ? ((box.minY + shiftY) / bucketSize) | 0 : 0;
    const right = (box.maxX + shiftX) / bucketSize;
    const bottom = (box.maxY + shiftY) / bucketSize;
    const endColumn = right < columnCount ? right : columnCount;
    for (let row = firstRow; row < bottom && row < rowCount; row++) {
      const endIndex = row * columnCount + endColumn;
      for (let index = row * columnCount + firstColumn; index < endIndex; index++) {
        if (shouldBlock) isBlocked[index] = 1;
        else if (isBlocked[index]) return false;
      }
    }
    return true;
  }

  function blockLine(line: Line): void {
    let fromX = (line[0][0] + shiftX) / bucketSize;
    let fromY = (line[0][1] + shiftY) / bucketSize;
    for (let index = 1, count = line.length; index < count; index++) {
      const point = line[index];
      const deltaX = (point[0] + shiftX) / bucketSize - fromX;
      const deltaY = (point[1] + shiftY) / bucketSize - fromY;
      const stepShare = 1 / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      for (let share = 0; share < 1; share += stepShare) {
        const x = fromX + deltaX * share;
        const y = fromY + deltaY * share;
        const isInside = x >= 0 && x < columnCount && y >= 0 && y < rowCount;
        if (isInside) isBlocked[(y | 0) * columnCount + (x | 0)] = 1;
      }
      fromX += deltaX;
      fromY += deltaY;
    }
  }

  return {
    blockLine,
    blockBox: (box) => scanBox(box, true),
    isFree: (box) => scanBox(box, false),
  };
}
