import type { GridSize, RegionRect } from './geometry';
import type { ViewSettings } from './viewSettings';

export const MAP_MODES = ['random', 'outline', 'fromMap', 'planetRegion', 'planet'] as const;
export type MapMode = (typeof MAP_MODES)[number];

/** The modes that start from the user's mask. */
export const INPUT_MODES = ['outline', 'fromMap'] as const satisfies MapMode[];
export type InputMode = (typeof INPUT_MODES)[number];

export const MAP_SIZES = ['small', 'medium', 'continent'] as const;
export type MapSize = (typeof MAP_SIZES)[number];

export const NAME_LANGUAGES = ['en', 'ko'] as const;
export type NameLanguage = (typeof NAME_LANGUAGES)[number];

/** Sample colours of each class of a From Map image, as `#rrggbb`. `mountain` may be empty. */
export interface ColorLegend {
  sea: string[];
  land: string[];
  mountain: string[];
}

export interface GenParams {
  seed: number;
  /** Random mode only. */
  size?: MapSize;
  massifStrength: number;
  inlandRanges: number;
  /** Compass direction that the wind comes from: 0 is north, 270 is west. */
  windDirDeg: number;
  /** Set by the project store, relative to its root. */
  inputMaskPath?: string;
  legend?: ColorLegend;
}

export const DEFAULT_PARAMS = {
  size: 'medium',
  massifStrength: 50,
  inlandRanges: 3,
  windDirDeg: 270,
} as const satisfies Omit<GenParams, 'seed'>;

export const MASK_CLASS = { sea: 0, land: 1, mountain: 2 } as const;

/** The user's coastline for Outline and From Map: one `MASK_CLASS` value per cell. */
export interface InputMask extends GridSize {
  cells: Uint8Array;
}

/** `interrupted`: the app was closed, by the user or the system, during generation. */
export const FAILURE_REASONS = ['outOfMemory', 'storageFull', 'interrupted', 'unknown'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** The saved changes that "Undo last change" can take back. */
export const CHANGE_KINDS = [
  'seaLevel',
  'politics',
  'villages',
  'regions',
  'rename',
  'place',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** The Library's record of a map. The content is a `WorldMap`. */
export interface MapProject {
  id: string;
  name: string;
  mode: MapMode;
  parentPlanetId?: string;
  regionRect?: RegionRect;
  params: GenParams;
  gridWidth: number;
  gridHeight: number;
  seaLevel: number;
  nameLanguage: NameLanguage;
  status: 'generating' | 'ready' | 'failed';
  failureReason?: FailureReason;
  createdAt: string;
  updatedAt: string;
  /** Set by the project store, relative to its root. Empty until a thumbnail is saved. */
  thumbnailPath: string;
  generatorVersion: number;
  viewSettings: ViewSettings;
  /** Set by the project store while it holds the revision that preceded this change. */
  undoableChange?: ChangeKind;
}
