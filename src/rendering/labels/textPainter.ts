import type { SkCanvas, SkFont, SkPaint, SkRSXform } from '@shopify/react-native-skia';

import type { FontFace, TextRun } from '@cartography/labels/types';

import { PaintStyle, StrokeJoin, type SkiaApi } from '../skiaApi';
import { getFontNames, type MapFonts } from './mapFonts';
import { createParagraph } from './paragraph';

export interface TextStyle {
  face: FontFace;
  /** In the units of the canvas. */
  fontSize: number;
  color: string;
  haloColor?: string;
}

export interface TextPainter {
  drawRuns: (canvas: SkCanvas, runs: TextRun[], style: TextStyle) => void;
  dispose: () => void;
}

/** From the centre line of a run down to its baseline, in ems. */
const BASELINE_OFFSET = 0.3;
/** The stroke that forms the halo is `HALO_BASE_WIDTH` points plus this share of the font size. */
const HALO_WIDTH_SHARE = 0.04;
const HALO_BASE_WIDTH = 1.5;

interface GlyphBatch {
  ids: number[];
  transforms: SkRSXform[];
}

/** Positions the glyphs of `runs`, grouped by font, so that a whole label takes one draw call. */
function batchGlyphs(
  skia: SkiaApi,
  fonts: MapFonts,
  runs: TextRun[],
  { face, fontSize }: TextStyle,
): Map<SkFont, GlyphBatch> {
  const batches = new Map<SkFont, GlyphBatch>();
  const drop = BASELINE_OFFSET * fontSize;
  runs.forEach(({ text, x, y, angle }) => {
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    let along = (-fonts.measureText(text, face) * fontSize) / 2;
    fonts.getGlyphs(text, face)?.forEach(({ font, id, advance }) => {
      const batch = batches.get(font) ?? { ids: [], transforms: [] };
      batches.set(font, batch);
      batch.ids.push(id);
      batch.transforms.push(
        skia.RSXform(
          cosine,
          sine,
          x + along * cosine - drop * sine,
          y + along * sine + drop * cosine,
        ),
      );
      along += advance * fontSize;
    });
  });
  return batches;
}

/** Draws haloed text in any script. */
export function createTextPainter(skia: SkiaApi, fonts: MapFonts): TextPainter {
  const fillPaint = skia.Paint();
  const haloPaint = skia.Paint();
  haloPaint.setStyle(PaintStyle.Stroke);
  haloPaint.setStrokeJoin(StrokeJoin.Round);

  /** In drawing order. */
  function preparePaints({ fontSize, color, haloColor }: TextStyle): SkPaint[] {
    fillPaint.setColor(skia.Color(color));
    if (haloColor === undefined) return [fillPaint];
    haloPaint.setColor(skia.Color(haloColor));
    haloPaint.setStrokeWidth(HALO_BASE_WIDTH + HALO_WIDTH_SHARE * fontSize);
    return [haloPaint, fillPaint];
  }

  function drawParagraph(canvas: SkCanvas, run: TextRun, style: TextStyle, paint: SkPaint): void {
    const { face, fontSize } = style;
    const textStyle = { fontFamilies: getFontNames(face), fontSize };
    const paragraph = createParagraph(skia, fonts.provider, run.text, textStyle, paint);
    const baseline = paragraph.getLineMetrics()[0]?.baseline ?? 0;
    canvas.save();
    canvas.translate(run.x, run.y);
    canvas.rotate((run.angle * 180) / Math.PI, 0, 0);
    paragraph.paint(
      canvas,
      -paragraph.getMaxIntrinsicWidth() / 2,
      BASELINE_OFFSET * fontSize - baseline,
    );
    canvas.restore();
    paragraph.dispose();
  }

  return {
    drawRuns: (canvas, runs, style) => {
      const shapedRuns = runs.filter((run) => !fonts.getGlyphs(run.text, style.face));
      const blobs = Array.from(batchGlyphs(skia, fonts, runs, style), ([font, batch]) => {
        font.setSize(style.fontSize);
        return skia.TextBlob.MakeFromRSXformGlyphs(batch.ids, batch.transforms, font);
      });
      for (const paint of preparePaints(style)) {
        blobs.forEach((blob) => canvas.drawTextBlob(blob, 0, 0, paint));
        shapedRuns.forEach((run) => drawParagraph(canvas, run, style, paint));
      }
      blobs.forEach((blob) => blob.dispose());
    },
    dispose: () => {
      fillPaint.dispose();
      haloPaint.dispose();
    },
  };
}
