import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@hooks/useTheme';
import { drawPlanet, type DrawnFrame } from '@rendering/planet/drawPlanet';
import { renderLabelSheet, type LabelSheet } from '@rendering/planet/labelSheet';
import { listPlanetLabels, type NamedRegion } from '@rendering/planet/planetLabels';
import { getPlanetEffect } from '@rendering/planet/planetShader';
import { SPACE_COLORS } from '@rendering/planet/planetStyle';
import type { TextureSource } from '@rendering/planet/planetTextures';
import type { PlanetView } from '@rendering/planet/projection';

import { useOwnedValue } from './useOwnedValue';
import { recordPicture, replacePicture, usePictureSlot } from './usePictureSlot';
import { useDetailTexture, useOverviewTexture } from './usePlanetTextures';

interface PictureOptions {
  /** Each new value redraws the textures, so memoize it. */
  source: TextureSource;
  regions: readonly NamedRegion[];
  view: DerivedValue<PlanetView>;
  frame: SharedValue<DrawnFrame | undefined>;
}

/** Records the planet on the UI thread whenever the view, the frame or a texture changes. */
export function usePlanetPicture(options: PictureOptions): {
  picture: SharedValue<SkPicture>;
  hasDrawn: boolean;
} {
  const { source, regions, view, frame } = options;
  const { isDark } = useTheme();
  const [hasDrawn, setHasDrawn] = useState(false);
  const [labelSheet, replaceLabelSheet] = useOwnedValue<LabelSheet>();
  const overview = useOverviewTexture(source);
  const detail = useDetailTexture(source, view);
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
