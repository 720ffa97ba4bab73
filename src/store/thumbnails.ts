import type { RenderData } from '@cartography/renderData';
import { getVisibleMap } from '@model/playerView';
import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { renderThumbnail } from '@rendering/thumbnail';
import { waitForForeground } from '@utils/foreground';

import { loadScene } from './loadScene';

/** The Library's picture of a map, as PNG bytes. */
export async function createThumbnail(
  map: WorldMap,
  renderData: RenderData,
  viewSettings: ViewSettings,
): Promise<Uint8Array> {
  const scene = await loadScene(renderData);
  try {
    const controls = { waitForGpu: waitForForeground };
    return await renderThumbnail(scene, getVisibleMap(map, viewSettings), viewSettings, controls);
  } finally {
    scene.dispose();
  }
}
