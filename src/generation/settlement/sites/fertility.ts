import { BIOME, type BiomeName } from '@model/terrain';

import type { Geography } from '../types';

const BIOME_FERTILITY: Record<BiomeName, number> = {
  deepSea: 0,
  lake: 0,
  ice: 0,
  tundra: 0.08,
  alpine: 0.04,
  taiga: 0.4,
  temperateForest: 0.95,
  temperateRainforest: 0.7,
  grassland: 1,
  steppe: 0.5,
  desert: 0.08,
  savanna: 0.7,
  tropicalForest: 0.65,
  marsh: 0.45,
  saltFlat: 0,
};

const FERTILITY_BY_BIOME_VALUE = new Float64Array(Object.keys(BIOME).length);
(Object.keys(BIOME) as BiomeName[]).forEach((name) => {
  FERTILITY_BY_BIOME_VALUE[BIOME[name]] = BIOME_FERTILITY[name];
});

/** Each of these halves the fertility. */
const HALVING_RELIEF_M = 110;
const HALVING_ALTITUDE_M = 1600;
const HALVING_RAINFALL_MM = 80;
const RELIEF_REACH_CELLS = 2;

export interface LandMetrics {
  /** The rise across the cell's surroundings, in metres. */
  getRelief: (cellIndex: number) => number;
  /** From 0 to 1: how well the biome, rainfall, flatness and altitude suit farming. */
  getFertility: (cellIndex: number) => number;
}

export function createLandMetrics({ grid, seaLevel, terrain }: Geography): LandMetrics {
  const { elevation, biome, rainfall } = terrain.layers;
  const rowOffset = RELIEF_REACH_CELLS * grid.width;
  const getRelief = (cell: number): number => {
    // A neighbour above or below the grid has no elevation, and counts as level.
    const getHeight = (offset: number): number =>
      Math.max(elevation[cell + offset] ?? elevation[cell], seaLevel);
    const eastRise = getHeight(RELIEF_REACH_CELLS) - getHeight(-RELIEF_REACH_CELLS);
    const southRise = getHeight(rowOffset) - getHeight(-rowOffset);
    return Math.sqrt(eastRise * eastRise + southRise * southRise);
  };
  const getFertility = (cell: number): number => {
    const relief = getRelief(cell) / HALVING_RELIEF_M;
    const altitude = (elevation[cell] - seaLevel) / HALVING_ALTITUDE_M;
    const moisture = rainfall[cell] / (rainfall[cell] + HALVING_RAINFALL_MM);
    const penaltyFactor = (1 + relief * relief) * (1 + altitude * altitude);
    return (FERTILITY_BY_BIOME_VALUE[biome[cell]] * moisture) / penaltyFactor;
  };
  return { getRelief, getFertility };
}
