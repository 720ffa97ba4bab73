import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';

import { createAppError } from '@model/errors';
import type { GridSize, Rect } from '@model/geometry';

import { type Disposables, withDisposables } from './disposables';
import { drawMap, type DrawOptions } from './drawMap';
import type { Scene } from './scene';
import { AlphaType, ColorType, type SkiaApi } from './skiaApi';

/** In pixels. Every GPU allows it. */
const TILE_SIZE = 1024;
/** In screen points. It bounds the lines and labels of a tile, and so its JavaScript time. */
const MAX_TILE_POINTS = 640;
const PROBE_INFO = {
  width: 1,
  height: 1,
  alphaType: AlphaType.Premul,
  colorType: ColorType.RGBA_8888,
};
const OPAQUE_ALPHA = 255;

/** One GPU surface serves every thumbnail, preview and export, because making one is slow. */
const tileSurfaces = new WeakMap<SkiaApi, SkSurface>();

function getTileSurface(skia: SkiaApi): SkSurface {
  const surface = tileSurfaces.get(skia) ?? skia.Surface.MakeOffscreen(TILE_SIZE, TILE_SIZE);
  if (!surface) throw createAppError('outOfMemory', `No GPU surface of ${TILE_SIZE} pixels a side`);
  tileSurfaces.set(skia, surface);
  return surface;
}

function discardTileSurface(skia: SkiaApi): void {
  tileSurfaces.get(skia)?.dispose();
  tileSurfaces.delete(skia);
}

/** The pixel rectangles that cover an image of `size`, row by row. */
export function getTiles({ width, height }: GridSize, pixelRatio: number): Rect[] {
  const side = Math.min(TILE_SIZE, Math.ceil(MAX_TILE_POINTS * pixelRatio));
  return range(0, height, side).flatMap((y) =>
    range(0, width, side).map((x) => ({
      x,
      y,
      width: Math.min(side, width - x),
      height: Math.min(side, height - y),
    })),
  );
}

/** Undefined if the GPU drew nothing, as after it has lost its context. */
function renderTile(
  scene: Scene,
  options: DrawOptions,
  { x, y, width, height }: Rect,
  track: Disposables['track'],
): SkImage | undefined {
  const { viewport, pixelRatio } = options;
  const pixelsPerCell = viewport.scale * pixelRatio;
  const tileViewport = {
    x: viewport.x + x / pixelsPerCell,
    y: viewport.y + y / pixelsPerCell,
    scale: viewport.scale,
    width: width / pixelRatio,
    height: height / pixelRatio,
  };
  const surface = getTileSurface(scene.skia);
  const canvas = surface.getCanvas();
  const saveCount = canvas.save();
  try {
    canvas.clear(scene.skia.Color('transparent'));
    canvas.scale(pixelRatio, pixelRatio);
    drawMap(canvas, scene, { ...options, viewport: tileViewport });
  } finally {
    canvas.restoreToCount(saveCount);
  }
  surface.flush();
  const tile = track(
    surface.makeImageSnapshot({ x: 0, y: 0, width, height }),
  ).makeNonTextureImage();
  if (!tile) return undefined;
  return track(tile).readPixels(0, 0, PROBE_INFO)?.[3] === OPAQUE_ALPHA ? tile : undefined;
}

/** Draws `tileRect` of the picture that `options` describe, and copies it to its place on `target`. */
export function drawTile(
  target: SkSurface,
  scene: Scene,
  options: DrawOptions,
  tileRect: Rect,
): void {
  withDisposables((track) => {
    let tile = renderTile(scene, options, tileRect, track);
    if (!tile) {
      discardTileSurface(scene.skia);
      tile = renderTile(scene, options, tileRect, track);
    }
    if (!tile) {
      throw createAppError('exportFailed', `The tile at ${tileRect.x}, ${tileRect.y} is blank`);
    }
    target.getCanvas().drawImage(tile, tileRect.x, tileRect.y);
  });
}

/** The CPU surface on which tiles are assembled. Unlike a GPU surface, it has no size limit. */
export function createTargetSurface(skia: SkiaApi, { width, height }: GridSize): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw createAppError('outOfMemory', `No surface of ${width}x${height} pixels`);
  return surface;
}
