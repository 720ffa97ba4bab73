import type { ExportFile } from './types';

export function createExportFile(name: string, mimeType: string, bytes: Uint8Array): ExportFile {
  return { name, mimeType, writeContent: (writer) => writer.write(bytes) };
}
