import { fillVillages } from '@generation/settlement/fillVillages';
import { regeneratePolitics as placePolitics } from '@generation/settlement/regeneratePolitics';
import type { JobContext } from '@model/jobContext';
import { getUnitCountyIds, getUnits } from '@model/ownership';
import { UNIT_LEVELS, type VillageDensity } from '@model/politics';
import { isFlooded } from '@model/water';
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

/** What Re-place will do with the units and settlements that the user has edited. */
export interface RegenerationForecast {
  keptCount: number;
  /** These have no dry land, so they are removed. */
  lostEntities: { name: string; note?: string }[];
}

export function forecastRegeneration(
  map: WorldMap,
  isCountyDry: (countyId: number) => boolean,
): RegenerationForecast {
  const { politics } = map;
  const units = UNIT_LEVELS.flatMap((level) =>
    getUnits(politics, level)
      .filter((unit) => unit.isUserEdited)
      .map((entity) => ({
        entity,
        isKept: getUnitCountyIds(politics, level, entity.id).some(isCountyDry),
      })),
  );
  const settlements = politics.settlements
    .filter((settlement) => settlement.isUserEdited)
    .map((entity) => ({ entity, isKept: !isFlooded(map, entity) }));
  const outcomes = [...units, ...settlements];
  const lostEntities = outcomes.filter(({ isKept }) => !isKept).map(({ entity }) => entity);
  return { keptCount: outcomes.length - lostEntities.length, lostEntities };
}
