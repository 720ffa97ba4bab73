import { geoDistance } from 'd3-geo';
import { clamp, inRange, maxBy, sortBy, sumBy } from 'es-toolkit';

import { estimateLandShare, findFrameProblem } from '@model/frameProblems';
import { getLonLat, PLANET_BOUNDS } from '@model/geometry';
import { getById } from '@model/memoize';
import type { Settlement } from '@model/politics';
import {
  areFramesOverlapping,
  createFrame,
  DEFAULT_FRAME_WIDTH_KM,
  type LonLat,
} from '@model/regionFrame';
import type { WorldMap } from '@model/worldMap';
import type { NamedRegion } from '@rendering/planet/planetLabels';

/** Degrees. A globe that opens tilted further is hard to recognize as upright. */
const MAX_OPENING_LATITUDE = 30;
/** A frame with this much land has room for both nations and a coast. */
const MIN_COAST_LAND_SHARE = 0.45;
const MAX_COAST_LAND_SHARE = 0.7;

function locateSettlement({ grid }: WorldMap, { x, y }: Settlement): [number, number] {
  return getLonLat(grid, PLANET_BOUNDS, [x, y]);
}

/** The position from above which the most capitals face the viewer. */
export function findInitialViewCenter(planet: WorldMap): LonLat {
  const { countries, settlements } = planet.politics;
  const capitals = countries.map(({ capitalSettlementId }) =>
    locateSettlement(planet, getById(settlements, capitalSettlementId)),
  );
  const [lon, lat] = maxBy(capitals, (capital) =>
    sumBy(capitals, (other) => Math.max(0, Math.cos(geoDistance(capital, other)))),
  ) ?? [0, 0];
  return [lon, clamp(lat, -MAX_OPENING_LATITUDE, MAX_OPENING_LATITUDE)];
}

/** Where to offer a new frame: on the coast nearest to `center` that no region covers. */
export function findFreeSite(
  planet: WorldMap,
  regions: readonly NamedRegion[],
  center: LonLat,
): LonLat {
  const sites = planet.politics.settlements.map((settlement) => {
    const position = locateSettlement(planet, settlement);
    return { position, distance: geoDistance(position, [...center]) };
  });
  const site = sortBy(sites, ['distance']).find(({ position }) => {
    const frame = createFrame(position, DEFAULT_FRAME_WIDTH_KM);
    if (regions.some(({ regionRect }) => areFramesOverlapping(regionRect, frame))) return false;
    return (
      inRange(estimateLandShare(planet, frame), MIN_COAST_LAND_SHARE, MAX_COAST_LAND_SHARE) &&
      !findFrameProblem(planet, frame)
    );
  });
  return site?.position ?? center;
}
