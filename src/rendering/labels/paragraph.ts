import type {
  SkPaint,
  SkParagraph,
  SkTextStyle,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { SkiaApi } from '../skiaApi';

/** Wider than any name, so that a paragraph never wraps. In points. */
const LAYOUT_WIDTH = 100_000;

/** One shaped line. On a phone it falls back to the system's fonts. The caller disposes it. */
export function createParagraph(
  skia: SkiaApi,
  provider: SkTypefaceFontProvider,
  text: string,
  style: SkTextStyle,
  paint?: SkPaint,
): SkParagraph {
  const paragraph = skia.ParagraphBuilder.Make({ maxLines: 1 }, provider)
    .pushStyle(style, paint)
    .addText(text)
    .build();
  paragraph.layout(LAYOUT_WIDTH);
  return paragraph;
}
