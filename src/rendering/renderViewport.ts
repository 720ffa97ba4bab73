import type { SkImage } from '@shopify/react-native-skia';

import type { LabelLayout } from '@cartography/labels/types';
import type { GridSize } from '@model/geometry';

import { withDisposablesAsync } from './disposables';
import { drawMap, type DrawOptions } from './drawMap';
import { rasterizePicture } from './rasterizer';
import type { Scene } from './scene';
import type { YieldIfDue } from './timeSlicing';

export interface RenderedViewport {
  /** A raster image, which the receiver disposes. */
  pixels: SkImage;
  layout: LabelLayout;
}

export function getPixelSize({ viewport, pixelRatio }: DrawOptions): GridSize {
  return {
    width: Math.round(viewport.width * pixelRatio),
    height: Math.round(viewport.height * pixelRatio),
  };
}

/**
 * Renders a viewport that fits in one GPU texture. The drawing is recorded over several tasks and
 * rasterized in one, so that drawings in progress can share the GPU surface.
 */
export function renderViewport(
  scene: Scene,
  options: DrawOptions,
  yieldIfDue: YieldIfDue,
): Promise<RenderedViewport> {
  return withDisposablesAsync(async (track) => {
    const recorder = track(scene.skia.PictureRecorder());
    const canvas = recorder.beginRecording();
    canvas.scale(options.pixelRatio, options.pixelRatio);
    const layout = await drawMap(canvas, scene, options, yieldIfDue);
    const picture = track(recorder.finishRecordingAsPicture());
    await yieldIfDue();
    return { pixels: rasterizePicture(scene.skia, picture, getPixelSize(options)), layout };
  });
}
