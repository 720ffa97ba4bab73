import { maxBy } from 'es-toolkit';

import type { Random } from '@generation/random';
import { getCountyPosition } from '@model/adjacency';
import { getNextId, isPlanetId } from '@model/ids';
import type { JobContext } from '@model/jobContext';
import type { Politics, Settlement } from '@model/politics';

import { draftSettlement } from './draftSettlement';
import type { KeptPolitics } from './keptPolitics';
import { getMinZoom } from './minZoom';
import { getTownPopulation, placeTowns } from './placeTowns';
import { getSettlementScale } from './scale';
import { findCandidates } from './sites/findCandidates';
import { createSiteSurveyor } from './sites/surveySite';
import type { Geography } from './types';
import { growUnits, type GrownCountry } from './units/growUnits';

export interface PoliticsDraft {
  /** Without names, villages and roads. */
  politics: Politics;
  grownCountries: GrownCountry[];
}

/** A kept capital comes first, then the largest settlement of the seat, then that of the country. */
function findCapital(
  { country, countyIds }: GrownCountry,
  settlements: Settlement[],
  kept: KeptPolitics,
): Settlement | undefined {
  const ownIds = new Set(countyIds);
  const own = settlements.filter(({ countyId }) => ownIds.has(countyId));
  const seatCities = own.filter(
    ({ countyId, kind }) =>
      countyId === country.seatCountyId && kind === 'city' && !isPlanetId(country.id),
  );
  return (
    own.find((settlement) => kept.capitals.includes(settlement)) ??
    maxBy(seatCities.length > 0 ? seatCities : own, (settlement) => settlement.population)
  );
}

function foundTown(geography: Geography, countyId: number, id: number, random: Random): Settlement {
  const [x, y] = getCountyPosition(geography, countyId);
  const site = createSiteSurveyor(geography)({ x, y });
  const basePopulation = getTownPopulation(geography.grid, site.fertility, random);
  return draftSettlement(site, { id, kind: 'town', basePopulation });
}

/** Places cities and towns, grows the units around them and gives each country a capital. */
export function draftPolitics(
  geography: Geography,
  kept: KeptPolitics,
  random: Random,
  { throwIfCancelled }: Pick<JobContext, 'throwIfCancelled'>,
): PoliticsDraft {
  const candidates = findCandidates(geography, random);
  throwIfCancelled();
  const placed = [
    ...kept.settlements,
    ...placeTowns(geography, candidates, kept.settlements, random),
  ];
  throwIfCancelled();
  const { grownCountries, ...subdivisions } = growUnits(
    geography,
    placed,
    kept,
    random,
    throwIfCancelled,
  );
  throwIfCancelled();

  const countries = grownCountries.map((grown) => {
    const existing = findCapital(grown, placed, kept);
    const capital =
      existing ?? foundTown(geography, grown.country.seatCountyId, getNextId(placed), random);
    if (!existing) placed.push(capital);
    return { ...grown.country, capitalSettlementId: capital.id };
  });

  const { minCityPopulation } = getSettlementScale(geography.grid);
  const countryIdsByCapital = new Map(
    countries.map(({ id, capitalSettlementId }) => [capitalSettlementId, id]),
  );
  const settlements = placed.map((settlement): Settlement => {
    const countryId = countryIdsByCapital.get(settlement.id);
    const isCapital = countryId !== undefined;
    // A region may show only a corner of an inherited country, which does not warrant a city.
    const isPromoted =
      isCapital &&
      !isPlanetId(countryId) &&
      settlement.kind === 'town' &&
      !kept.settlements.includes(settlement);
    const kind = isPromoted ? 'city' : settlement.kind;
    const population = settlement.population + (isPromoted ? minCityPopulation : 0);
    return { ...settlement, kind, population, minZoom: getMinZoom(kind, population, isCapital) };
  });
  const politics = {
    placementSeaLevel: geography.seaLevel,
    ...subdivisions,
    countries,
    settlements,
    roads: [],
  };
  return { politics, grownCountries };
}
