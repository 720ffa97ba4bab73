import { simulateClimate } from '@generation/climate/simulateClimate';
import { computeTemperature } from '@generation/climate/temperature';
import { evaluateCurve, type Curve } from '@generation/interpolation';
import { createFractalNoise } from '@generation/noise';
import { createRandom } from '@generation/random';
import type { Climate, ClimateBand, StageContext, Tectonics } from '@generation/types';
import { resizeField } from '@grid/resample';
import type { MapGrid } from '@model/geometry';

import { filterPolarRows } from './poles';
import { createPlanetGrid } from './sphere/sphereGrid';

const TRADE_WIND_MAX_LATITUDE = 30;
const WESTERLY_MAX_LATITUDE = 60;
/** Compass directions that the winds of the northern hemisphere come from. */
const TRADE_WIND_DIRECTION_DEG = 75;
const WESTERLY_DIRECTION_DEG = 258;
const POLAR_EASTERLY_DIRECTION_DEG = 75;

/** Air rises at the equator and the polar front, and sinks in the subtropics and at the poles. */
const RAIN_FACTOR_BY_LATITUDE: Curve = [
  [0, 2],
  [8, 1.6],
  [16, 0.85],
  [23, 0.34],
  [29, 0.34],
  [37, 0.85],
  [50, 1.1],
  [62, 0.75],
  [74, 0.35],
  [90, 0.15],
];

const CLIMATE_GRID_WIDTH = 256;
/** Ocean currents and standing waves bend the belts away from the parallels. */
const ANOMALY_NOISE = { wavelengthCells: 32, persistence: 0.66 };
/** The effect of one standard deviation: warmth, and a shift of the rain belts toward the poles. */
const ANOMALY_DEVIATION_C = 2.6;
const BELT_SHIFT_DEG = 3.5;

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

/** The Climate stage of a planet: the shared one, with belts that bend. */
export function simulatePlanetClimate(context: StageContext, tectonics: Tectonics): Climate {
  const { coarseGrid, request } = context;
  const { width, height } = coarseGrid;
  const { rainfall } = simulateClimate(context, tectonics);
  context.throwIfCancelled();
  const { climateGrid, temperature, anomalies } = computePlanetTemperature(
    context,
    request.params.seed,
  );
  const shifts = resizeField(climateGrid, anomalies, coarseGrid);
  for (let row = 0; row < height; row++) {
    const { latitudeDeg, rainFactor } = getPlanetClimateBand((row + 0.5) / height);
    for (let index = row * width; index < (row + 1) * width; index++) {
      const beltLatitudeDeg = Math.abs(latitudeDeg) - BELT_SHIFT_DEG * shifts[index];
      rainfall[index] *= evaluateCurve(RAIN_FACTOR_BY_LATITUDE, beltLatitudeDeg) / rainFactor;
    }
    context.throwIfCancelled();
  }
  filterPolarRows(coarseGrid, rainfall);
  return { rainfall, temperature: resizeField(climateGrid, temperature, coarseGrid) };
}

/** A map stores no temperature, so a region computes it again from its planet's `seed`. */
export function computePlanetTemperature(
  context: StageContext,
  seed: number,
): { climateGrid: MapGrid; temperature: Float32Array; anomalies: Float32Array } {
  const climateGrid = createPlanetGrid(CLIMATE_GRID_WIDTH);
  const anomalies = createFractalNoise(climateGrid, createRandom(seed, 'currents'), ANOMALY_NOISE);
  const temperature = computeTemperature({
    ...context,
    coarseGrid: climateGrid,
    getClimateBand: getPlanetClimateBand,
    request: { ...context.request, params: { ...context.request.params, seed } },
  }).map((value, index) => value + ANOMALY_DEVIATION_C * anomalies[index]);
  return { climateGrid, temperature, anomalies };
}
