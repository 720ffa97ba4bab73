import { Skia } from '@shopify/react-native-skia';

import type { RenderData } from '@cartography/renderData';
import { loadMapFonts } from '@rendering/labels/loadMapFonts';
import { createScene, type Scene } from '@rendering/scene';

/** The caller disposes the scene. */
export async function loadScene(renderData: RenderData): Promise<Scene> {
  return createScene(Skia, await loadMapFonts(), renderData);
}
