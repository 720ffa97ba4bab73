import { createAppError, getErrorCode, type ErrorCode } from '@model/errors';
import type { JobContext } from '@model/jobContext';

import { packValue, unpackValue, type PackedValue, type TypedArray } from './packedValue';

export interface JobFailure {
  code?: ErrorCode;
  message: string;
  stack?: string;
}

export type JobResult = { json: string; arrayCount: number } | { failure: JobFailure };

export interface JobCallbacks {
  onProgress: (progress: PackedValue) => void;
  isCancelled: () => boolean;
}

/**
 * The background runtime's side of a job. Typed arrays are copied when they cross, so they cross
 * one at a time: `putArray` for each input array, `runJob`, then `takeArray` for each output array.
 */
export interface JobHost {
  putArray: (index: number, array: TypedArray) => void;
  runJob: (name: string, inputJson: string, callbacks: JobCallbacks) => JobResult;
  takeArray: (index: number) => TypedArray;
}

type Job = (input: never, context: JobContext<unknown>) => unknown;

/** Hermes and V8 both report a failed ArrayBuffer allocation as a RangeError that says so. */
function isAllocationFailure(error: Error): boolean {
  return error.name === 'RangeError' && /alloc/i.test(error.message);
}

export function describeFailure(thrown: unknown): JobFailure {
  const error = thrown as Error;
  const code = isAllocationFailure(error) ? 'outOfMemory' : getErrorCode(error);
  return { code, message: error.message, stack: error.stack };
}

function createJobContext({ onProgress, isCancelled }: JobCallbacks): JobContext<unknown> {
  return {
    reportProgress: (progress) => onProgress(packValue(progress)),
    throwIfCancelled: () => {
      if (isCancelled()) throw createAppError('cancelled', 'The job was cancelled');
    },
  };
}

export function createJobHost(jobs: Record<string, Job>): JobHost {
  let arrays: TypedArray[] = [];
  return {
    putArray(index, array) {
      arrays[index] = array;
    },
    runJob(name, inputJson, callbacks) {
      try {
        const input = unpackValue<never>({ json: inputJson, arrays });
        const output = packValue(jobs[name](input, createJobContext(callbacks)));
        arrays = output.arrays;
        return { json: output.json, arrayCount: arrays.length };
      } catch (error) {
        arrays = [];
        return { failure: describeFailure(error) };
      }
    },
    takeArray(index) {
      const array = arrays[index];
      // Releases the array now, while the later ones are still being copied.
      delete arrays[index];
      return array;
    },
  };
}
