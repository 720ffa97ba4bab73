/** Increase this whenever a request would give a different map than it did in the last release. */
export const GENERATOR_VERSION = 2;
