import { getMinZoom } from '@generation/settlement/minZoom';
import { MAX_SETTLEMENT_POPULATION, MIN_CITY_POPULATION } from '@model/limits';
import { getById } from '@model/memoize';
import { getCapitalIds, getCountyOwners } from '@model/ownership';
import type { Settlement, SettlementKind } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { connectSettlements } from '../routing';
import { updateEntity, updatePolitics } from '../updates';

export type SettlementSize = Pick<Settlement, 'kind' | 'population'>;

export function getPopulationRange(kind: SettlementKind): { min: number; max: number } {
  return { min: kind === 'city' ? MIN_CITY_POPULATION : 1, max: MAX_SETTLEMENT_POPULATION };
}

export function isCapital({ politics }: WorldMap, settlementId: number): boolean {
  return getCapitalIds(politics).has(settlementId);
}

/** Applies `changes`, and derives the zoom level at which the settlement shows. */
function updateSettlement(map: WorldMap, id: number, changes: Partial<Settlement>): WorldMap {
  const { kind, population } = { ...getById(map.politics.settlements, id), ...changes };
  const minZoom = getMinZoom(kind, population, isCapital(map, id));
  return updatePolitics(map, {
    settlements: updateEntity(map.politics.settlements, id, { ...changes, minZoom }),
  });
}

/** `size.population` must be within `getPopulationRange`. A change of kind changes the roads. */
export function resizeSettlement(map: WorldMap, id: number, size: SettlementSize): WorldMap {
  const resized = updateSettlement(map, id, { ...size, isUserEdited: true });
  return size.kind === getById(map.politics.settlements, id).kind
    ? resized
    : connectSettlements(resized, [id]);
}

/** Makes the settlement the capital and seat of its country, from which Re-place regrows it. */
export function makeCapital(map: WorldMap, id: number): WorldMap {
  const { countyId } = getById(map.politics.settlements, id);
  const { country } = getCountyOwners(map.politics, countyId);
  const changes = { capitalSettlementId: id, seatCountyId: countyId, isUserEdited: true };
  const moved = updatePolitics(map, {
    countries: updateEntity(map.politics.countries, country.id, changes),
  });
  return updateSettlement(updateSettlement(moved, country.capitalSettlementId, {}), id, {
    isUserEdited: true,
  });
}
