import type { SkImage } from '@shopify/react-native-skia';
import {
  createSynchronizable,
  runOnRuntimeAsync,
  scheduleOnRN,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { JobResult } from '@jobs/jobHost';
import { copyAttachment, type EncodedAttachment, type PackedValue } from '@jobs/packedValue';
import { createAppError } from '@model/errors';

import type { JobChannel } from '../jobRunner';
import type { PngEncoder } from '../types';
import { loadJobHost } from './loadJobHost.generated';

function putAttachment(index: number, attachment: EncodedAttachment): void {
  'worklet';
  loadJobHost().putAttachment(index, attachment);
}

function takeAttachment(index: number): EncodedAttachment {
  'worklet';
  return loadJobHost().takeAttachment(index);
}

function runJob(
  name: string,
  inputJson: string,
  onProgress: (progress: PackedValue) => void,
  cancelFlag: Synchronizable<boolean>,
): JobResult {
  'worklet';
  return loadJobHost().runJob(name, inputJson, {
    onProgress: (progress) => scheduleOnRN(onProgress, progress),
    isCancelled: () => cancelFlag.getDirty(),
  });
}

function encodePng(image: SkImage): Uint8Array | null {
  'worklet';
  try {
    return image.encodeToBytes();
  } finally {
    // The bytes are copied twice on their way back, so the pixels are freed first.
    image.dispose();
  }
}

export function createWorkletJobChannel(runtime: WorkletRuntime): JobChannel {
  return {
    // Worklets cache the clone of an array for as long as the array lives, so a copy is sent.
    putAttachment: (index, attachment) =>
      runOnRuntimeAsync(runtime, putAttachment, index, copyAttachment(attachment)),
    takeAttachment: (index) => runOnRuntimeAsync(runtime, takeAttachment, index),
    async runJob(name, inputJson, { onProgress, signal }) {
      const cancelFlag = createSynchronizable(false);
      const cancelJob = (): void => cancelFlag.setBlocking(true);
      signal?.addEventListener('abort', cancelJob);
      try {
        return await runOnRuntimeAsync(runtime, runJob, name, inputJson, onProgress, cancelFlag);
      } finally {
        signal?.removeEventListener('abort', cancelJob);
      }
    },
  };
}

export function createWorkletPngEncoder(runtime: WorkletRuntime): PngEncoder {
  return {
    async encode(image) {
      const size = `${image.width()}x${image.height()}`;
      const bytes = await runOnRuntimeAsync(runtime, encodePng, image);
      if (bytes) return bytes;
      throw createAppError('exportFailed', `encodeToBytes returned null for a ${size} image`);
    },
  };
}
