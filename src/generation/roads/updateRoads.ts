import { minBy, partition } from 'es-toolkit';

import { createDistanceMetric } from '@generation/settlement/positions';
import type { Position } from '@generation/settlement/types';
import type { Road, Settlement } from '@model/politics';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { createRoadBuilder } from './roadBuilder';

const MAX_ROAD_COUNTS = { city: 4, town: 3, village: 1 };
/** A moved settlement keeps a road whose straight distance grows by at most this factor. */
const MAX_STRETCH = 1.6;
const MAX_NEIGHBOR_DISTANCE_CELLS = 70;

/** A removed road, seen from the settlement that was changed. */
interface FormerLink {
  neighbor: Settlement;
  rank: Road['rank'];
  formerPosition: Position;
}

/** The nearest of `others`, then the nearest that does not lie beyond an earlier choice, and so on. */
function chooseNeighbors(
  map: WorldMap,
  settlement: Settlement,
  others: Settlement[],
): Settlement[] {
  const getDistance = createDistanceMetric(map.grid);
  const neighbors: Settlement[] = [];
  let options = others.map((other) => ({ other, distance: getDistance(settlement, other) }));
  while (neighbors.length < MAX_ROAD_COUNTS[settlement.kind]) {
    const nearest = minBy(options, (option) => option.distance);
    if (!nearest || nearest.distance > MAX_NEIGHBOR_DISTANCE_CELLS) break;
    neighbors.push(nearest.other);
    options = options.filter(({ other, distance }) => distance < getDistance(nearest.other, other));
  }
  return neighbors;
}

function connectSettlement(
  map: WorldMap,
  settlement: Settlement,
  links: FormerLink[],
  stops: Settlement[],
  roads: Road[],
): Road[] {
  const getDistance = createDistanceMetric(map.grid);
  const builder = createRoadBuilder(map, [settlement], roads);
  links.forEach(({ neighbor, rank, formerPosition }) => {
    const isNear =
      getDistance(neighbor, settlement) <= MAX_STRETCH * getDistance(neighbor, formerPosition);
    if (isNear) builder.addRoad(settlement, neighbor, rank);
  });
  const linkedIds = builder.roads.slice(roads.length).map((road) => road.toId);
  chooseNeighbors(map, settlement, stops).forEach((neighbor) => {
    const rank = settlement.kind === 'city' && neighbor.kind !== 'village' ? 'major' : 'minor';
    if (!linkedIds.includes(neighbor.id)) builder.addRoad(settlement, neighbor, rank);
  });
  if (builder.roads.length === roads.length) builder.joinNearest(settlement, stops);
  return builder.roads;
}

/** Joins the former neighbours that only the removed roads connected. */
function reconnectNeighbors(map: WorldMap, links: FormerLink[], roads: Road[]): Road[] {
  if (links.length < 2) return roads;
  // A road between generated settlements must also be dry at the level that they were placed for.
  const geography = { ...map, seaLevel: Math.max(map.seaLevel, map.politics.placementSeaLevel) };
  const builder = createRoadBuilder(geography, [], roads);
  const neighbors = links
    .map((link) => link.neighbor)
    .filter((neighbor) => !isFlooded(geography, neighbor));
  neighbors.forEach((neighbor) => {
    const detached = neighbors.filter(
      (other) => builder.getNetworkId(other) !== builder.getNetworkId(neighbor),
    );
    if (detached.length > 0) builder.joinNearest(neighbor, detached);
  });
  return builder.roads;
}

/** The roads of `map` after the settlement with `settlementId` was added, moved or deleted in it. */
export function updateRoads(map: WorldMap, settlementId: number): Road[] {
  const { settlements, roads } = map.politics;
  const settlement = settlements.find(({ id }) => id === settlementId);
  const stops = settlements.filter(
    (other) =>
      (other.kind !== 'village' || other.isUserEdited) &&
      other !== settlement &&
      !isFlooded(map, other),
  );
  const [ownRoads, otherRoads] = partition(
    roads,
    ({ fromId, toId }) => fromId === settlementId || toId === settlementId,
  );
  const getOwnEnd = ({ fromId, points }: Road): Position => {
    const [x, y] = points[fromId === settlementId ? 0 : points.length - 1];
    return { x, y };
  };
  if (ownRoads.map(getOwnEnd).some(({ x, y }) => x === settlement?.x && y === settlement.y))
    return roads;

  const links = ownRoads.flatMap((road): FormerLink[] => {
    const neighbor = stops.find(({ id }) => id === road.fromId || id === road.toId);
    return neighbor ? [{ neighbor, rank: road.rank, formerPosition: getOwnEnd(road) }] : [];
  });
  const isReachable = settlement !== undefined && !isFlooded(map, settlement);
  return reconnectNeighbors(
    map,
    links,
    isReachable ? connectSettlement(map, settlement, links, stops, otherRoads) : otherRoads,
  );
}
