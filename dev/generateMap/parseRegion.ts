import { InvalidArgumentError } from 'commander';
import { round } from 'es-toolkit';

import { MAX_REGION_LATITUDE } from '@model/frameProblems';
import type { RegionRect } from '@model/geometry';
import { GRID_SIZES, getGridSize } from '@model/limits';
import { getFrameSizeKm, wrapLongitude } from '@model/regionFrame';

import { parseDecimal } from '../optionParsers';

const REGION_GRID = getGridSize('planetRegion');
const DEGREES_PER_PLANET_CELL = 360 / GRID_SIZES.planet.width;
/** A narrower region would lie within one cell of the planet. */
const MIN_SPAN_DEG = 0.2;
/** A larger region would have fewer cells than the part of the planet that it shows. */
const MAX_LON_SPAN_DEG = REGION_GRID.width * DEGREES_PER_PLANET_CELL;
const MAX_LAT_SPAN_DEG = REGION_GRID.height * DEGREES_PER_PLANET_CELL;
/** The ratio of a cell's sides. The planet's own cells reach it at `MAX_REGION_LATITUDE`. */
const MAX_CELL_STRETCH = 4;
/** Decimals. Rounding removes the error of a subtraction such as 10.2 - 10. */
const SPAN_PRECISION = 9;

/** Why a map of `region` would make no sense, on any planet. */
function findShapeProblem(region: RegionRect): string | undefined {
  const lonSpan = round(region.lon1 - region.lon0, SPAN_PRECISION);
  const latSpan = round(region.lat1 - region.lat0, SPAN_PRECISION);
  const spans = `It spans ${lonSpan} degrees from west to east and ${latSpan} from south to north`;
  if (Math.min(lonSpan, latSpan) < MIN_SPAN_DEG)
    return `${spans}; each must be at least ${MIN_SPAN_DEG}.`;
  if (lonSpan > MAX_LON_SPAN_DEG || latSpan > MAX_LAT_SPAN_DEG) {
    return `${spans}; beyond ${MAX_LON_SPAN_DEG} by ${MAX_LAT_SPAN_DEG}, it would have less detail than its planet.`;
  }
  const { widthKm, heightKm } = getFrameSizeKm(region);
  const cellAspect = widthKm / REGION_GRID.width / (heightKm / REGION_GRID.height);
  if (Math.max(cellAspect, 1 / cellAspect) <= MAX_CELL_STRETCH) return undefined;
  return `It is ${round(widthKm)} km wide and ${round(heightKm)} km high; a 4:3 map would stretch it more than ${MAX_CELL_STRETCH} times.`;
}

/** An east edge below the west edge, as in 170,0,-170,15, or above 180 crosses the antimeridian. */
export function parseRegion(text: string): RegionRect {
  const values = text.normalize('NFKC').split(',').map(parseDecimal);
  if (values.length !== 4 || values.some(Number.isNaN))
    throw new InvalidArgumentError('Expected four numbers: west,south,east,north in degrees.');

  const [west, south, east, north] = values;
  if (Math.abs(west) > 180) throw new InvalidArgumentError('West must be from -180 to 180.');
  if (east < -180) throw new InvalidArgumentError('East must be at least -180.');
  if (south >= north) throw new InvalidArgumentError('South must be below north.');
  if (Math.max(north, -south) > MAX_REGION_LATITUDE)
    throw new InvalidArgumentError(
      `It is too near a pole: beyond latitude ${MAX_REGION_LATITUDE}.`,
    );

  const lon0 = wrapLongitude(west);
  const lonSpan = east < west ? east - west + 360 : east - west;
  const region = { lon0, lat0: south, lon1: lon0 + lonSpan, lat1: north };
  const problem = findShapeProblem(region);
  if (problem) throw new InvalidArgumentError(problem);
  return region;
}
