import type { RgbaImage } from '@model/generationRequest';

/** Red, green and blue, from 0 to 255. */
export type Channels = readonly number[];

/** Added to each channel before a ratio is taken, because the darkest levels are mostly noise. */
export const BLACK_LEVEL = 4;
/** The change of chromaticity that noise gives, and that a tinted shadow gives per unit of log brightness. */
const MAX_NOISE_TINT = 0.012;
const MAX_SHADOW_TINT = 0.18;

export function getBrightness(color: Channels): number {
  return color[0] + color[1] + color[2] + 3 * BLACK_LEVEL;
}

export function readBrightness({ pixels }: RgbaImage, index: number): number {
  return pixels[index * 4] + pixels[index * 4 + 1] + pixels[index * 4 + 2] + 3 * BLACK_LEVEL;
}

/** A change of light scales the channels about equally, whereas a change of paint seldom does. */
export function isNeutralStep(from: Channels, to: Channels): boolean {
  const fromBrightness = getBrightness(from);
  const toBrightness = getBrightness(to);
  let tint = 0;
  for (let channel = 0; channel < 3; channel++) {
    const fromShare = (from[channel] + BLACK_LEVEL) / fromBrightness;
    tint += Math.abs((to[channel] + BLACK_LEVEL) / toBrightness - fromShare);
  }
  const logStep = Math.abs(Math.log(toBrightness / fromBrightness));
  return tint <= MAX_NOISE_TINT + logStep * MAX_SHADOW_TINT;
}
