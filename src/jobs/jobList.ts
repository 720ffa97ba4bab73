import type { JobContext } from '@model/jobContext';

import { EDITING_JOBS } from './editingJobs';
import { EXPORT_JOBS } from './exportJobs';
import { GENERATION_JOBS } from './generationJobs';
import { IMAGING_JOBS } from './imagingJobs';

/**
 * Every computation that runs on the background runtime. A job is a synchronous function
 * `(input, context) => output`; its input, output and progress hold only JSON values and typed arrays.
 */
export const JOBS = { ...GENERATION_JOBS, ...EDITING_JOBS, ...IMAGING_JOBS, ...EXPORT_JOBS };

type Jobs = typeof JOBS;
export type JobName = keyof Jobs;
export type JobInput<Name extends JobName> = Parameters<Jobs[Name]>[0];
export type JobOutput<Name extends JobName> = ReturnType<Jobs[Name]>;
export type JobProgress<Name extends JobName> =
  Parameters<Jobs[Name]> extends [unknown, JobContext<infer Progress>] ? Progress : never;
