import type { Box } from '@cartography/labels/types';
import { createClearances } from '@cartography/relief/clearances';
import { getZoomStep } from '@cartography/relief/peaks';
import { placeReliefSymbols } from '@cartography/relief/reliefSymbols';

import type { DrawContext } from '../drawContext';

export async function drawReliefSymbols(context: DrawContext, obstacles: Box[]): Promise<void> {
  const { painter, scene, map, style, viewport, pixelRatio, lines, yieldIfDue } = context;
  await yieldIfDue();
  const clearances = createClearances(viewport, lines, obstacles);
  await yieldIfDue();
  const symbols = placeReliefSymbols({ map, peaks: scene.peaks, viewport, clearances });
  if (symbols.length === 0) return;

  await yieldIfDue();
  const { image, rows } = scene.getReliefAtlas(getZoomStep(viewport.scale), pixelRatio);
  const sprites = symbols.map(({ kind, variant }) => rows[kind].rects[variant]);
  // Sprites start on whole pixels, so that they are copied without being blurred.
  const transforms = symbols.map(({ kind, x, y }) => {
    const left = (Math.round(x * pixelRatio) - rows[kind].anchor[0]) / pixelRatio;
    const top = (Math.round(y * pixelRatio) - rows[kind].anchor[1]) / pixelRatio;
    return painter.skia.RSXform(1 / pixelRatio, 0, left, top);
  });
  painter.canvas.drawAtlas(image, sprites, transforms, painter.getFillPaint(style.symbols.ink));
}
