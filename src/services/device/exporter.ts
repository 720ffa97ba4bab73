import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createAppError } from '@model/errors';

import type { Exporter, ExportFile } from '../types';
import { resetCacheDirectory } from './cacheDirectory';
import { writeFile } from './fileWriter';

const CACHE_DIRECTORY_NAME = 'exports';
/** The codes with which `pickDirectoryAsync` rejects on a cancel, on Android and on iOS. */
const PICKER_CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** Android's Downloads and cloud providers list files by id, so only a copy finds a name in use. */
const TARGET_EXISTS_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';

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

/** Resolves with false, having written nothing, if the directory has an entry of that name. */
async function copyUnlessExists(file: File, directory: Directory): Promise<boolean> {
  const getKey = ({ name }: File | Directory): string => name.normalize().toLowerCase();
  const findTarget = (): File | Directory | undefined =>
    directory.list().find((entry) => getKey(entry) === getKey(file));
  if (findTarget()) return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === TARGET_EXISTS_CODE) return false;
    findTarget()?.delete();
    throw createAppError('storageFull', 'The copy to the picked directory failed', error);
  }
}

/** Numbers the name, as in "Map (2).png", so that saving replaces none of the user's files. */
async function copyUnderUnusedName(file: File, directory: Directory): Promise<void> {
  const { name: stem, ext: extension } = Paths.parse(file);
  for (let copyNumber = 2; !(await copyUnlessExists(file, directory)); copyNumber++) {
    await file.move(new File(file.parentDirectory, `${stem} (${copyNumber})${extension}`));
  }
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
    try {
      await copyUnderUnusedName(await writeCacheFile(exportFile), directory);
      return 'saved';
    } finally {
      resetCacheDirectory(CACHE_DIRECTORY_NAME);
    }
  },
};
