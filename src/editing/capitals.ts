import { maxBy, omit } from 'es-toolkit';

import { createSettlement } from '@generation/settlement/createSettlement';
import { getMinZoom } from '@generation/settlement/minZoom';
import { getCountyPosition } from '@model/adjacency';
import { MIN_CITY_POPULATION } from '@model/limits';
import { getCountyOwnerIds } from '@model/ownership';
import type { Country, Settlement } from '@model/politics';
import { isDryLand, isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { getDryCountyIds } from './units';
import { updateEntity, updatePolitics } from './updates';

/** The `capitalSettlementId` of a new country until `repairCapitals` gives it a capital. */
export const NO_CAPITAL = -1;

function findLargestDrySettlement(map: WorldMap, countryId: number): Settlement | undefined {
  const countryIds = getCountyOwnerIds(map.politics, 'country');
  return map.politics.settlements.reduce<Settlement | undefined>(
    (largest, settlement) =>
      countryIds[settlement.countyId] === countryId &&
      settlement.population > (largest?.population ?? 0) &&
      !isFlooded(map, settlement)
        ? settlement
        : largest,
    undefined,
  );
}

/** A new city at the centre of the country's largest county. */
function foundCity(map: WorldMap, countryId: number): Settlement {
  const { terrain, topology, politics } = map;
  const countyIds = getDryCountyIds(map, 'country', countryId);
  const originalLandIds = countyIds.filter((id) =>
    isDryLand(terrain.layers, politics.placementSeaLevel, topology.countyCenterCellIndices[id]),
  );
  const countyId = maxBy(originalLandIds, (id) => topology.countyAreasKm2[id]) ?? countyIds[0];
  const [x, y] = getCountyPosition(map, countyId);
  const city = createSettlement(map, { x, y, kind: 'city' });
  // Only the user's settlements may stand on land that was sea at `placementSeaLevel`.
  return originalLandIds.length > 0 ? city : { ...city, isUserEdited: true };
}

function promoteToCapital(settlement: Settlement): Settlement {
  const population = Math.max(settlement.population, MIN_CITY_POPULATION);
  return {
    ...omit(settlement, ['isFillVillage']),
    kind: 'city',
    population,
    minZoom: getMinZoom('city', population, true),
  };
}

function appointCapital(map: WorldMap, country: Country): WorldMap {
  const { countries, settlements } = map.politics;
  const largest = findLargestDrySettlement(map, country.id);
  const capital = promoteToCapital(largest ?? foundCity(map, country.id));
  const nextSettlements = settlements.slice();
  nextSettlements[largest ? settlements.indexOf(largest) : settlements.length] = capital;
  return updatePolitics(map, {
    settlements: nextSettlements,
    countries: updateEntity(countries, country.id, { capitalSettlementId: capital.id }),
  });
}

/** Each country whose capital is missing or abroad promotes its largest settlement, or founds one. */
export function repairCapitals(map: WorldMap): WorldMap {
  const { countries, settlements } = map.politics;
  const countryIds = getCountyOwnerIds(map.politics, 'country');
  return countries
    .filter(({ id, capitalSettlementId }) => {
      const capital = settlements.find((settlement) => settlement.id === capitalSettlementId);
      return !capital || countryIds[capital.countyId] !== id;
    })
    .reduce(appointCapital, map);
}
