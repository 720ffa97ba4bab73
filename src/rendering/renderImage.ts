import type { SkImage } from '@shopify/react-native-skia';
import { delay } from 'es-toolkit';

import { throwIfAborted } from '@model/errors';
import type { GridSize } from '@model/geometry';

import { withDisposables } from './disposables';
import type { DrawOptions } from './drawMap';
import type { Scene } from './scene';
import { createTargetSurface, drawTile, getTiles } from './tileRenderer';

export interface RenderControls {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** Awaited before each tile. */
  waitForGpu?: () => Promise<void>;
}

function getPixelSize({ viewport, pixelRatio }: DrawOptions): GridSize {
  return {
    width: Math.round(viewport.width * pixelRatio),
    height: Math.round(viewport.height * pixelRatio),
  };
}

/** The viewport as a raster image, which the caller disposes. */
export function renderImage(scene: Scene, options: DrawOptions): SkImage {
  const size = getPixelSize(options);
  return withDisposables((track) => {
    const target = track(createTargetSurface(scene.skia, size));
    getTiles(size, options.pixelRatio).forEach((tile) => drawTile(target, scene, options, tile));
    return target.makeImageSnapshot();
  });
}

/** `renderImage` for an image of many tiles: other work runs between them. */
export async function renderImageAsync(
  scene: Scene,
  options: DrawOptions,
  { onProgress, signal, waitForGpu }: RenderControls,
): Promise<SkImage> {
  const size = getPixelSize(options);
  const tiles = getTiles(size, options.pixelRatio);
  const target = createTargetSurface(scene.skia, size);
  try {
    for (const [index, tile] of tiles.entries()) {
      await delay(0);
      await waitForGpu?.();
      throwIfAborted(signal);
      drawTile(target, scene, options, tile);
      onProgress?.((index + 1) / tiles.length);
    }
    // On a phone the snapshot takes over the surface's pixels, so the image is in memory only once.
    return target.makeImageSnapshot();
  } finally {
    target.dispose();
  }
}
