import { LAND_COVER_SHADER } from './landCover';
import { PAPER_SHADER } from './paper';
import { HILLSHADE_SHADER } from './relief';
import { ROCK_SHADER } from './rock';
import { SEA_SHADER } from './sea';
import { SEA_LEVEL_SHADER } from './seaLevel';

export type TextureName = 'terrain' | 'noise' | 'landform' | 'landCover';

interface ShaderDefinition {
  source: string;
  /** In the order in which `source` declares them. */
  textures: TextureName[];
  /** The most texture reads that one pixel makes, at any zoom. */
  readCount: number;
}

const GROUND_TEXTURES: TextureName[] = ['terrain', 'noise', 'landform'];

export const SHADERS = {
  sea: { source: SEA_SHADER, textures: GROUND_TEXTURES, readCount: 10 },
  hillshade: { source: HILLSHADE_SHADER, textures: GROUND_TEXTURES, readCount: 10 },
  landCover: {
    source: LAND_COVER_SHADER,
    textures: [...GROUND_TEXTURES, 'landCover'],
    readCount: 15,
  },
  rock: { source: ROCK_SHADER, textures: GROUND_TEXTURES, readCount: 11 },
  paper: { source: PAPER_SHADER, textures: ['noise'], readCount: 8 },
  seaLevel: { source: SEA_LEVEL_SHADER, textures: ['terrain'], readCount: 4 },
} satisfies Record<string, ShaderDefinition>;

export type ShaderName = keyof typeof SHADERS;
