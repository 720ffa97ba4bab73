import type { SkRuntimeEffect } from '@shopify/react-native-skia';
import { memoize } from 'es-toolkit';

import type { Peaks } from '@cartography/relief/peaks';
import type { RenderData } from '@cartography/renderData';

import { createReliefAtlasCache, type ReliefAtlasCache } from './artwork/reliefAtlas';
import { createDisposables } from './disposables';
import { createLabelLayer, type LabelLayer } from './labels/labelLayer';
import type { MapFonts } from './labels/mapFonts';
import { type ShaderName, SHADERS } from './shaders/shaderList';
import type { SkiaApi } from './skiaApi';
import { createTextureCache, type TextureCache } from './textureCache';

/** The Skia objects that one terrain needs. Edits and a new sea level reuse them. */
export interface Scene {
  skia: SkiaApi;
  fonts: MapFonts;
  labelLayer: LabelLayer;
  textures: TextureCache;
  peaks: Peaks;
  /** Compiles the shader on first use. */
  getEffect: (name: ShaderName) => SkRuntimeEffect;
  getReliefAtlas: ReliefAtlasCache['getAtlas'];
  dispose: () => void;
}

export function createScene(skia: SkiaApi, fonts: MapFonts, renderData: RenderData): Scene {
  const { track, dispose } = createDisposables();
  return {
    skia,
    fonts,
    labelLayer: track(createLabelLayer(skia, fonts)),
    textures: track(createTextureCache(skia, renderData.textures)),
    peaks: renderData.peaks,
    getEffect: memoize((name: ShaderName) => track(skia.RuntimeEffect.Make(SHADERS[name].source))),
    getReliefAtlas: track(createReliefAtlasCache(skia)).getAtlas,
    dispose,
  };
}
