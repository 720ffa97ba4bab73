import { groupBy, maxBy, range } from 'es-toolkit';

import { labelComponents } from '@grid/components';
import { getCellIndex, type Point } from '@model/geometry';
import { MASK_CLASS } from '@model/project';

import { type EditableMask, MARGIN_AREA_ID, measureLandShare, SYMBOL_AREA_ID } from '../maskGrid';
import { findFirstCells, mapLabels } from '../morphology';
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

/** Switches the area at the point between land and sea, up to the coast and the photo's lines. */
function switchArea(mask: EditableMask, [x, y]: Point): Uint8Array {
  const { areaIds } = mask;
  const cells = mask.cells.slice();
  const cellCount = cells.length;
  const startIndex = getCellIndex(mask, x, y);
  const isSea = cells[startIndex] === SEA;
  const areaId = areaIds[startIndex];
  const isCandidate = new Uint8Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    const isInArea = areaIds[index] === areaId || areaIds[index] === SYMBOL_AREA_ID;
    if (isInArea && (cells[index] === SEA) === isSea) isCandidate[index] = 1;
  }
  const { labels } = labelComponents(mask, isCandidate, 4);
  for (let index = 0; index < cellCount; index++) {
    if (labels[index] === labels[startIndex]) cells[index] = isSea ? LAND : SEA;
  }
  return cells;
}

/**
 * Turns the water that a stroke has cut off into land. Of each body of water in `former`, the parts
 * that reach the edge remain; of a lake, the largest part remains.
 */
function fillEnclosedWater(former: EditableMask, cells: Uint8Array): Uint8Array {
  const { labels, components } = labelComponents(former, cells, 4);
  const enclosedLabels = range(components.length).filter(
    (label) => components[label].value === SEA && !components[label].touchesEdge,
  );
  if (enclosedLabels.length === 0) return cells;

  const bodies = labelComponents(former, former.cells, 4);
  const parts = findFirstCells(labels, enclosedLabels).map((firstIndex) => {
    const label = labels[firstIndex];
    return { label, body: bodies.labels[firstIndex], area: components[label].cellCount };
  });
  const valueByLabel = components.map(({ value }) => value);
  for (const bodyParts of Object.values(groupBy(parts, ({ body }) => body))) {
    const isLake = !bodies.components[bodyParts[0].body].touchesEdge;
    const remainingPart = isLake ? maxBy(bodyParts, ({ area }) => area) : undefined;
    for (const part of bodyParts) {
      if (part !== remainingPart) valueByLabel[part.label] = LAND;
    }
  }
  return mapLabels(labels, valueByLabel);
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
  return brush === 'pen' ? fillEnclosedWater(mask, cells) : cells;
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
