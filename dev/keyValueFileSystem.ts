import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';
import { sum, uniq } from 'es-toolkit';

import type { FileSystem } from '@storage/fileSystem';

type MaybePromise<Value> = Value | Promise<Value>;
type FileContent = Uint8Array<ArrayBuffer> | string;

/** File contents by path. A `Map` is one. */
export interface FileTable {
  keys(): MaybePromise<Iterable<string>>;
  get(path: string): MaybePromise<FileContent | undefined>;
  set(path: string, content: FileContent): unknown;
  delete(path: string): unknown;
}

/** A file system over a key-value table: IndexedDB in the preview, a `Map` in tests. */
export function createKeyValueFileSystem(table: FileTable): FileSystem {
  async function listPaths(prefix: string): Promise<string[]> {
    return Array.from(await table.keys()).filter((path) => path.startsWith(prefix));
  }

  async function getContent(path: string): Promise<FileContent> {
    const content = await table.get(path);
    if (content === undefined) throw new Error(`File ${path} does not exist`);
    return content;
  }

  async function read(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const content = await getContent(path);
    return typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
  }

  async function copy(sourcePath: string, targetPath: string): Promise<void> {
    if (await table.get(targetPath)) throw new Error(`File ${targetPath} already exists`);
    await table.set(targetPath, await getContent(sourcePath));
  }

  return {
    read,
    copy,
    async list(directoryPath) {
      const prefix = `${directoryPath}/`;
      return uniq((await listPaths(prefix)).map((path) => path.slice(prefix.length).split('/')[0]));
    },
    async readText(path) {
      const content = await getContent(path);
      return typeof content === 'string' ? content : new TextDecoder().decode(content);
    },
    async write(path, content) {
      // The app never changes an array that it has saved, so the table can keep it uncopied.
      await table.set(path, content as FileContent);
    },
    async move(sourcePath, targetPath) {
      await copy(sourcePath, targetPath);
      await table.delete(sourcePath);
    },
    async delete(path) {
      for (const filePath of [path, ...(await listPaths(`${path}/`))]) await table.delete(filePath);
    },
    async describe(path) {
      const bytes = await read(path);
      return { size: bytes.length, md5: bytesToHex(md5(bytes)) };
    },
    getUri: async (path) => URL.createObjectURL(new Blob([await read(path)])),
    async getUsedBytes() {
      const paths = await listPaths('');
      return sum(await Promise.all(paths.map(async (path) => (await read(path)).length)));
    },
    getAvailableBytes: async () => Infinity,
    yieldToEvents: async () => undefined,
  };
}
