import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '@storage/fileSystem';

import { writeFile } from './fileWriter';
import { yieldToEvents } from './yieldToEvents';

/** The files under `rootName` in the app's document directory. */
export function createDeviceFileSystem(rootName: string): FileSystem {
  const rootUri = Paths.join(Paths.document, rootName);
  const getFile = (path: string): File => new File(rootUri, path);
  const getDirectory = (path: string): Directory => new Directory(rootUri, path);

  function prepareTarget(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async list(directoryPath) {
      const directory = getDirectory(directoryPath);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    read: async (path) => getFile(path).bytes(),
    readText: async (path) => getFile(path).text(),
    async write(path, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      await writeFile(getFile(path), (writer) => writer.write(bytes));
    },
    move: async (sourcePath, targetPath) => getFile(sourcePath).move(prepareTarget(targetPath)),
    copy: async (sourcePath, targetPath) => getFile(sourcePath).copy(prepareTarget(targetPath)),
    async delete(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(rootUri, path));
      if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
    },
    async describe(path) {
      // `File.md5` would read and hash the whole file on the JavaScript thread.
      const info = await getInfoAsync(getFile(path).uri, { md5: true });
      if (!info.exists || !info.md5) throw new Error(`File ${path} cannot be read`);
      return { size: info.size, md5: info.md5 };
    },
    getUri: async (path) => getFile(path).uri,
    async getUsedBytes() {
      const root = getDirectory('');
      return root.exists ? (root.size ?? 0) : 0;
    },
    getAvailableBytes: async () => Paths.availableDiskSpace,
    yieldToEvents,
  };
}
