import type { SkImage } from '@shopify/react-native-skia';

import { withDisposables } from './disposables';
import type { DrawOptions } from './drawMap';
import type { Scene } from './scene';
import { createTargetSurface, drawTile, getTiles } from './tileRenderer';

/** The viewport as a raster image, which the caller disposes. */
export function renderImage(scene: Scene, options: DrawOptions): SkImage {
  const { viewport, pixelRatio } = options;
  const size = {
    width: Math.round(viewport.width * pixelRatio),
    height: Math.round(viewport.height * pixelRatio),
  };
  return withDisposables((track) => {
    const target = track(createTargetSurface(scene.skia, size));
    getTiles(size).forEach((tile) => drawTile(target, scene, options, tile));
    return target.makeImageSnapshot();
  });
}
