import type { SkCanvas } from '@shopify/react-native-skia';

import type { Line } from '@cartography/lines/projection';
import { getReliefSizes, type ReliefKind } from '@cartography/relief/reliefKinds';
import type { PlateBoundary } from '@model/terrain';
import type { MapStyleName } from '@model/viewSettings';

import { drawReliefSymbol } from './artwork/reliefAtlas';
import { drawBoundaryLines } from './layers/geologyLines';
import { type ArtworkName, drawPointSymbol } from './layers/pointSymbols';
import { type Painter, type Stroke, withOpacity, withPainter } from './painter';
import type { SkiaApi } from './skiaApi';
import { MAP_STYLES } from './styles/mapStyles';
import type { MapStyle } from './styles/types';

export type Swatch =
  | { kind: 'fill'; color: string }
  | { kind: 'line'; strokes: Stroke[] }
  | { kind: 'boundary'; boundaryKind: PlateBoundary['kind']; stroke: Stroke }
  | { kind: 'symbol'; name: ArtworkName }
  | { kind: 'relief'; reliefKind: ReliefKind };

/** In screen points. */
export const LEGEND_SWATCH_SIZE = { width: 28, height: 18 };

const SWATCH_CENTER = { x: LEGEND_SWATCH_SIZE.width / 2, y: LEGEND_SWATCH_SIZE.height / 2 };
const SWATCH_BOX = { x: 2, y: 2.5, width: 24, height: 13 };
const SWATCH_LINE: Line = [
  [SWATCH_BOX.x, SWATCH_CENTER.y],
  [SWATCH_BOX.x + SWATCH_BOX.width, SWATCH_CENTER.y],
];
const SWATCH_OUTLINE = { opacity: 0.6, width: 0.6 };
const SWATCH_LINE_WEIGHT = 1.3;
const SWATCH_ZOOM_STEP = 1;
const SYMBOL_RADII: Partial<Record<ArtworkName, number>> = { city: 6, town: 4.5, village: 3 };
const DEFAULT_SYMBOL_RADIUS = 7;

export function drawSwatch(painter: Painter, style: MapStyle, swatch: Swatch): void {
  const { canvas } = painter;
  switch (swatch.kind) {
    case 'fill': {
      const outline = {
        color: withOpacity(style.symbols.ink, SWATCH_OUTLINE.opacity),
        width: SWATCH_OUTLINE.width,
      };
      canvas.drawRect(SWATCH_BOX, painter.getFillPaint(swatch.color));
      return canvas.drawRect(SWATCH_BOX, painter.getStrokePaint(outline));
    }
    case 'line':
      return swatch.strokes.forEach((stroke) =>
        painter.strokePath(painter.createPolylines([SWATCH_LINE]), stroke, SWATCH_LINE_WEIGHT),
      );
    case 'boundary':
      return drawBoundaryLines(
        painter,
        { kind: swatch.boundaryKind, lines: [SWATCH_LINE] },
        swatch.stroke,
        1,
      );
    case 'symbol': {
      const radius = SYMBOL_RADII[swatch.name] ?? DEFAULT_SYMBOL_RADIUS;
      return drawPointSymbol(painter, style, swatch.name, { ...SWATCH_CENTER, radius });
    }
    case 'relief':
      return painter.isolateState(() => {
        const { height } = getReliefSizes(SWATCH_ZOOM_STEP)[swatch.reliefKind];
        canvas.translate(SWATCH_CENTER.x, SWATCH_CENTER.y + height / 2);
        drawReliefSymbol(painter, { kind: swatch.reliefKind, variant: 0 }, SWATCH_ZOOM_STEP);
      });
  }
}

/** Draws `swatch` at the origin on the style's paper, so that it reads in the dark theme too. */
export function drawLegendSwatch(
  canvas: SkCanvas,
  skia: SkiaApi,
  styleName: MapStyleName,
  swatch: Swatch,
): void {
  const style = MAP_STYLES[styleName];
  withPainter(skia, canvas, (painter) => {
    canvas.drawRect(
      { x: 0, y: 0, ...LEGEND_SWATCH_SIZE },
      painter.getFillPaint(style.symbols.paper),
    );
    drawSwatch(painter, style, swatch);
  });
}
