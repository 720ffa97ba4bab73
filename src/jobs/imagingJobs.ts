export const IMAGING_JOBS = {};
