import type { InputMode } from '@model/project';

import type { FileSystem } from './fileSystem';
import type { Transaction } from './transaction';

function getDraftPath(mode: InputMode): string {
  return `drafts/${mode}.bin`;
}

export function readDraftMask(
  fileSystem: FileSystem,
  mode: InputMode,
): Promise<Uint8Array | undefined> {
  return fileSystem.read(getDraftPath(mode)).catch(() => undefined);
}

export async function stageDraftMask(
  transaction: Transaction,
  mode: InputMode,
  cells: Uint8Array | undefined,
): Promise<void> {
  if (cells) await transaction.write(getDraftPath(mode), cells);
  else transaction.delete(getDraftPath(mode));
}
