import { jobHost } from '@jobs/index';
import type { EncodedAttachment, PackedValue } from '@jobs/packedValue';

export type WorkerRequest =
  | { call: 'putAttachment'; index: number; attachment: EncodedAttachment }
  | { call: 'takeAttachment'; index: number }
  | { call: 'runJob'; name: string; inputJson: string };

export type WorkerResponse = { progress: PackedValue } | { result: unknown };

function handleRequest(request: WorkerRequest): unknown {
  switch (request.call) {
    case 'putAttachment':
      return jobHost.putAttachment(request.index, request.attachment);
    case 'takeAttachment':
      return jobHost.takeAttachment(request.index);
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
