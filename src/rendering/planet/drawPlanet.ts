import type { SkCanvas, SkRuntimeEffect } from '@shopify/react-native-skia';

import type { RegionRect } from '@model/geometry';

import { FilterMode, MipmapMode, type SkiaApi } from '../skiaApi';
import { placeSprites } from './labelPlacement';
import type { LabelSheet } from './labelSheet';
import { drawHandles, drawOutline } from './outlines';
import { getViewUniforms } from './planetShader';
import { OUTLINE_STYLES } from './planetStyle';
import type { PlanetTexture } from './planetTextures';
import type { PlanetView } from './projection';

export interface DrawnFrame {
  rect: RegionRect;
  isValid: boolean;
}

export interface PlanetDrawing {
  /** From `getPlanetEffect`. */
  effect: SkRuntimeEffect;
  overview: PlanetTexture;
  detail?: PlanetTexture;
  labelSheet?: LabelSheet;
  /** One of `SPACE_COLORS`. */
  spaceColors: string[];
  regionRects: readonly RegionRect[];
  frame?: DrawnFrame;
}

function drawSurface(
  canvas: SkCanvas,
  skia: SkiaApi,
  view: PlanetView,
  drawing: PlanetDrawing,
): void {
  'worklet';
  const { effect, overview, spaceColors } = drawing;
  const detail = drawing.detail ?? overview;
  const { x, y, width, height } = detail.rect;
  const sizes = [overview.width, overview.height, detail.width, detail.height];
  const colors = spaceColors.flatMap((color) => Array.from(skia.Color(color)));
  const shader = effect.makeShaderWithChildren(
    [...getViewUniforms(view), ...sizes, x, y, width, height, ...colors],
    [overview.pixels, detail.pixels],
  );
  const paint = skia.Paint();
  paint.setShader(shader);
  paint.setDither(true);
  canvas.drawPaint(paint);
  paint.dispose();
  shader.dispose();
}

function drawLabels(canvas: SkCanvas, skia: SkiaApi, view: PlanetView, sheet: LabelSheet): void {
  'worklet';
  const paint = skia.Paint();
  placeSprites(view, sheet.sprites).forEach(({ source, target, opacity }) => {
    paint.setAlphaf(opacity);
    canvas.drawImageRectOptions(
      sheet.pixels,
      source,
      target,
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
  });
  paint.dispose();
}

/** Draws one frame of the Planet Viewer, in screen points. It reads no layer of the map. */
export function drawPlanet(
  canvas: SkCanvas,
  skia: SkiaApi,
  view: PlanetView,
  drawing: PlanetDrawing,
): void {
  'worklet';
  const { regionRects, labelSheet, frame } = drawing;
  drawSurface(canvas, skia, view, drawing);
  regionRects.forEach((rect) => drawOutline(canvas, skia, view, rect, OUTLINE_STYLES.region));
  if (labelSheet) drawLabels(canvas, skia, view, labelSheet);
  if (!frame) return;
  const style = frame.isValid ? OUTLINE_STYLES.validFrame : OUTLINE_STYLES.invalidFrame;
  drawOutline(canvas, skia, view, frame.rect, style);
  drawHandles(canvas, skia, view, frame.rect, style);
}
