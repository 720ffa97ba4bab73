import { doBoxesOverlap, isBoxInside, uniteBoxes } from './boxes';
import { createCandidateGrid, type GridEntry } from './candidateGrid';
import type { LayoutContext, Placement } from './candidates';
import type { FeatureIndex } from './featureIndex';
import type { Box, LabelLayout } from './types';

/** Where labels may go. */
export interface LabelSpace {
  bounds: Box;
  reservedBoxes: Box[];
}

function isPlacedBefore(first: GridEntry, second: GridEntry): boolean {
  return (first.priority - second.priority || first.order - second.order) < 0;
}

function doesOverlapAny(obstacle: Box, boxes: Box[]): boolean {
  return boxes.some((box) => doBoxesOverlap(obstacle, box));
}

function doAnyOverlap(obstacles: Box[], boxes: Box[], union: Box): boolean {
  for (let index = 0; index < obstacles.length; index++) {
    if (doBoxesOverlap(obstacles[index], union) && doesOverlapAny(obstacles[index], boxes)) {
      return true;
    }
  }
  return false;
}

/**
 * Returns the layout of any area at one scale. The result equals that of placing every candidate
 * of the map greedily by priority, so it does not depend on which areas were asked for, or in what
 * order. A candidate is resolved only when it is in view, or may block one that is.
 */
export function createPlacement(
  featureIndex: FeatureIndex,
  space: LabelSpace,
  context: LayoutContext,
): (area: Box) => LabelLayout {
  const visitEntries = createCandidateGrid(featureIndex, context);

  function isFreeFor(entry: GridEntry, boxes: Box[]): boolean {
    const union = uniteBoxes(boxes);
    if (!isBoxInside(union, entry.candidate.bounds)) return false;
    if (entry.candidate.part === 'label' && !isBoxInside(union, space.bounds)) return false;
    if (doAnyOverlap(space.reservedBoxes, boxes, union)) return false;

    return !visitEntries(union, entry.priority, (other) => {
      const placement = isPlacedBefore(other, entry) ? resolveEntry(other) : undefined;
      return placement !== undefined && doAnyOverlap(placement.boxes, boxes, union);
    });
  }

  function isSiblingMissing({ requiredEntry }: GridEntry): boolean {
    return requiredEntry !== undefined && resolveEntry(requiredEntry) === undefined;
  }

  function resolveEntry(entry: GridEntry): Placement | undefined {
    if (entry.isResolved) return entry.placement;
    entry.isResolved = true;
    if (entry.candidate.part === 'symbol' || !isSiblingMissing(entry)) {
      entry.placement = entry.candidate.place((boxes) => isFreeFor(entry, boxes));
    }
    entry.bounds = entry.placement && uniteBoxes(entry.placement.boxes);
    return entry.placement;
  }

  return (area) => {
    const entries = new Set<GridEntry>();
    visitEntries(area, Infinity, (entry) => {
      entries.add(entry);
    });
    const layout: LabelLayout = { symbols: [], labels: [] };
    entries.forEach((entry) => {
      const placement = resolveEntry(entry);
      if (!placement || isSiblingMissing(entry)) return;
      if ('runs' in placement) layout.labels.push(placement);
      else layout.symbols.push(placement);
    });
    return layout;
  };
}
