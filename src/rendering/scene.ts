import type { SkImage, SkRuntimeEffect } from '@shopify/react-native-skia';
import { memoize } from 'es-toolkit';

import type { Peaks } from '@cartography/relief/peaks';
import type { RenderData } from '@cartography/renderData';
import { createRandom } from '@generation/random';
import type { RgbaImage } from '@model/generationRequest';

import { createReliefAtlasCache, type ReliefAtlasCache } from './artwork/reliefAtlas';
import { createDisposables, withDisposables } from './disposables';
import { createLabelLayer, type LabelLayer } from './labels/labelLayer';
import type { MapFonts } from './labels/mapFonts';
import { type ShaderName, SHADERS, type TextureName } from './shaders/shaderList';
import { AlphaType, ColorType, type SkiaApi } from './skiaApi';

/** The Skia objects that one terrain needs. Edits and a new sea level reuse them. */
export interface Scene {
  skia: SkiaApi;
  fonts: MapFonts;
  labelLayer: LabelLayer;
  images: Record<TextureName, SkImage>;
  peaks: Peaks;
  /** Compiles the shader on first use. */
  getEffect: (name: ShaderName) => SkRuntimeEffect;
  getReliefAtlas: ReliefAtlasCache['getAtlas'];
  dispose: () => void;
}

const NOISE_TEXTURE_SIDE = 64;
const OPAQUE_ALPHA = 0xff000000;

function createNoiseTexture(): RgbaImage {
  const random = createRandom(0, 'noiseTexture');
  const texels = new Uint32Array(NOISE_TEXTURE_SIDE ** 2).map(
    () => random.nextSeed() | OPAQUE_ALPHA,
  );
  const pixels = new Uint8Array(texels.buffer);
  return { width: NOISE_TEXTURE_SIDE, height: NOISE_TEXTURE_SIDE, pixels };
}

function createImage(skia: SkiaApi, { width, height, pixels }: RgbaImage): SkImage | null {
  const info = { width, height, alphaType: AlphaType.Opaque, colorType: ColorType.RGBA_8888 };
  // The native `fromBytes` reads the whole buffer of a view.
  const bytes = pixels.byteLength === pixels.buffer.byteLength ? pixels : pixels.slice();
  return withDisposables((track) =>
    skia.Image.MakeImage(info, track(skia.Data.fromBytes(bytes)), width * 4),
  );
}

export function createScene(skia: SkiaApi, fonts: MapFonts, renderData: RenderData): Scene {
  const { track, dispose } = createDisposables();
  return {
    skia,
    fonts,
    labelLayer: track(createLabelLayer(skia, fonts)),
    images: {
      terrain: track(createImage(skia, renderData.terrainTexture)),
      landform: track(createImage(skia, renderData.landformTexture)),
      landCover: track(createImage(skia, renderData.landCoverTexture)),
      noise: track(createImage(skia, createNoiseTexture())),
    },
    peaks: renderData.peaks,
    getEffect: memoize((name: ShaderName) => track(skia.RuntimeEffect.Make(SHADERS[name].source))),
    getReliefAtlas: track(createReliefAtlasCache(skia)).getAtlas,
    dispose,
  };
}
