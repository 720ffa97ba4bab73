import type { SkImage } from '@shopify/react-native-skia';

import { withDisposablesAsync } from './disposables';
import type { DrawOptions } from './drawMap';
import { getPixelSize } from './renderViewport';
import type { Scene } from './scene';
import { createTargetSurface, drawTile, getTiles } from './tileRenderer';
import { type RenderControls, startTimeSlicing } from './timeSlicing';

export interface ImageControls extends RenderControls {
  /** Called after each tile. */
  onProgress?: (fraction: number) => void;
}

/** A viewport of any size as a raster image, which the caller disposes. */
export function renderImage(
  scene: Scene,
  options: DrawOptions,
  controls: ImageControls = {},
): Promise<SkImage> {
  const size = getPixelSize(options);
  const tiles = getTiles(size, options.pixelRatio);
  const yieldIfDue = startTimeSlicing(controls);
  return withDisposablesAsync(async (track) => {
    const target = track(createTargetSurface(scene.skia, size));
    for (const [index, tile] of tiles.entries()) {
      await drawTile(target, scene, options, tile, yieldIfDue);
      controls.onProgress?.((index + 1) / tiles.length);
    }
    await yieldIfDue();
    // On a phone the snapshot takes over the surface's pixels, so the image is in memory only once.
    return target.makeImageSnapshot();
  });
}
