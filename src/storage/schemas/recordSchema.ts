import { z } from 'zod';

import { createAppError } from '@model/errors';
import { INHERITED_KINDS, type EntityName } from '@model/inheritedNames';
import { CHANGE_KINDS } from '@model/project';

import { colorSchema, createRecordSchema, storageIdSchema } from './primitives';
import { projectSchema } from './projectSchema';

/** The version of stored maps and backups. A later version must migrate every earlier one. */
export const FORMAT_VERSION = 1;

export function checkFormatVersion(formatVersion: number): void {
  if (formatVersion > FORMAT_VERSION)
    throw createAppError(
      'newerVersion',
      `formatVersion ${formatVersion} is above ${FORMAT_VERSION}`,
    );
}

/** The parts of a `WorldMap`. An edit rewrites only those that it changes. */
export const MAP_PARTS = ['layers', 'terrain', 'topology', 'world'] as const;
export const PARTS = [...MAP_PARTS, 'mask', 'thumbnail', 'render', 'session'] as const;
export type MapPart = (typeof MAP_PARTS)[number];
export type Part = (typeof PARTS)[number];

const revisionsSchema = z.partialRecord(z.enum(PARTS), storageIdSchema);

export const entityNameSchema = createRecordSchema<EntityName>({
  kind: z.enum(INHERITED_KINDS),
  id: z.number(),
  name: z.string(),
  color: colorSchema.optional(),
});

export const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  project: projectSchema,
  /** The current revision of each stored part. A revision is a directory that never changes. */
  revisions: revisionsSchema,
  /** What "Undo last change" restores. */
  previous: z
    .object({
      change: z.enum(CHANGE_KINDS),
      revisions: revisionsSchema,
      seaLevel: z.number(),
      /** The planet's names that the change replaced. */
      planetNames: z.array(entityNameSchema),
    })
    .optional(),
});
export type ProjectRecord = z.infer<typeof recordSchema>;
