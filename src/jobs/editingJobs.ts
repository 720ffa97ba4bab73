export const EDITING_JOBS = {};
