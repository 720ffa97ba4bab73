import { describeFailure, type JobFailure, type JobResult } from '@jobs/jobHost';
import { packValue, unpackValue, type PackedValue, type TypedArray } from '@jobs/packedValue';
import { createAppError, throwIfAborted } from '@model/errors';
import { createSerialQueue } from '@storage/serialQueue';

import type { JobRunner } from './types';

export interface JobChannelOptions {
  onProgress: (progress: PackedValue) => void;
  signal?: AbortSignal;
}

/** The calls of a `JobHost`, made from another thread. */
export interface JobChannel {
  putArray(index: number, array: TypedArray): Promise<void>;
  runJob(name: string, inputJson: string, options: JobChannelOptions): Promise<JobResult>;
  takeArray(index: number): Promise<TypedArray>;
}

function createJobError({ code, message, stack }: JobFailure): Error {
  return Object.assign(code ? createAppError(code, message) : new Error(message), { stack });
}

async function runPackedJob(
  channel: JobChannel,
  name: string,
  input: PackedValue,
  options: JobChannelOptions,
): Promise<PackedValue> {
  for (const [index, array] of input.arrays.entries()) await channel.putArray(index, array);
  throwIfAborted(options.signal);
  const result = await channel.runJob(name, input.json, options);
  if ('failure' in result) throw createJobError(result.failure);

  const arrays: TypedArray[] = [];
  for (let index = 0; index < result.arrayCount; index++) {
    arrays.push(await channel.takeArray(index));
  }
  return { json: result.json, arrays };
}

export function createJobRunner(channel: JobChannel): JobRunner {
  const enqueue = createSerialQueue();
  return {
    run: (name, input, { onProgress, signal } = {}) =>
      enqueue(async () => {
        throwIfAborted(signal);
        const output = await runPackedJob(channel, name, packValue(input), {
          signal,
          onProgress: (progress) => {
            if (!signal?.aborted) onProgress?.(unpackValue(progress));
          },
        }).catch((error: unknown) => {
          // Copying a layer can run out of memory on this side too.
          throw createJobError(describeFailure(error));
        });
        throwIfAborted(signal);
        return unpackValue(output);
      }),
  };
}
