import type { SkCanvas } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';

import { createLabelPlacer, type LayoutRequest } from '@cartography/labels/labelPlacer';
import type { LabelClass, LabelLayout, PlacedLabel } from '@cartography/labels/types';
import type { Viewport } from '@cartography/viewport';

import type { SkiaApi } from '../skiaApi';
import type { YieldIfDue } from '../timeSlicing';
import type { MapFonts } from './mapFonts';
import { createTextPainter, type TextPainter, type TextStyle } from './textPainter';

/** The colours of a style's names. */
export interface LabelPalette {
  country: string;
  province: string;
  settlement: string;
  water: string;
  /** Defaults to `water`. */
  sea?: string;
  relief: string;
  halo: string;
  seaHalo: string;
}

interface TextOptions extends TextStyle {
  /** The point on the text's centre line that `align` refers to. */
  x: number;
  y: number;
  align?: keyof typeof ALIGNMENT_SHIFTS;
}

/** Lays out and draws the names of a map. Canvases are in screen points. */
export interface LabelLayer extends TextPainter {
  layOutLabels: (request: LayoutRequest, yieldIfDue: YieldIfDue) => Promise<LabelLayout>;
  drawLabels: (
    canvas: SkCanvas,
    labels: PlacedLabel[],
    viewport: Viewport,
    palette: LabelPalette,
  ) => void;
  /** One horizontal line, for titles, legends and scale bars. */
  drawText: (canvas: SkCanvas, text: string, options: TextOptions) => void;
}

const LABEL_COLORS: Record<LabelClass, keyof LabelPalette> = {
  country: 'country',
  province: 'province',
  commandery: 'province',
  capital: 'settlement',
  city: 'settlement',
  town: 'settlement',
  village: 'settlement',
  landmark: 'settlement',
  river: 'water',
  lake: 'water',
  sea: 'sea',
  range: 'relief',
};

/** From the aligned point to the centre of the text, in text widths. */
const ALIGNMENT_SHIFTS = { left: 0.5, center: 0, right: -0.5 };
/** In screen points. */
const STRIP_HEIGHT = 128;

export function createLabelLayer(skia: SkiaApi, fonts: MapFonts): LabelLayer {
  const { drawRuns, dispose } = createTextPainter(skia, fonts);
  const getLayout = createLabelPlacer(fonts.measureText);
  return {
    layOutLabels: async (request, yieldIfDue) => {
      const { viewport } = request;
      // The placer caches each placement, so the strips spread the work of the last call over tasks.
      for (const top of range(0, viewport.height, STRIP_HEIGHT)) {
        const strip = {
          ...viewport,
          y: viewport.y + top / viewport.scale,
          height: Math.min(STRIP_HEIGHT, viewport.height - top),
        };
        getLayout({ ...request, viewport: strip });
        await yieldIfDue();
      }
      return getLayout(request);
    },
    drawLabels: (canvas, labels, viewport, palette) => {
      for (const { labelClass, face, fontSize, runs } of labels) {
        const screenRuns = runs.map(({ text, x, y, angle }) => ({
          text,
          x: (x - viewport.x) * viewport.scale,
          y: (y - viewport.y) * viewport.scale,
          angle,
        }));
        drawRuns(canvas, screenRuns, {
          face,
          fontSize: fontSize * viewport.scale,
          color: palette[LABEL_COLORS[labelClass]] ?? palette.water,
          haloColor: labelClass === 'sea' ? palette.seaHalo : palette.halo,
        });
      }
    },
    drawText: (canvas, text, { x, y, align = 'center', ...style }) => {
      const width = fonts.measureText(text, style.face) * style.fontSize;
      drawRuns(canvas, [{ text, x: x + ALIGNMENT_SHIFTS[align] * width, y, angle: 0 }], style);
    },
    drawRuns,
    dispose,
  };
}
