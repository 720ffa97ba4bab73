import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { noop, once } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useRenderSlot } from '@hooks/useRenderSlot';
import { replaceSlotContent, useSkiaSlot } from '@hooks/useSkiaSlot';
import { useTheme } from '@hooks/useTheme';
import { drawPlanet, type DrawnFrame } from '@rendering/planet/drawPlanet';
import { renderLabelSheet, type LabelSheet } from '@rendering/planet/labelSheet';
import { listPlanetLabels, type NamedRegion } from '@rendering/planet/planetLabels';
import { getPlanetEffect } from '@rendering/planet/planetShader';
import { SPACE_COLORS } from '@rendering/planet/planetStyle';
import type { TextureSource } from '@rendering/planet/planetTextures';
import type { PlanetView } from '@rendering/planet/projection';
import type { SkiaApi } from '@rendering/skiaApi';

import { useDetailTexture, useOverviewTexture } from './usePlanetTextures';

interface PictureOptions {
  /** Each new value redraws the textures, so memoize it. */
  source: TextureSource;
  regions: readonly NamedRegion[];
  view: DerivedValue<PlanetView>;
  frame: SharedValue<DrawnFrame | undefined>;
}

/** Unlike Skia's `createPicture`, it disposes the recorder, which counts as 1 MB of heap. */
function recordPicture(skia: SkiaApi, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** A `Picture` element does not accept null. */
const getEmptyPicture = once(() => recordPicture(Skia, noop));

/** Records the planet on the UI thread whenever the view, the frame or a texture changes. */
export function usePlanetPicture(options: PictureOptions): {
  picture: DerivedValue<SkPicture>;
  hasDrawn: boolean;
} {
  const { source, regions, view, frame } = options;
  const { isDark } = useTheme();
  const [hasDrawn, setHasDrawn] = useState(false);
  const { content: labelSheet, redraw: redrawLabelSheet } = useRenderSlot<LabelSheet>();
  const overview = useOverviewTexture(source);
  const detail = useDetailTexture(source, view);
  useEffect(() => {
    const labels = listPlanetLabels(source.map, regions);
    redrawLabelSheet((controls) => renderLabelSheet(source, labels, controls));
  }, [source, regions, redrawLabelSheet]);

  const constants = useMemo(
    () => ({
      effect: getPlanetEffect(Skia),
      spaceColors: isDark ? SPACE_COLORS.dark : SPACE_COLORS.light,
      regionRects: regions.map(({ regionRect }) => regionRect),
    }),
    [isDark, regions],
  );
  const recording = useSkiaSlot<{ pixels: SkPicture }>();
  useAnimatedReaction(
    () => ({
      view: view.get(),
      overview: overview.get(),
      overlays: { detail: detail.get(), labelSheet: labelSheet.get(), frame: frame.get() },
    }),
    (current) => {
      if (!current.overview) return;
      const drawing = { ...constants, ...current.overlays, overview: current.overview };
      const pixels = recordPicture(Skia, (canvas) =>
        drawPlanet(canvas, Skia, current.view, drawing),
      );
      replaceSlotContent(recording, { pixels });
    },
  );
  const emptyPicture = getEmptyPicture();
  const picture = useDerivedValue(() => recording.get()?.pixels ?? emptyPicture);
  useAnimatedReaction(
    () => overview.get() !== undefined,
    (hasOverview) => scheduleOnRN(setHasDrawn, hasOverview),
  );
  return { picture, hasDrawn };
}
