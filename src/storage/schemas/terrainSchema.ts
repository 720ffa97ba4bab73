import { z } from 'zod';

import {
  DEPOSIT_KINDS,
  PLATE_BOUNDARY_KINDS,
  type Deposit,
  type Lake,
  type NaturalFeature,
  type Plate,
  type PlateBoundary,
  type River,
  type Terrain,
} from '@model/terrain';

import { createRecordSchema, numbersSchema, pointsSchema } from './primitives';

const plateSchema = createRecordSchema<Plate>({
  id: z.number(),
  velocity: z.object({ x: z.number(), y: z.number() }),
  kind: z.enum(['continental', 'oceanic']),
});

const plateBoundarySchema = createRecordSchema<PlateBoundary>({
  kind: z.enum(PLATE_BOUNDARY_KINDS),
  points: pointsSchema,
});

const riverSchema = createRecordSchema<River>({
  id: z.number(),
  name: z.string().optional(),
  points: pointsSchema,
  pointDischarges: numbersSchema,
  discharge: z.number(),
});

const lakeSchema = createRecordSchema<Lake>({
  id: z.number(),
  name: z.string().optional(),
  rings: z.array(pointsSchema),
  areaKm2: z.number(),
  hasOutlet: z.boolean(),
});

const featureSchema = createRecordSchema<NaturalFeature>({
  id: z.number(),
  kind: z.enum(['range', 'sea']),
  name: z.string(),
  spine: pointsSchema,
  breadth: z.number(),
});

const depositSchema = createRecordSchema<Deposit>({
  id: z.number(),
  kind: z.enum(DEPOSIT_KINDS),
  x: z.number(),
  y: z.number(),
  richness: z.number(),
  isSecret: z.boolean().optional(),
});

/** The content of terrain.json. */
export const terrainSchema = createRecordSchema<Omit<Terrain, 'layers'>>({
  plates: z.array(plateSchema),
  plateBoundaries: z.array(plateBoundarySchema),
  rivers: z.array(riverSchema),
  lakes: z.array(lakeSchema),
  features: z.array(featureSchema),
  deposits: z.array(depositSchema),
  highestPeak: z.object({ x: z.number(), y: z.number(), elevation: z.number() }),
});
