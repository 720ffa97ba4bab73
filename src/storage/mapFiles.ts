import { omit, once } from 'es-toolkit';
import { z } from 'zod';

import type { TypedArray } from '@jobs/packedValue';
import { findArrayLengthDefects } from '@model/structuralDefects';
import type { TerrainLayers } from '@model/terrain';
import type { Topology } from '@model/topology';
import type { WorldMap } from '@model/worldMap';

import type { FileSystem } from './fileSystem';
import { getPartDirectory, readTextWithRetry } from './records';
import type { MapPart, ProjectRecord } from './schemas/recordSchema';
import { terrainSchema } from './schemas/terrainSchema';
import { worldSchema } from './schemas/worldSchema';

/** File contents by file name. */
export type PartFiles = Record<string, Uint8Array | string>;
export type FileSource = Pick<FileSystem, 'read' | 'readText' | 'yieldToEvents'>;

/** A map without its typed arrays: the content of its two JSON files. */
export type MapDocuments = Omit<WorldMap, 'terrain' | 'topology'> & {
  terrain: Omit<WorldMap['terrain'], 'layers'>;
};

type ArrayTypes<Arrays> = { [Name in keyof Arrays]: new (buffer: ArrayBufferLike) => Arrays[Name] };

const LAYER_TYPES: ArrayTypes<TerrainLayers> = {
  elevation: Float32Array,
  plateId: Uint16Array,
  rockType: Uint8Array,
  rainfall: Float32Array,
  flowAccum: Float32Array,
  biome: Uint8Array,
  countyId: Int32Array,
};

const TOPOLOGY_TYPES: ArrayTypes<Topology> = {
  coordinates: Float32Array,
  arcOffsets: Int32Array,
  arcLeftCountyIds: Int32Array,
  arcRightCountyIds: Int32Array,
  arcLengthsKm: Float32Array,
  countyAreasKm2: Float32Array,
  countyCenterCellIndices: Int32Array,
};

/** Compiled, it checks the settlements of a continent eight times as fast on Hermes. */
const getCompiledWorldSchema = once(() => z.compile(worldSchema));

/** One `<name>.bin` per array, in the byte order of every phone: little-endian. */
export function encodeArrays(arrays: TerrainLayers | Topology | TypedArray[]): PartFiles {
  return Object.fromEntries(
    Object.entries(arrays).map(([name, array]: [string, TypedArray]) => [
      `${name}.bin`,
      new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
    ]),
  );
}

export function encodeTerrain({ terrain }: MapDocuments): PartFiles {
  return { 'terrain.json': JSON.stringify({ ...terrain, layers: undefined }) };
}

export function encodeWorld(map: MapDocuments): PartFiles {
  return { 'world.json': JSON.stringify({ ...omit(map, ['terrain']), topology: undefined }) };
}

export const MAP_PART_ENCODERS: Record<MapPart, (map: WorldMap) => PartFiles> = {
  layers: (map) => encodeArrays(map.terrain.layers),
  topology: (map) => encodeArrays(map.topology),
  terrain: encodeTerrain,
  world: encodeWorld,
};

async function readArrays<Arrays>(
  source: FileSource,
  directory: string,
  arrayTypes: ArrayTypes<Arrays>,
): Promise<Arrays> {
  const arrays: Partial<Arrays> = {};
  for (const name in arrayTypes) {
    const bytes = await source.read(`${directory}/${name}.bin`);
    arrays[name] = new arrayTypes[name](bytes.buffer);
  }
  return arrays as Arrays;
}

async function readDocument<Value>(
  source: FileSource,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const json = JSON.parse(await readTextWithRetry(source, path));
  await source.yieldToEvents();
  // `parse` copies every record, so it runs only to say what is invalid.
  return z.validate(schema, json) ? (json as Value) : schema.parse(json);
}

export async function readMapDocuments(
  source: FileSource,
  record: ProjectRecord,
): Promise<MapDocuments> {
  const terrainPath = `${getPartDirectory(record, 'terrain')}/terrain.json`;
  const worldPath = `${getPartDirectory(record, 'world')}/world.json`;
  const world = await readDocument(source, worldPath, getCompiledWorldSchema());
  return { ...world, terrain: await readDocument(source, terrainPath, terrainSchema) };
}

export async function readMap(source: FileSource, record: ProjectRecord): Promise<WorldMap> {
  const documents = await readMapDocuments(source, record);
  const layers = await readArrays(source, getPartDirectory(record, 'layers'), LAYER_TYPES);
  const topology = await readArrays(source, getPartDirectory(record, 'topology'), TOPOLOGY_TYPES);
  const map = { ...documents, terrain: { ...documents.terrain, layers }, topology };
  const [defect] = findArrayLengthDefects(map);
  if (defect) throw new Error(defect);
  return map;
}
