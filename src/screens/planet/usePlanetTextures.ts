import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAnimatedReaction, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SETTLE_DELAY_MS } from '@components/map/redrawScheduler';
import {
  renderDetailTexture,
  renderOverviewTexture,
  type PlanetTexture,
  type TextureSource,
} from '@rendering/planet/planetTextures';
import type { PlanetView } from '@rendering/planet/projection';
import type { RenderControls } from '@rendering/renderImage';
import { waitForForeground } from '@utils/foreground';

import { useOwnedValue } from './useOwnedValue';

interface TextureSlot {
  texture: SharedValue<PlanetTexture | undefined>;
  /** Cancels the redraw in progress, and shows the result of `renderTexture` once it is ready. */
  redrawTexture: (
    renderTexture: (controls: RenderControls) => Promise<PlanetTexture | undefined>,
  ) => void;
  cancelRedraw: () => void;
  clearTexture: () => void;
}

function useTextureSlot(): TextureSlot {
  const { showBoundary } = useErrorBoundary();
  const [texture, replaceTexture] = useOwnedValue<PlanetTexture>();
  const controllerRef = useRef<AbortController>(undefined);
  return useMemo(
    () => ({
      texture,
      redrawTexture(renderTexture) {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        renderTexture({ signal, waitForGpu: waitForForeground }).then(
          replaceTexture,
          (error: unknown) => {
            if (!signal.aborted) showBoundary(error);
          },
        );
      },
      cancelRedraw: () => controllerRef.current?.abort(),
      clearTexture: () => replaceTexture(undefined),
    }),
    [texture, replaceTexture, showBoundary],
  );
}

export function useOverviewTexture(source: TextureSource): TextureSlot['texture'] {
  const slot = useTextureSlot();
  useEffect(() => {
    slot.redrawTexture((controls) => renderOverviewTexture(source, controls));
    return slot.cancelRedraw;
  }, [source, slot]);
  return slot.texture;
}

/** A sharper texture of what the view shows, redrawn whenever the camera has settled. */
export function useDetailTexture(
  source: TextureSource,
  view: DerivedValue<PlanetView>,
): TextureSlot['texture'] {
  const slot = useTextureSlot();
  const scheduleRedraw = useMemo(
    () =>
      debounce(
        () => slot.redrawTexture((controls) => renderDetailTexture(source, view.get(), controls)),
        SETTLE_DELAY_MS,
      ),
    [source, view, slot],
  );
  useAnimatedReaction(
    () => view.get(),
    () => scheduleOnRN(scheduleRedraw),
  );
  useEffect(() => {
    slot.clearTexture();
    scheduleRedraw();
    return () => {
      scheduleRedraw.cancel();
      slot.cancelRedraw();
    };
  }, [scheduleRedraw, slot]);
  return slot.texture;
}
