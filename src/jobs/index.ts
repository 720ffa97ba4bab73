import { createJobHost } from './jobHost';
import { JOBS } from './jobList';

/** The entry of the background runtime. scripts/buildJobs.ts bundles it into one worklet. */
export const jobHost = createJobHost(JOBS);
