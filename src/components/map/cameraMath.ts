import { mapValues } from 'es-toolkit';

import type { Viewport } from '@cartography/viewport';
import type { GridSize, Point, Rect } from '@model/geometry';

/** The content position at the centre of the view, and the screen points per content unit. */
export interface CameraPose {
  centerX: number;
  centerY: number;
  scale: number;
}

/** The strips of a view that floating controls cover, in screen points. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A view, and the strips of it that are covered. */
export interface ViewArea {
  size: GridSize;
  insets: Insets;
}

/** A view still counts as fitted when it is closer by up to this factor. */
export const FIT_TOLERANCE = 1.25;
/** How far the view's centre may leave the content, as a share of the view. */
const MAX_OVERSHOOT_SHARE = 0.3;
/** Insets never leave less than this share of the view, however tall a sheet is. */
const MIN_CLEAR_SHARE = 0.2;

export function toContentPoint(viewport: Viewport, screenX: number, screenY: number): Point {
  'worklet';
  return [viewport.x + screenX / viewport.scale, viewport.y + screenY / viewport.scale];
}

/** The positions that the view's centre may take along one axis. */
export function getCenterRange(
  contentLength: number,
  viewLength: number,
  unitsPerPoint: number,
): [min: number, max: number] {
  'worklet';
  const overshoot = viewLength * MAX_OVERSHOOT_SHARE * unitsPerPoint;
  return [-overshoot, contentLength + overshoot];
}

/** The pose that shows `point` in the middle of the area that `insets` leave clear. */
export function getCenteredPose([x, y]: Point, scale: number, insets: Insets): CameraPose {
  return {
    centerX: x + (insets.right - insets.left) / 2 / scale,
    centerY: y + (insets.bottom - insets.top) / 2 / scale,
    scale,
  };
}

/** The pose that moves what `pose` shows in the middle of `from` to the middle of `to`. */
export function getShiftedPose(pose: CameraPose, from: Insets, to: Insets): CameraPose {
  const change = mapValues(to, (inset, side) => inset - from[side]);
  return getCenteredPose([pose.centerX, pose.centerY], pose.scale, change);
}

/** The closest pose, up to `maxScale`, that shows all of `rect` clear of `insets`. */
export function getFitPose(
  rect: Rect,
  { width, height }: GridSize,
  insets: Insets,
  maxScale = Infinity,
): CameraPose {
  const clearWidth = Math.max(width - insets.left - insets.right, width * MIN_CLEAR_SHARE);
  const clearHeight = Math.max(height - insets.top - insets.bottom, height * MIN_CLEAR_SHARE);
  const scale = Math.min(clearWidth / rect.width, clearHeight / rect.height, maxScale);
  return getCenteredPose([rect.x + rect.width / 2, rect.y + rect.height / 2], scale, insets);
}

export function isPointClear([x, y]: Point, viewport: Viewport, insets: Insets): boolean {
  const screenX = (x - viewport.x) * viewport.scale;
  const screenY = (y - viewport.y) * viewport.scale;
  return (
    screenX >= insets.left &&
    screenX <= viewport.width - insets.right &&
    screenY >= insets.top &&
    screenY <= viewport.height - insets.bottom
  );
}

/** The pose that brings `point` clear of `insets`; undefined if it is clear already. */
export function getRevealingPose(
  point: Point,
  viewport: Viewport,
  insets: Insets,
): CameraPose | undefined {
  if (isPointClear(point, viewport, insets)) return undefined;
  return getCenteredPose(point, viewport.scale, insets);
}
