import type { SkSurface } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';

import { createAppError } from '@model/errors';
import type { GridSize, Rect } from '@model/geometry';

import type { DrawOptions } from './drawMap';
import { MIN_SURFACE_SIDE } from './rasterizer';
import { renderViewport } from './renderViewport';
import type { Scene } from './scene';
import type { SkiaApi } from './skiaApi';
import type { YieldIfDue } from './timeSlicing';

/** In screen points. It bounds the lines and labels of a tile, and so its longest step. */
const MAX_TILE_POINTS = 640;

/** The pixel rectangles that cover an image of `size`, row by row. */
export function getTiles({ width, height }: GridSize, pixelRatio: number): Rect[] {
  const side = Math.min(MIN_SURFACE_SIDE, Math.ceil(MAX_TILE_POINTS * pixelRatio));
  return range(0, height, side).flatMap((y) =>
    range(0, width, side).map((x) => ({
      x,
      y,
      width: Math.min(side, width - x),
      height: Math.min(side, height - y),
    })),
  );
}

/** Renders `tileRect` of the picture that `options` describe, at the same position on `target`. */
export async function drawTile(
  target: SkSurface,
  scene: Scene,
  options: DrawOptions,
  tileRect: Rect,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const { viewport, pixelRatio } = options;
  const pixelsPerCell = viewport.scale * pixelRatio;
  const tileViewport = {
    x: viewport.x + tileRect.x / pixelsPerCell,
    y: viewport.y + tileRect.y / pixelsPerCell,
    scale: viewport.scale,
    width: tileRect.width / pixelRatio,
    height: tileRect.height / pixelRatio,
  };
  const tile = await renderViewport(scene, { ...options, viewport: tileViewport }, yieldIfDue);
  target.getCanvas().drawImage(tile.pixels, tileRect.x, tileRect.y);
  tile.pixels.dispose();
}

/** The CPU surface on which tiles are assembled. Unlike a GPU surface, it has no size limit. */
export function createTargetSurface(skia: SkiaApi, { width, height }: GridSize): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw createAppError('outOfMemory', `No surface of ${width}x${height} pixels`);
  return surface;
}
