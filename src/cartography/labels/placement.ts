import { doBoxesOverlap, isBoxInside } from './boxes';
import { createCandidateGrid, type GridEntry } from './candidateGrid';
import type { Candidate, LayoutContext, MapFeature, Placement } from './candidates';
import type { Box, LabelLayout } from './types';

/** Where labels may go. */
export interface LabelSpace {
  bounds: Box;
  reservedBoxes: Box[];
}

function isPlacedBefore(first: GridEntry, second: GridEntry): boolean {
  const order =
    first.candidate.priority - second.candidate.priority ||
    first.featureIndex - second.featureIndex ||
    first.candidateIndex - second.candidateIndex;
  return order < 0;
}

function getUnion(boxes: Box[]): Box {
  return boxes.reduce((union, box) => ({
    minX: Math.min(union.minX, box.minX),
    minY: Math.min(union.minY, box.minY),
    maxX: Math.max(union.maxX, box.maxX),
    maxY: Math.max(union.maxY, box.maxY),
  }));
}

/**
 * Returns the layout of any area at one scale. The result equals that of placing every candidate
 * of the map greedily by priority, so it does not depend on which areas were asked for, or in what
 * order. A candidate is resolved only when it is in view, or may block one that is.
 */
export function createPlacement(
  features: readonly MapFeature[],
  space: LabelSpace,
  context: LayoutContext,
): (area: Box) => LabelLayout {
  const findEntries = createCandidateGrid(features, context);

  function isFreeFor(entry: GridEntry, boxes: Box[]): boolean {
    const union = getUnion(boxes);
    const isHit = (obstacle: Box): boolean =>
      doBoxesOverlap(obstacle, union) && boxes.some((box) => doBoxesOverlap(obstacle, box));

    if (!isBoxInside(union, entry.candidate.bounds)) return false;
    if (entry.candidate.part === 'label' && !isBoxInside(union, space.bounds)) return false;
    if (space.reservedBoxes.some(isHit)) return false;
    for (const rival of findEntries(union)) {
      if (isPlacedBefore(rival, entry) && resolveEntry(rival)?.boxes.some(isHit)) return false;
    }
    return true;
  }

  function isMissing(entry: GridEntry, required: Candidate | undefined): boolean {
    const sibling = required && entry.siblings.find(({ candidate }) => candidate === required);
    return sibling !== undefined && resolveEntry(sibling) === undefined;
  }

  function resolveEntry(entry: GridEntry): Placement | undefined {
    if (!entry.isResolved && !isMissing(entry, entry.candidate.symbol)) {
      entry.placement = entry.candidate.place((boxes) => isFreeFor(entry, boxes));
    }
    entry.isResolved = true;
    return entry.placement;
  }

  return (area) => {
    const layout: LabelLayout = { symbols: [], labels: [] };
    findEntries(area).forEach((entry) => {
      const placement = resolveEntry(entry);
      if (!placement || isMissing(entry, entry.candidate.requiredLabel)) return;
      if ('runs' in placement) layout.labels.push(placement);
      else layout.symbols.push(placement);
    });
    return layout;
  };
}
