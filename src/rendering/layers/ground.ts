import type { SkPath } from '@shopify/react-native-skia';

import { ROCK_TYPE, type RockName } from '@model/terrain';

import type { DrawContext } from '../drawContext';
import { createShader, getColorUniform } from '../shaders/createShader';
import { DEPTH_BAND_LIMITS } from '../shaders/sea';
import { BlendMode, ClipOp } from '../skiaApi';
import { drawNations } from './nations';

const ROCK_NAMES = (Object.keys(ROCK_TYPE) as RockName[]).sort(
  (first, second) => ROCK_TYPE[first] - ROCK_TYPE[second],
);

export function drawSea(context: DrawContext, land: SkPath, coast: SkPath): void {
  const { painter, style, lineWeight } = context;
  painter.canvas.drawPaint(painter.getFillPaint(style.backgroundColor));
  if (style.sea) {
    const shader = createShader(context, 'sea', {
      depthColors: getColorUniform(painter.skia, style.sea.depthColors),
      depthLimits: DEPTH_BAND_LIMITS,
      hasBands: Number(style.sea.hasBands),
    });
    painter.isolateState(() => {
      painter.canvas.clipPath(land, ClipOp.Difference, false);
      painter.canvas.drawPaint(painter.getFillPaint(shader));
    });
  }
  style.shoreStrokes.forEach((stroke) => painter.strokePath(coast, stroke, lineWeight));
}

/** Fills the traced coast rather than the cells above sea level, so that the two never disagree. */
export function drawLand(context: DrawContext, land: SkPath): void {
  const { painter } = context;
  const landStyle = context.style.land;
  if (landStyle.kind === 'flat') {
    painter.fillPath(land, landStyle.color);
    return;
  }
  const { reliefStrength } = landStyle;
  if (landStyle.kind === 'nations') {
    drawNations(context);
    painter.fillPath(land, createShader(context, 'hillshade', { reliefStrength }));
  } else if (landStyle.kind === 'landCover') {
    painter.fillPath(land, createShader(context, 'landCover', { reliefStrength }));
  } else {
    const colors = ROCK_NAMES.map((name) => landStyle.rockColors[name]);
    const rockColors = getColorUniform(painter.skia, colors);
    painter.fillPath(land, createShader(context, 'rock', { reliefStrength, rockColors }));
  }
}

export function drawPaper(context: DrawContext): void {
  const paint = context.painter.getFillPaint(createShader(context, 'paper'));
  paint.setBlendMode(BlendMode.Modulate);
  context.painter.canvas.drawPaint(paint);
}
