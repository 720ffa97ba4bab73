import type { Point, Rect } from '@model/geometry';

import type { Box } from './types';

export function createBox(x: number, y: number, halfWidth: number, halfHeight = halfWidth): Box {
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export function convertRectToBox({ x, y, width, height }: Rect): Box {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

export function convertBoxToRect({ minX, minY, maxX, maxY }: Box): Rect {
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

/** The box that `extendBox` starts from. */
export function createEmptyBox(): Box {
  return { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
}

export function extendBox(box: Box, x: number, y: number): void {
  if (x < box.minX) box.minX = x;
  if (x > box.maxX) box.maxX = x;
  if (y < box.minY) box.minY = y;
  if (y > box.maxY) box.maxY = y;
}

export function getBoundingBox(points: readonly Point[]): Box {
  const box = createEmptyBox();
  for (let index = points.length - 1; index >= 0; index--) {
    extendBox(box, points[index][0], points[index][1]);
  }
  return box;
}

export function uniteBoxes(boxes: Box[]): Box {
  let { minX, minY, maxX, maxY } = boxes[0];
  for (let index = 1; index < boxes.length; index++) {
    const box = boxes[index];
    if (box.minX < minX) minX = box.minX;
    if (box.maxX > maxX) maxX = box.maxX;
    if (box.minY < minY) minY = box.minY;
    if (box.maxY > maxY) maxY = box.maxY;
  }
  return { minX, minY, maxX, maxY };
}

export function expandBox({ minX, minY, maxX, maxY }: Box, margin: number): Box {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.minY < second.maxY &&
    second.minY < first.maxY &&
    first.minX < second.maxX &&
    second.minX < first.maxX
  );
}

export function isBoxInside(inner: Box, outer: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

/** 0 for a point inside the box. */
export function getDistanceToBox([x, y]: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.minX - x, 0, x - box.maxX),
    Math.max(box.minY - y, 0, y - box.maxY),
  );
}
