import { median } from 'es-toolkit';

import type { GeneratedMap } from '@model/generationRequest';
import { getDistanceKm, getPathLengthKm } from '@model/geometry';

import { fitExponent, type Measure } from './measure';

function computeRankSizeExponent({ map }: GeneratedMap): number {
  const populations = map.politics.settlements
    .filter(({ kind }) => kind === 'city')
    .map(({ population }) => population)
    .sort((first, second) => second - first);
  return -fitExponent(populations.map((population, index) => [index + 1, population]));
}

function computeMedianDetour({ map: { grid, politics } }: GeneratedMap): number {
  return median(
    politics.roads.map(({ points }) => {
      const lengthKm = getPathLengthKm(grid, points);
      return lengthKm / getDistanceKm(grid, points[0], points[points.length - 1]);
    }),
  );
}

export const PEOPLE_MEASURES: Measure<GeneratedMap>[] = [
  { name: 'Rank-size exponent of cities', min: 0.7, max: 1.2, compute: computeRankSizeExponent },
  {
    name: 'Median road length over straight distance',
    min: 1.1,
    max: 1.5,
    compute: computeMedianDetour,
  },
];
