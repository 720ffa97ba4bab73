import { range } from 'es-toolkit';

import type { PoliticalMap } from '@model/adjacency';
import { memoizeByIdentity } from '@model/memoize';
import { getCountyOwnerIds, getUnitCountyIds } from '@model/ownership';
import { UNIT_LEVELS, type UnitLevel } from '@model/politics';
import { getArcIndex, getBoundaryRings } from '@model/polygons';
import { SEA_SIDE, type Topology } from '@model/topology';

export type BorderLevel = UnitLevel | 'county';

interface CountryOutline {
  color: string;
  rings: number[][];
  /** The arcs of `rings` that face another country. */
  borderArcs: number[];
}

export const getLandOutline = memoizeByIdentity((topology: Topology) => {
  const rings = getBoundaryRings(topology, range(topology.countyAreasKm2.length));
  const coastArcs = rings.flat().filter((arc) => topology.arcRightCountyIds[arc] === SEA_SIDE);
  return { rings, coastArcs };
});

export const getCountryOutlines = memoizeByIdentity(
  ({ topology, politics }: PoliticalMap): CountryOutline[] =>
    politics.countries.map(({ id, color }) => {
      const rings = getBoundaryRings(topology, getUnitCountyIds(politics, 'country', id));
      const borderArcs = rings
        .flat()
        .filter((arc) => topology.arcRightCountyIds[getArcIndex(arc)] >= 0);
      return { color, rings, borderArcs };
    }),
);

/** The arcs between counties, each under the highest level whose units it separates. */
export const getBorderArcs = memoizeByIdentity(({ topology, politics }: PoliticalMap) => {
  const arcs: Record<BorderLevel, number[]> = {
    country: [],
    province: [],
    commandery: [],
    county: [],
  };
  const [countryIds, provinceIds, commanderyIds] = UNIT_LEVELS.map((level) =>
    getCountyOwnerIds(politics, level),
  );
  topology.arcRightCountyIds.forEach((rightId, arcIndex) => {
    if (rightId < 0) return;
    const leftId = topology.arcLeftCountyIds[arcIndex];
    if (countryIds[leftId] !== countryIds[rightId]) arcs.country.push(arcIndex);
    else if (provinceIds[leftId] !== provinceIds[rightId]) arcs.province.push(arcIndex);
    else if (commanderyIds[leftId] !== commanderyIds[rightId]) arcs.commandery.push(arcIndex);
    else arcs.county.push(arcIndex);
  });
  return arcs;
});
