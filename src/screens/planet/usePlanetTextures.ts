import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SETTLE_DELAY_MS } from '@components/map/redrawScheduler';
import { useRenderSlot } from '@hooks/useRenderSlot';
import type { SkiaSlot } from '@hooks/useSkiaSlot';
import {
  renderDetailTexture,
  renderOverviewTexture,
  type PlanetTexture,
  type TextureSource,
} from '@rendering/planet/planetTextures';
import type { PlanetView } from '@rendering/planet/projection';

type TextureSlot = SkiaSlot<PlanetTexture>;

export function useOverviewTexture(source: TextureSource): TextureSlot {
  const slot = useRenderSlot<PlanetTexture>();
  useEffect(() => {
    slot.redraw((controls) => renderOverviewTexture(source, controls));
  }, [source, slot]);
  return slot.content;
}

/** A sharper texture of what the view shows, redrawn whenever the camera has settled. */
export function useDetailTexture(
  source: TextureSource,
  view: DerivedValue<PlanetView>,
): TextureSlot {
  const slot = useRenderSlot<PlanetTexture>();
  const scheduleRedraw = useMemo(
    () =>
      debounce(
        () => slot.redraw((controls) => renderDetailTexture(source, view.get(), controls)),
        SETTLE_DELAY_MS,
      ),
    [source, view, slot],
  );
  useAnimatedReaction(
    () => view.get(),
    () => scheduleOnRN(scheduleRedraw),
  );
  useEffect(() => {
    slot.clearContent();
    scheduleRedraw();
    return () => {
      scheduleRedraw.cancel();
      slot.cancelRedraw();
    };
  }, [scheduleRedraw, slot]);
  return slot.content;
}
