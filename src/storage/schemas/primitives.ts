import { z } from 'zod';

import type { Point, RegionRect } from '@model/geometry';
import { HEX_COLOR_PATTERN } from '@model/politics';

/** Requires a schema for every key, optional ones too: a key without one would go unchecked. */
export function createRecordSchema<Value>(shape: {
  [Key in keyof Required<Value>]: z.ZodType<Value[Key]>;
}): z.ZodType<Value> {
  return z.object(shape) as unknown as z.ZodType<Value>;
}

function isPoint(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length === 2 &&
    Number.isFinite(value[0]) &&
    Number.isFinite(value[1])
  );
}

// A map has up to 100,000 points, which a plain loop checks 20 times faster than zod's tuples.
export const pointsSchema = z.custom<Point[]>(
  (value) => Array.isArray(value) && value.every(isPoint),
);
export const numbersSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isFinite),
);

export const colorSchema = z.string().regex(HEX_COLOR_PATTERN);

/** Project and revision ids name directories, so they can hold no path separator or dot. */
export const storageIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const regionRectSchema = createRecordSchema<RegionRect>({
  lon0: z.number(),
  lat0: z.number(),
  lon1: z.number(),
  lat1: z.number(),
});
