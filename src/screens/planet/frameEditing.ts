import type { RegionRect } from '@model/geometry';
import {
  createFrame,
  findSnapFrame,
  getFrameCenter,
  getFrameCorners,
  getFrameSizeKm,
  resizeFrame,
  type LonLat,
} from '@model/regionFrame';

import type { FrameGrab } from './planetCameraMath';

export interface FrameDraft {
  rect: RegionRect;
  /** Whether `rect` shares a whole edge with a region. */
  isSnapped: boolean;
}

/** How near a frame must come to the space beside a region, as a share of that space's size. */
const TAP_SNAP_TOLERANCE = 0.5;
const DRAG_SNAP_TOLERANCE = 0.22;
const RESIZE_SNAP_TOLERANCE = 0.05;

function snapFrame(
  rect: RegionRect,
  regions: readonly RegionRect[],
  tolerance: number,
): FrameDraft {
  const snapped = findSnapFrame(getFrameCenter(rect), regions, tolerance);
  return { rect: snapped ?? rect, isSnapped: snapped !== undefined };
}

export function placeFrame(
  center: LonLat,
  widthKm: number,
  regions: readonly RegionRect[],
): FrameDraft {
  return snapFrame(createFrame(center, widthKm), regions, TAP_SNAP_TOLERANCE);
}

export function scaleFrame(rect: RegionRect, factor: number): FrameDraft {
  const widthKm = getFrameSizeKm(rect).widthKm * factor;
  return { rect: createFrame(getFrameCenter(rect), widthKm), isSnapped: false };
}

/** The frame once the finger that holds it has moved to `position`. */
export function dragFrame(
  grab: FrameGrab,
  position: LonLat,
  regions: readonly RegionRect[],
): FrameDraft {
  const { rect, cornerIndex } = grab;
  const addDragOffset = ([lon, lat]: LonLat): LonLat => [
    lon + position[0] - grab.position[0],
    lat + position[1] - grab.position[1],
  ];
  if (cornerIndex === undefined) {
    const moved = createFrame(addDragOffset(getFrameCenter(rect)), getFrameSizeKm(rect).widthKm);
    return snapFrame(moved, regions, DRAG_SNAP_TOLERANCE);
  }
  const resized = resizeFrame(rect, cornerIndex, addDragOffset(getFrameCorners(rect)[cornerIndex]));
  return snapFrame(resized, regions, RESIZE_SNAP_TOLERANCE);
}
