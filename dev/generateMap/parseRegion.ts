import { InvalidArgumentError } from 'commander';

import { MAX_REGION_LATITUDE } from '@model/frameProblems';
import type { RegionRect } from '@model/geometry';
import { wrapLongitude } from '@model/regionFrame';

import { parseDecimal } from '../optionParsers';

/** Degrees. A narrower region would lie within one cell of the planet. */
const MIN_REGION_SPAN = 0.2;

/** An east edge below the west edge, as in 170,0,-170,15, or above 180 crosses the antimeridian. */
export function parseRegion(text: string): RegionRect {
  const values = text.normalize('NFKC').split(',').map(parseDecimal);
  if (values.length !== 4 || values.some(Number.isNaN))
    throw new InvalidArgumentError('Expected four numbers: west,south,east,north in degrees.');

  const [west, south, east, north] = values;
  const lonSpan = east < west ? east - west + 360 : east - west;
  if (Math.abs(west) > 180) throw new InvalidArgumentError('West must be from -180 to 180.');
  if (south >= north) throw new InvalidArgumentError('South must be below north.');
  if (Math.max(north, -south) > MAX_REGION_LATITUDE)
    throw new InvalidArgumentError(
      `It is too near a pole: beyond latitude ${MAX_REGION_LATITUDE}.`,
    );
  if (Math.min(lonSpan, north - south) < MIN_REGION_SPAN || lonSpan >= 360) {
    throw new InvalidArgumentError(
      `Each side must span at least ${MIN_REGION_SPAN} degrees and less than 360.`,
    );
  }

  const lon0 = wrapLongitude(west);
  return { lon0, lat0: south, lon1: lon0 + lonSpan, lat1: north };
}
