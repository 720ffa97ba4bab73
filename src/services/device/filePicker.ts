import { File, FileMode } from 'expo-file-system';

import { createAppError } from '@model/errors';

import type { FilePicker } from '../types';
import { resetCacheDirectory } from './cacheDirectory';
import { yieldToEvents } from './yieldToEvents';

const CACHE_DIRECTORY_NAME = 'imports';

/**
 * iOS hands over a temporary copy. Android hands over a content URI, which may not be seekable and
 * whose handle closes when the library's file descriptor is garbage-collected, so it is copied.
 */
async function getLocalCopy(pickedFile: File): Promise<File> {
  if (!pickedFile.uri.startsWith('content:')) return pickedFile;
  const copy = new File(resetCacheDirectory(CACHE_DIRECTORY_NAME), 'picked');
  try {
    await pickedFile.copy(copy);
    return copy;
  } catch (error) {
    resetCacheDirectory(CACHE_DIRECTORY_NAME);
    throw createAppError('storageFull', 'The copy of the picked file failed', error);
  }
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    const { result: pickedFile } = await File.pickFileAsync({});
    if (!pickedFile) return undefined;
    const file = await getLocalCopy(pickedFile);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        const bytes = handle.readBytes(length);
        // The read is synchronous, so whatever the caller does with the bytes gets another task.
        await yieldToEvents();
        return bytes;
      },
      close() {
        handle.close();
        file.delete();
      },
    };
  },
};
