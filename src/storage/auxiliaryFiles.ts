import { z } from 'zod';

import { RENDER_DATA_VERSION, type RenderData } from '@cartography/renderData';
import type { EditOperation } from '@editing/operations';
import { editOperationSchema } from '@editing/operationSchema';
import { isTypedArray, packValue, unpackValue, type TypedArray } from '@jobs/packedValue';
import type { InputMask } from '@model/project';

import { encodeArrays, type FileSource, type PartFiles } from './mapFiles';
import { getPartDirectory, MASK_FILE_NAME } from './records';
import type { ProjectRecord } from './schemas/recordSchema';

const ARRAY_TYPES: Record<
  string,
  new (buffer: ArrayBufferLike, byteOffset: number, length: number) => TypedArray
> = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

const renderIndexSchema = z.object({
  version: z.literal(RENDER_DATA_VERSION),
  json: z.string(),
  arrays: z.array(z.object({ type: z.string(), length: z.number() })),
});

export function encodeRenderData(renderData: RenderData): PartFiles {
  const { json, attachments: arrays } = packValue(renderData);
  if (!arrays.every(isTypedArray))
    throw new Error('A long list in renderData is not a typed array');
  const index: z.infer<typeof renderIndexSchema> = {
    version: RENDER_DATA_VERSION,
    json,
    arrays: arrays.map((array) => ({ type: array.constructor.name, length: array.length })),
  };
  return { 'index.json': JSON.stringify(index), ...encodeArrays(arrays) };
}

/** Rejects if the cache is absent, outdated or damaged. */
export async function readRenderData(
  source: FileSource,
  record: ProjectRecord,
): Promise<RenderData> {
  const directory = getPartDirectory(record, 'render');
  const index = renderIndexSchema.parse(
    JSON.parse(await source.readText(`${directory}/index.json`)),
  );
  const arrays: TypedArray[] = [];
  for (const [arrayIndex, { type, length }] of index.arrays.entries()) {
    const bytes = await source.read(`${directory}/${arrayIndex}.bin`);
    arrays.push(new ARRAY_TYPES[type](bytes.buffer, 0, length));
  }
  return unpackValue({ json: index.json, attachments: arrays });
}

export function encodeOperations(stack: EditOperation[]): PartFiles {
  return { 'operations.json': JSON.stringify(stack) };
}

export async function readOperations(
  source: FileSource,
  record: ProjectRecord,
): Promise<EditOperation[]> {
  const text = await source.readText(`${getPartDirectory(record, 'session')}/operations.json`);
  return z.array(editOperationSchema).parse(JSON.parse(text));
}

/** A mask has the size of its project's grid. */
export async function readMask(source: FileSource, record: ProjectRecord): Promise<InputMask> {
  const { gridWidth: width, gridHeight: height } = record.project;
  const cells = await source.read(`${getPartDirectory(record, 'mask')}/${MASK_FILE_NAME}`);
  if (cells.length !== width * height)
    throw new Error(`The mask has ${cells.length} cells, expected ${width * height}`);
  return { width, height, cells };
}
