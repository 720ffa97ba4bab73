import { clamp, range } from 'es-toolkit';

import { getCellWidthKm, isWrapped, type MapGrid } from '@model/geometry';
import { cos, RADIANS_PER_DEGREE, sin } from '@model/portableMath';

import type { ClimateBand } from '../types';

/** Rainfall from saturated air over level ground. */
const LEVEL_RAIN_MM = 1350;
/** Extra rainfall from saturated air for each metre that it rises per kilometre. */
const OROGRAPHIC_RAIN_MM = 230;
/** Air loses about two thirds of its moisture in rising by this height. */
const MOISTURE_SCALE_HEIGHT_M = 3300;
/** Distances, at `landformScale` 1, over which the air changes by about two thirds. */
const SEA_RECHARGE_KM = 260;
const LAND_DRYING_KM = 700;
const DESCENT_KM = 125;
/** The humidity that evaporation from the land sustains far from the sea. */
const INTERIOR_HUMIDITY = 0.55;
/** Air that has this far to sink gives half the rain. */
const HALF_RAIN_DESCENT_M = 340;

interface Air {
  /** From 0 to 1. */
  humidity: Float32Array;
  /** The height to which upwind ground has lifted the air, in metres. */
  altitude: Float32Array;
  rainfall: Float32Array;
}

/**
 * Carries moisture downwind and returns the rainfall in millimetres per year. `ground` is 0 at
 * sea, and `bands` has one entry for each row.
 */
export function advectMoisture(
  grid: MapGrid,
  ground: Float32Array,
  bands: ClimateBand[],
  landformScale: number,
): Float32Array {
  const air = {
    humidity: new Float32Array(ground.length).fill(1),
    altitude: ground.slice(),
    rainfall: new Float32Array(ground.length),
  };
  // A row depends on its upwind neighbour, so rows are visited in the direction of their wind.
  const isSouthward = bands.map(({ windDirDeg }) => cos(windDirDeg * RADIANS_PER_DEGREE) > 0);
  const southwardRows = range(grid.height).filter((row) => isSouthward[row]);
  const northwardRows = range(grid.height).filter((row) => !isSouthward[row]);
  for (const row of [...southwardRows, ...northwardRows.reverse()]) {
    const neighborRow = isSouthward[row] ? row - 1 : row + 1;
    const upwindRow = clamp(neighborRow, 0, grid.height - 1);
    advectRow(grid, ground, air, { ...bands[row], row, upwindRow, landformScale });
  }
  return air.rainfall;
}

function advectRow(
  grid: MapGrid,
  ground: Float32Array,
  { humidity, altitude, rainfall }: Air,
  options: ClimateBand & { row: number; upwindRow: number; landformScale: number },
): void {
  const { width } = grid;
  const { row, upwindRow, windDirDeg, rainFactor, landformScale } = options;
  const eastwardCellsPerKm =
    -sin(windDirDeg * RADIANS_PER_DEGREE) / getCellWidthKm(grid, row + 0.5);
  const cellsPerKm =
    Math.abs(eastwardCellsPerKm) + Math.abs(cos(windDirDeg * RADIANS_PER_DEGREE)) / grid.kmPerCell;
  const rowShare = Math.abs(eastwardCellsPerKm) / cellsPerKm;
  const stepKm = 1 / cellsPerKm / landformScale;
  // On a planet, half a lap more brings the air that crosses the antimeridian into balance.
  const stepCount = isWrapped(grid) ? 1.5 * width : width;
  let previous = row * width + (eastwardCellsPerKm > 0 ? 0 : width - 1);
  for (let step = 0; step < stepCount; step++) {
    const column = eastwardCellsPerKm > 0 ? step % width : width - 1 - (step % width);
    const index = row * width + column;
    const upwind = upwindRow * width + column;
    const moisture = rowShare * humidity[previous] + (1 - rowShare) * humidity[upwind];
    const rise = ground[index] - rowShare * altitude[previous] - (1 - rowShare) * altitude[upwind];
    const ascent = rise > 0 ? rise : 0;
    const descent = ascent - rise;
    const exchange =
      ground[index] > 0
        ? (INTERIOR_HUMIDITY - moisture) / LAND_DRYING_KM
        : (1 - moisture) / SEA_RECHARGE_KM;
    rainfall[index] =
      (rainFactor * moisture * (LEVEL_RAIN_MM + (OROGRAPHIC_RAIN_MM * ascent) / stepKm)) /
      (1 + descent / HALF_RAIN_DESCENT_M);
    humidity[index] = moisture / (1 + ascent / MOISTURE_SCALE_HEIGHT_M) + exchange * stepKm;
    altitude[index] = ground[index] + descent / (1 + stepKm / DESCENT_KM);
    previous = index;
  }
}
