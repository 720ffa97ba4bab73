import type { GridSize } from './geometry';
import type { PlanetExcerpt } from './planetExcerpt';
import type { GenParams, InputMask, NameLanguage } from './project';
import type { WorldMap } from './worldMap';

export const GENERATION_STAGES = [
  'plates',
  'collision',
  'geology',
  'climate',
  'erosion',
  'rivers',
  'settlement',
  'roads',
] as const;
export type GenerationStage = (typeof GENERATION_STAGES)[number];

/** A mode with the input that constrains it. */
export type GenerationSource =
  | { mode: 'random' }
  | { mode: 'planet' }
  | { mode: 'outline' | 'fromMap'; mask: InputMask }
  | { mode: 'planetRegion'; excerpt: PlanetExcerpt };

export type GenerationRequest = GenerationSource & {
  params: GenParams;
  nameLanguage: NameLanguage;
};

/** Opaque 8-bit RGBA pixels in row-major order. */
export interface RgbaImage extends GridSize {
  pixels: Uint8Array;
}

export interface GenerationProgress {
  stage: GenerationStage;
  /** Share of the whole generation that is complete, from 0 to 1. */
  fraction: number;
  /** A picture of the simulation's current coarse grid, when it has changed. */
  frame?: RgbaImage;
}

export interface GeneratedMap {
  name: string;
  map: WorldMap;
}
