import { FileMode, type File } from 'expo-file-system';

import { createAppError } from '@model/errors';
import type { FileWriter } from '@storage/fileSystem';

import { yieldToEvents } from './yieldToEvents';

/** Native writes are synchronous. A chunk of this size blocks the thread for a few milliseconds. */
const CHUNK_BYTES = 4 * 1024 * 1024;

/** Creates `file` and writes it through a handle: Android's `File.write` ignores a short write. */
export async function writeFile(
  file: File,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);

  async function write(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      try {
        handle.writeBytes(bytes.slice(offset, offset + CHUNK_BYTES));
      } catch (error) {
        throw createAppError('storageFull', `writeBytes failed at offset ${offset}`, error);
      }
      await yieldToEvents();
    }
  }

  try {
    await writeContent({ write });
  } finally {
    handle.close();
  }
}
