import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAnimatedReaction, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SETTLE_DELAY_MS } from '@components/map/redrawScheduler';
import { useTheme } from '@hooks/useTheme';
import { drawPlanet, type DrawnFrame } from '@rendering/planet/drawPlanet';
import { renderLabelSheet, type LabelSheet } from '@rendering/planet/labelSheet';
import { listPlanetLabels, type NamedRegion } from '@rendering/planet/planetLabels';
import { getPlanetEffect } from '@rendering/planet/planetShader';
import { SPACE_COLORS } from '@rendering/planet/planetStyle';
import {
  renderDetailTexture,
  renderOverviewTexture,
  type PlanetTexture,
  type TextureSource,
} from '@rendering/planet/planetTextures';
import type { PlanetView } from '@rendering/planet/projection';

import { useOwnedValue } from './useOwnedValue';
import { recordPicture, replacePicture, usePictureSlot } from './usePictureSlot';

interface PictureOptions {
  /** Each new value redraws the textures, so memoize it. */
  source: TextureSource;
  regions: readonly NamedRegion[];
  view: DerivedValue<PlanetView>;
  frame: SharedValue<DrawnFrame | undefined>;
}

/** A sharper texture of what the view shows, redrawn whenever the camera has settled. */
function useDetailTexture({
  source,
  view,
}: PictureOptions): SharedValue<PlanetTexture | undefined> {
  const { showBoundary } = useErrorBoundary();
  const [detail, replaceDetail] = useOwnedValue<PlanetTexture>();
  const scheduleRedraw = useMemo(
    () =>
      debounce(() => {
        try {
          replaceDetail(renderDetailTexture(source, view.get()));
        } catch (error) {
          showBoundary(error);
        }
      }, SETTLE_DELAY_MS),
    [source, view, replaceDetail, showBoundary],
  );
  useAnimatedReaction(
    () => view.get(),
    () => scheduleOnRN(scheduleRedraw),
  );
  useEffect(() => {
    replaceDetail(undefined);
    scheduleRedraw();
    return scheduleRedraw.cancel;
  }, [scheduleRedraw, replaceDetail]);
  return detail;
}

/** Records the planet on the UI thread whenever the view, the frame or a texture changes. */
export function usePlanetPicture(options: PictureOptions): {
  picture: SharedValue<SkPicture>;
  hasDrawn: boolean;
} {
  const { source, regions, view, frame } = options;
  const { isDark } = useTheme();
  const [hasDrawn, setHasDrawn] = useState(false);
  const [overview, replaceOverview] = useOwnedValue<PlanetTexture>();
  const [labelSheet, replaceLabelSheet] = useOwnedValue<LabelSheet>();
  const detail = useDetailTexture(options);
  useEffect(() => replaceOverview(renderOverviewTexture(source)), [source, replaceOverview]);
  useEffect(
    () => replaceLabelSheet(renderLabelSheet(source, listPlanetLabels(source.map, regions))),
    [source, regions, replaceLabelSheet],
  );

  const constants = useMemo(
    () => ({
      effect: getPlanetEffect(Skia),
      spaceColors: isDark ? SPACE_COLORS.dark : SPACE_COLORS.light,
      regionRects: regions.map(({ regionRect }) => regionRect),
    }),
    [isDark, regions],
  );
  const picture = usePictureSlot();
  useAnimatedReaction(
    () => ({
      view: view.get(),
      overview: overview.get(),
      overlays: { detail: detail.get(), labelSheet: labelSheet.get(), frame: frame.get() },
    }),
    (current) => {
      if (!current.overview) return;
      const drawing = { ...constants, ...current.overlays, overview: current.overview };
      replacePicture(
        picture,
        recordPicture(Skia, (canvas) => drawPlanet(canvas, Skia, current.view, drawing)),
      );
    },
  );
  useAnimatedReaction(
    () => overview.get() !== undefined,
    (hasOverview) => scheduleOnRN(setHasDrawn, hasOverview),
  );
  return { picture, hasDrawn };
}
