import { listFoundedSettlementIds, trimForRouting } from '@editing/routing';
import { updatePolitics } from '@editing/updates';
import type { WorldMap } from '@model/worldMap';

import type { JobRunner } from './types';

/** Has a job route roads to the capitals that were founded between `baseMap` and `map`. */
export async function connectFoundedCapitals(
  jobRunner: JobRunner,
  baseMap: WorldMap,
  map: WorldMap,
): Promise<WorldMap> {
  const settlementIds = listFoundedSettlementIds(baseMap, map);
  if (settlementIds.length === 0) return map;
  const newRoads = await jobRunner.run('routeNewRoads', {
    map: trimForRouting(map),
    settlementIds,
  });
  return updatePolitics(map, { roads: map.politics.roads.concat(newRoads) });
}
