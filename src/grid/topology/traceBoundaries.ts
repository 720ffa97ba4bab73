import type { Vertex } from '../polyline';
import {
  DIRECTION_COUNT,
  DIRECTION_X,
  DIRECTION_Y,
  getCornerPosition,
  SOUTH,
  type LabelGrid,
} from './labelGrid';

/** The cell edges that separate two labels, from junction to junction or in a closed ring. */
export interface Boundary {
  leftLabel: number;
  rightLabel: number;
  startCorner: number;
  endCorner: number;
  /** True when the boundary meets no other, so that its corners are not junctions. */
  isRing: boolean;
  /** The midpoint of each cell edge. */
  midpoints: Vertex[];
}

/**
 * Where two labels meet in a checkerboard, decides whether the cells on the left are the ones
 * joined through `corner`.
 */
export type SaddleRule = (corner: number, rightLabel: number) => boolean;

interface Tracer {
  grid: LabelGrid;
  isLeftJoined: SaddleRule;
  /** By corner, one bit for each direction in which the edge has been traced. */
  tracedEdges: Uint8Array;
}

/** Follows the boundary until it reaches a junction or returns to its first edge. */
function followBoundary(tracer: Tracer, startCorner: number, startDirection: number): Boundary {
  const { grid, isLeftJoined, tracedEdges } = tracer;
  const { labels, stepOffsets, leftOffsets, rightOffsets } = grid;
  const leftLabel = labels[startCorner + leftOffsets[startDirection]];
  const rightLabel = labels[startCorner + rightOffsets[startDirection]];
  const midpoints: Vertex[] = [];
  let { x, y } = getCornerPosition(grid, startCorner);
  let corner = startCorner;
  let direction = startDirection;
  let isRing = false;

  for (let edgeIndex = 0; !isRing; edgeIndex++) {
    const stepX = DIRECTION_X[direction];
    const stepY = DIRECTION_Y[direction];
    midpoints[edgeIndex] = { x: x + stepX / 2, y: y + stepY / 2 };
    tracedEdges[corner] |= 1 << direction;
    corner += stepOffsets[direction];
    x += stepX;
    y += stepY;

    const aheadLeft = labels[corner + leftOffsets[direction]];
    const aheadRight = labels[corner + rightOffsets[direction]];
    const canTurnLeft = aheadLeft === rightLabel;
    if (aheadRight === leftLabel && (!canTurnLeft || isLeftJoined(corner, rightLabel))) {
      direction = (direction + 1) & 3;
    } else if (canTurnLeft) {
      direction = (direction + 3) & 3;
    } else if (aheadLeft !== leftLabel || aheadRight !== rightLabel) {
      break;
    }
    isRing = corner === startCorner && direction === startDirection;
  }
  return { leftLabel, rightLabel, startCorner, endCorner: corner, isRing, midpoints };
}

/** Three or four boundaries end at a corner that has no equal diagonal and no straight line. */
function isJunction({ labels, stride }: LabelGrid, corner: number): boolean {
  const topLeft = labels[corner - stride - 1];
  const topRight = labels[corner - stride];
  const bottomLeft = labels[corner - 1];
  const bottomRight = labels[corner];
  return (
    topLeft !== bottomRight &&
    topRight !== bottomLeft &&
    (topLeft !== bottomLeft || topRight !== bottomRight) &&
    (topLeft !== topRight || bottomLeft !== bottomRight)
  );
}

/** Whether the edge is untraced and has the greater label on its left. */
function canStartBoundary(
  { grid, tracedEdges }: Tracer,
  corner: number,
  direction: number,
): boolean {
  return (
    (tracedEdges[corner] & (1 << direction)) === 0 &&
    grid.labels[corner + grid.leftOffsets[direction]] >
      grid.labels[corner + grid.rightOffsets[direction]]
  );
}

/**
 * Traces every boundary once, with the greater label on its left. `changeIndices` must include each
 * cell whose label differs from that of its western neighbour, so no other cell is visited.
 */
export function traceBoundaries(
  grid: LabelGrid,
  changeIndices: readonly number[],
  isLeftJoined: SaddleRule,
  onBoundary: (boundary: Boundary) => void,
): void {
  const tracer = { grid, isLeftJoined, tracedEdges: new Uint8Array(grid.labels.length) };
  const traceFromJunction = (corner: number): void => {
    for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
      if (canStartBoundary(tracer, corner, direction)) {
        onBoundary(followBoundary(tracer, corner, direction));
      }
    }
  };
  // Every junction lies at one end of a vertical edge.
  changeIndices.forEach((corner) => {
    if (isJunction(grid, corner)) traceFromJunction(corner);
    if (isJunction(grid, corner + grid.stride)) traceFromJunction(corner + grid.stride);
  });
  changeIndices.forEach((corner) => {
    if (canStartBoundary(tracer, corner, SOUTH)) onBoundary(followBoundary(tracer, corner, SOUTH));
  });
}
