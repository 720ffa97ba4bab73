import { createNeighborOffsets, NEIGHBOR_COUNT } from '@grid/neighbors';

import { NOISE_TABLE_LENGTH } from '../noise';
import { POLL_INTERVAL_MASK } from '../polling';
import { NO_RECEIVER, type Drainage } from '../types';
import type { Level } from './level';
import { scanSea } from './outlets';

/** No terrain reaches this elevation. Bucket 0 lies here, and lower cells have higher buckets. */
const CEILING_M = 12_000;
/** A filled cell lies between these numbers of buckets above the last, so that water wanders. */
const MIN_FILL_BUCKETS = 0.3;
const RANDOM_FILL_BUCKETS = 4;
const END_OF_BUCKET = -1;

const UNVISITED = 0;
const QUEUED = 1;
/** Queued, and takes no receiver. */
const SINK = 2;
const DRAINED = 3;

/** A priority flood on a bucket queue, which is three times faster on Hermes than a binary heap. */
interface Flood extends Drainage {
  level: Level;
  states: Uint8Array;
  orderLength: number;
  /** Each bucket is a linked list of cells. */
  bucketHeads: Int32Array;
  nextInBucket: Int32Array;
}

/**
 * Drains every cell above `level.floorM` to the deep sea, an enclosed sea, a fixed cell or the
 * edge of the grid. Depressions in `level.elevation` are filled, as sediment would fill them.
 */
export function routeDrainage(level: Level, throwIfCancelled: () => void): Drainage {
  const { elevation } = level;
  const receivers = new Int32Array(elevation.length).fill(NO_RECEIVER);
  const flood = {
    level,
    states: new Uint8Array(elevation.length),
    receivers,
    order: new Int32Array(elevation.length),
    orderLength: 0,
    bucketHeads: new Int32Array(getBucket(level, level.floorM) + 1).fill(END_OF_BUCKET),
    // A cell needs its link only until it gets its receiver, so the two share their memory.
    nextInBucket: receivers,
  };
  const { shelfIndices, outletIndices } = scanSea(
    level,
    (start, end) => flood.states.fill(DRAINED, start, end),
    throwIfCancelled,
  );
  level.fixedCellIndices.forEach((index) => addOutlet(flood, index, SINK));
  outletIndices.forEach((index) => addOutlet(flood, index, QUEUED));

  const shoreBucket = getBucket(level, 0);
  drainBuckets(flood, getBucket(level, level.floorM), shoreBucket, throwIfCancelled);
  const enclosedIndices = shelfIndices
    .filter(
      (index) =>
        flood.states[index] === UNVISITED && elevation[index] <= -level.minEnclosedSeaDepthM,
    )
    .sort((first, second) => elevation[first] - elevation[second] || first - second);
  for (const index of enclosedIndices) {
    if (flood.states[index] !== UNVISITED) continue;
    addOutlet(flood, index, SINK);
    drainBuckets(flood, getBucket(level, elevation[index]), shoreBucket, throwIfCancelled);
  }
  drainBuckets(flood, shoreBucket, 0, throwIfCancelled);
  return { receivers, order: flood.order.subarray(0, flood.orderLength) };
}

function getBucket({ bucketsPerM }: Level, elevationM: number): number {
  return ((CEILING_M - elevationM) * bucketsPerM) | 0;
}

function addOutlet(flood: Flood, index: number, state: number): void {
  if (flood.states[index] !== UNVISITED) return;
  const bucket = getBucket(flood.level, flood.level.elevation[index]);
  flood.states[index] = state;
  flood.nextInBucket[index] = flood.bucketHeads[bucket];
  flood.bucketHeads[bucket] = index;
}

/** Takes cells from low to high. Each picks its steepest drained neighbour and queues the rest. */
function drainBuckets(
  flood: Flood,
  firstBucket: number,
  lastBucket: number,
  throwIfCancelled: () => void,
): void {
  const { states, receivers, order, bucketHeads, nextInBucket } = flood;
  const { grid, elevation, bucketsPerM, noiseTable, slopeWeights } = flood.level;
  const { width } = grid;
  const offsetsByColumn = createNeighborOffsets(grid);
  const weightSetCount = slopeWeights.length;
  let { orderLength } = flood;
  for (let bucket = firstBucket; bucket >= lastBucket; bucket--) {
    for (let index = bucketHeads[bucket]; index !== END_OF_BUCKET; index = bucketHeads[bucket]) {
      bucketHeads[bucket] = nextInBucket[index];
      const height = elevation[index];
      const offsets = offsetsByColumn[index % width];
      const weights = slopeWeights[index % weightSetCount];
      let steepestSlope = 0;
      let receiver = NO_RECEIVER;
      for (let direction = 0; direction < NEIGHBOR_COUNT; direction++) {
        const neighbor = index + offsets[direction];
        const state = states[neighbor];
        if (state === DRAINED) {
          const slope = (height - elevation[neighbor]) * weights[direction];
          if (slope >= steepestSlope) {
            steepestSlope = slope;
            receiver = neighbor;
          }
        } else if (state === UNVISITED) {
          if (elevation[neighbor] <= height) {
            const noise = noiseTable[neighbor % NOISE_TABLE_LENGTH];
            const filled =
              height + (MIN_FILL_BUCKETS + RANDOM_FILL_BUCKETS * noise * noise) / bucketsPerM;
            elevation[neighbor] = height <= 0 && filled > 0 ? height : filled;
          }
          const neighborBucket = ((CEILING_M - elevation[neighbor]) * bucketsPerM) | 0;
          states[neighbor] = QUEUED;
          nextInBucket[neighbor] = bucketHeads[neighborBucket];
          bucketHeads[neighborBucket] = neighbor;
        }
      }
      receivers[index] = states[index] === SINK ? NO_RECEIVER : receiver;
      states[index] = DRAINED;
      order[orderLength++] = index;
      if ((orderLength & POLL_INTERVAL_MASK) === 0) throwIfCancelled();
    }
  }
  flood.orderLength = orderLength;
}
