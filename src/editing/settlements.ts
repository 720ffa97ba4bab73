import { fillVillages } from '@generation/settlement/fillVillages';
import { regeneratePolitics as placePolitics } from '@generation/settlement/regeneratePolitics';
import type { JobContext } from '@model/jobContext';
import type { VillageDensity } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

/** Re-place: new nations, settlements and roads for the current land, keeping the user's edits. */
export function regeneratePolitics(map: WorldMap, context: JobContext): WorldMap {
  return { ...map, politics: placePolitics(map, context) };
}

export function setVillageDensity(
  map: WorldMap,
  density: VillageDensity,
  context: JobContext,
): WorldMap {
  return { ...map, politics: fillVillages(map, density, context) };
}
