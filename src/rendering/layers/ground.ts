import type { SkPath } from '@shopify/react-native-skia';
import { pick } from 'es-toolkit';

import { ROCK_NAMES } from '@model/terrain';

import type { DrawContext } from '../drawContext';
import { createShader } from '../shaders/createShader';
import { BlendMode, ClipOp } from '../skiaApi';
import { fillNations } from './nations';

export function drawSea(context: DrawContext, land: SkPath): void {
  const { painter, style } = context;
  painter.canvas.drawPaint(painter.getFillPaint(style.backgroundColor));
  if (style.sea) {
    const shader = createShader(context, style.sea.shader, { palette: style.sea.depthColors });
    painter.isolateState(() => {
      painter.canvas.clipPath(land, ClipOp.Difference, false);
      painter.canvas.drawPaint(painter.getFillPaint(shader));
    });
  }
}

/** Fills the traced coast rather than the cells above sea level, so that the two never disagree. */
export async function drawLand(context: DrawContext, land: SkPath): Promise<void> {
  const { painter } = context;
  const landStyle = context.style.land;
  if (landStyle.kind === 'flat') return painter.fillPath(land, landStyle.color);
  const { kind, reliefStrength } = landStyle;
  if (kind === 'nations') return fillNations(context, reliefStrength);
  const palette = kind === 'rock' ? ROCK_NAMES.map((name) => landStyle.rockColors[name]) : [];
  const uniforms = {
    reliefStrength,
    ...(kind === 'landCover' && pick(landStyle, ['tintStrengths', 'sunlightStrength'])),
  };
  painter.fillPath(land, createShader(context, kind, { palette, uniforms }));
}

export function drawPaper(context: DrawContext): void {
  const paint = context.painter.getFillPaint(createShader(context, 'paper'));
  paint.setBlendMode(BlendMode.Modulate);
  context.painter.canvas.drawPaint(paint);
}
