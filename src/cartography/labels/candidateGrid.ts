import { memoize } from 'es-toolkit';

import { doBoxesOverlap, expandBox } from './boxes';
import {
  MAX_LABEL_REACH,
  type Candidate,
  type LayoutContext,
  type MapFeature,
  type Placement,
} from './candidates';
import type { Box } from './types';

/** A candidate with the result of its placement, once that is known. */
export interface GridEntry {
  candidate: Candidate;
  /** Breaks ties of priority. */
  featureIndex: number;
  candidateIndex: number;
  /** All entries of the same feature. */
  siblings: GridEntry[];
  isResolved: boolean;
  placement: Placement | undefined;
}

/** In screen points. */
const BUCKET_SIZE = 128;

/**
 * Returns a search for the entries whose bounds overlap a box. Rows, buckets and candidates are
 * made on first use, so a viewport costs only its surroundings. An R-tree would need the bounds,
 * and so the measured name, of every village on the map before its first query.
 */
export function createCandidateGrid(
  features: readonly MapFeature[],
  context: LayoutContext,
): (box: Box) => GridEntry[] {
  const bucketSize = BUCKET_SIZE / context.scale;
  const reach = MAX_LABEL_REACH / context.scale;

  const getEntries = memoize((featureIndex: number) => {
    const siblings: GridEntry[] = [];
    features[featureIndex].createCandidates(context).forEach((candidate, candidateIndex) => {
      siblings.push({
        candidate,
        featureIndex,
        candidateIndex,
        siblings,
        isResolved: false,
        placement: undefined,
      });
    });
    return siblings;
  });

  const getRow = memoize((row: number) => {
    const minY = row * bucketSize;
    const maxY = minY + bucketSize;
    const featureIndices: number[] = [];
    features.forEach(({ extent }, index) => {
      if (extent.minY < maxY + reach && extent.maxY > minY - reach) featureIndices.push(index);
    });
    return memoize((column: number) => {
      const bucket = { minX: column * bucketSize, minY, maxX: (column + 1) * bucketSize, maxY };
      const surroundings = expandBox(bucket, reach);
      return featureIndices
        .filter((index) => doBoxesOverlap(features[index].extent, surroundings))
        .flatMap((index) => getEntries(index))
        .filter(({ candidate }) => doBoxesOverlap(candidate.bounds, bucket));
    });
  });

  return (box) => {
    const entries: GridEntry[] = [];
    const addIfOverlapping = (entry: GridEntry): void => {
      if (doBoxesOverlap(entry.candidate.bounds, box) && !entries.includes(entry)) {
        entries.push(entry);
      }
    };
    const firstColumn = Math.floor(box.minX / bucketSize);
    for (let row = Math.floor(box.minY / bucketSize); row * bucketSize < box.maxY; row++) {
      const getBucket = getRow(row);
      for (let column = firstColumn; column * bucketSize < box.maxX; column++) {
        getBucket(column).forEach(addIfOverlapping);
      }
    }
    return entries;
  };
}
