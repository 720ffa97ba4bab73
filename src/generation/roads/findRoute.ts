import { clamp } from 'es-toolkit';
import FlatQueue from 'flatqueue';

import { getCellAspects } from '@generation/settlement/positions';
import { getCellIndex, type Point } from '@model/geometry';

import {
  computeEdgeCost,
  DIRECTION_COUNT,
  getSquare,
  pinNode,
  type RoadLattice,
} from './roadLattice';

/**
 * The points of a cheap road on dry land, or undefined if there is none. The road stays within the
 * ellipse whose points are `maxDetour` times as far from both ends as these are from each other.
 */
export type RouteFinder = (from: Point, to: Point, maxDetour: number) => Point[] | undefined;

/** An existing road costs this share of a new one, so routes gather into trunks. */
const ROAD_COST_SHARE = 0.5;
/** High ground is rugged. An estimate that ignored this would make the search cover all of it. */
const ESTIMATED_COST_PER_METER = 0.0015;
/** Straightening a bend may raise its cost by this factor at most. */
const MAX_STRAIGHTENING_COST = 1.25;
const STRAIGHTENING_SHARE = 0.5;
const POSITION_STEPS_PER_CELL = 4;

/** Moves an unpinned node toward the line between its neighbours, which hides the lattice. */
function straightenNode(lattice: RoadLattice, before: Point, node: number, after: Point): Point {
  const x = lattice.xs[node];
  const y = lattice.ys[node];
  if (lattice.isPinned[node]) return [x, y];
  const square = getSquare(lattice, node);
  const snapInside = (value: number, start: number, length: number): number => {
    const lastStep = length * POSITION_STEPS_PER_CELL - 1;
    return (
      start +
      clamp(Math.round((value - start) * POSITION_STEPS_PER_CELL), 1, lastStep) /
        POSITION_STEPS_PER_CELL
    );
  };
  const getBendCost = (bendX: number, bendY: number): number =>
    lattice.getSegmentCost(before[0], before[1], bendX, bendY) +
    lattice.getSegmentCost(bendX, bendY, after[0], after[1]);
  const movedX = snapInside(
    x + STRAIGHTENING_SHARE * ((before[0] + after[0]) / 2 - x),
    square.x,
    square.width,
  );
  const movedY = snapInside(
    y + STRAIGHTENING_SHARE * ((before[1] + after[1]) / 2 - y),
    square.y,
    square.height,
  );
  return getBendCost(movedX, movedY) < MAX_STRAIGHTENING_COST * getBendCost(x, y)
    ? [movedX, movedY]
    : [x, y];
}

/** An end differs from its node when another road or settlement has pinned that square. */
function shapeRoute(
  lattice: RoadLattice,
  from: Point,
  nodes: number[],
  to: Point,
): Point[] | undefined {
  const { xs, ys, getSegmentCost } = lattice;
  const points = [from];
  const addPoint = (point: Point): void => {
    const previous = points[points.length - 1];
    if (point[0] !== previous[0] || point[1] !== previous[1]) points.push(point);
  };
  nodes.forEach((node, index) => {
    const nextNode = nodes[index + 1] ?? node;
    addPoint(
      straightenNode(lattice, points[points.length - 1], node, [xs[nextNode], ys[nextNode]]),
    );
  });
  addPoint(to);
  const lastNode = nodes[nodes.length - 1];
  const endCost =
    getSegmentCost(from[0], from[1], xs[nodes[0]], ys[nodes[0]]) +
    getSegmentCost(xs[lastNode], ys[lastNode], to[0], to[1]);
  return endCost < Infinity && points.length > 1 ? points : undefined;
}

/** Makes an A* search on `lattice`. A higher `estimatedCostPerCell` makes it narrower and greedier. */
export function createRouteFinder(lattice: RoadLattice, estimatedCostPerCell: number): RouteFinder {
  const { xs, ys, offsets, edgeCosts, roadMasks } = lattice;
  const { grid, seaLevel, terrain } = lattice.geography;
  const cellAspects = getCellAspects(grid);
  const costs = new Float64Array(xs.length);
  const goalDistances = new Float64Array(xs.length);
  const parents = new Int32Array(xs.length);
  // Each search has its own two marks, so the arrays are never cleared.
  const marks = new Int32Array(xs.length);
  let lastMark = 0;

  const searchNodes = (start: number, goal: number, maxDetour: number): boolean => {
    const openMark = ++lastMark;
    const closedMark = ++lastMark;
    const cellAspect = cellAspects[Math.floor(ys[goal])];
    const getDistance = (node: number, other: number): number => {
      const deltaX = (xs[node] - xs[other]) * cellAspect;
      const deltaY = ys[node] - ys[other];
      return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    };
    goalDistances[start] = getDistance(start, goal);
    const maxLength = maxDetour * (goalDistances[start] + lattice.strideCells);
    const middleCell = getCellIndex(grid, (xs[start] + xs[goal]) / 2, (ys[start] + ys[goal]) / 2);
    const altitude = Math.max(0, terrain.layers.elevation[middleCell] - seaLevel);
    const costPerCell = estimatedCostPerCell + altitude * ESTIMATED_COST_PER_METER;
    const queue = new FlatQueue<number>();
    costs[start] = 0;
    for (let node: number | undefined = start; node !== undefined; node = queue.pop()) {
      if (node === goal) return true;
      if (marks[node] === closedMark) continue;
      marks[node] = closedMark;
      if (getDistance(node, start) + goalDistances[node] > maxLength) continue;
      const nodeCost = costs[node];
      const roadMask = roadMasks[node];
      const firstEdge = node * DIRECTION_COUNT;
      for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
        const neighbor = node + offsets[direction];
        const mark = marks[neighbor];
        if (mark === closedMark) continue;
        const edgeCost =
          edgeCosts[firstEdge + direction] || computeEdgeCost(lattice, node, direction);
        const cost =
          nodeCost + (roadMask & (1 << direction) ? edgeCost * ROAD_COST_SHARE : edgeCost);
        if (cost >= (mark === openMark ? costs[neighbor] : Infinity)) continue;
        if (mark !== openMark) goalDistances[neighbor] = getDistance(neighbor, goal);
        marks[neighbor] = openMark;
        costs[neighbor] = cost;
        parents[neighbor] = node;
        queue.push(neighbor, cost + costPerCell * goalDistances[neighbor]);
      }
    }
    return false;
  };

  return (from, to, maxDetour) => {
    const start = pinNode(lattice, from);
    const nodes = [pinNode(lattice, to)];
    if (!searchNodes(start, nodes[0], maxDetour)) return undefined;
    while (nodes[nodes.length - 1] !== start) nodes.push(parents[nodes[nodes.length - 1]]);
    return shapeRoute(lattice, from, nodes.reverse(), to);
  };
}
