import { getCellIndex, type GridSize, type Point } from '@model/geometry';

/** Visits the cells of a disc. `falloff` is 1 at the centre and falls quadratically to 0 at the rim. */
export function visitDisc(
  { width, height }: GridSize,
  [centerX, centerY]: Point,
  radiusCells: number,
  onCell: (cellIndex: number, falloff: number) => void,
): void {
  const firstColumn = Math.max(0, Math.round(centerX - radiusCells));
  const endColumn = Math.min(width, centerX + radiusCells);
  const endRow = Math.min(height, centerY + radiusCells);
  for (let row = Math.max(0, Math.round(centerY - radiusCells)); row < endRow; row++) {
    const deltaY = row + 0.5 - centerY;
    for (let column = firstColumn; column < endColumn; column++) {
      const deltaX = column + 0.5 - centerX;
      const falloff = 1 - (deltaX * deltaX + deltaY * deltaY) / (radiusCells * radiusCells);
      if (falloff > 0) onCell(row * width + column, falloff);
    }
  }
}

/** The cell nearest to `point`, within `radiusCells`, that `isAccepted`. */
export function findNearestCell(
  grid: GridSize,
  point: Point,
  radiusCells: number,
  isAccepted: (cellIndex: number) => boolean,
): number | undefined {
  if (isAccepted(getCellIndex(grid, ...point))) return getCellIndex(grid, ...point);
  let nearestIndex: number | undefined;
  let highestFalloff = 0;
  visitDisc(grid, point, radiusCells, (cellIndex, falloff) => {
    if (falloff <= highestFalloff || !isAccepted(cellIndex)) return;
    nearestIndex = cellIndex;
    highestFalloff = falloff;
  });
  return nearestIndex;
}
