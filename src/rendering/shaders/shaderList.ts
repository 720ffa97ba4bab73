import type { RenderData } from '@cartography/renderData';

import { LAND_COVER_SHADER } from './landCover';
import { PAPER_SHADER } from './paper';
import { HILLSHADE_SHADER } from './relief';
import { ROCK_SHADER } from './rock';
import { DEPTH_BANDS_SHADER, SEA_FLOOR_SHADER } from './sea';
import { SEA_LEVEL_SHADER } from './seaLevel';

export type TextureName = keyof RenderData['textures'] | 'noise';

/** `readCount` is the most texture reads that one pixel makes, at the closest zoom. */
export const SHADERS = {
  depthBands: { source: DEPTH_BANDS_SHADER, readCount: 5 },
  seaFloor: { source: SEA_FLOOR_SHADER, readCount: 7 },
  hillshade: { source: HILLSHADE_SHADER, readCount: 6 },
  landCover: { source: LAND_COVER_SHADER, readCount: 14 },
  rock: { source: ROCK_SHADER, readCount: 12 },
  paper: { source: PAPER_SHADER, readCount: 2 },
  seaLevel: { source: SEA_LEVEL_SHADER, readCount: 4 },
};

export type ShaderName = keyof typeof SHADERS;
