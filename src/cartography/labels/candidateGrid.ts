import { memoize } from 'es-toolkit';

import { createBox, doBoxesOverlap } from './boxes';
import { MAX_REACH, type Candidate, type LayoutContext, type Placement } from './candidates';
import type { FeatureIndex } from './featureIndex';
import type { Box } from './types';

/** A candidate with the result of its placement, once that is known. */
export interface GridEntry {
  candidate: Candidate;
  /** These two break ties of priority. */
  featureIndex: number;
  candidateIndex: number;
  /** The sibling without which the candidate is not shown. */
  requiredEntry: GridEntry | undefined;
  isResolved: boolean;
  placement: Placement | undefined;
}

/** In screen points. */
const BUCKET_SIZE = 160;

function createEntries(candidates: Candidate[], featureIndex: number): GridEntry[] {
  const entries = candidates.map((candidate, candidateIndex): GridEntry => ({
    candidate,
    featureIndex,
    candidateIndex,
    requiredEntry: undefined,
    isResolved: false,
    placement: undefined,
  }));
  if (candidates[0]?.requiresSibling) entries[0].requiredEntry = entries[1];
  if (candidates[1]?.requiresSibling) entries[1].requiredEntry = entries[0];
  return entries;
}

/**
 * Returns a search for the entries whose bounds overlap a box; an entry can be listed more than
 * once. Buckets and candidates are made on first use, so a viewport costs only its surroundings.
 */
export function createCandidateGrid(
  visitFeatures: FeatureIndex,
  context: LayoutContext,
): (box: Box, maxPriority?: number) => GridEntry[] {
  const { scale } = context;
  const bucketSize = BUCKET_SIZE / scale;
  const entriesByFeature = new Map<number, GridEntry[]>();

  function createBucket(column: number, row: number): GridEntry[] {
    const x = (column + 0.5) * bucketSize;
    const y = (row + 0.5) * bucketSize;
    const halfSize = bucketSize / 2;
    const bucketBox = createBox(x, y, halfSize);
    const surroundings = createBox(
      x,
      y,
      halfSize + MAX_REACH.x / scale,
      halfSize + MAX_REACH.y / scale,
    );
    const bucket: GridEntry[] = [];
    visitFeatures(surroundings, (feature, index) => {
      let entries = entriesByFeature.get(index);
      if (!entries) {
        entries = createEntries(feature.createCandidates(context), index);
        entriesByFeature.set(index, entries);
      }
      appendOverlapping(entries, bucketBox, bucket);
    });
    return bucket;
  }
  const getRow = memoize((row: number) => memoize((column: number) => createBucket(column, row)));

  return (box, maxPriority) => {
    const entries: GridEntry[] = [];
    const firstColumn = Math.floor(box.minX / bucketSize);
    for (let row = Math.floor(box.minY / bucketSize); row * bucketSize < box.maxY; row++) {
      const getBucket = getRow(row);
      for (let column = firstColumn; column * bucketSize < box.maxX; column++) {
        appendOverlapping(getBucket(column), box, entries, maxPriority);
      }
    }
    return entries;
  };
}

function appendOverlapping(
  entries: GridEntry[],
  box: Box,
  target: GridEntry[],
  maxPriority = Infinity,
): void {
  for (let index = 0, entryCount = entries.length; index < entryCount; index++) {
    const { priority, bounds } = entries[index].candidate;
    if (priority <= maxPriority && doBoxesOverlap(bounds, box)) target.push(entries[index]);
  }
}
