import { getRiverDischarges } from '@generation/settlement/riverSizes';
import type { Geography } from '@generation/settlement/types';
import type { Point, Rect } from '@model/geometry';
import { BIOME } from '@model/terrain';

import { createSegmentCost, type SegmentCost } from './segmentCost';

export const DIRECTION_COUNT = 8;
/** Direction `d` is opposite to direction `LAST_DIRECTION - d`. */
const LAST_DIRECTION = DIRECTION_COUNT - 1;
/** Values of `RoadLattice.xs` that are not positions. */
const UNLOCATED = 0;
const NO_LAND = -1;

/** Puts a node on the bank of a river, unless that is this much higher than the channel. */
const CHANNEL_PENALTY_M = 150;

/**
 * The coarse grid on which roads are routed. Each square of `strideCells` has one node, at a dry
 * position inside it, and every road through the square uses that position. Positions and costs
 * are computed when a search first needs them. A ring of impassable nodes surrounds the extent.
 */
export interface RoadLattice {
  geography: Geography;
  extent: Rect;
  strideCells: number;
  columnCount: number;
  /** By direction, the difference between the indices of neighbouring nodes. */
  offsets: number[];
  xs: Float64Array;
  ys: Float64Array;
  /** 1 for a node whose position a settlement or road uses. */
  isPinned: Uint8Array;
  /** By node, one bit for each direction in which a road leaves it. */
  roadMasks: Uint8Array;
  /** By node and direction; 0 until computed. */
  edgeCosts: Float32Array;
  channelDischarge: number;
  getSegmentCost: SegmentCost;
}

export function createRoadLattice(
  geography: Geography,
  extent: Rect,
  strideCells: number,
): RoadLattice {
  const columnCount = Math.ceil(extent.width / strideCells) + 2;
  const nodeCount = columnCount * (Math.ceil(extent.height / strideCells) + 2);
  return {
    geography,
    extent,
    strideCells,
    columnCount,
    offsets: [
      -columnCount - 1,
      -columnCount,
      -columnCount + 1,
      -1,
      1,
      columnCount - 1,
      columnCount,
      columnCount + 1,
    ],
    xs: new Float64Array(nodeCount),
    ys: new Float64Array(nodeCount),
    isPinned: new Uint8Array(nodeCount),
    roadMasks: new Uint8Array(nodeCount),
    edgeCosts: new Float32Array(nodeCount * DIRECTION_COUNT),
    channelDischarge: getRiverDischarges(geography.grid).small,
    getSegmentCost: createSegmentCost(geography),
  };
}

/** The node of the square that holds `point`, which lies inside the extent. */
function getNode({ extent, strideCells, columnCount }: RoadLattice, point: Point): number {
  const column = Math.floor((point[0] - extent.x) / strideCells) + 1;
  const row = Math.floor((point[1] - extent.y) / strideCells) + 1;
  return row * columnCount + column;
}

/** The node's square, cut to the extent. It is empty for the surrounding ring. */
export function getSquare({ extent, strideCells, columnCount }: RoadLattice, node: number): Rect {
  const left = ((node % columnCount) - 1) * strideCells;
  const top = (Math.floor(node / columnCount) - 1) * strideCells;
  return {
    x: extent.x + left,
    y: extent.y + top,
    width: left < 0 ? 0 : Math.min(strideCells, extent.width - left),
    height: top < 0 ? 0 : Math.min(strideCells, extent.height - top),
  };
}

/** Puts the node on the lowest of a few dry cells of its square, so that roads follow valleys. */
function locateNode(lattice: RoadLattice, node: number): void {
  const { grid, seaLevel, terrain } = lattice.geography;
  const { elevation, biome, flowAccum } = terrain.layers;
  const { x, y, width, height } = getSquare(lattice, node);
  const cellCount = width > 0 && height > 0 ? width * height : 0;
  // One and a half rows apart, so that the samples scatter over the square.
  const sampleInterval = width + ((width + 1) >> 1);
  let lowestHeight = Infinity;
  lattice.xs[node] = NO_LAND;
  for (let index = node % width; index < cellCount; index += sampleInterval) {
    const column = x + (index % width);
    const row = y + ((index / width) | 0);
    const cell = row * grid.width + column;
    if (elevation[cell] <= seaLevel || biome[cell] === BIOME.lake) continue;
    const isChannel = flowAccum[cell] >= lattice.channelDischarge;
    const siteHeight = elevation[cell] + (isChannel ? CHANNEL_PENALTY_M : 0);
    if (siteHeight >= lowestHeight) continue;
    lowestHeight = siteHeight;
    lattice.xs[node] = column + 0.5;
    lattice.ys[node] = row + 0.5;
  }
}

/** Computes the cost from a located node to its neighbour, and stores it for both directions. */
export function computeEdgeCost(lattice: RoadLattice, node: number, direction: number): number {
  const { xs, ys, edgeCosts } = lattice;
  const neighbor = node + lattice.offsets[direction];
  if (xs[neighbor] === UNLOCATED) locateNode(lattice, neighbor);
  const cost =
    xs[neighbor] === NO_LAND
      ? Infinity
      : lattice.getSegmentCost(xs[node], ys[node], xs[neighbor], ys[neighbor]);
  edgeCosts[node * DIRECTION_COUNT + direction] = cost;
  edgeCosts[neighbor * DIRECTION_COUNT + LAST_DIRECTION - direction] = cost;
  return cost;
}

/** Moves the node of `point` there for good, unless it is pinned already. Returns the node. */
export function pinNode(lattice: RoadLattice, point: Point): number {
  const { xs, ys, isPinned, edgeCosts, offsets } = lattice;
  const node = getNode(lattice, point);
  if (isPinned[node]) return node;
  if (xs[node] !== UNLOCATED) {
    for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
      edgeCosts[node * DIRECTION_COUNT + direction] = 0;
      edgeCosts[(node + offsets[direction]) * DIRECTION_COUNT + LAST_DIRECTION - direction] = 0;
    }
  }
  isPinned[node] = 1;
  xs[node] = point[0];
  ys[node] = point[1];
  return node;
}

/** Records a road, so that later routes share it. Returns whether any stretch of it is new. */
export function recordRoad(lattice: RoadLattice, points: readonly Point[]): boolean {
  const { roadMasks, offsets } = lattice;
  let hasNewStretch = false;
  let node = pinNode(lattice, points[0]);
  for (let index = 1; index < points.length; index++) {
    const nextNode = pinNode(lattice, points[index]);
    const direction = offsets.indexOf(nextNode - node);
    if (direction >= 0 && !(roadMasks[node] & (1 << direction))) {
      roadMasks[node] |= 1 << direction;
      roadMasks[nextNode] |= 1 << (LAST_DIRECTION - direction);
      hasNewStretch = true;
    }
    node = nextNode;
  }
  return hasNewStretch;
}
