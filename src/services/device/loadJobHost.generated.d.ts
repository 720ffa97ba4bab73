import type { JobHost } from '@jobs/jobHost';

/** A worklet that evaluates the bundle of src/jobs once per runtime. `npm run build-jobs` writes it. */
export function loadJobHost(): JobHost;
