import { groupBy, maxBy, range } from 'es-toolkit';

import { labelComponents } from '@grid/components';
import { createNeighborOffsets, ORTHOGONAL_NEIGHBOR_COUNT } from '@grid/neighbors';
import { getCellIndex, type Point } from '@model/geometry';
import { MASK_CLASS } from '@model/project';

import { type EditableMask, MARGIN_AREA_ID, measureLandShare } from '../maskGrid';
import { closeLoop, rasterizeStroke, smoothStroke } from './stroke';

const { sea: SEA, land: LAND, mountain: MOUNTAIN } = MASK_CLASS;

export type Brush = 'pen' | 'eraser' | 'mountain';

/** Lengths and positions are in cells. */
export interface StrokeEdit {
  type: 'stroke';
  brush: Brush;
  points: Point[];
  radius: number;
  /** A pen stroke that ends this near its start is closed into a loop. */
  maxLoopGap: number;
}

export type MaskEdit =
  StrokeEdit | { type: 'fill'; point: Point } | { type: 'invert' } | { type: 'clear' };

/** Sets the cells of the area around `startIndex` whose indices `isInside` accepts. */
function floodFill(
  mask: EditableMask,
  cells: Uint8Array,
  startIndex: number,
  value: number,
  isInside: (index: number) => boolean,
): void {
  const { width, height } = mask;
  const offsetsByColumn = createNeighborOffsets({ width, height, kmPerCell: 1 });
  const queue = [startIndex];
  cells[startIndex] = value;
  for (let head = 0; head < queue.length; head++) {
    const offsets = offsetsByColumn[queue[head] % width];
    for (let direction = 0; direction < ORTHOGONAL_NEIGHBOR_COUNT; direction++) {
      const neighbor = queue[head] + offsets[direction];
      if (cells[neighbor] === value || !isInside(neighbor)) continue;
      cells[neighbor] = value;
      queue.push(neighbor);
    }
  }
}

/** Switches the area at the point between land and sea, up to the coast and the photo's lines. */
function switchArea(mask: EditableMask, point: Point): Uint8Array {
  const { areaIds } = mask;
  const cells = mask.cells.slice();
  const startIndex = getCellIndex(mask, point[0], point[1]);
  const isSea = cells[startIndex] === SEA;
  const isInside = (index: number): boolean =>
    areaIds[index] === areaIds[startIndex] && (cells[index] === SEA) === isSea;
  floodFill(mask, cells, startIndex, isSea ? LAND : SEA, isInside);
  return cells;
}

/**
 * Turns the water that a stroke has cut off into land, in place. Of each body of water in `mask`,
 * the parts that reach the edge remain; of a lake, the largest part remains.
 */
function fillEnclosedWater(mask: EditableMask, cells: Uint8Array): void {
  const { labels, components } = labelComponents(mask, cells, 4);
  const enclosedLabels = range(components.length).filter(
    (label) => components[label].value === SEA && !components[label].touchesEdge,
  );
  if (enclosedLabels.length === 0) return;

  const former = labelComponents(mask, mask.cells, 4);
  let startIndex = 0;
  const parts = enclosedLabels.map((label) => {
    // Labels are numbered in scan order.
    startIndex = labels.indexOf(label, startIndex);
    return { startIndex, body: former.labels[startIndex], area: components[label].cellCount };
  });
  for (const bodyParts of Object.values(groupBy(parts, ({ body }) => body))) {
    const isLake = !former.components[bodyParts[0].body].touchesEdge;
    const remainingPart = isLake ? maxBy(bodyParts, ({ area }) => area) : undefined;
    for (const part of bodyParts) {
      if (part === remainingPart) continue;
      floodFill(mask, cells, part.startIndex, LAND, (index) => cells[index] === SEA);
    }
  }
}

function applyStroke(mask: EditableMask, stroke: StrokeEdit): Uint8Array {
  const { brush, points, radius, maxLoopGap } = stroke;
  const cells = mask.cells.slice();
  const path = smoothStroke(brush === 'pen' ? closeLoop(points, maxLoopGap) : points);
  const value = { pen: LAND, eraser: SEA, mountain: MOUNTAIN }[brush];
  rasterizeStroke(mask, path, radius).forEach((index) => {
    // Mountains stay on the land, so that painting along a coast does not move it.
    if (brush !== 'mountain' || cells[index] !== SEA) cells[index] = value;
  });
  if (brush === 'pen') fillEnclosedWater(mask, cells);
  return cells;
}

function invertCells({ cells, areaIds }: EditableMask): Uint8Array {
  return cells.map((value, index) =>
    value === SEA && areaIds[index] !== MARGIN_AREA_ID ? LAND : SEA,
  );
}

function editCells(mask: EditableMask, edit: MaskEdit): Uint8Array {
  switch (edit.type) {
    case 'stroke':
      return applyStroke(mask, edit);
    case 'fill':
      return switchArea(mask, edit.point);
    case 'invert':
      return invertCells(mask);
    case 'clear':
      return new Uint8Array(mask.cells.length);
  }
}

export function applyMaskEdit(mask: EditableMask, edit: MaskEdit): EditableMask {
  const cells = editCells(mask, edit);
  return { ...mask, cells, landShare: measureLandShare(cells) };
}
