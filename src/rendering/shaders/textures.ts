import type { FilterMode, SkImage, SkShader } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';

import { createFractalNoise } from '@generation/noise';
import { createRandom } from '@generation/random';
import type { RgbaImage } from '@model/generationRequest';

import { createRasterImage } from '../rasterImage';
import { AlphaType, ColorType, MipmapMode, type SkiaApi, TileMode } from '../skiaApi';
import { NOISE_TEXTURE_SIDE } from './common';

const CHANNEL_MAX = 255;
/** The standard deviation of a fractal channel. */
const NOISE_DEVIATION = 46;
const FRACTAL_NOISE = { wavelengthCells: 16, persistence: 0.68 };

/** Fractal noise in red and green, and white noise in blue. It is the same for every map. */
export const getNoiseTexture = once((): RgbaImage => {
  const grid = { width: NOISE_TEXTURE_SIDE, height: NOISE_TEXTURE_SIDE, kmPerCell: 1 };
  const random = createRandom(0, 'noiseTexture');
  const red = createFractalNoise(grid, random, FRACTAL_NOISE);
  const green = createFractalNoise(grid, random, FRACTAL_NOISE);
  const channels = new Uint8ClampedArray(red.length * 4).fill(CHANNEL_MAX);
  for (let index = 0; index < NOISE_TEXTURE_SIDE ** 2; index++) {
    channels[4 * index] = CHANNEL_MAX / 2 + NOISE_DEVIATION * red[index];
    channels[4 * index + 1] = CHANNEL_MAX / 2 + NOISE_DEVIATION * green[index];
    channels[4 * index + 2] = CHANNEL_MAX * random.nextFloat();
  }
  return { width: grid.width, height: grid.height, pixels: new Uint8Array(channels.buffer) };
});

export function createPaletteTexture(skia: SkiaApi, colors: readonly string[]): RgbaImage {
  const shares = colors.flatMap((color) => Array.from(skia.Color(color)));
  const pixels = new Uint8Array(shares.map((share) => Math.round(share * CHANNEL_MAX)));
  return { width: colors.length, height: 1, pixels };
}

export function createImage(skia: SkiaApi, { width, height, pixels }: RgbaImage): SkImage | null {
  const info = { width, height, alphaType: AlphaType.Opaque, colorType: ColorType.RGBA_8888 };
  return createRasterImage(skia, info, pixels);
}

export function createSampler(image: SkImage, filter: FilterMode): SkShader {
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, MipmapMode.None);
}
