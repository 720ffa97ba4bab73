import { getUnitCountyIds, getUnits } from '@model/ownership';
import { UNIT_LEVELS } from '@model/politics';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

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
