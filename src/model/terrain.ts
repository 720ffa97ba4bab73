import type { Point } from './geometry';

/** Values of the `rockType` layer. Stored maps hold these numbers: never renumber them. */
export const ROCK_TYPE = {
  oceanicBasalt: 0,
  granite: 1,
  gneiss: 2,
  greenstone: 3,
  schist: 4,
  andesite: 5,
  floodBasalt: 6,
  sandstone: 7,
  limestone: 8,
  shale: 9,
  alluvium: 10,
  evaporite: 11,
} as const;
export type RockName = keyof typeof ROCK_TYPE;

/** Indexed by the values of the `rockType` layer. */
export const ROCK_NAMES = (Object.keys(ROCK_TYPE) as RockName[]).sort(
  (first, second) => ROCK_TYPE[first] - ROCK_TYPE[second],
);

/**
 * Values of the `biome` layer. Stored maps hold these numbers: never renumber them.
 * `deepSea` marks only cells that no sea level exposes; the shelf holds the biome it has when dry.
 */
export const BIOME = {
  deepSea: 0,
  lake: 1,
  ice: 2,
  tundra: 3,
  alpine: 4,
  taiga: 5,
  temperateForest: 6,
  temperateRainforest: 7,
  grassland: 8,
  steppe: 9,
  desert: 10,
  savanna: 11,
  tropicalForest: 12,
  marsh: 13,
  saltFlat: 14,
} as const;
export type BiomeName = keyof typeof BIOME;

/** One value per cell, in row-major order. No edit rewrites a layer. */
export interface TerrainLayers {
  /** Metres above the original sea level. A lake cell holds the lake's surface. */
  elevation: Float32Array;
  plateId: Uint16Array;
  rockType: Uint8Array;
  /** Millimetres per year. */
  rainfall: Float32Array;
  /** Discharge in cubic metres per second. */
  flowAccum: Float32Array;
  biome: Uint8Array;
  /** Covers every cell that any sea level exposes, lakes included; `NO_COUNTY` elsewhere. */
  countyId: Int32Array;
}
export type LayerName = keyof TerrainLayers;

export const NO_COUNTY = -1;

export interface Plate {
  id: number;
  velocity: { x: number; y: number };
  kind: 'continental' | 'oceanic';
}

export const PLATE_BOUNDARY_KINDS = ['collision', 'subduction', 'rift', 'transform'] as const;

export interface PlateBoundary {
  kind: (typeof PLATE_BOUNDARY_KINDS)[number];
  points: Point[];
}

export interface River {
  id: number;
  /** Only major rivers are named. */
  name?: string;
  /**
   * From source to mouth. A river that reaches the sea continues across the shelf, so that it
   * meets a lowered coast; `getRiverCourse` cuts it at the current sea level.
   */
  points: Point[];
  /** Discharge at each of `points`, in cubic metres per second. */
  pointDischarges: number[];
  /** Discharge at the original mouth, in cubic metres per second. */
  discharge: number;
}

export interface Lake {
  id: number;
  /** Only major lakes are named. */
  name?: string;
  /** The shore, then the shores of its islands. The last point of a ring repeats the first. */
  rings: Point[][];
  areaKm2: number;
  hasOutlet: boolean;
}

/** A mountain range or a stretch of sea. Ranges and seas share one id sequence. */
export interface NaturalFeature {
  id: number;
  kind: 'range' | 'sea';
  name: string;
  /** Smooth centre line, which the label follows. */
  spine: Point[];
  /** Extent across the spine, in cells. */
  breadth: number;
}

export const DEPOSIT_KINDS = ['gold', 'silver', 'iron', 'gem'] as const;
export type DepositKind = (typeof DEPOSIT_KINDS)[number];

export interface Deposit {
  id: number;
  kind: DepositKind;
  x: number;
  y: number;
  /** From 0 to 1. */
  richness: number;
  isSecret?: boolean;
}

/** No polyline or ring jumps across a planet's antimeridian: it is split there. */
export interface Terrain {
  layers: TerrainLayers;
  plates: Plate[];
  plateBoundaries: PlateBoundary[];
  rivers: River[];
  lakes: Lake[];
  features: NaturalFeature[];
  deposits: Deposit[];
  highestPeak: { x: number; y: number; elevation: number };
}
