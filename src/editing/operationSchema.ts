import { z } from 'zod';

import { NAMED_ENTITY_KINDS } from '@model/entities';
import { HEX_COLOR_PATTERN, UNIT_LEVELS } from '@model/politics';

import type { EditOperation } from './operations';

const id = z.int().nonnegative();
const unitLevel = z.enum(UNIT_LEVELS);

/** Validates the shape of an operation read from a file. `applyOperation` checks its meaning. */
export const editOperationSchema: z.ZodType<EditOperation> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('merge'),
    payload: z.object({ unitLevel, sourceId: id, targetId: id }),
  }),
  z.object({ type: z.literal('remove'), payload: z.object({ unitLevel, unitId: id }) }),
  z.object({
    type: z.literal('paint'),
    payload: z.object({ unitLevel, targetId: id, countyIds: z.array(id) }),
  }),
  z.object({ type: z.literal('split'), payload: z.object({ unitLevel, unitId: id }) }),
  z.object({
    type: z.literal('rename'),
    // Strict, or a misspelled `color` would be ignored.
    payload: z.strictObject({
      unitLevel: z.enum(NAMED_ENTITY_KINDS),
      unitId: id,
      name: z.string(),
      color: z.string().regex(HEX_COLOR_PATTERN, 'Expected a colour as #rrggbb').optional(),
    }),
  }),
]);
