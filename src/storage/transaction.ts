import { createAppError, getErrorCode } from '@model/errors';

import type { FileSystem } from './fileSystem';

/**
 * Phones cannot replace even one file atomically, so every change goes through a redo journal. New
 * files are staged in one directory, and renaming the plan into it commits them. A committed plan
 * is applied again after any interruption; a directory without a plan is discarded.
 */
const STAGING_DIRECTORY = 'staging';
const DRAFT_PLAN_PATH = `${STAGING_DIRECTORY}/plan.draft`;
const PLAN_PATH = `${STAGING_DIRECTORY}/plan.json`;

/** Space that writes leave free, so that a full phone can still write the plan of a deletion. */
const RESERVED_BYTES = 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

interface Plan {
  /** The staged file with index `i` replaces `targetPaths[i]`. */
  targetPaths: string[];
  deletedPaths: string[];
}

export interface Transaction {
  /** Resolves with the path of the staged file, which can be read until the commit. */
  write(path: string, content: Uint8Array | string): Promise<string>;
  copy(sourcePath: string, targetPath: string): Promise<void>;
  delete(path: string): void;
}

function getStagedPath(index: number): string {
  return `${STAGING_DIRECTORY}/${index}`;
}

/** Writes are not synced, so a power cut can truncate a plan. That must not block the whole library. */
function parsePlan(text: string): Plan {
  try {
    return JSON.parse(text);
  } catch {
    return { targetPaths: [], deletedPaths: [] };
  }
}

/** Completes a committed transaction and discards any other. It is safe to repeat. */
export async function recoverTransaction(fileSystem: FileSystem): Promise<void> {
  const names = await fileSystem.list(STAGING_DIRECTORY);
  const stagedPaths = new Set(names.map((name) => `${STAGING_DIRECTORY}/${name}`));
  if (stagedPaths.has(PLAN_PATH)) {
    const plan = parsePlan(await fileSystem.readText(PLAN_PATH));
    for (const [index, targetPath] of plan.targetPaths.entries()) {
      if (!stagedPaths.has(getStagedPath(index))) continue;
      await fileSystem.delete(targetPath);
      await fileSystem.move(getStagedPath(index), targetPath);
    }
    for (const path of plan.deletedPaths) await fileSystem.delete(path);
  }
  if (names.length > 0) await fileSystem.delete(STAGING_DIRECTORY);
}

/** The file system has no error type for a full disk, which is why its writes fail in practice. */
function throwStorageFull(cause: unknown): never {
  throw getErrorCode(cause)
    ? cause
    : createAppError('storageFull', `A write failed: ${cause}`, cause);
}

function createTransaction(fileSystem: FileSystem, plan: Plan): Transaction {
  function addTarget(targetPath: string): string {
    plan.targetPaths.push(targetPath);
    return getStagedPath(plan.targetPaths.length - 1);
  }

  return {
    async write(path, content) {
      const byteCount =
        content.length * (typeof content === 'string' ? MAX_UTF8_BYTES_PER_CODE_UNIT : 1);
      const availableBytes = await fileSystem.getAvailableBytes();
      if (byteCount + RESERVED_BYTES > availableBytes) {
        throw createAppError(
          'storageFull',
          `${path} needs ${byteCount} bytes; ${availableBytes} are free`,
        );
      }
      const stagedPath = addTarget(path);
      await fileSystem.write(stagedPath, content).catch(throwStorageFull);
      return stagedPath;
    },
    copy: (sourcePath, targetPath) =>
      fileSystem.copy(sourcePath, addTarget(targetPath)).catch(throwStorageFull),
    delete(path) {
      plan.deletedPaths.push(path);
    },
  };
}

/** Applies all of the changes that `stageChanges` makes or, if this rejects, none of them. */
export async function runTransaction<Result>(
  fileSystem: FileSystem,
  stageChanges: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const plan: Plan = { targetPaths: [], deletedPaths: [] };
  try {
    const result = await stageChanges(createTransaction(fileSystem, plan));
    await fileSystem.write(DRAFT_PLAN_PATH, JSON.stringify(plan)).catch(throwStorageFull);
    await fileSystem.move(DRAFT_PLAN_PATH, PLAN_PATH).catch(throwStorageFull);
    return result;
  } finally {
    // The outcome is already decided. If this fails, the store's next call recovers or reports it.
    await recoverTransaction(fileSystem).catch(() => undefined);
  }
}
