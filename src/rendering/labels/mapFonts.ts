import type {
  SkData,
  SkFont,
  SkTypeface,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { mapValues, memoize, sumBy } from 'es-toolkit';

import type { FontFace, MeasureText } from '@cartography/labels/types';

import { FontHinting, type SkiaApi } from '../skiaApi';
import { createParagraph } from './paragraph';

export type FontName = FontFace | 'hangul' | 'japanese';

export interface Glyph {
  font: SkFont;
  id: number;
  /** In ems. */
  advance: number;
}

/** The bundled fonts of map names. They are shared by every map and never disposed. */
export interface MapFonts {
  provider: SkTypefaceFontProvider;
  /** Undefined when the text needs shaping or a system font, and so has to be a paragraph. */
  getGlyphs: (text: string, face: FontFace) => Glyph[] | undefined;
  measureText: MeasureText;
}

/** The font size at which advances are measured, in points. */
const MEASURING_SIZE = 100;
/** Neither East Asian font has an italic, so their letters are slanted, as in Korean atlases. */
const OBLIQUE_SKEW = -0.18;
/** Two setters of a font declare a boolean, but their native bindings throw on anything but a number. */
const NUMERIC_TRUE = 1 as unknown as boolean;
const COMBINING_MARK = /[\u0300-\u036f\u3099\u309a]/;

/** The fonts in which a character is looked for, in order. */
export function getFontNames(face: FontFace): FontName[] {
  return [face, 'hangul', 'japanese'];
}

function createFont(skia: SkiaApi, typeface: SkTypeface, syntheticFace: FontFace): SkFont {
  const font = skia.Font(typeface, MEASURING_SIZE);
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  font.setSubpixel(NUMERIC_TRUE);
  if (syntheticFace === 'bold') font.setEmbolden(NUMERIC_TRUE);
  if (syntheticFace === 'italic') font.setSkewX(OBLIQUE_SKEW);
  return font;
}

function findGlyph(fonts: SkFont[], character: string): Glyph | undefined {
  if (COMBINING_MARK.test(character)) return undefined;
  for (const font of fonts) {
    const [id] = font.getGlyphIDs(character);
    if (id === 0) continue;
    font.setSize(MEASURING_SIZE);
    return { font, id, advance: font.getGlyphWidths([id])[0] / MEASURING_SIZE };
  }
  return undefined;
}

export function createMapFonts(skia: SkiaApi, fontData: Record<FontName, SkData>): MapFonts {
  const provider = skia.TypefaceFontProvider.Make();
  const typefaces = mapValues(fontData, (data, name) => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`The data of font "${name}" is not a typeface`);
    provider.registerFont(typeface, name);
    return typeface;
  });

  const getGlyphLookup = memoize((face: FontFace) => {
    const fonts = getFontNames(face).map((name) =>
      createFont(skia, typefaces[name], name === face ? 'regular' : face),
    );
    return memoize((character: string) => findGlyph(fonts, character));
  });

  function getGlyphs(text: string, face: FontFace): Glyph[] | undefined {
    const glyphs = Array.from(text, getGlyphLookup(face));
    return glyphs.every((glyph) => glyph !== undefined) ? glyphs : undefined;
  }

  const getMeasurer = memoize((face: FontFace) =>
    memoize((text: string) => {
      const glyphs = getGlyphs(text, face);
      if (glyphs) return sumBy(glyphs, (glyph) => glyph.advance);
      const style = { fontFamilies: getFontNames(face), fontSize: MEASURING_SIZE };
      const paragraph = createParagraph(skia, provider, text, style);
      const width = paragraph.getMaxIntrinsicWidth();
      paragraph.dispose();
      return width / MEASURING_SIZE;
    }),
  );

  return { provider, getGlyphs, measureText: (text, face) => getMeasurer(face)(text) };
}
