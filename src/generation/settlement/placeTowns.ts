import { clamp, sum } from 'es-toolkit';

import type { Random } from '@generation/random';
import type { MapGrid } from '@model/geometry';
import { getNextId } from '@model/ids';
import { MIN_CITY_POPULATION } from '@model/limits';
import type { Settlement } from '@model/politics';
import { pow } from '@model/portableMath';
import { rankByScore } from '@model/ranking';

import { draftSettlement } from './draftSettlement';
import { createExclusionMask, type ExclusionMask } from './exclusionMask';
import { getSettlementScale } from './scale';
import type { Candidate } from './sites/findCandidates';
import type { Geography } from './types';

/** Zipf's law: a city's population is proportional to its rank to the negative of this power. */
const RANK_SIZE_EXPONENT = 0.85;
const CITY_POPULATION_JITTER = 0.08;
/** The least distance between cities, as a share of their mean distance. */
const CITY_SPACING_SHARE = 0.6;
const MIN_CITY_PROSPERITY = 0.4;
const MIN_TOWN_SUITABILITY = 0.06;
/** Below this suitability, towns get no sparser. */
const SPARSEST_SUITABILITY = 0.2;
const DENSEST_SUITABILITY = 1.2;
/** The largest town without ore, as a share of the smallest city. */
const MAX_TOWN_POPULATION_SHARE = 0.55;
const BEST_TOWN_SUITABILITY = 2;
const KEPT_VILLAGE_CLEARANCE_CELLS = 6;

/** The dry land in cells, each weighted by its width at its latitude. */
function getLandCellCount({ grid, topology }: Geography): number {
  return sum(Array.from(topology.countyAreasKm2)) / (grid.kmPerCell * grid.kmPerCell);
}

function chooseCities(
  geography: Geography,
  candidates: Candidate[],
  kept: Settlement[],
  townMask: ExclusionMask,
): Candidate[] {
  const { landCellsPerCity, townSpacingCells } = getSettlementScale(geography.grid);
  const keptCities = kept.filter((settlement) => settlement.kind === 'city');
  const cityCount = Math.ceil(getLandCellCount(geography) / landCellsPerCity) - keptCities.length;
  const spacingCells = CITY_SPACING_SHARE * Math.sqrt(landCellsPerCity);
  const cityMask = createExclusionMask(geography.grid);
  keptCities.forEach((city) => cityMask.excludeAround(city, spacingCells));

  const cities: Candidate[] = [];
  const prosperous = candidates.filter(({ prosperity }) => prosperity >= MIN_CITY_PROSPERITY);
  rankByScore(prosperous, ({ prosperity }) => prosperity).forEach((candidate) => {
    const { site } = candidate;
    if (cities.length >= cityCount) return;
    if (cityMask.isExcluded(site) || townMask.isExcluded(site)) return;
    cityMask.excludeAround(site, spacingCells);
    townMask.excludeAround(site, townSpacingCells);
    cities.push(candidate);
  });
  return cities;
}

function chooseTowns(grid: MapGrid, candidates: Candidate[], townMask: ExclusionMask): Candidate[] {
  const { townSpacingCells } = getSettlementScale(grid);
  const towns: Candidate[] = [];
  const available = candidates.filter(({ site }) => !townMask.isExcluded(site));
  rankByScore(available, ({ suitability }) => suitability).forEach((candidate) => {
    const { site, suitability } = candidate;
    if (suitability < MIN_TOWN_SUITABILITY || townMask.isExcluded(site)) return;
    const density = clamp(suitability, SPARSEST_SUITABILITY, DENSEST_SUITABILITY);
    townMask.excludeAround(site, townSpacingCells * Math.sqrt(DENSEST_SUITABILITY / density));
    towns.push(candidate);
  });
  return towns;
}

function getCityPopulation(grid: MapGrid, rank: number, cityCount: number): number {
  const { minCityPopulation, cityRankOffsetShare } = getSettlementScale(grid);
  const offset = cityRankOffsetShare * cityCount;
  return minCityPopulation * pow((cityCount + offset) / (rank + offset), RANK_SIZE_EXPONENT);
}

export function getTownPopulation(grid: MapGrid, suitability: number, random: Random): number {
  const maxPopulation = MAX_TOWN_POPULATION_SHARE * getSettlementScale(grid).minCityPopulation;
  const quality = Math.min(1, suitability / BEST_TOWN_SUITABILITY);
  const share = quality * Math.sqrt(random.nextFloat());
  return MIN_CITY_POPULATION + share * (maxPopulation - MIN_CITY_POPULATION);
}

/** Unnamed cities and towns on the best of `candidates`, clear of the `kept` settlements. */
export function placeTowns(
  geography: Geography,
  candidates: Candidate[],
  kept: Settlement[],
  random: Random,
): Settlement[] {
  const { grid } = geography;
  const { townSpacingCells } = getSettlementScale(grid);

  const townMask = createExclusionMask(grid);
  kept.forEach((settlement) => {
    const isVillage = settlement.kind === 'village';
    townMask.excludeAround(settlement, isVillage ? KEPT_VILLAGE_CLEARANCE_CELLS : townSpacingCells);
  });

  let nextId = getNextId(kept);
  const cities = chooseCities(geography, candidates, kept, townMask).map(({ site }, index, all) => {
    const jitter = random.nextInRange(1, 1 + CITY_POPULATION_JITTER);
    const basePopulation = getCityPopulation(grid, index + 1, all.length) * jitter;
    return draftSettlement(site, { id: nextId++, kind: 'city', basePopulation });
  });
  const towns = chooseTowns(grid, candidates, townMask).map(({ site, suitability }) => {
    const basePopulation = getTownPopulation(grid, suitability, random);
    return draftSettlement(site, { id: nextId++, kind: 'town', basePopulation });
  });
  return [...cities, ...towns];
}
