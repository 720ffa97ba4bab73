import { maxBy, sumBy } from 'es-toolkit';

import { CULTURES } from '@generation/names/cultures';
import type { Random } from '@generation/random';
import { rankByScore } from '@model/ranking';

import type { CountyNode } from './countyGraph';

interface CountryLand {
  counties: CountyNode[];
  neighborIndices: number[];
  keptCultureId: number | undefined;
}

/** Weights against a random term in [0, 1). A culture repeats only after all have been used. */
const HOMELAND_WEIGHT = 0.9;
const REUSE_PENALTY = 2;
const NEIGHBOR_PENALTY = 10;

/** By country index, a naming culture that suits its climate and that no neighbour has. */
export function assignCultures(countries: CountryLand[], random: Random): number[] {
  const cultureIds = countries.map(({ keptCultureId }) => keptCultureId ?? -1);
  const newIndices = cultureIds.flatMap((cultureId, index) => (cultureId < 0 ? [index] : []));
  rankByScore(newIndices, (index) => countries[index].counties.length).forEach((index) => {
    const { counties, neighborIndices } = countries[index];
    const getScore = (cultureId: number): number => {
      const { homeBiomes } = CULTURES[cultureId];
      const homeCount = sumBy(counties, ({ biome }) => Number(homeBiomes.includes(biome)));
      const useCount = cultureIds.filter((usedId) => usedId === cultureId).length;
      const isUsedByNeighbor = neighborIndices.some(
        (neighbor) => cultureIds[neighbor] === cultureId,
      );
      const penalty = REUSE_PENALTY * useCount + (isUsedByNeighbor ? NEIGHBOR_PENALTY : 0);
      return random.nextFloat() + (HOMELAND_WEIGHT * homeCount) / counties.length - penalty;
    };
    cultureIds[index] = maxBy(Array.from(CULTURES.keys()), getScore) ?? 0;
  });
  return cultureIds;
}
