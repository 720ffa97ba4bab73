import { maxBy, sumBy } from 'es-toolkit';

import { getCellIndex } from './geometry';
import { groupByNumber } from './grouping';
import { indexById, memoizeByIdentity } from './memoize';
import { getCountyOwnerIds, getUnitCountyIds } from './ownership';
import { ECONOMIES, type Economy, type Road, type Settlement, type UnitLevel } from './politics';
import { DEPOSIT_KINDS, NO_COUNTY, type DepositKind } from './terrain';
import { isFlooded } from './water';
import type { WorldMap } from './worldMap';

/** Figures for the current land: flooded settlements are left out. */
export interface Statistics {
  areaKm2: number;
  population: number;
  settlementCount: number;
  populationByEconomy: Record<Economy, number>;
  /** The economy that supports the most people; undefined when nobody lives there. */
  mainEconomy?: Economy;
  /** In the order of `DEPOSIT_KINDS`. */
  minedKinds: DepositKind[];
}

const groupSettlementsByCounty = memoizeByIdentity((settlements: Settlement[]) =>
  groupByNumber(settlements, (settlement) => settlement.countyId),
);

/** The settlements of the counties, flooded ones included. */
export function getCountySettlements(map: WorldMap, countyIds: readonly number[]): Settlement[] {
  const settlementsByCounty = groupSettlementsByCounty(map.politics.settlements);
  return countyIds.flatMap((countyId) => settlementsByCounty.get(countyId) ?? []);
}

function getMinedKinds(map: WorldMap, settlements: Settlement[]): DepositKind[] {
  const deposits = indexById(map.terrain.deposits);
  const kinds = new Set(
    settlements.flatMap(({ depositIds }) => depositIds).map((id) => deposits.get(id)?.kind),
  );
  return DEPOSIT_KINDS.filter((kind) => kinds.has(kind));
}

function computeStatistics(map: WorldMap, countyIds: number[]): Statistics {
  const settlements = getCountySettlements(map, countyIds).filter(
    (settlement) => !isFlooded(map, settlement),
  );
  const populationByEconomy = { farming: 0, fishing: 0, trade: 0, mining: 0 };
  settlements.forEach(({ economy, population }) => {
    populationByEconomy[economy] += population;
  });
  const activeEconomies = ECONOMIES.filter((economy) => populationByEconomy[economy] > 0);
  return {
    areaKm2: sumBy(countyIds, (countyId) => map.topology.countyAreasKm2[countyId]),
    population: sumBy(ECONOMIES, (economy) => populationByEconomy[economy]),
    settlementCount: settlements.length,
    populationByEconomy,
    mainEconomy: maxBy(activeEconomies, (economy) => populationByEconomy[economy]),
    minedKinds: getMinedKinds(map, settlements),
  };
}

export function getUnitStatistics(map: WorldMap, level: UnitLevel, unitId: number): Statistics {
  return computeStatistics(map, getUnitCountyIds(map.politics, level, unitId));
}

export function getMapStatistics(map: WorldMap): Statistics {
  return computeStatistics(
    map,
    map.politics.counties.map((county) => county.id),
  );
}

/** The countries that the road crosses, in order from `fromId` to `toId`. */
export function getRoadCountryIds({ grid, terrain, politics }: WorldMap, road: Road): number[] {
  const ownerIds = getCountyOwnerIds(politics, 'country');
  const countryIds: number[] = [];
  road.points.forEach((point) => {
    const countyId = terrain.layers.countyId[getCellIndex(grid, point[0], point[1])];
    if (countyId === NO_COUNTY || countryIds.includes(ownerIds[countyId])) return;
    countryIds.push(ownerIds[countyId]);
  });
  return countryIds;
}
