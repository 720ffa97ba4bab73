import { sumBy, uniqBy } from 'es-toolkit';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { createAppError } from '@model/errors';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MAP_COUNT } from '@model/limits';

import type { FileReader } from '../fileSystem';
import { projectSchema } from '../schemas/projectSchema';
import { checkFormatVersion, entityNameSchema, MAP_PARTS } from '../schemas/recordSchema';

/*
 * A backup is a marker that holds the format version, the entries' bytes, the JSON manifest, and a
 * marker that holds the manifest's length. It is not a ZIP file because that needs a CRC-32 of every
 * entry, which takes seconds per map in JavaScript, whereas the file system computes MD5 natively.
 */
const SIGNATURE = 'LANDFOLD';
/** Cloud drives and mail apps wrap a large file in a ZIP archive. */
const ZIP_SIGNATURE = 'PK\x03\x04';
export const MARKER_SIZE = SIGNATURE.length + Uint32Array.BYTES_PER_ELEMENT;

/** Five times the largest layer. It bounds the memory that one entry, or the manifest, can take. */
const MAX_ENTRY_BYTES = 64 * 1024 * 1024;

/** The render cache, pending edits and the undo revision stay on the device. */
export const BACKUP_PARTS = [...MAP_PARTS, 'mask', 'thumbnail'] as const;

const entrySchema = z.object({
  part: z.enum(BACKUP_PARTS),
  // A plain file name, so that no entry can be written outside its map's directory.
  name: z.string().regex(/^\w{1,40}\.(bin|json|png)$/),
  size: z.int().nonnegative(),
  md5: z.string(),
});

const archivedMapSchema = z.object({
  project: projectSchema,
  /** For a region without its planet: the planet's names that are newer than the region's files. */
  planetNames: z.array(entityNameSchema),
  entries: z.array(entrySchema),
});

const manifestSchema = z
  .object({ maps: z.array(archivedMapSchema).min(1) })
  .refine(({ maps }) => uniqBy(maps, ({ project }) => project.id).length === maps.length);

export type ArchiveEntry = z.infer<typeof entrySchema>;
export type ArchivedMap = z.infer<typeof archivedMapSchema>;
type Manifest = z.infer<typeof manifestSchema>;

export function encodeMarker(value: number): Uint8Array {
  const marker = new Uint8Array(MARKER_SIZE);
  marker.set(strToU8(SIGNATURE));
  new DataView(marker.buffer).setUint32(SIGNATURE.length, value, true);
  return marker;
}

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return strFromU8(bytes.subarray(0, signature.length), true) === signature;
}

function decodeMarker(bytes: Uint8Array): number | undefined {
  if (bytes.length < MARKER_SIZE || !hasSignature(bytes, SIGNATURE)) return undefined;
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(SIGNATURE.length, true);
}

function checkHeader(header: Uint8Array): void {
  if (hasSignature(header, ZIP_SIGNATURE))
    throw createAppError('zippedBackup', 'The file is a ZIP archive');
  const formatVersion = decodeMarker(header);
  if (!formatVersion)
    throw createAppError('notABackup', `The file does not start with ${SIGNATURE}`);
  checkFormatVersion(formatVersion);
}

function checkLimit(quantity: string, value: number, limit: number): void {
  if (value > limit)
    throw createAppError('backupTooLarge', `${quantity} is ${value}, above the limit of ${limit}`);
}

/** Reads and validates everything in a backup but the entries' bytes. */
export async function readManifest(reader: FileReader): Promise<Manifest> {
  checkHeader(await reader.read(0, MARKER_SIZE));
  checkLimit('The file size', reader.size, MAX_BACKUP_BYTES);

  const manifestEnd = reader.size - MARKER_SIZE;
  const manifestSize = decodeMarker(await reader.read(manifestEnd, MARKER_SIZE));
  if (!manifestSize || manifestSize > manifestEnd - MARKER_SIZE)
    throw new Error('The file is truncated');
  checkLimit('The manifest size', manifestSize, MAX_ENTRY_BYTES);
  const manifestOffset = manifestEnd - manifestSize;
  const manifest = manifestSchema.parse(
    JSON.parse(strFromU8(await reader.read(manifestOffset, manifestSize))),
  );

  checkLimit('The map count', manifest.maps.length, MAX_BACKUP_MAP_COUNT);
  const entries = manifest.maps.flatMap((archivedMap) => archivedMap.entries);
  entries.forEach(({ name, size }) => checkLimit(`The size of ${name}`, size, MAX_ENTRY_BYTES));
  if (MARKER_SIZE + sumBy(entries, ({ size }) => size) !== manifestOffset) {
    throw new Error(`The entries do not end at the manifest's offset ${manifestOffset}`);
  }
  return manifest;
}
