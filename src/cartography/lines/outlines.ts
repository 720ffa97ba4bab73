import { range } from 'es-toolkit';

import type { PoliticalMap } from '@model/adjacency';
import { memoizeByIdentity } from '@model/memoize';
import { getCountyOwnerIds, getUnitCountyIds } from '@model/ownership';
import { UNIT_LEVELS, type UnitLevel } from '@model/politics';
import { getArcIndex, getBoundaryRings } from '@model/polygons';
import { SEA_SIDE, type Topology } from '@model/topology';

export type BorderLevel = UnitLevel | 'county';

interface Outline {
  rings: number[][];
  /** The arcs of `rings` that face another country. */
  borderArcs: number[];
}

export const getLandOutline = memoizeByIdentity((topology: Topology) => {
  const rings = getBoundaryRings(topology, range(topology.countyAreasKm2.length));
  const coastArcs = rings.flat().filter((arc) => topology.arcRightCountyIds[arc] === SEA_SIDE);
  return { rings, coastArcs };
});

function traceOutline(topology: Topology, countyIds: number[]): Outline {
  const rings = getBoundaryRings(topology, countyIds);
  const borderArcs = rings
    .flat()
    .filter((arc) => topology.arcRightCountyIds[getArcIndex(arc)] >= 0);
  return { rings, borderArcs };
}

/** An edit changes few countries, so each keeps its last outline while its counties are the same. */
const getOutlineTracer = memoizeByIdentity((topology: Topology) => {
  const lastOutlines = new Map<number, { countyKey: string; outline: Outline }>();
  return (countryId: number, countyIds: number[]): Outline => {
    const countyKey = countyIds.join();
    const last = lastOutlines.get(countryId);
    const outline =
      last?.countyKey === countyKey ? last.outline : traceOutline(topology, countyIds);
    lastOutlines.set(countryId, { countyKey, outline });
    return outline;
  };
});

export const getCountryOutlines = memoizeByIdentity(({ topology, politics }: PoliticalMap) =>
  politics.countries.map(({ id, color }) => ({
    color,
    ...getOutlineTracer(topology)(id, getUnitCountyIds(politics, 'country', id)),
  })),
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
