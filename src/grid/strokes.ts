import { getCellAspect, isWrapped, type MapGrid, type Point } from '@model/geometry';

import { resolveColumn } from './neighbors';

/** Share of a stroke's radius and height that remains at its two ends. */
const END_TAPER = 0.35;
/** Limits the stretching of strokes near the poles. */
const MIN_CELL_ASPECT = 0.25;

interface StrokeNode {
  point: Point;
  radiusCells: number;
  height: number;
}

/** A stroke along two or more `points` that has the given size in its middle and tapers off. */
export function createTaperedStroke(
  points: Point[],
  radiusCells: number,
  height: number,
): StrokeNode[] {
  return points.map((point, index) => {
    const share = index / (points.length - 1);
    const taper = END_TAPER + (1 - END_TAPER) * 2 * Math.sqrt(share * (1 - share));
    return { point, radiusCells: radiusCells * Math.sqrt(taper), height: height * taper };
  });
}

/** Raises `field` to at least a ridge with a bell-shaped section along the nodes. */
export function stampStroke(grid: MapGrid, field: Float32Array, nodes: StrokeNode[]): void {
  for (let index = 1; index < nodes.length; index++) {
    stampSegment(grid, field, nodes[index - 1], nodes[index]);
  }
}

function stampSegment(grid: MapGrid, field: Float32Array, from: StrokeNode, to: StrokeNode): void {
  const { width } = grid;
  const {
    point: [fromX, fromY],
    radiusCells: fromRadius,
    height: fromHeight,
  } = from;
  const {
    point: [toX, toY],
    radiusCells: toRadius,
    height: toHeight,
  } = to;
  const aspect = Math.max(MIN_CELL_ASPECT, getCellAspect(grid, fromY));
  const spanX = (toX - fromX) * aspect;
  const spanY = toY - fromY;
  const squaredLength = spanX * spanX + spanY * spanY || 1;
  const reach = Math.max(fromRadius, toRadius);
  const columnMargin = isWrapped(grid) ? width : 0;
  const firstColumn = Math.max(-columnMargin, Math.round(Math.min(fromX, toX) - reach / aspect));
  const endColumn = Math.min(width + columnMargin, Math.max(fromX, toX) + reach / aspect);
  const endRow = Math.min(grid.height, Math.max(fromY, toY) + reach);
  for (let row = Math.max(0, Math.round(Math.min(fromY, toY) - reach)); row < endRow; row++) {
    const y = row + 0.5 - fromY;
    for (let column = firstColumn; column < endColumn; column++) {
      const x = (column + 0.5 - fromX) * aspect;
      const projection = (x * spanX + y * spanY) / squaredLength;
      const share = projection < 0 ? 0 : projection > 1 ? 1 : projection;
      const offsetX = x - share * spanX;
      const offsetY = y - share * spanY;
      const radius = fromRadius + share * (toRadius - fromRadius);
      const falloff = 1 - (offsetX * offsetX + offsetY * offsetY) / (radius * radius);
      if (falloff <= 0) continue;
      const value = falloff * falloff * (fromHeight + share * (toHeight - fromHeight));
      const index =
        row * width + (column >= 0 && column < width ? column : resolveColumn(grid, column));
      if (value > field[index]) field[index] = value;
    }
  }
}
