import type { PathCommand, SkCanvas, SkPaint, SkPath, SkShader } from '@shopify/react-native-skia';
import { memoize } from 'es-toolkit';

import type { Line, Ring } from '@cartography/lines/projection';
import { memoizeByIdentity } from '@model/memoize';

import { type Disposables, withDisposables } from './disposables';
import { getAreaCommands, getCurveCommands, getPolylineCommands } from './pathCommands';
import { PaintStyle, type SkiaApi, StrokeCap, StrokeJoin } from './skiaApi';

/** Lengths are in screen points. Caps are round, so a dash of length zero is a dot. */
export interface Stroke {
  color: string;
  width: number;
  dash?: readonly number[];
}

interface WeightedStroke {
  stroke: Stroke;
  weight: number;
}

/** A canvas together with the Skia objects of one drawing, all of which `track` owns. */
export interface Painter {
  skia: SkiaApi;
  canvas: SkCanvas;
  track: Disposables['track'];
  createCurves: (lines: readonly Line[]) => SkPath;
  createPolylines: (lines: readonly Line[]) => SkPath;
  /** The same `rings` give the same object. */
  createArea: (rings: readonly Ring[]) => SkPath;
  /** Equal path data gives the same object. */
  getSvgPath: (pathData: string) => SkPath;
  getFillPaint: (fill: string | SkShader) => SkPaint;
  getStrokePaint: (stroke: Stroke, weight?: number) => SkPaint;
  fillPath: (path: SkPath, fill: string | SkShader) => void;
  /** `weight` multiplies the width and the dashes of `stroke`. */
  strokePath: (path: SkPath, stroke: Stroke, weight?: number) => void;
  /** Restores the transform and the clip after `draw`. */
  isolateState: (draw: () => void) => void;
}

/** `color` is `#rrggbb`, and `opacity` from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 0xff);
  return color + alpha.toString(16).padStart(2, '0');
}

function getStrokeKey({ stroke, weight }: WeightedStroke): string {
  return `${stroke.color} ${stroke.width} ${stroke.dash} ${weight}`;
}

export function createPainter(
  skia: SkiaApi,
  canvas: SkCanvas,
  track: Disposables['track'],
): Painter {
  const createPath = (commands: PathCommand[]): SkPath => track(skia.Path.MakeFromCmds(commands));

  function createFillPaint(fill: string | SkShader): SkPaint {
    const paint = track(skia.Paint());
    if (typeof fill === 'string') paint.setColor(skia.Color(fill));
    else paint.setShader(fill);
    return paint;
  }

  function createStrokePaint({ stroke: { color, width, dash }, weight }: WeightedStroke): SkPaint {
    const paint = createFillPaint(color);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width * weight);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    const intervals = dash?.map((length) => length * weight);
    if (intervals) paint.setPathEffect(track(skia.PathEffect.MakeDash(intervals, 0)));
    return paint;
  }

  const getFillPaint = memoize(createFillPaint);
  const getWeightedPaint = memoize(createStrokePaint, { getCacheKey: getStrokeKey });
  const getStrokePaint: Painter['getStrokePaint'] = (stroke, weight = 1) =>
    getWeightedPaint({ stroke, weight });

  return {
    skia,
    canvas,
    track,
    getFillPaint,
    getStrokePaint,
    createCurves: (lines) => createPath(getCurveCommands(lines)),
    createPolylines: (lines) => createPath(getPolylineCommands(lines)),
    createArea: memoizeByIdentity((rings) => createPath(getAreaCommands(rings))),
    getSvgPath: memoize((pathData: string) => track(skia.Path.MakeFromSVGString(pathData))),
    fillPath: (path, fill) => canvas.drawPath(path, getFillPaint(fill)),
    strokePath: (path, stroke, weight) => canvas.drawPath(path, getStrokePaint(stroke, weight)),
    isolateState: (draw) => {
      canvas.save();
      draw();
      canvas.restore();
    },
  };
}

/** Disposes the painter's objects as soon as `draw` returns or throws. */
export function withPainter<Result>(
  skia: SkiaApi,
  canvas: SkCanvas,
  draw: (painter: Painter) => Result,
): Result {
  return withDisposables((track) => draw(createPainter(skia, canvas, track)));
}
