import { prepareRenderData } from '@cartography/renderData';
import { i18n } from '@i18n/i18n';
import { SILENT_CONTEXT } from '@model/jobContext';
import { DEFAULT_VIEW_SETTINGS, type MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { renderExportImage } from '@rendering/exportImage';
import { createScene } from '@rendering/scene';

import { loadNodeFonts, loadNodeSkia } from '../nodeSkia';

/** The app's PNG export, drawn on the CPU. The legend is in the language of the place names. */
export async function renderPng(
  map: WorldMap,
  title: string,
  style: MapStyleName,
  scale: number,
): Promise<Uint8Array> {
  const scene = createScene(
    await loadNodeSkia(),
    await loadNodeFonts(),
    prepareRenderData(map, SILENT_CONTEXT),
  );
  const t = i18n.getFixedT(map.nameLanguage);
  const image = await renderExportImage(scene, {
    map,
    title,
    scale,
    viewSettings: { ...DEFAULT_VIEW_SETTINGS, style },
    distanceUnit: 'km',
    getLegendText: (key) => t(`legend.${key}`),
  });
  return image.encodeToBytes();
}
