import { createBox, doBoxesOverlap } from './boxes';
import { MAX_REACH, type Candidate, type LayoutContext, type Placement } from './candidates';
import type { FeatureIndex } from './featureIndex';
import type { Box } from './types';

/** A candidate with the result of its placement, once that is known. */
export interface GridEntry {
  candidate: Candidate;
  priority: number;
  /** Breaks ties of priority. */
  order: number;
  /** The candidate's bounds at first, and those of its placement once it is resolved. */
  bounds: Box | undefined;
  /** The sibling without which the candidate is not shown. */
  requiredEntry: GridEntry | undefined;
  isResolved: boolean;
  placement: Placement | undefined;
}

/**
 * Visits the entries up to `maxPriority` whose bounds overlap `box`, some of them more than once.
 * It stops when `visit` returns true, and returns whether it did.
 */
type CandidateGrid = (
  box: Box,
  maxPriority: number,
  visit: (entry: GridEntry) => boolean | void,
) => boolean;

/** In screen points. */
const BUCKET_SIZE = 144;
/** Above the number of buckets across any map. */
const KEY_STRIDE = 4096;

function createEntries(candidates: Candidate[], featureIndex: number): GridEntry[] {
  const entries = candidates.map((candidate, candidateIndex): GridEntry => ({
    candidate,
    priority: candidate.priority,
    order: featureIndex + candidateIndex / candidates.length,
    bounds: candidate.bounds,
    requiredEntry: undefined,
    isResolved: false,
    placement: undefined,
  }));
  if (candidates[0]?.requiresSibling) entries[0].requiredEntry = entries[1];
  if (candidates[1]?.requiresSibling) entries[1].requiredEntry = entries[0];
  return entries;
}

/** Buckets and candidates are made on first use, so a viewport costs only its surroundings. */
export function createCandidateGrid(
  visitFeatures: FeatureIndex,
  context: LayoutContext,
): CandidateGrid {
  const { scale } = context;
  const bucketSize = BUCKET_SIZE / scale;
  const entriesByFeature = new Map<number, GridEntry[]>();
  const buckets = new Map<number, GridEntry[]>();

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
    visitFeatures(surroundings, (feature, featureIndex) => {
      let entries = entriesByFeature.get(featureIndex);
      if (!entries) {
        entries = createEntries(feature.createCandidates(context), featureIndex);
        entriesByFeature.set(featureIndex, entries);
      }
      for (let index = 0; index < entries.length; index++) {
        const { bounds } = entries[index];
        if (bounds && doBoxesOverlap(bounds, bucketBox)) bucket.push(entries[index]);
      }
    });
    buckets.set(row * KEY_STRIDE + column, bucket);
    return bucket;
  }

  return (box, maxPriority, visit) => {
    const firstColumn = Math.floor(box.minX / bucketSize);
    for (let row = Math.floor(box.minY / bucketSize); row * bucketSize < box.maxY; row++) {
      for (let column = firstColumn; column * bucketSize < box.maxX; column++) {
        const bucket = buckets.get(row * KEY_STRIDE + column) ?? createBucket(column, row);
        for (let index = 0, entryCount = bucket.length; index < entryCount; index++) {
          const entry = bucket[index];
          if (entry.priority > maxPriority || !entry.bounds) continue;
          if (doBoxesOverlap(entry.bounds, box) && visit(entry)) return true;
        }
      }
    }
    return false;
  };
}
