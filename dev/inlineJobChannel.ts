import type { JobHost } from '@jobs/jobHost';
import { copyAttachment } from '@jobs/packedValue';
import type { JobChannel } from '@services/jobRunner';

/** Runs jobs on the calling thread. Arrays are copied, as they are between runtimes. */
export function createInlineJobChannel(jobHost: JobHost): JobChannel {
  return {
    putAttachment: async (index, attachment) =>
      jobHost.putAttachment(index, copyAttachment(attachment)),
    takeAttachment: async (index) => copyAttachment(jobHost.takeAttachment(index)),
    runJob: async (name, inputJson, { onProgress, signal }) =>
      jobHost.runJob(name, inputJson, { onProgress, isCancelled: () => signal?.aborted ?? false }),
  };
}
