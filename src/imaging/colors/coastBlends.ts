import type { RgbaImage } from '@model/generationRequest';
import { getCellIndex } from '@model/geometry';
import { type ColorLegend, MASK_CLASS } from '@model/project';

import { findIndices, NO_LABEL } from '../morphology';
import { parseRgb, type RgbColor } from './colorSpace';

/** Greatest sRGB distance of a blended colour from the line between its two sources. */
const MAX_BLEND_DISTANCE = 0.12;
/** With a share of land in this range, the coast runs through the middle of a pixel. */
const EVEN_SHARES = { min: 0.35, max: 0.65 };
/** The class of such a pixel, beside those of `MASK_CLASS`. */
const EVEN_BLEND = 3;
/** Least ratio between the colour steps on the two axes that decides the direction of a coast. */
const DECISIVE_DISTANCE_RATIO = 1.1;

interface CoastBlend {
  sea: RgbColor;
  seaToLand: RgbColor;
}

function subtractColors(first: RgbColor, second: RgbColor): RgbColor {
  return { r: first.r - second.r, g: first.g - second.g, b: first.b - second.b };
}

function getDotProduct(first: RgbColor, second: RgbColor): number {
  return first.r * second.r + first.g * second.g + first.b * second.b;
}

function classifyLandShare(landShare: number): number {
  if (landShare < EVEN_SHARES.min) return MASK_CLASS.sea;
  return landShare > EVEN_SHARES.max ? MASK_CLASS.land : EVEN_BLEND;
}

/** Every pair of a sea sample and a land sample. */
export function listCoastBlends(legend: ColorLegend): CoastBlend[] {
  const landColors = legend.land.map(parseRgb);
  return legend.sea
    .map(parseRgb)
    .flatMap((sea) => landColors.map((land) => ({ sea, seaToLand: subtractColors(land, sea) })));
}

/**
 * Antialiasing and resampling mix the two sides of a coast linearly in sRGB. Returns the class with
 * the larger part in such a mix, `EVEN_BLEND`, or undefined when `color` is not a mix.
 */
export function classifyBlend(color: RgbColor, blends: CoastBlend[]): number | undefined {
  let nearestClass: number | undefined;
  let nearestSquaredDistance = MAX_BLEND_DISTANCE ** 2;
  for (const { sea, seaToLand } of blends) {
    const offset = subtractColors(color, sea);
    const projection = getDotProduct(offset, seaToLand);
    const landShare = projection / getDotProduct(seaToLand, seaToLand);
    const squaredDistance = getDotProduct(offset, offset) - projection * landShare;
    if (landShare > 0 && landShare < 1 && squaredDistance < nearestSquaredDistance) {
      nearestSquaredDistance = squaredDistance;
      nearestClass = classifyLandShare(landShare);
    }
  }
  return nearestClass;
}

function measurePixelDistance(
  { pixels }: RgbaImage,
  firstIndex: number,
  secondIndex: number,
): number {
  const getDelta = (channel: number): number =>
    pixels[firstIndex * 4 + channel] - pixels[secondIndex * 4 + channel];
  return Math.hypot(getDelta(0), getDelta(1), getDelta(2));
}

/** The left neighbour on a vertical coast, the upper one on a horizontal coast, or else both. */
function listPixelsBeforeCoast(image: RgbaImage, index: number): number[] {
  const left = index % image.width > 0 ? index - 1 : index;
  const above = index >= image.width ? index - image.width : index;
  const leftDistance = measurePixelDistance(image, index, left);
  const aboveDistance = measurePixelDistance(image, index, above);
  if (leftDistance > aboveDistance * DECISIVE_DISTANCE_RATIO) return [left];
  return aboveDistance > leftDistance * DECISIVE_DISTANCE_RATIO ? [above] : [left, above];
}

/**
 * The top-left rule of rasterization: a pixel whose centre lies on the coast belongs to the side
 * that starts there. A one-cell strait that straddles two pixels therefore stays open.
 */
function classifyEvenBlend(image: RgbaImage, classes: Uint8Array, index: number): number {
  const { sea, land } = MASK_CLASS;
  const previousClasses = listPixelsBeforeCoast(image, index)
    .map((pixelIndex) => classes[pixelIndex])
    .filter((pixelClass) => pixelClass !== EVEN_BLEND);
  if (previousClasses.length === 0) return NO_LABEL;
  if (!previousClasses.includes(sea)) return sea;
  if (!previousClasses.includes(land)) return land;
  // At a corner both sides end. The blend continues past it only in the mouth of a strait.
  const nextIndex = getCellIndex(
    image,
    (index % image.width) + 1,
    Math.floor(index / image.width) + 1,
  );
  return classes[nextIndex] === EVEN_BLEND ? sea : classes[nextIndex];
}

/** Replaces each `EVEN_BLEND` with sea or land, or with `NO_LABEL` if it follows another. */
export function resolveEvenBlends(image: RgbaImage, classes: Uint8Array): Int32Array {
  const resolved = new Int32Array(classes);
  for (const index of findIndices(classes, EVEN_BLEND)) {
    resolved[index] = classifyEvenBlend(image, classes, index);
  }
  return resolved;
}
