import { difference, groupBy, omit, partition, range, uniq } from 'es-toolkit';

import { getCountyCellIndex, hasDryLand } from '@model/adjacency';
import { getCellIndex } from '@model/geometry';
import { isPlanetId } from '@model/ids';
import { indexById } from '@model/memoize';
import { getUnitCountyIds } from '@model/ownership';
import type {
  Commandery,
  Country,
  PoliticalUnit,
  Province,
  Settlement,
  UnitLevel,
} from '@model/politics';
import { rankByScore } from '@model/ranking';
import { isDryLand } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { createSiteSurveyor } from './sites/surveySite';
import type { Geography, InheritedPolitics } from './types';
import type { Territory } from './units/divideTerritory';

/**
 * What new politics are built around: the user's work in Re-place, and the planet's in a region.
 * Each territory lists the counties that its unit is sure to get.
 */
export interface KeptPolitics {
  countries: Territory<Country>[];
  provinces: Territory<Province>[];
  commanderies: Territory<Commandery>[];
  settlements: Settlement[];
  /** Those of `settlements` that stay capitals. */
  capitals: Settlement[];
}

export const NO_KEPT_POLITICS: KeptPolitics = {
  countries: [],
  provinces: [],
  commanderies: [],
  settlements: [],
  capitals: [],
};

/** One territory that lists the dry counties of `countyIds` first; none if all are under water. */
function claimCounties<Unit>(
  { topology }: Geography,
  keptUnit: Unit | undefined,
  countyIds: number[],
): Territory<Unit>[] {
  const [dryIds, floodedIds] = partition(uniq(countyIds), (id) => hasDryLand(topology, id));
  return dryIds.length > 0 ? [{ keptUnit, countyIds: [...dryIds, ...floodedIds] }] : [];
}

function selectCapitals(settlements: Settlement[], countries: Country[]): Settlement[] {
  return settlements.filter(({ id }) =>
    countries.some((country) => country.capitalSettlementId === id),
  );
}

export function keepInheritedPolitics(
  geography: Geography,
  inherited: InheritedPolitics,
): KeptPolitics {
  const surveySite = createSiteSurveyor(geography);
  const settlements = inherited.settlements.map((settlement): Settlement => {
    const { countyId, deposits } = surveySite(settlement);
    // A deposit one planet cell from its town is beyond the reach of a survey on this grid.
    const planetDepositIds = settlement.depositIds.filter((id) =>
      indexById(geography.terrain.deposits).has(id),
    );
    return {
      ...omit(settlement, ['riverId']),
      countyId,
      depositIds: uniq([...planetDepositIds, ...deposits.map((deposit) => deposit.id)]),
    };
  });
  const { topology } = geography;
  const countyIdsByProvince = groupBy(
    rankByScore(range(topology.countyAreasKm2.length), (id) => topology.countyAreasKm2[id]),
    (countyId) => inherited.provinceIds[getCountyCellIndex(topology, countyId)],
  );
  const provinces = inherited.provinces.flatMap((province) =>
    claimCounties(geography, province, countyIdsByProvince[province.id] ?? []),
  );
  const countries = inherited.countries.flatMap((country) => {
    const ownProvinces = provinces.filter(({ keptUnit }) => keptUnit?.countryId === country.id);
    return claimCounties(
      geography,
      country,
      ownProvinces.flatMap(({ countyIds }) => countyIds),
    );
  });
  const capitals = selectCapitals(settlements, inherited.countries);
  return { countries, provinces, commanderies: [], settlements, capitals };
}

/**
 * Keeps what the user edited and what came from a planet. An edited unit holds its seat, and the
 * kept seats and capital inside it. In a region, countries and provinces hold all their counties.
 */
export function keepEditedPolitics(map: WorldMap): KeptPolitics {
  const { politics } = map;
  const settlements = politics.settlements.filter(
    ({ id, isUserEdited, x, y }) =>
      (isUserEdited || isPlanetId(id)) &&
      isDryLand(map.terrain.layers, map.seaLevel, getCellIndex(map.grid, x, y)),
  );
  const capitals = selectCapitals(settlements, politics.countries);
  const isRegion = [...politics.countries, ...politics.provinces].some(({ id }) => isPlanetId(id));

  const keepUnits = <Unit extends PoliticalUnit>(
    level: UnitLevel,
    units: Unit[],
    anchorIds: number[],
  ): Territory<Unit>[] =>
    units.flatMap((unit) => {
      const hasFixedBorders = isRegion && level !== 'commandery';
      if (!hasFixedBorders && !unit.isUserEdited) return [];
      const ownIds = [unit.seatCountyId, ...getUnitCountyIds(politics, level, unit.id)];
      return claimCounties(map, unit, ownIds).map(({ keptUnit, countyIds }) => ({
        keptUnit,
        countyIds: countyIds.filter(
          (id, index) => hasFixedBorders || index === 0 || anchorIds.includes(id),
        ),
      }));
    });
  const listCountyIds = (territories: Territory<PoliticalUnit>[]): number[] =>
    territories.flatMap((territory) => territory.countyIds);

  const commanderies = keepUnits('commandery', politics.commanderies, []);
  const provinces = keepUnits('province', politics.provinces, listCountyIds(commanderies));
  const capitalCountyIds = capitals.map((capital) => capital.countyId);
  const anchorIds = [...listCountyIds([...commanderies, ...provinces]), ...capitalCountyIds];
  const keptCountries = keepUnits('country', politics.countries, anchorIds);
  // A kept capital whose country is not kept becomes the seat of a new one.
  const newCountries = difference(capitalCountyIds, listCountyIds(keptCountries)).map(
    (countyId) => ({ countyIds: [countyId] }),
  );
  return {
    countries: [...keptCountries, ...newCountries],
    provinces,
    commanderies,
    settlements,
    capitals,
  };
}
