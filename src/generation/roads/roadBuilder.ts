import { createDistanceMetric } from '@generation/settlement/positions';
import type { Geography } from '@generation/settlement/types';
import { simplifyPolyline } from '@grid/polyline';
import type { GridSize, Point, Rect } from '@model/geometry';
import { getNextId } from '@model/ids';
import type { Road, Settlement } from '@model/politics';

import { createRouteFinder } from './findRoute';
import { createRoadLattice, pinNode, recordRoad } from './roadLattice';
import { searchByLand } from './searchByLand';

export interface RoadBuilder {
  roads: Road[];
  /** Settlements that roads connect have the same network id. */
  getNetworkId: (settlement: Settlement) => number;
  /** Adds a road, unless it would make a long detour or only repeat existing ones. */
  addRoad: (from: Settlement, to: Settlement, rank: Road['rank']) => void;
  /** Adds a road to the nearest of `targets` on the same landmass. Returns whether there is one. */
  joinNearest: (from: Settlement, targets: Settlement[]) => boolean;
}

const LATTICE_STRIDE_CELLS = 6;
const MAX_DETOUR = 1.5;

/** Holds every path of `stepCount` steps between the two points. */
function getPathExtent(grid: GridSize, from: Point, to: Point, stepCount: number): Rect {
  const x = Math.max(0, Math.floor((from[0] + to[0] - stepCount) / 2) - 1);
  const y = Math.max(0, Math.floor((from[1] + to[1] - stepCount) / 2) - 1);
  const right = Math.min(grid.width, Math.ceil((from[0] + to[0] + stepCount) / 2) + 1);
  const bottom = Math.min(grid.height, Math.ceil((from[1] + to[1] + stepCount) / 2) + 1);
  return { x, y, width: right - x, height: bottom - y };
}

function getPoint({ x, y }: Settlement): Point {
  return [x, y];
}

/** New roads pass through the `stops` that they come near, and share stretches of earlier ones. */
export function createRoadBuilder(
  geography: Geography,
  stops: Settlement[],
  existingRoads: Road[],
): RoadBuilder {
  const { grid } = geography;
  const wholeGrid = { x: 0, y: 0, width: grid.width, height: grid.height };
  const lattice = createRoadLattice(geography, wholeGrid, LATTICE_STRIDE_CELLS);
  const findRoute = createRouteFinder(lattice);
  const roads: Road[] = [];
  let nextId = getNextId(existingRoads);

  const parentIds = new Map<number, number>();
  const findRootId = (settlementId: number): number => {
    let rootId = settlementId;
    for (let id = parentIds.get(rootId); id !== undefined; id = parentIds.get(id)) rootId = id;
    if (rootId !== settlementId) parentIds.set(settlementId, rootId);
    return rootId;
  };
  const appendRoad = (road: Road): void => {
    const fromRootId = findRootId(road.fromId);
    const toRootId = findRootId(road.toId);
    if (fromRootId !== toRootId)
      parentIds.set(Math.max(fromRootId, toRootId), Math.min(fromRootId, toRootId));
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

  /** For land that is too narrow for the coarse lattice. */
  const findCellRoute = (from: Point, to: Point, stepCount: number): Point[] | undefined => {
    const cellLattice = createRoadLattice(geography, getPathExtent(grid, from, to, stepCount), 1);
    const points = createRouteFinder(cellLattice)(from, to, Infinity);
    return points && simplifyPolyline(points, 0);
  };

  const joinNearest: RoadBuilder['joinNearest'] = (from, targets) => {
    const nearest = searchByLand(geography, [from], targets);
    if (!nearest) return false;
    const [start, end] = [from, nearest.target].map(getPoint);
    const pathDetour = nearest.stepCount / createDistanceMetric(grid)(from, nearest.target);
    const points =
      findRoute(start, end, MAX_DETOUR * pathDetour) ??
      findCellRoute(start, end, nearest.stepCount);
    if (!points) return false;
    recordRoad(lattice, points);
    appendRoad({ id: nextId++, fromId: from.id, toId: nearest.target.id, points, rank: 'minor' });
    return true;
  };

  return { roads, getNetworkId: ({ id }) => findRootId(id), addRoad, joinNearest };
}
