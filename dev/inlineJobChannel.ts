import type { JobHost } from '@jobs/jobHost';
import type { JobChannel } from '@services/jobRunner';

/** Runs jobs on the calling thread. Arrays are copied, as they are between runtimes. */
export function createInlineJobChannel(jobHost: JobHost): JobChannel {
  return {
    putArray: async (index, array) => jobHost.putArray(index, array.slice()),
    takeArray: async (index) => jobHost.takeArray(index).slice(),
    runJob: async (name, inputJson, { onProgress, signal }) =>
      jobHost.runJob(name, inputJson, { onProgress, isCancelled: () => signal?.aborted ?? false }),
  };
}
