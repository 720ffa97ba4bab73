import { z } from 'zod';

import {
  MAX_INLAND_RANGES,
  MAX_MASSIF_STRENGTH,
  MAX_SEED,
  MAX_WIND_DIRECTION_DEG,
} from '@model/limits';
import {
  FAILURE_REASONS,
  MAP_MODES,
  MAP_SIZES,
  NAME_LANGUAGES,
  type ColorLegend,
  type GenParams,
  type MapProject,
} from '@model/project';
import {
  MAP_STYLE_NAMES,
  OVERLAY_NAMES,
  type HexGridSettings,
  type ViewSettings,
} from '@model/viewSettings';

import { colorSchema, createRecordSchema, regionRectSchema, storageIdSchema } from './primitives';

/** A project without the fields that the store derives from its files. */
export type ProjectFields = Omit<MapProject, 'thumbnailPath' | 'undoableChange'>;

const legendSchema = createRecordSchema<ColorLegend>({
  sea: z.array(colorSchema),
  land: z.array(colorSchema),
  mountain: z.array(colorSchema),
});

const paramsSchema = createRecordSchema<Omit<GenParams, 'inputMaskPath'>>({
  seed: z.int().min(0).max(MAX_SEED),
  size: z.enum(MAP_SIZES).optional(),
  massifStrength: z.int().min(0).max(MAX_MASSIF_STRENGTH),
  inlandRanges: z.int().min(0).max(MAX_INLAND_RANGES),
  windDirDeg: z.int().min(0).max(MAX_WIND_DIRECTION_DEG),
  legend: legendSchema.optional(),
});

const viewSettingsSchema = createRecordSchema<ViewSettings>({
  style: z.enum(MAP_STYLE_NAMES),
  overlays: z.record(z.enum(OVERLAY_NAMES), z.boolean()),
  hexGrid: createRecordSchema<HexGridSettings>({
    isVisible: z.boolean(),
    orientation: z.enum(['pointy', 'flat']),
    sizeKm: z.number().positive(),
    hasNumbers: z.boolean(),
  }),
  isPlayerView: z.boolean(),
});

export const projectSchema = createRecordSchema<ProjectFields>({
  id: storageIdSchema,
  name: z.string(),
  mode: z.enum(MAP_MODES),
  parentPlanetId: storageIdSchema.optional(),
  regionRect: regionRectSchema.optional(),
  params: paramsSchema,
  gridWidth: z.number(),
  gridHeight: z.number(),
  seaLevel: z.number(),
  nameLanguage: z.enum(NAME_LANGUAGES),
  status: z.enum(['generating', 'ready', 'failed']),
  failureReason: z.enum(FAILURE_REASONS).optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  generatorVersion: z.number(),
  viewSettings: viewSettingsSchema,
});
