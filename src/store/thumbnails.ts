import { Skia } from '@shopify/react-native-skia';

import type { RenderData } from '@cartography/renderData';
import { getVisibleMap } from '@model/playerView';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { loadMapFonts } from '@rendering/labels/loadMapFonts';
import { createScene } from '@rendering/scene';
import { renderThumbnail } from '@rendering/thumbnail';

/** The Library's picture of a map, as PNG bytes. */
export async function createThumbnail(
  map: WorldMap,
  renderData: RenderData,
  viewSettings: ViewSettings,
): Promise<Uint8Array> {
  const scene = createScene(Skia, await loadMapFonts(), renderData);
  try {
    return renderThumbnail(scene, getVisibleMap(map, viewSettings), viewSettings);
  } finally {
    scene.dispose();
  }
}
