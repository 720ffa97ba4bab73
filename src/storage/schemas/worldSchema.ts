import { z } from 'zod';

import type { MapGrid } from '@model/geometry';
import { LANDMARK_KINDS, type Landmark } from '@model/landmarks';
import { GRID_SIZES, MAX_SEA_LEVEL, MIN_SEA_LEVEL } from '@model/limits';
import {
  ECONOMIES,
  SETTLEMENT_KINDS,
  VILLAGE_DENSITIES,
  type Commandery,
  type Country,
  type County,
  type Politics,
  type Province,
  type Road,
  type Settlement,
  type SubmergedPolitics,
  type SubmergedProvince,
} from '@model/politics';
import { NAME_LANGUAGES } from '@model/project';
import { ZOOM_LEVELS } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { colorSchema, createRecordSchema, pointsSchema, regionRectSchema } from './primitives';

const unitShape = {
  id: z.number(),
  name: z.string(),
  seatCountyId: z.number(),
  isUserEdited: z.boolean().optional(),
};

const provinceShape = { ...unitShape, countryId: z.number() };

const countrySchema = createRecordSchema<Country>({
  ...unitShape,
  color: colorSchema,
  capitalSettlementId: z.number(),
  cultureId: z.int().nonnegative(),
  note: z.string().optional(),
});

const settlementSchema = createRecordSchema<Settlement>({
  id: z.number(),
  name: z.string(),
  kind: z.enum(SETTLEMENT_KINDS),
  x: z.number(),
  y: z.number(),
  population: z.number(),
  countyId: z.number(),
  depositIds: z.array(z.number()),
  minZoom: z.enum(ZOOM_LEVELS),
  economy: z.enum(ECONOMIES),
  riverId: z.number().optional(),
  isFillVillage: z.boolean().optional(),
  isUserEdited: z.boolean().optional(),
  note: z.string().optional(),
});

const roadSchema = createRecordSchema<Road>({
  id: z.number(),
  fromId: z.number(),
  toId: z.number(),
  points: pointsSchema,
  rank: z.enum(['major', 'minor']),
});

const submergedSchema = createRecordSchema<SubmergedPolitics>({
  countries: z.array(countrySchema),
  provinces: z.array(
    createRecordSchema<SubmergedProvince>({ ...provinceShape, countyIds: z.array(z.number()) }),
  ),
  settlements: z.array(settlementSchema),
});

const politicsSchema = createRecordSchema<Politics>({
  placementSeaLevel: z.number(),
  villageDensity: z.enum(VILLAGE_DENSITIES).optional(),
  counties: z.array(createRecordSchema<County>({ id: z.number(), commanderyId: z.number() })),
  commanderies: z.array(createRecordSchema<Commandery>({ ...unitShape, provinceId: z.number() })),
  provinces: z.array(createRecordSchema<Province>(provinceShape)),
  countries: z.array(countrySchema),
  settlements: z.array(settlementSchema),
  roads: z.array(roadSchema),
  submerged: submergedSchema.optional(),
});

const landmarkSchema = createRecordSchema<Landmark>({
  id: z.number(),
  kind: z.enum(LANDMARK_KINDS),
  name: z.string(),
  x: z.number(),
  y: z.number(),
  note: z.string().optional(),
  isSecret: z.boolean().optional(),
});

const gridSchema = createRecordSchema<MapGrid>({
  width: z.int().min(1).max(GRID_SIZES.continent.width),
  height: z.int().min(1).max(GRID_SIZES.continent.height),
  kmPerCell: z.number().positive(),
  bounds: regionRectSchema.optional(),
});

/** The content of world.json: the part of a map that every edit rewrites. */
export const worldSchema = createRecordSchema<Omit<WorldMap, 'terrain' | 'topology'>>({
  grid: gridSchema,
  seed: z.int(),
  nameLanguage: z.enum(NAME_LANGUAGES),
  seaLevel: z.number().min(MIN_SEA_LEVEL).max(MAX_SEA_LEVEL),
  politics: politicsSchema,
  landmarks: z.array(landmarkSchema),
});
