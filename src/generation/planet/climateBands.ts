import { evaluateCurve, type Curve } from '@generation/interpolation';
import type { ClimateBand } from '@generation/types';

const TRADE_WIND_MAX_LATITUDE = 30;
const WESTERLY_MAX_LATITUDE = 60;
/** Compass directions that the winds of the northern hemisphere come from. */
const TRADE_WIND_DIRECTION_DEG = 75;
const WESTERLY_DIRECTION_DEG = 258;
const POLAR_EASTERLY_DIRECTION_DEG = 75;

/** Air rises at the equator and the polar front, and sinks in the subtropics and at the poles. */
const RAIN_FACTOR_BY_LATITUDE: Curve = [
  [0, 2.5],
  [8, 2.1],
  [16, 1],
  [23, 0.42],
  [29, 0.42],
  [38, 1],
  [50, 1.3],
  [60, 1],
  [72, 0.45],
  [90, 0.2],
];

/** The wind and rain of a planet's row. The southern hemisphere mirrors the northern one. */
export function getPlanetClimateBand(yShare: number): ClimateBand {
  const latitudeDeg = 90 - 180 * yShare;
  const northernWindDirDeg = getNorthernWindDirection(Math.abs(latitudeDeg));
  return {
    latitudeDeg,
    windDirDeg: latitudeDeg >= 0 ? northernWindDirDeg : (540 - northernWindDirDeg) % 360,
    rainFactor: evaluateCurve(RAIN_FACTOR_BY_LATITUDE, Math.abs(latitudeDeg)),
  };
}

function getNorthernWindDirection(latitudeDeg: number): number {
  if (latitudeDeg < TRADE_WIND_MAX_LATITUDE) return TRADE_WIND_DIRECTION_DEG;
  return latitudeDeg < WESTERLY_MAX_LATITUDE
    ? WESTERLY_DIRECTION_DEG
    : POLAR_EASTERLY_DIRECTION_DEG;
}
