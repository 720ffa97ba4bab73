import { createMapNameGenerator } from '@generation/names/nameGenerator';
import { recordSubmerged, restoreSubmerged } from '@generation/planet/region/submergedPolitics';
import { createRandom } from '@generation/random';
import { planRoads } from '@generation/roads/planRoads';
import type { JobContext } from '@model/jobContext';
import type { Politics } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { completePolitics } from './completePolitics';
import { draftPolitics } from './draftPolitics';
import { fillVillages } from './fillVillages';
import { keepEditedPolitics } from './keptPolitics';

/**
 * Re-place: new nations, settlements and roads for the map's sea level and topology, around what
 * the user edited and what came from a planet. The map needs some dry land.
 */
export function regeneratePolitics(
  map: WorldMap,
  context: Pick<JobContext, 'throwIfCancelled'>,
): Politics {
  const { commanderies, villageDensity } = map.politics;
  // The stream depends on the politics that it replaces, so each Re-place gives a new arrangement.
  const streamName = `politics after ${commanderies.map((unit) => unit.seatCountyId).join()}`;
  const random = createRandom(map.seed, streamName);
  const former = restoreSubmerged(map.politics);
  const draft = draftPolitics(
    map,
    keepEditedPolitics({ ...map, politics: former }),
    random,
    context,
  );
  const draftMap = { ...map, politics: recordSubmerged(draft.politics, former) };
  const settled = completePolitics(draftMap, createMapNameGenerator(draftMap, streamName), random);
  context.throwIfCancelled();
  const politics = { ...settled.politics, roads: planRoads(settled, context.throwIfCancelled) };
  return villageDensity ? fillVillages({ ...map, politics }, villageDensity, context) : politics;
}
