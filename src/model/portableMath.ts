/**
 * Transcendental functions in pure JavaScript. The built-in `Math` versions round differently on
 * different engines, which would make a seed give different maps on different phones.
 * These are slow on an interpreter: call them per row or per feature, not per cell.
 */
export { default as asin } from '@stdlib/math-base-special-asin';
export { default as atan2 } from '@stdlib/math-base-special-atan2';
export { default as cos } from '@stdlib/math-base-special-cos';
export { default as pow } from '@stdlib/math-base-special-pow';
export { default as sin } from '@stdlib/math-base-special-sin';

export const RADIANS_PER_DEGREE = Math.PI / 180;
