import { isWrapped, type MapGrid } from '@model/geometry';
import type { BiomeName } from '@model/terrain';

export type BiomeColors = Record<Exclude<BiomeName, 'deepSea' | 'lake'>, string>;

/** Baked into the land cover texture: a change needs a new `RENDER_DATA_VERSION`. */
export const BIOME_COLORS: BiomeColors = {
  ice: '#e4e6e4',
  tundra: '#b9b9a2',
  alpine: '#b8ab98',
  taiga: '#8eae8f',
  temperateForest: '#9fc084',
  temperateRainforest: '#82b380',
  grassland: '#c3d191',
  steppe: '#d8d09a',
  desert: '#efd8a6',
  savanna: '#d3c97f',
  tropicalForest: '#72ac68',
  marsh: '#94bea4',
  saltFlat: '#f1eadb',
};

/** Deeper colours, as seen from orbit, so that a planet's climate belts show on a small globe. */
export const PLANET_BIOME_COLORS: BiomeColors = {
  ice: '#e4e6e4',
  tundra: '#a9a48c',
  alpine: '#9c8c78',
  taiga: '#4f7a55',
  temperateForest: '#689a48',
  temperateRainforest: '#448a4a',
  grassland: '#9db358',
  steppe: '#c9b46a',
  desert: '#f0c27e',
  savanna: '#b4ad4e',
  tropicalForest: '#337d35',
  marsh: '#559672',
  saltFlat: '#f1eadb',
};

/** Snow, woodland and salt have sharp edges, so a shader needs their share of the ground. */
const COVER_SHARES: Partial<Record<BiomeName, string>> = {
  ice: '#ff0000',
  taiga: '#009b00',
  temperateForest: '#008200',
  temperateRainforest: '#00a500',
  tropicalForest: '#00a500',
  grassland: '#003c00',
  savanna: '#003200',
  marsh: '#005000',
  saltFlat: '#0000ff',
};

/** Water takes a neutral green, with which the shore blends. */
export function getBiomeColor(grid: MapGrid, biome: BiomeName): string {
  const colors = isWrapped(grid) ? PLANET_BIOME_COLORS : BIOME_COLORS;
  return colors[biome === 'deepSea' || biome === 'lake' ? 'grassland' : biome];
}

/** The shares of snow, woodland and salt as red, green and blue. */
export function getCoverShares(biome: BiomeName): string {
  return COVER_SHARES[biome] ?? '#000000';
}
