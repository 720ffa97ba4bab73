import { resizeField, scaleGrid } from '@grid/resample';
import { MIN_SEA_LEVEL } from '@model/limits';
import { BIOME } from '@model/terrain';

import type { Climate, StageContext, Surface } from '../types';

const LAPSE_RATE_C_PER_M = 0.0055;
/** Cold ground above this elevation is alpine, not tundra. */
const ALPINE_ELEVATION_M = 1500;
const MARSH_MAX_ELEVATION_M = 12;
const MARSH_MIN_RAIN_MM = 650;

/** Upper bounds of the temperature zones, in degrees Celsius. */
const ICE_MAX_C = -9;
const TUNDRA_MAX_C = -2;
const BOREAL_MAX_C = 3.5;
const TEMPERATE_MAX_C = 19.5;
/** Upper bounds of the rainfall zones, in millimetres per year. */
const BOREAL_STEPPE_MAX_MM = 380;
const DESERT_MAX_MM = 270;
const STEPPE_MAX_MM = 430;
const GRASSLAND_MAX_MM = 680;
const FOREST_MAX_MM = 1500;
const HOT_DESERT_MAX_MM = 380;
const SAVANNA_MAX_MM = 1000;

/** The Whittaker diagram. */
function getClimateBiome(temperatureC: number, rainMm: number, elevationM: number): number {
  if (temperatureC > TEMPERATE_MAX_C) {
    if (rainMm > SAVANNA_MAX_MM) return BIOME.tropicalForest;
    return rainMm > HOT_DESERT_MAX_MM ? BIOME.savanna : BIOME.desert;
  }
  if (temperatureC > BOREAL_MAX_C) {
    if (rainMm > FOREST_MAX_MM) return BIOME.temperateRainforest;
    if (rainMm > GRASSLAND_MAX_MM) return BIOME.temperateForest;
    if (rainMm > STEPPE_MAX_MM) return BIOME.grassland;
    return rainMm > DESERT_MAX_MM ? BIOME.steppe : BIOME.desert;
  }
  if (temperatureC > TUNDRA_MAX_C)
    return rainMm > BOREAL_STEPPE_MAX_MM ? BIOME.taiga : BIOME.steppe;
  if (temperatureC > ICE_MAX_C)
    return elevationM > ALPINE_ELEVATION_M ? BIOME.alpine : BIOME.tundra;
  return BIOME.ice;
}

/** A river waters its plain in dry country, and waterlogs it near the sea in wet country. */
function getFloodPlainBiome(climateBiome: number, rainMm: number, elevationM: number): number {
  if (climateBiome === BIOME.desert || climateBiome === BIOME.steppe) return BIOME.grassland;
  const isWaterlogged = elevationM < MARSH_MAX_ELEVATION_M && rainMm > MARSH_MIN_RAIN_MM;
  return isWaterlogged && climateBiome !== BIOME.ice ? BIOME.marsh : climateBiome;
}

/** The `biome` layer. The shelf gets the biome that it would have as land. */
export function classifyBiomes(
  { grid, coarseGrid, throwIfCancelled }: StageContext,
  climate: Climate,
  surface: Surface,
): Uint8Array {
  const { width, height } = grid;
  const { elevation, rainfall } = surface;
  const temperature = resizeField(coarseGrid, climate.temperature, scaleGrid(grid, 1 / 2));
  const biome = new Uint8Array(elevation.length).fill(BIOME.deepSea);
  for (let row = 0; row < height; row++) {
    const rowStart = row * width;
    const halfRowStart = (row >> 1) * (width >> 1);
    for (let column = 0; column < width; column++) {
      const elevationM = elevation[rowStart + column];
      if (elevationM <= MIN_SEA_LEVEL) continue;
      const temperatureC =
        temperature[halfRowStart + (column >> 1)] - LAPSE_RATE_C_PER_M * elevationM;
      biome[rowStart + column] = getClimateBiome(
        temperatureC,
        rainfall[rowStart + column],
        elevationM,
      );
    }
    throwIfCancelled();
  }
  for (const index of surface.alluviumCellIndices) {
    if (elevation[index] > 0)
      biome[index] = getFloodPlainBiome(biome[index], rainfall[index], elevation[index]);
  }
  for (const basin of surface.lakeBasins) {
    for (const index of basin.saltFlatCellIndices) biome[index] = BIOME.saltFlat;
    for (const index of basin.cellIndices) biome[index] = BIOME.lake;
  }
  return biome;
}
