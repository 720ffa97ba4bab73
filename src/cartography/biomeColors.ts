import type { BiomeName } from '@model/terrain';

/** Baked into the land cover texture: a change needs a new `RENDER_DATA_VERSION`. */
export const BIOME_COLORS: Record<Exclude<BiomeName, 'deepSea' | 'lake'>, string> = {
  ice: '#e4e6e4',
  tundra: '#b9b9a2',
  alpine: '#b8ab98',
  taiga: '#7b9d80',
  temperateForest: '#8ab072',
  temperateRainforest: '#679d6d',
  grassland: '#bccb8a',
  steppe: '#d8d09a',
  desert: '#efd8a6',
  savanna: '#d3c97f',
  tropicalForest: '#5f9f5c',
  marsh: '#86b299',
  saltFlat: '#f1eadb',
};
