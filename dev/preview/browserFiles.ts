import { delay } from 'es-toolkit';
import { del, get, keys, set } from 'idb-keyval';

import type { Exporter, ExportFile, FilePicker } from '@services/types';
import type { FileReader, FileSystem } from '@storage/fileSystem';

import { createKeyValueFileSystem } from '../keyValueFileSystem';

const SLOW_SAVE_DELAY_MS = 2000;

/** Keeps files in IndexedDB, so that maps survive a reload. `disk` selects a fault. */
export function createBrowserFileSystem(query: URLSearchParams): FileSystem {
  const fileSystem = createKeyValueFileSystem({ keys: keys<string>, get, set, delete: del });
  switch (query.get('disk')) {
    case 'full':
      return { ...fileSystem, getAvailableBytes: async () => 0 };
    case 'unreadable':
      return { ...fileSystem, list: (path) => Promise.reject(new Error(`Cannot list ${path}`)) };
    default:
      return fileSystem;
  }
}

async function downloadFile(
  { name, mimeType, writeContent }: ExportFile,
  delayMs: number,
): Promise<void> {
  const chunks: BlobPart[] = [];
  await writeContent({
    async write(bytes) {
      chunks.push(bytes.slice());
      if (chunks.length === 1) await delay(delayMs);
    },
  });
  const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Downloads the file in place of the share sheet. `save` can be slow, or cancel Save to Files. */
export function createBrowserExporter(query: URLSearchParams): Exporter {
  const delayMs = query.get('save') === 'slow' ? SLOW_SAVE_DELAY_MS : 0;
  return {
    share: (file) => downloadFile(file, delayMs),
    async saveToFiles(file) {
      if (query.get('save') === 'cancelled') return 'cancelled';
      await downloadFile(file, delayMs);
      return 'saved';
    },
  };
}

/** Opens the browser's file dialog. Resolves with undefined if the user cancels. */
function chooseBrowserFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function createBlobReader(blob: Blob): FileReader {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  };
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseBrowserFile();
    return file && createBlobReader(file);
  },
};
