import type { FileReader, FileWriter } from '@storage/fileSystem';

export async function collectBytes(
  writeContent: (writer: FileWriter) => Promise<unknown>,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await writeContent({ write: async (bytes) => void chunks.push(bytes) });
  return Buffer.concat(chunks);
}

export function createMemoryReader(bytes: Uint8Array): FileReader {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: () => undefined,
  };
}
