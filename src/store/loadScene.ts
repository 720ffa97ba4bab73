import { Skia } from '@shopify/react-native-skia';

import type { RenderData } from '@cartography/renderData';
import { loadMapFonts } from '@rendering/labels/loadMapFonts';
import { createScene, type Scene } from '@rendering/scene';
import { waitForForeground } from '@utils/foreground';

/** Resolves once the GPU can draw the scene. The caller disposes it. */
export async function loadScene(renderData: RenderData): Promise<Scene> {
  const fonts = await loadMapFonts();
  await waitForForeground();
  return createScene(Skia, fonts, renderData);
}
