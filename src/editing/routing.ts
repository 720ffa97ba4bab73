import { connectNewSettlements } from '@generation/roads/updateRoads';
import { trimLayers } from '@model/trimLayers';
import type { WorldMap } from '@model/worldMap';

import { updatePolitics, updateTerrain } from './updates';

/**
 * The capitals that operations have appended to the settlements. Routing is too slow for each
 * operation, so they get their roads at the end.
 */
export function listFoundedSettlementIds(base: WorldMap, edited: WorldMap): number[] {
  return edited.politics.settlements.slice(base.politics.settlements.length).map(({ id }) => id);
}

/** Routes roads to settlements that have none. */
export function connectSettlements(map: WorldMap, settlementIds: number[]): WorldMap {
  if (settlementIds.length === 0) return map;
  return updatePolitics(map, { roads: connectNewSettlements(map, settlementIds) });
}

/** Copying a map to a job costs more than routing a road, so this empties what routing never reads. */
export function trimForRouting(map: WorldMap): WorldMap {
  const settlements = map.politics.settlements.filter(
    ({ kind, isUserEdited }) => kind !== 'village' || isUserEdited,
  );
  const layers = trimLayers(map.terrain.layers, ['elevation', 'biome', 'flowAccum']);
  const trimmed = updateTerrain(map, { layers, plateBoundaries: [], rivers: [], lakes: [] });
  return updatePolitics(trimmed, { settlements, counties: [], commanderies: [], provinces: [] });
}
