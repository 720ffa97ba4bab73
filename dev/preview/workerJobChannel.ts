import { createAppError } from '@model/errors';
import type { JobChannel, JobChannelOptions } from '@services/jobRunner';

import type { WorkerRequest, WorkerResponse } from './jobWorker';

/** Runs the real jobs in a Web Worker, in place of the phone's worklet runtime. */
export function createWorkerJobChannel(): JobChannel {
  let idleWorker: Worker | undefined;

  function callWorker<Result>(
    request: WorkerRequest,
    options?: JobChannelOptions,
  ): Promise<Result> {
    const worker = idleWorker ?? new Worker(new URL('./jobWorker', window.location.href));
    idleWorker = undefined;
    return new Promise((resolve, reject) => {
      const cancelJob = (): void => {
        worker.terminate();
        reject(createAppError('cancelled', 'The job was cancelled'));
      };
      options?.signal?.addEventListener('abort', cancelJob);
      worker.onerror = (event) => reject(new Error(`The job worker failed: ${event.message}`));
      worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
        if ('progress' in data) return options?.onProgress(data.progress);
        options?.signal?.removeEventListener('abort', cancelJob);
        idleWorker = worker;
        resolve(data.result as Result);
      };
      worker.postMessage(request);
    });
  }

  return {
    putAttachment: (index, attachment) => callWorker({ call: 'putAttachment', index, attachment }),
    takeAttachment: (index) => callWorker({ call: 'takeAttachment', index }),
    runJob: (name, inputJson, options) => callWorker({ call: 'runJob', name, inputJson }, options),
  };
}
