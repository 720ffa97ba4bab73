import FlatQueue from 'flatqueue';

import { measureLine } from '@grid/curves';
import type { Point } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import type { Road } from '@model/politics';
import { hasSeaRisen, isSubmerged } from '@model/water';
import type { WorldMap } from '@model/worldMap';

/** The roads that end at each settlement, by its id. */
export const getRoadsBySettlement = memoizeByIdentity((roads: Road[]) => {
  const roadsBySettlement = new Map<number, Road[]>();
  const addRoad = (id: number, road: Road): void => {
    roadsBySettlement.set(id, (roadsBySettlement.get(id) ?? []).concat(road));
  };
  roads.forEach((road) => {
    addRoad(road.fromId, road);
    addRoad(road.toId, road);
  });
  return roadsBySettlement;
});

const getLengthCells = memoizeByIdentity(({ points }: Road) => measureLine(points).length);

function isPassable(map: WorldMap, road: Road): boolean {
  return !hasSeaRisen(map) || road.points.every((point) => !isSubmerged(map, point[0], point[1]));
}

function getOtherEnd(road: Road, settlementId: number): number {
  return road.fromId === settlementId ? road.toId : road.fromId;
}

/** Dijkstra's search from `toId`, which gives each settlement its first road toward there. */
function findNextRoads(map: WorldMap, fromId: number, toId: number): Map<number, Road> {
  const roadsBySettlement = getRoadsBySettlement(map.politics.roads);
  const distances = new Map([[toId, 0]]);
  const nextRoads = new Map<number, Road>();
  const queue = new FlatQueue<number>();
  for (let id: number | undefined = toId; id !== undefined && id !== fromId; id = queue.pop()) {
    for (const road of roadsBySettlement.get(id) ?? []) {
      const neighborId = getOtherEnd(road, id);
      const distance = (distances.get(id) ?? 0) + getLengthCells(road);
      if (distance >= (distances.get(neighborId) ?? Infinity) || !isPassable(map, road)) continue;
      distances.set(neighborId, distance);
      nextRoads.set(neighborId, road);
      queue.push(neighborId, distance);
    }
  }
  return nextRoads;
}

function isSamePoint(first: Point | undefined, second: Point | undefined): boolean {
  return (
    first !== undefined && second !== undefined && first[0] === second[0] && first[1] === second[1]
  );
}

/** Where two roads share their last stretch into a town, the traveller turns at the fork. */
function appendRoad(route: Point[], roadPoints: Point[]): Point[] {
  let sharedCount = 0;
  while (isSamePoint(route[route.length - 2 - sharedCount], roadPoints[1 + sharedCount]))
    sharedCount++;
  return route.slice(0, -1 - sharedCount).concat(roadPoints.slice(sharedCount));
}

/** The shortest route between two settlements over roads that are above water. */
export function findRoadRoute(map: WorldMap, fromId: number, toId: number): Point[] | undefined {
  const nextRoads = findNextRoads(map, fromId, toId);
  let route: Point[] = [];
  let id = fromId;
  for (let road = nextRoads.get(id); road; road = nextRoads.get(id)) {
    route = appendRoad(route, road.fromId === id ? road.points : road.points.slice().reverse());
    id = getOtherEnd(road, id);
  }
  return route.length > 0 ? route : undefined;
}
