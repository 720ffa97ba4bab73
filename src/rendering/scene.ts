import type { SkImage, SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';
import { mapValues, memoize } from 'es-toolkit';

import type { Peaks } from '@cartography/relief/peaks';
import type { RenderData } from '@cartography/renderData';

import { createReliefAtlasCache, type ReliefAtlasCache } from './artwork/reliefAtlas';
import { createDisposables } from './disposables';
import { createLabelLayer, type LabelLayer } from './labels/labelLayer';
import type { MapFonts } from './labels/mapFonts';
import { type ShaderName, SHADERS, type TextureName } from './shaders/shaderList';
import { createImage, createSampler, getNoiseTexture } from './shaders/textures';
import { FilterMode, type SkiaApi } from './skiaApi';

/** The Skia objects that one terrain needs. Edits and a new sea level reuse them. */
export interface Scene {
  skia: SkiaApi;
  fonts: MapFonts;
  labelLayer: LabelLayer;
  images: Record<TextureName, SkImage>;
  /** Each image as a child shader. A phone counts every new shader as 1 MB of heap. */
  samplers: Record<TextureName, SkShader>;
  peaks: Peaks;
  /** Compiles the shader on first use. */
  getEffect: (name: ShaderName) => SkRuntimeEffect;
  getReliefAtlas: ReliefAtlasCache['getAtlas'];
  dispose: () => void;
}

export function createScene(skia: SkiaApi, fonts: MapFonts, renderData: RenderData): Scene {
  const { track, dispose } = createDisposables();
  const textures = { ...renderData.textures, noise: getNoiseTexture() };
  const images = mapValues(textures, (texture) => track(createImage(skia, texture)));
  return {
    skia,
    fonts,
    labelLayer: track(createLabelLayer(skia, fonts)),
    images,
    samplers: mapValues(images, (image, name) =>
      track(createSampler(image, name === 'terrain' ? FilterMode.Nearest : FilterMode.Linear)),
    ),
    peaks: renderData.peaks,
    getEffect: memoize((name: ShaderName) => track(skia.RuntimeEffect.Make(SHADERS[name].source))),
    getReliefAtlas: track(createReliefAtlasCache(skia)).getAtlas,
    dispose,
  };
}
