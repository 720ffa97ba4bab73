import type { StageContext } from '@generation/types';
import type { GeneratedMap } from '@model/generationRequest';

import { planRoads } from './planRoads';

/** The Roads stage. */
export function buildRoads(context: StageContext, { name, map }: GeneratedMap): GeneratedMap {
  const roads = planRoads(map, context.throwIfCancelled);
  context.reportProgress(1);
  return { name, map: { ...map, politics: { ...map.politics, roads } } };
}
