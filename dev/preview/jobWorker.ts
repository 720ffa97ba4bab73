import { jobHost } from '@jobs/index';
import type { PackedValue, TypedArray } from '@jobs/packedValue';

export type WorkerRequest =
  | { call: 'putArray'; index: number; array: TypedArray }
  | { call: 'takeArray'; index: number }
  | { call: 'runJob'; name: string; inputJson: string };

export type WorkerResponse = { progress: PackedValue } | { result: unknown };

function handleRequest(request: WorkerRequest): unknown {
  switch (request.call) {
    case 'putArray':
      return jobHost.putArray(request.index, request.array);
    case 'takeArray':
      return jobHost.takeArray(request.index);
    case 'runJob':
      return jobHost.runJob(request.name, request.inputJson, {
        onProgress: (progress) => postMessage({ progress } satisfies WorkerResponse),
        // A busy worker receives no messages, so the page cancels a job by terminating it.
        isCancelled: () => false,
      });
  }
}

addEventListener('message', ({ data }: MessageEvent<WorkerRequest>) => {
  postMessage({ result: handleRequest(data) } satisfies WorkerResponse);
});
