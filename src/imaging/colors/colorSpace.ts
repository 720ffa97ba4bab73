import { convertOklabToRgb, convertRgbToOklab, parseHex, serializeHex } from 'culori/fn';

import type { RgbaImage } from '@model/generationRequest';

/** A colour in Oklab, where Euclidean distance matches perceived difference. */
export interface LabColor {
  l: number;
  a: number;
  b: number;
}

/** sRGB channels from 0 to 1. */
export interface RgbColor {
  r: number;
  g: number;
  b: number;
}

/** A bin holds the colours that share the top five bits of each channel. */
const BITS_PER_CHANNEL = 5;
const DROPPED_BITS = 8 - BITS_PER_CHANNEL;
const MAX_CHANNEL = (1 << BITS_PER_CHANNEL) - 1;
export const COLOR_BIN_COUNT = 1 << (3 * BITS_PER_CHANNEL);

/** Oklab chroma up to which a colour is black, grey or white. */
export const MAX_GREY_CHROMA = 0.02;

/** Hillshade, depth tints and uneven light change lightness within a class, so it counts less. */
const LIGHTNESS_WEIGHT = 0.5;

export function getColorDistance(first: LabColor, second: LabColor): number {
  const deltaL = (first.l - second.l) * LIGHTNESS_WEIGHT;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return Math.sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB);
}

export function findNearestColorIndex(color: LabColor, candidates: LabColor[]): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < candidates.length; index++) {
    const distance = getColorDistance(color, candidates[index]);
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

/** The colour bin of each pixel. Colour conversions then run per bin and not per pixel. */
export function assignColorBins({ width, height, pixels }: RgbaImage): Uint16Array {
  const pixelCount = width * height;
  const bins = new Uint16Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const offset = index * 4;
    bins[index] =
      ((pixels[offset] >> DROPPED_BITS) << (2 * BITS_PER_CHANNEL)) |
      ((pixels[offset + 1] >> DROPPED_BITS) << BITS_PER_CHANNEL) |
      (pixels[offset + 2] >> DROPPED_BITS);
  }
  return bins;
}

export function getBinRgb(bin: number): RgbColor {
  return {
    r: (bin >> (2 * BITS_PER_CHANNEL)) / MAX_CHANNEL,
    g: ((bin >> BITS_PER_CHANNEL) & MAX_CHANNEL) / MAX_CHANNEL,
    b: (bin & MAX_CHANNEL) / MAX_CHANNEL,
  };
}

export function getBinColor(bin: number): LabColor {
  return convertRgbToOklab(getBinRgb(bin));
}

export function parseRgb(hex: string): RgbColor {
  const color = parseHex(hex);
  if (!color) throw new Error(`Expected a #rrggbb colour, received "${hex}"`);
  return color;
}

export function parseColor(hex: string): LabColor {
  return convertRgbToOklab(parseRgb(hex));
}

export function formatColor(color: LabColor): string {
  return serializeHex(convertOklabToRgb(color));
}
