import { sumBy } from 'es-toolkit';

import type { Random } from '@generation/random';
import { getNextId } from '@model/ids';
import type { Country, PoliticalUnit, Politics, Settlement } from '@model/politics';

import { colorCountries } from '../countryColors';
import { UNNAMED } from '../draftSettlement';
import type { KeptPolitics } from '../keptPolitics';
import { getSettlementScale, type SettlementScale } from '../scale';
import type { Geography } from '../types';
import { assignCultures } from './assignCultures';
import { buildCountyGraph, type CountyGraph } from './countyGraph';
import { divideTerritory, type DivisionContext, type Territory } from './divideTerritory';

export interface GrownCountry {
  country: Omit<Country, 'capitalSettlementId'>;
  /** In the order in which the country reached them. */
  countyIds: number[];
}

type Subdivisions = Pick<Politics, 'provinces' | 'commanderies' | 'counties'>;

const COUNTRY_GROWTH = { maxStrength: 2.2, surroundsSeat: true };
const SUBDIVISION_GROWTH = { maxStrength: 1.2, surroundsSeat: false };
const MIN_COUNTRY_COUNT_FACTOR = 0.85;
const MAX_COUNTRY_COUNT_FACTOR = 1.2;
/** A map with less land than this for each country has fewer countries. */
const MIN_COUNTIES_PER_COUNTRY = 6;
/** A county without a town attracts a seat as a settlement of this size would. */
const RURAL_POPULATION = 300;

function weighSeats(graph: CountyGraph, settlements: Settlement[]): Float64Array {
  const populations = new Float64Array(graph.nodes.length).fill(RURAL_POPULATION);
  settlements.forEach(({ countyId, population }) => (populations[countyId] += population));
  return populations.map((population) => Math.sqrt(Math.sqrt(population)));
}

/** Makes a function that gives each territory its kept unit, or an unnamed one with the next id. */
function createUnitFactory(
  claims: Territory<PoliticalUnit>[],
): (territory: Territory<PoliticalUnit>) => PoliticalUnit {
  let nextId = getNextId(claims.flatMap(({ keptUnit }) => keptUnit ?? []));
  return ({ keptUnit, countyIds }) => ({
    ...(keptUnit ?? { id: nextId++, name: UNNAMED }),
    seatCountyId: countyIds[0],
  });
}

/** By territory index, the indices of the territories that it borders on land. */
function findNeighborIndices(
  { nodes }: CountyGraph,
  territories: Territory<Country>[],
): number[][] {
  const ownerIndices = new Int32Array(nodes.length);
  territories.forEach(({ countyIds }, index) =>
    countyIds.forEach((id) => (ownerIndices[id] = index)),
  );
  return territories.map(({ countyIds }, index) => {
    const neighborIndices = new Set<number>();
    countyIds.forEach((id) =>
      nodes[id].links.forEach(({ countyId, isOverWater }) => {
        if (!isOverWater && ownerIndices[countyId] !== index)
          neighborIndices.add(ownerIndices[countyId]);
      }),
    );
    return Array.from(neighborIndices);
  });
}

function countDryCounties({ nodes }: CountyGraph, countyIds: number[]): number {
  return countyIds.filter((countyId) => nodes[countyId].area > 0).length;
}

function growCountries(
  context: DivisionContext,
  scale: SettlementScale,
  claims: Territory<Country>[],
): GrownCountry[] {
  const { graph, random } = context;
  const countyIds = graph.nodes.map((node) => node.id);
  const typicalCount =
    Math.sqrt(sumBy(graph.nodes, (node) => node.area)) / scale.countryDivisorCells;
  const count = Math.min(
    typicalCount * random.nextInRange(MIN_COUNTRY_COUNT_FACTOR, MAX_COUNTRY_COUNT_FACTOR),
    countDryCounties(graph, countyIds) / MIN_COUNTIES_PER_COUNTRY,
  );
  const unitCount = Math.max(1, Math.round(count));
  const territories = divideTerritory(context, {
    countyIds,
    claims,
    unitCount,
    ...COUNTRY_GROWTH,
  });

  const neighborIndices = findNeighborIndices(graph, territories);
  const colors = colorCountries(
    neighborIndices,
    territories.map(({ keptUnit }) => keptUnit?.color),
    random,
  );
  const lands = territories.map((territory, index) => ({
    counties: territory.countyIds.map((countyId) => graph.nodes[countyId]),
    neighborIndices: neighborIndices[index],
    keptCultureId: territory.keptUnit?.cultureId,
  }));
  const cultureIds = assignCultures(lands, random);
  const createUnit = createUnitFactory(claims);
  return territories.map((territory, index) => ({
    country: { ...createUnit(territory), color: colors[index], cultureId: cultureIds[index] },
    countyIds: territory.countyIds,
  }));
}

function subdivideCountries(
  context: DivisionContext,
  scale: SettlementScale,
  grownCountries: GrownCountry[],
  kept: KeptPolitics,
): Subdivisions {
  const subdivide = (
    countyIds: number[],
    claims: Territory<PoliticalUnit>[],
    countiesPerUnit: number,
  ): Territory<PoliticalUnit>[] => {
    const unitCount = Math.ceil(countDryCounties(context.graph, countyIds) / countiesPerUnit);
    return divideTerritory(context, {
      countyIds,
      claims,
      unitCount,
      ...SUBDIVISION_GROWTH,
    });
  };
  const createProvince = createUnitFactory(kept.provinces);
  const createCommandery = createUnitFactory(kept.commanderies);
  const result: Subdivisions = {
    provinces: [],
    commanderies: [],
    counties: context.graph.nodes.map(({ id }) => ({ id, commanderyId: 0 })),
  };
  for (const { country, countyIds } of grownCountries) {
    for (const provinceLand of subdivide(countyIds, kept.provinces, scale.countiesPerProvince)) {
      const province = { ...createProvince(provinceLand), countryId: country.id };
      result.provinces.push(province);
      for (const land of subdivide(
        provinceLand.countyIds,
        kept.commanderies,
        scale.countiesPerCommandery,
      )) {
        const commandery = { ...createCommandery(land), provinceId: province.id };
        result.commanderies.push(commandery);
        land.countyIds.forEach((id) => (result.counties[id].commanderyId = commandery.id));
      }
    }
  }
  return result;
}

/** Grows unnamed countries from the largest `settlements`, then provinces and commanderies in them. */
export function growUnits(
  geography: Geography,
  settlements: Settlement[],
  kept: KeptPolitics,
  random: Random,
  throwIfCancelled: () => void,
): Subdivisions & { grownCountries: GrownCountry[] } {
  const scale = getSettlementScale(geography.grid);
  const graph = buildCountyGraph(geography);
  throwIfCancelled();
  const context = { graph, seatWeights: weighSeats(graph, settlements), random };
  const grownCountries = growCountries(context, scale, kept.countries);
  throwIfCancelled();
  return { grownCountries, ...subdivideCountries(context, scale, grownCountries, kept) };
}
