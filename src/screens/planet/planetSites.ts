import { geoDistance } from 'd3-geo';
import { clamp, maxBy, minBy, sumBy } from 'es-toolkit';

import { findFrameProblem } from '@model/frameProblems';
import { getLonLat, PLANET_BOUNDS } from '@model/geometry';
import { getById } from '@model/memoize';
import type { Settlement } from '@model/politics';
import {
  containsLonLat,
  createFrame,
  DEFAULT_FRAME_WIDTH_KM,
  type LonLat,
} from '@model/regionFrame';
import type { WorldMap } from '@model/worldMap';
import type { NamedRegion } from '@rendering/planet/planetLabels';

/** Degrees. A globe that opens tilted further is hard to recognize as upright. */
const MAX_OPENING_LATITUDE = 30;

function locateSettlement({ grid }: WorldMap, { x, y }: Settlement): [number, number] {
  return getLonLat(grid, PLANET_BOUNDS, [x, y]);
}

/** The position from above which the most capitals face the viewer. */
export function findBusiestView(planet: WorldMap): LonLat {
  const { countries, settlements } = planet.politics;
  const capitals = countries.map(({ capitalSettlementId }) =>
    locateSettlement(planet, getById(settlements, capitalSettlementId)),
  );
  const [lon, lat] = maxBy(capitals, (capital) =>
    sumBy(capitals, (other) => Math.max(0, Math.cos(geoDistance(capital, other)))),
  ) ?? [0, 0];
  return [lon, clamp(lat, -MAX_OPENING_LATITUDE, MAX_OPENING_LATITUDE)];
}

/** Where to offer a new frame: `center` if it suits one, else the nearest town outside `regions`. */
export function findFreeSite(
  planet: WorldMap,
  regions: readonly NamedRegion[],
  center: LonLat,
): LonLat {
  const isFree = (site: LonLat): boolean =>
    !regions.some(({ regionRect }) => containsLonLat(regionRect, site));
  if (isFree(center) && !findFrameProblem(planet, createFrame(center, DEFAULT_FRAME_WIDTH_KM)))
    return center;
  const sites = planet.politics.settlements.map((settlement) =>
    locateSettlement(planet, settlement),
  );
  return minBy(sites.filter(isFree), (site) => geoDistance(site, [...center])) ?? center;
}
