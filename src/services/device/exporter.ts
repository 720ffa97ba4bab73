import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createAppError } from '@model/errors';

import type { Exporter, ExportFile } from '../types';
import { resetCacheDirectory } from './cacheDirectory';
import { writeFile } from './fileWriter';

const CACHE_DIRECTORY_NAME = 'exports';
/** The codes with which `pickDirectoryAsync` rejects on a cancel, on Android and on iOS. */
const PICKER_CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function writeCacheFile({ name, writeContent }: ExportFile): Promise<File> {
  const file = new File(resetCacheDirectory(CACHE_DIRECTORY_NAME), name);
  try {
    await writeFile(file, writeContent);
    return file;
  } catch (error) {
    resetCacheDirectory(CACHE_DIRECTORY_NAME);
    throw error;
  }
}

function pickDirectory(): Promise<Directory | undefined> {
  return Directory.pickDirectoryAsync().catch((error: { code: string }) => {
    if (PICKER_CANCEL_CODES.includes(error.code)) return undefined;
    throw error;
  });
}

/** Numbers the name, as in "Map (2).png", so that saving replaces none of the user's files. */
function findUnusedName(directory: Directory, fileName: string): string {
  const getKey = (name: string): string => name.normalize().toLowerCase();
  const usedKeys = new Set(directory.list().map((entry) => getKey(entry.name)));
  const { name: stem, ext: extension } = Paths.parse(fileName);
  let candidate = fileName;
  for (let copyNumber = 2; usedKeys.has(getKey(candidate)); copyNumber++) {
    candidate = `${stem} (${copyNumber})${extension}`;
  }
  return candidate;
}

export const deviceExporter: Exporter = {
  async share(exportFile) {
    // The receiving app may read the file after the sheet closes, so it stays until the next export.
    const file = await writeCacheFile(exportFile);
    await shareAsync(file.uri, { mimeType: exportFile.mimeType });
  },

  async saveToFiles(exportFile) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    const file = await writeCacheFile({
      ...exportFile,
      name: findUnusedName(directory, exportFile.name),
    });
    try {
      await file.copy(directory);
      return 'saved';
    } catch (error) {
      directory
        .list()
        .find((entry) => entry.name === file.name)
        ?.delete();
      throw createAppError('storageFull', 'The copy to the picked directory failed', error);
    } finally {
      resetCacheDirectory(CACHE_DIRECTORY_NAME);
    }
  },
};
