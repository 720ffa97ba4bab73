import { clamp } from 'es-toolkit';

import { MASK_SIZE } from '@imaging/maskGrid';
import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';

export type Rgb = readonly [red: number, green: number, blue: number];

export const MAP_COLORS = {
  deepSea: [44, 96, 176],
  shallowSea: [92, 156, 222],
  lowland: [104, 176, 88],
  upland: [214, 214, 134],
  mountain: [134, 88, 48],
} satisfies Record<string, Rgb>;

export function drawImage(
  { width, height }: GridSize,
  getColor: (x: number, y: number) => Rgb,
): RgbaImage {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = getColor(x, y);
      for (let channel = 0; channel < 3; channel++)
        pixels[(y * width + x) * 4 + channel] = color[channel];
    }
  }
  return { width, height, pixels };
}

/** Roughly how many pixels inside the coast of the sample island a position is; negative at sea. */
export function getInlandDistance({ width, height }: GridSize, x: number, y: number): number {
  const offsetX = (x - width / 2) / 1.3;
  const offsetY = y - height / 2;
  const angle = Math.atan2(offsetY, offsetX);
  const relief =
    0.18 * Math.sin(3 * angle + 2) + 0.08 * Math.sin(7 * angle) + 0.025 * Math.sin(17 * angle);
  return height * 0.3 * (1 + relief) - Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** From 0 in full light to 1 in the shadow of an arm, which reaches over the sample island's coast. */
export function getShadowDepth(
  { width, height }: GridSize,
  x: number,
  y: number,
  penumbraWidth: number,
): number {
  const distance = Math.hypot(x - width * 0.72, Math.min(0, y - height * 0.55));
  return clamp((width * 0.16 - distance) / penumbraWidth, 0, 1);
}

/** The sample island in pencil on ruled paper, in light that fades to the right. */
export function drawSampleSketch(size = MASK_SIZE): RgbaImage {
  return drawImage(size, (x, y) => {
    const paper: Rgb = y % 28 === 14 ? [176, 200, 228] : [250, 246, 236];
    const [red, green, blue] = Math.abs(getInlandDistance(size, x, y)) < 2 ? [96, 96, 104] : paper;
    const light = 1 - (0.4 * x) / size.width;
    return [red * light, green * light, blue * light];
  });
}

export function getSampleMapColor(size: GridSize, x: number, y: number): Rgb {
  const inlandShare = getInlandDistance(size, x, y) / size.height;
  if (inlandShare <= 0) return inlandShare < -0.05 ? MAP_COLORS.deepSea : MAP_COLORS.shallowSea;
  if (inlandShare < 0.1) return MAP_COLORS.lowland;
  return inlandShare < 0.19 ? MAP_COLORS.upland : MAP_COLORS.mountain;
}

/** The sample island as a physical map, with a mountain in the middle. */
export function drawSampleMap(size = MASK_SIZE): RgbaImage {
  return drawImage(size, (x, y) => getSampleMapColor(size, x, y));
}
