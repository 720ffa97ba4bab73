import { describeFailure, type JobFailure, type JobResult } from '@jobs/jobHost';
import {
  decodeAttachment,
  encodeAttachment,
  packValue,
  unpackValue,
  type Attachment,
  type EncodedAttachment,
  type PackedValue,
} from '@jobs/packedValue';
import { createAppError, throwIfAborted } from '@model/errors';
import { createSerialQueue } from '@storage/serialQueue';

import type { JobRunner } from './types';

export interface JobChannelOptions {
  onProgress: (progress: PackedValue) => void;
  signal?: AbortSignal;
}

/** The calls of a `JobHost`, made from another thread. */
export interface JobChannel {
  putAttachment(index: number, attachment: EncodedAttachment): Promise<void>;
  runJob(name: string, inputJson: string, options: JobChannelOptions): Promise<JobResult>;
  takeAttachment(index: number): Promise<EncodedAttachment>;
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
  for (const [index, attachment] of input.attachments.entries()) {
    await channel.putAttachment(index, encodeAttachment(attachment));
  }
  throwIfAborted(options.signal);
  const result = await channel.runJob(name, input.json, options);
  if ('failure' in result) throw createJobError(result.failure);

  const attachments: Attachment[] = [];
  for (let index = 0; index < result.attachmentCount; index++) {
    attachments.push(decodeAttachment(await channel.takeAttachment(index)));
  }
  return { json: result.json, attachments };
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
