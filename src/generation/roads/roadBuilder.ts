import { createDistanceMetric } from '@generation/settlement/positions';
import type { Geography } from '@generation/settlement/types';
import { createDisjointSets } from '@grid/disjointSets';
import type { GridSize, Point, Rect } from '@model/geometry';
import { getNextId } from '@model/ids';
import type { Road, Settlement } from '@model/politics';

import { createRouteFinder } from './findRoute';
import { createRoadLattice, pinNode, recordRoad } from './roadLattice';
import { searchByLand } from './searchByLand';

/** What routing reads of a settlement. */
export type RoadStop = Pick<Settlement, 'id' | 'kind' | 'x' | 'y'>;

export interface RoadBuilder {
  roads: Road[];
  /** Settlements that roads connect have the same network id. */
  getNetworkId: (settlement: RoadStop) => number;
  /** Adds a road, unless it would make a long detour or only repeat existing ones. */
  addRoad: (from: RoadStop, to: RoadStop, rank: Road['rank']) => void;
  /** Adds a road to the nearest of `targets` by land. Returns whether one is within `maxStepCount`. */
  joinNearest: (from: RoadStop, targets: RoadStop[], maxStepCount: number) => boolean;
}

const LATTICE_STRIDE_CELLS = 7;
/** Tried in turn on land that is too narrow for the main lattice. */
const FINE_STRIDES_CELLS = [3, 1];
/** About the cost of rolling land. The fine lattices have many more nodes, so they search greedily. */
const ESTIMATED_COST_PER_CELL = { main: 1.6, fine: 5 };
const MAX_DETOUR = 1.5;

/** Holds every path of `stepCount` steps between the two points. */
function getPathExtent(grid: GridSize, from: Point, to: Point, stepCount: number): Rect {
  const x = Math.max(0, Math.floor((from[0] + to[0] - stepCount) / 2) - 1);
  const y = Math.max(0, Math.floor((from[1] + to[1] - stepCount) / 2) - 1);
  const right = Math.min(grid.width, Math.ceil((from[0] + to[0] + stepCount) / 2) + 1);
  const bottom = Math.min(grid.height, Math.ceil((from[1] + to[1] + stepCount) / 2) + 1);
  return { x, y, width: right - x, height: bottom - y };
}

function findFineRoute(
  geography: Geography,
  from: Point,
  to: Point,
  stepCount: number,
): Point[] | undefined {
  const extent = getPathExtent(geography.grid, from, to, stepCount);
  for (const strideCells of FINE_STRIDES_CELLS) {
    const lattice = createRoadLattice(geography, extent, strideCells);
    const points = createRouteFinder(lattice, ESTIMATED_COST_PER_CELL.fine)(from, to, Infinity);
    if (points) return points;
  }
  return undefined;
}

function getPoint({ x, y }: RoadStop): Point {
  return [x, y];
}

/** New roads pass through the `stops` that they come near, and share stretches of earlier ones. */
export function createRoadBuilder(
  geography: Geography,
  stops: RoadStop[],
  existingRoads: Road[],
): RoadBuilder {
  const { grid } = geography;
  const wholeGrid = { x: 0, y: 0, width: grid.width, height: grid.height };
  const lattice = createRoadLattice(geography, wholeGrid, LATTICE_STRIDE_CELLS);
  const findRoute = createRouteFinder(lattice, ESTIMATED_COST_PER_CELL.main);
  const roads: Road[] = [];
  let nextId = getNextId(existingRoads);

  const { findRootId, joinIds } = createDisjointSets();
  const appendRoad = (road: Road): void => {
    joinIds(road.fromId, road.toId);
    roads.push(road);
  };
  stops.forEach((stop) => pinNode(lattice, getPoint(stop)));
  existingRoads.forEach((road) => {
    recordRoad(lattice, road.points);
    appendRoad(road);
  });

  const addRoad: RoadBuilder['addRoad'] = (from, to, rank) => {
    const points = findRoute(getPoint(from), getPoint(to), MAX_DETOUR);
    if (points && (recordRoad(lattice, points) || findRootId(from.id) !== findRootId(to.id))) {
      appendRoad({ id: nextId++, fromId: from.id, toId: to.id, points, rank });
    }
  };

  const joinNearest: RoadBuilder['joinNearest'] = (from, targets, maxStepCount) => {
    const nearest = searchByLand(geography, { sources: [from], targets, maxStepCount });
    if (!nearest) return false;
    const [start, end] = [from, nearest.target].map(getPoint);
    const pathDetour = nearest.stepCount / createDistanceMetric(grid)(from, nearest.target);
    const points =
      findRoute(start, end, MAX_DETOUR * pathDetour) ??
      findFineRoute(geography, start, end, nearest.stepCount);
    if (!points) return false;
    recordRoad(lattice, points);
    appendRoad({ id: nextId++, fromId: from.id, toId: nearest.target.id, points, rank: 'minor' });
    return true;
  };

  return { roads, getNetworkId: ({ id }) => findRootId(id), addRoad, joinNearest };
}
