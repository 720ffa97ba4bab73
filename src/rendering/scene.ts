import type { SkImage, SkRuntimeEffect } from '@shopify/react-native-skia';
import { mapValues, memoize } from 'es-toolkit';

import type { Peaks } from '@cartography/relief/peaks';
import type { RenderData } from '@cartography/renderData';

import { createReliefAtlasCache, type ReliefAtlasCache } from './artwork/reliefAtlas';
import { createDisposables } from './disposables';
import { createLabelLayer, type LabelLayer } from './labels/labelLayer';
import type { MapFonts } from './labels/mapFonts';
import { type ShaderName, SHADERS, type TextureName } from './shaders/shaderList';
import { createImage, getNoiseTexture } from './shaders/textures';
import type { SkiaApi } from './skiaApi';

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

export function createScene(skia: SkiaApi, fonts: MapFonts, renderData: RenderData): Scene {
  const { track, dispose } = createDisposables();
  const textures = { ...renderData.textures, noise: getNoiseTexture() };
  return {
    skia,
    fonts,
    labelLayer: track(createLabelLayer(skia, fonts)),
    images: mapValues(textures, (texture) => track(createImage(skia, texture))),
    peaks: renderData.peaks,
    getEffect: memoize((name: ShaderName) => track(skia.RuntimeEffect.Make(SHADERS[name].source))),
    getReliefAtlas: track(createReliefAtlasCache(skia)).getAtlas,
    dispose,
  };
}
