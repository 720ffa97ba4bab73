import { createAppError, getErrorCode, type ErrorCode } from '@model/errors';
import type { JobContext } from '@model/jobContext';

import {
  decodeAttachment,
  encodeAttachment,
  packValue,
  unpackValue,
  type Attachment,
  type EncodedAttachment,
  type PackedValue,
} from './packedValue';

export interface JobFailure {
  code?: ErrorCode;
  message: string;
  stack?: string;
}

export type JobResult = { json: string; attachmentCount: number } | { failure: JobFailure };

export interface JobCallbacks {
  onProgress: (progress: PackedValue) => void;
  isCancelled: () => boolean;
}

/**
 * The background runtime's side of a job. The calls are `putAttachment` for each attachment of the
 * input, `runJob`, then `takeAttachment` for each attachment of the output.
 */
export interface JobHost {
  putAttachment: (index: number, attachment: EncodedAttachment) => void;
  runJob: (name: string, inputJson: string, callbacks: JobCallbacks) => JobResult;
  takeAttachment: (index: number) => EncodedAttachment;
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
  let attachments: Attachment[] = [];
  return {
    putAttachment(index, attachment) {
      attachments[index] = decodeAttachment(attachment);
    },
    runJob(name, inputJson, callbacks) {
      try {
        const input = unpackValue<never>({ json: inputJson, attachments });
        // Also releases the attachments of an earlier job that was cancelled before its run.
        attachments = [];
        const output = packValue(jobs[name](input, createJobContext(callbacks)));
        attachments = output.attachments;
        return { json: output.json, attachmentCount: attachments.length };
      } catch (error) {
        return { failure: describeFailure(error) };
      }
    },
    takeAttachment(index) {
      const attachment = attachments[index];
      // Releases the attachment now, while the later ones are still being copied.
      delete attachments[index];
      return encodeAttachment(attachment);
    },
  };
}
