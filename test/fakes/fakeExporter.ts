import type { ExportFile } from '@services/types';

import { collectBytes } from './memoryFiles';

/** Records every file that it is given. */
export function createFakeExporter() {
  const exportedFiles: { name: string; bytes: Buffer }[] = [];

  async function share({ name, writeContent }: ExportFile) {
    exportedFiles.push({ name, bytes: await collectBytes(writeContent) });
  }

  return {
    exportedFiles,
    share,
    saveToFiles: (file: ExportFile) => share(file).then(() => 'saved' as const),
  };
}
