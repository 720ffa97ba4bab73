import { clamp } from 'es-toolkit';

import type { GridSize } from '@model/geometry';

import type { Vertex } from '../polyline';

/** Elevation sampled at cell centres; the coast is its contour at `seaLevel`. */
export interface CoastField extends GridSize {
  elevation: Float32Array;
  seaLevel: number;
}

/** The coast keeps this distance from a cell centre, so a one-cell islet or strait stays visible. */
const MIN_CENTER_DISTANCE_CELLS = 0.2;

function getCrossingFraction(field: CoastField, fromIndex: number, toIndex: number): number {
  const { elevation, seaLevel } = field;
  const fraction = (elevation[fromIndex] - seaLevel) / (elevation[fromIndex] - elevation[toIndex]);
  return clamp(fraction, MIN_CENTER_DISTANCE_CELLS, 1 - MIN_CENTER_DISTANCE_CELLS);
}

/** Moves the midpoint of an edge between a land cell and a sea cell onto the contour. */
export function getCoastCrossing(field: CoastField, { x, y }: Vertex): Vertex {
  const column = Math.floor(x);
  const cellIndex = Math.floor(y) * field.width + column;
  return column === x
    ? { x: x - 0.5 + getCrossingFraction(field, cellIndex - 1, cellIndex), y }
    : { x, y: y - 0.5 + getCrossingFraction(field, cellIndex - field.width, cellIndex) };
}

/** Heights above the sea of the four cells around an interior corner, clockwise from top left. */
function getCornerHeights({ elevation, seaLevel, width }: CoastField, { x, y }: Vertex): number[] {
  const cellIndex = y * width + x;
  return [
    elevation[cellIndex - width - 1] - seaLevel,
    elevation[cellIndex - width] - seaLevel,
    elevation[cellIndex] - seaLevel,
    elevation[cellIndex - 1] - seaLevel,
  ];
}

/** Whether bilinear interpolation joins the two land cells that touch diagonally at `corner`. */
export function isLandJoined(field: CoastField, corner: Vertex): boolean {
  const [topLeft, topRight, bottomRight, bottomLeft] = getCornerHeights(field, corner);
  const difference = topLeft * bottomRight - topRight * bottomLeft;
  return topLeft > 0 ? difference > 0 : difference < 0;
}

/** The point of the contour at which a border that ends at the interior `corner` meets the sea. */
export function getCoastJunction(field: CoastField, corner: Vertex): Vertex {
  const { x, y } = corner;
  const heights = getCornerHeights(field, corner);
  const edgeMidpoints = [
    { x, y: y - 0.5 },
    { x: x + 0.5, y },
    { x, y: y + 0.5 },
    { x: x - 0.5, y },
  ];
  const [first, second] = edgeMidpoints
    .filter((_, index) => heights[index] > 0 !== heights[(index + 1) % heights.length] > 0)
    .map((midpoint) => getCoastCrossing(field, midpoint));
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}
