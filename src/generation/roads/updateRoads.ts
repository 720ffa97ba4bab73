import { minBy, partition } from 'es-toolkit';

import { createDistanceMetric } from '@generation/settlement/positions';
import type { Geography, Position } from '@generation/settlement/types';
import type { Road } from '@model/politics';
import { trimLayers } from '@model/trimLayers';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { createRoadBuilder, type RoadBuilder, type RoadStop } from './roadBuilder';

const MAX_ROAD_COUNTS = { city: 4, town: 3, village: 1 };
/** A moved settlement keeps a road whose straight distance grows by at most this factor. */
const MAX_STRETCH = 1.6;
const MAX_NEIGHBOR_DISTANCE_CELLS = 70;
/** Keeps an edit from searching a whole continent for a town that the sea has cut off. */
const MAX_SEARCH_STEP_COUNT = 300;

/** A removed road, seen from the settlement that was changed. */
interface FormerLink {
  neighbor: RoadStop;
  rank: Road['rank'];
  formerPosition: Position;
}

/** The nearest of `others`, then the nearest that does not lie beyond an earlier choice, and so on. */
function chooseNeighbors(
  { grid }: Geography,
  settlement: RoadStop,
  others: RoadStop[],
): RoadStop[] {
  const getDistance = createDistanceMetric(grid);
  const neighbors: RoadStop[] = [];
  let options = others
    .filter((other) => getDistance(settlement, other) <= MAX_NEIGHBOR_DISTANCE_CELLS)
    .map((other) => ({ other, distance: getDistance(settlement, other) }));
  while (neighbors.length < MAX_ROAD_COUNTS[settlement.kind]) {
    const nearest = minBy(options, (option) => option.distance);
    if (!nearest) break;
    neighbors.push(nearest.other);
    options = options.filter(({ other, distance }) => distance < getDistance(nearest.other, other));
  }
  return neighbors;
}

/** The settlements that a new road may lead to. */
function listStops(map: WorldMap, excludedIds: number[]): RoadStop[] {
  return map.politics.settlements.filter(
    (other) =>
      (other.kind !== 'village' || other.isUserEdited) &&
      !excludedIds.includes(other.id) &&
      !isFlooded(map, other),
  );
}

function connectSettlement(
  geography: Geography,
  builder: RoadBuilder,
  settlement: RoadStop,
  stops: RoadStop[],
  links: FormerLink[],
): void {
  const getDistance = createDistanceMetric(geography.grid);
  const roadCount = builder.roads.length;
  links.forEach(({ neighbor, rank, formerPosition }) => {
    const maxDistance = MAX_STRETCH * getDistance(neighbor, formerPosition);
    if (getDistance(neighbor, settlement) <= maxDistance)
      builder.addRoad(settlement, neighbor, rank);
  });
  const linkedIds = builder.roads.slice(roadCount).map((road) => road.toId);
  chooseNeighbors(geography, settlement, stops).forEach((neighbor) => {
    const rank = settlement.kind === 'city' && neighbor.kind === 'city' ? 'major' : 'minor';
    if (!linkedIds.includes(neighbor.id)) builder.addRoad(settlement, neighbor, rank);
  });
  if (builder.roads.length === roadCount)
    builder.joinNearest(settlement, stops, MAX_SEARCH_STEP_COUNT);
}

/** A road between generated settlements must also be dry at the level that they were placed for. */
function raiseToPlacementLevel(map: WorldMap): WorldMap {
  return { ...map, seaLevel: Math.max(map.seaLevel, map.politics.placementSeaLevel) };
}

/** Joins the former neighbours that only the removed roads connected. */
function reconnectNeighbors(map: WorldMap, links: FormerLink[], roads: Road[]): Road[] {
  if (links.length < 2) return roads;
  const geography = raiseToPlacementLevel(map);
  const builder = createRoadBuilder(geography, [], roads);
  const neighbors = links
    .map((link) => link.neighbor)
    .filter((neighbor) => !isFlooded(geography, neighbor));
  neighbors.forEach((neighbor) => {
    const detached = neighbors.filter(
      (other) => builder.getNetworkId(other) !== builder.getNetworkId(neighbor),
    );
    if (detached.length > 0) builder.joinNearest(neighbor, detached, MAX_SEARCH_STEP_COUNT);
  });
  return builder.roads;
}

/** The roads of `map` after the settlement with `settlementId` was added, moved or deleted in it. */
export function updateRoads(map: WorldMap, settlementId: number): Road[] {
  const { settlements, roads } = map.politics;
  const settlement = settlements.find(({ id }) => id === settlementId);
  const stops = listStops(map, [settlementId]);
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
  if (!settlement || isFlooded(map, settlement)) return reconnectNeighbors(map, links, otherRoads);
  const builder = createRoadBuilder(map, [settlement], otherRoads);
  connectSettlement(map, builder, settlement, stops, links);
  const networkIds = new Set(links.map((link) => builder.getNetworkId(link.neighbor)));
  return networkIds.size > 1 ? reconnectNeighbors(map, links, builder.roads) : builder.roads;
}

/** All that `routeNewRoads` reads. Copying a whole map to a job would cost more than the routing. */
export interface RoutingRequest {
  geography: Geography;
  roads: Road[];
  stops: RoadStop[];
  newStops: RoadStop[];
}

/** For the settlements with `settlementIds`, which have no road. */
export function createRoutingRequest(map: WorldMap, settlementIds: number[]): RoutingRequest {
  const safeMap = raiseToPlacementLevel(map);
  const { grid, seaLevel, topology, terrain, politics } = safeMap;
  const layers = trimLayers(terrain.layers, ['elevation', 'biome', 'flowAccum']);
  return {
    geography: {
      grid,
      seaLevel,
      topology,
      terrain: { layers, rivers: [], lakes: [], deposits: [] },
    },
    roads: politics.roads,
    stops: listStops(safeMap, settlementIds).map(({ id, kind, x, y }) => ({ id, kind, x, y })),
    newStops: politics.settlements.filter(
      (settlement) => settlementIds.includes(settlement.id) && !isFlooded(safeMap, settlement),
    ),
  };
}

/** The roads to add to `roads`, so that they reach `newStops`. */
export function routeNewRoads({ geography, roads, stops, newStops }: RoutingRequest): Road[] {
  const builder = createRoadBuilder(geography, newStops, roads);
  newStops.forEach((stop, index) =>
    connectSettlement(geography, builder, stop, stops.concat(newStops.slice(0, index)), []),
  );
  return builder.roads.slice(roads.length);
}
