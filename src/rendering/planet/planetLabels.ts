import { maxBy, orderBy, sumBy } from 'es-toolkit';

import { getDirection, getDotProduct, type Vector } from '@generation/planet/sphere/vectors';
import { getCountyCenter } from '@model/adjacency';
import { getLonLat, PLANET_BOUNDS, PLANET_RADIUS_KM, type RegionRect } from '@model/geometry';
import { getCapitalIds, getUnitCountyIds, getUnits } from '@model/ownership';
import { getFrameCenter, type LonLat } from '@model/regionFrame';
import type { WorldMap } from '@model/worldMap';

export interface NamedRegion {
  name: string;
  regionRect: RegionRect;
}

export interface PlanetLabel {
  kind: 'region' | 'country' | 'sea' | 'capital' | 'city';
  name: string;
  position: LonLat;
  /** The label shows from this `PlanetView.radius` upward. */
  minRadius: number;
}

/** A country is named once a square of its area is this many points wide. */
const MIN_COUNTRY_POINTS = 30;
const MIN_SEA_POINTS = 55;
const MIN_CAPITAL_RADIUS = 340;
const MIN_CITY_RADIUS = 700;
/** Keeps the sheet of label pictures within one texture. */
const MAX_SETTLEMENT_COUNT = 240;

/** The names that the Planet Viewer shows, in the order in which they claim space. */
export function listPlanetLabels(map: WorldMap, regions: readonly NamedRegion[]): PlanetLabel[] {
  return [
    ...regions.map(({ name, regionRect }): PlanetLabel => ({
      kind: 'region',
      name,
      position: getFrameCenter(regionRect),
      minRadius: 0,
    })),
    ...listCountryLabels(map),
    ...listSeaLabels(map),
    ...listSettlementLabels(map),
  ];
}

/** The county centre nearest to the country's centroid on the sphere, which may itself be at sea. */
export function findCountryCenter(map: WorldMap, countryId: number): LonLat | undefined {
  const counties = getUnitCountyIds(map.politics, 'country', countryId).flatMap((countyId) => {
    const center = getCountyCenter(map, countyId);
    if (!center) return [];
    const position = getLonLat(map.grid, PLANET_BOUNDS, center);
    const areaKm2 = map.topology.countyAreasKm2[countyId];
    return [{ position, areaKm2, direction: getDirection(...position) }];
  });
  const sumAxis = (axis: number): number =>
    sumBy(counties, ({ direction, areaKm2 }) => direction[axis] * areaKm2);
  const centroid: Vector = [sumAxis(0), sumAxis(1), sumAxis(2)];
  return maxBy(counties, ({ direction }) => getDotProduct(direction, centroid))?.position;
}

function listCountryLabels(map: WorldMap): PlanetLabel[] {
  const labels = getUnits(map.politics, 'country').flatMap(({ id, name }): PlanetLabel[] => {
    const position = findCountryCenter(map, id);
    const countyIds = getUnitCountyIds(map.politics, 'country', id);
    const sideKm = Math.sqrt(sumBy(countyIds, (countyId) => map.topology.countyAreasKm2[countyId]));
    const minRadius = (MIN_COUNTRY_POINTS * PLANET_RADIUS_KM) / sideKm;
    return position ? [{ kind: 'country', name, position, minRadius }] : [];
  });
  return orderBy(labels, ['minRadius'], ['asc']);
}

function listSeaLabels({ grid, terrain }: WorldMap): PlanetLabel[] {
  return terrain.features
    .filter(({ kind }) => kind === 'sea')
    .map(({ name, spine, breadth }) => ({
      kind: 'sea',
      name,
      position: getLonLat(grid, PLANET_BOUNDS, spine[Math.floor(spine.length / 2)]),
      minRadius: (MIN_SEA_POINTS * PLANET_RADIUS_KM) / (breadth * grid.kmPerCell),
    }));
}

function listSettlementLabels({ grid, politics }: WorldMap): PlanetLabel[] {
  const capitalIds = getCapitalIds(politics);
  return orderBy(
    politics.settlements,
    [({ id }) => capitalIds.has(id), 'population'],
    ['desc', 'desc'],
  )
    .slice(0, MAX_SETTLEMENT_COUNT)
    .map(({ id, name, x, y }) => ({
      kind: capitalIds.has(id) ? 'capital' : 'city',
      name,
      position: getLonLat(grid, PLANET_BOUNDS, [x, y]),
      minRadius: capitalIds.has(id) ? MIN_CAPITAL_RADIUS : MIN_CITY_RADIUS,
    }));
}
