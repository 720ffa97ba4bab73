import simplify from 'simplify-js';

import type { Point } from '@model/geometry';

/** The point format of simplify-js. */
export interface Vertex {
  x: number;
  y: number;
}

/** How far a traced line may depart from its smooth course; about a point at village zoom. */
const TRACE_TOLERANCE_CELLS = 0.09;
/** A closed line with fewer vertices would shrink to almost nothing if it were smoothed. */
const MIN_SMOOTHED_RING_LENGTH = 18;

export function convertToPoint(vertex: Vertex): Point {
  return [vertex.x, vertex.y];
}

/** Douglas-Peucker simplification. The ends stay fixed. */
export function simplifyVertices(vertices: Vertex[]): Vertex[] {
  return simplify(vertices, TRACE_TOLERANCE_CELLS, true);
}

/** Removes cell steps with a 1-2-3-2-1 filter at every third vertex. The ends stay fixed. */
export function smoothVertices(vertices: Vertex[]): Vertex[] {
  const lastIndex = vertices.length - 1;
  if (lastIndex < 2) return vertices;
  const first = vertices[0];
  const last = vertices[lastIndex];
  const isClosed = first.x === last.x && first.y === last.y;
  if (isClosed && vertices.length < MIN_SMOOTHED_RING_LENGTH) return vertices;

  const smoothed = [first];
  for (let index = 2; index + 2 <= lastIndex; index += 3) {
    const farBefore = vertices[index - 2];
    const before = vertices[index - 1];
    const center = vertices[index];
    const after = vertices[index + 1];
    const farAfter = vertices[index + 2];
    smoothed.push({
      x: (farBefore.x + farAfter.x + 2 * (before.x + after.x) + 3 * center.x) / 9,
      y: (farBefore.y + farAfter.y + 2 * (before.y + after.y) + 3 * center.y) / 9,
    });
  }
  smoothed.push(last);
  return smoothed;
}

/** Area of a closed ring in square cells; positive when it runs counterclockwise on screen. */
export function getSignedArea(ring: readonly Point[]): number {
  let doubleArea = 0;
  for (let index = ring.length - 1; index > 0; index--) {
    doubleArea += ring[index][0] * ring[index - 1][1] - ring[index - 1][0] * ring[index][1];
  }
  return doubleArea / 2;
}

/** Even-odd test against a closed ring. */
export function isInsideRing([x, y]: Point, ring: readonly Point[]): boolean {
  let isInside = false;
  for (let index = ring.length - 1; index > 0; index--) {
    const from = ring[index - 1];
    const to = ring[index];
    if (from[1] > y === to[1] > y) continue;
    const crossingX = from[0] + ((y - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
    if (x < crossingX) isInside = !isInside;
  }
  return isInside;
}
