import { createRoutingRequest, routeNewRoads } from '@generation/roads/updateRoads';
import type { Road } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { updatePolitics } from './updates';

/**
 * The capitals that operations have appended to the settlements. Routing is too slow for each
 * operation, so they get their roads at the end.
 */
export function listFoundedSettlementIds(base: WorldMap, edited: WorldMap): number[] {
  return edited.politics.settlements.slice(base.politics.settlements.length).map(({ id }) => id);
}

export function appendRoads(map: WorldMap, roads: Road[]): WorldMap {
  return updatePolitics(map, { roads: map.politics.roads.concat(roads) });
}

/** Routes roads to settlements that have none. */
export function connectSettlements(map: WorldMap, settlementIds: number[]): WorldMap {
  if (settlementIds.length === 0) return map;
  return appendRoads(map, routeNewRoads(createRoutingRequest(map, settlementIds)));
}
