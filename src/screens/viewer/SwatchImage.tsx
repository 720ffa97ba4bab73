import { Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { Image } from 'react-native';

import type { MapStyleName } from '@model/viewSettings';
import { withDisposables } from '@rendering/disposables';
import { drawLegendSwatch, LEGEND_SWATCH_SIZE, type Swatch } from '@rendering/swatches';
import { SPACING } from '@theme/tokens';

import { convertToUri } from './useImageUri';

const PIXEL_RATIO = 3;

interface SwatchImageProps {
  styleName: MapStyleName;
  /** Each new value is drawn again, so keep its identity stable. */
  swatch: Swatch;
  /** A multiple of `LEGEND_SWATCH_SIZE`. */
  scale?: number;
}

function renderSwatch(styleName: MapStyleName, swatch: Swatch, scale: number): string {
  const pixelScale = Math.ceil(scale * PIXEL_RATIO);
  const { width, height } = LEGEND_SWATCH_SIZE;
  return withDisposables((track) => {
    const surface = track(Skia.Surface.Make(width * pixelScale, height * pixelScale));
    const canvas = surface.getCanvas();
    canvas.scale(pixelScale, pixelScale);
    drawLegendSwatch(canvas, Skia, styleName, swatch);
    return convertToUri(surface.makeImageSnapshot());
  });
}

/** A symbol, line or fill as the style draws it on the map. */
export function SwatchImage({ styleName, swatch, scale = 1 }: SwatchImageProps): ReactElement {
  const uri = useMemo(() => renderSwatch(styleName, swatch, scale), [styleName, swatch, scale]);
  const { width, height } = LEGEND_SWATCH_SIZE;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      style={{ width: width * scale, height: height * scale, borderRadius: SPACING.xs * scale }}
    />
  );
}
