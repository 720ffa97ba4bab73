import { ZOOM_LEVELS, type ZoomLevel } from '@model/viewSettings';

/** The scale at which each level begins, in screen points per cell. */
export const ZOOM_LEVEL_MIN_SCALES: Record<ZoomLevel, number> = {
  overview: 0,
  regional: 1,
  detail: 2 * Math.SQRT2,
  village: 8,
};

/** The closest zoom, in screen points per cell. */
export const MAX_SCALE = 20;

export function getZoomLevel(scale: number): ZoomLevel {
  'worklet';
  if (scale >= ZOOM_LEVEL_MIN_SCALES.village) return 'village';
  if (scale >= ZOOM_LEVEL_MIN_SCALES.detail) return 'detail';
  return scale >= ZOOM_LEVEL_MIN_SCALES.regional ? 'regional' : 'overview';
}

/** Whether `level` is `minLevel` or closer. */
export function isZoomAtLeast(level: ZoomLevel, minLevel: ZoomLevel): boolean {
  return ZOOM_LEVELS.indexOf(level) >= ZOOM_LEVELS.indexOf(minLevel);
}
