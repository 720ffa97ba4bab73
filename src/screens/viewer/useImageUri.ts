import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import type { RenderControls } from '@rendering/timeSlicing';
import { recordUnexpectedError } from '@store/crashReportStore';
import { waitForForeground } from '@utils/foreground';

/** Lets a sheet measure itself and begin to open before the JavaScript thread draws. */
const RENDER_DELAY_MS = 120;

/** Encodes `image` as a data URI and disposes it. */
export function convertToUri(image: SkImage): string {
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}

/** The address of a small preview. It keeps the last one until a new `renderImage` has run. */
export function useImageUri(
  renderImage: (controls: RenderControls) => Promise<SkImage>,
): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const controller = new AbortController();
    const controls = { signal: controller.signal, waitForGpu: waitForForeground };
    const timer = setTimeout(async () => {
      try {
        setUri(convertToUri(await renderImage(controls)));
      } catch (error) {
        // The sheet is usable without its preview.
        recordUnexpectedError(error);
      }
    }, RENDER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [renderImage]);
  return uri;
}
