import type { SkImage, SkShader } from '@shopify/react-native-skia';
import { memoize } from 'es-toolkit';

import type { RenderData } from '@cartography/renderData';

import { createDisposables } from './disposables';
import type { TextureName } from './shaders/shaderList';
import { createImage, createSampler, getNoiseTexture } from './shaders/textures';
import { FilterMode, type SkiaApi } from './skiaApi';

/** A terrain's textures as Skia objects. Each is made on first use, and again after `dispose`. */
export interface TextureCache {
  getImage: (name: TextureName) => SkImage;
  /** The image as a child shader. A phone counts every new shader as 1 MB of heap. */
  getSampler: (name: TextureName) => SkShader;
  dispose: () => void;
}

export function createTextureCache(skia: SkiaApi, textures: RenderData['textures']): TextureCache {
  const { track, dispose } = createDisposables();
  const getImage = memoize((name: TextureName) =>
    track(createImage(skia, name === 'noise' ? getNoiseTexture() : textures[name])),
  );
  const getSampler = memoize((name: TextureName) => {
    const filter = name === 'terrain' ? FilterMode.Nearest : FilterMode.Linear;
    return track(createSampler(getImage(name), filter));
  });
  return {
    getImage,
    getSampler,
    dispose: () => {
      getImage.cache.clear();
      getSampler.cache.clear();
      dispose();
    },
  };
}
