import { clamp, pick } from 'es-toolkit';

import type { GridSize, Rect } from '@model/geometry';

import { fitInside, MASK_SIZE } from './maskGrid';

/** The edges of a crop as shares, from 0 to 1, of the rotated photo's width and height. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
export type CropEdge = keyof Crop;

/** The part of a photo that becomes the map. The photo is rotated first, then cropped. */
export interface Framing {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  crop: Crop;
}

export const WHOLE_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
export const WHOLE_PHOTO: Framing = { quarterTurns: 0, crop: WHOLE_CROP };

const TURNS_PER_CIRCLE = 4;
/** The smallest crop, as a share of each side. */
const MIN_CROP_SHARE = 0.15;

export function getRotatedSize({ width, height }: GridSize, quarterTurns: number): GridSize {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Turns the photo a quarter clockwise. The crop keeps its content. */
export function rotateFraming({ quarterTurns, crop }: Framing): Framing {
  return {
    quarterTurns: (quarterTurns + 1) % TURNS_PER_CIRCLE,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

/** The crop in whole units of `size`, at least one unit wide and high. */
export function getCropRect({ width, height }: GridSize, crop: Crop): Rect {
  const x = Math.min(width - 1, Math.round(crop.left * width));
  const y = Math.min(height - 1, Math.round(crop.top * height));
  return {
    x,
    y,
    width: Math.max(1, Math.round(crop.right * width) - x),
    height: Math.max(1, Math.round(crop.bottom * height) - y),
  };
}

/** The pixels of the unrotated photo that the framing selects. */
export function getSourceRect(photoSize: GridSize, framing: Framing): Rect {
  return framing.quarterTurns === 0
    ? getCropRect(photoSize, framing.crop)
    : getSourceRect(photoSize, rotateFraming(framing));
}

/** The largest centred crop that has the shape of the map, and so needs no padding. */
export function getMapShapedCrop(size: GridSize): Crop {
  const { width, height } = fitInside(MASK_SIZE, size);
  const left = (1 - width / size.width) / 2;
  const top = (1 - height / size.height) / 2;
  return { left, top, right: 1 - left, bottom: 1 - top };
}

/** Moves `edges` by shares of the photo. Without any edge, it moves the whole crop. */
export function dragCrop(crop: Crop, edges: CropEdge[], deltaX: number, deltaY: number): Crop {
  const { left, top, right, bottom } = crop;
  if (edges.length === 0) {
    const shiftX = clamp(deltaX, -left, 1 - right);
    const shiftY = clamp(deltaY, -top, 1 - bottom);
    return {
      left: left + shiftX,
      top: top + shiftY,
      right: right + shiftX,
      bottom: bottom + shiftY,
    };
  }
  const dragged: Crop = {
    left: clamp(left + deltaX, 0, Math.max(left, right - MIN_CROP_SHARE)),
    top: clamp(top + deltaY, 0, Math.max(top, bottom - MIN_CROP_SHARE)),
    right: clamp(right + deltaX, Math.min(right, left + MIN_CROP_SHARE), 1),
    bottom: clamp(bottom + deltaY, Math.min(bottom, top + MIN_CROP_SHARE), 1),
  };
  return { ...crop, ...pick(dragged, edges) };
}
