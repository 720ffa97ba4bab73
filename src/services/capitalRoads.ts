import { appendRoads, listFoundedSettlementIds } from '@editing/routing';
import { createRoutingRequest } from '@generation/roads/updateRoads';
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
  const request = createRoutingRequest(map, settlementIds);
  return appendRoads(map, await jobRunner.run('routeNewRoads', request));
}
