import type { SkImage } from '@shopify/react-native-skia';

import type { ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { withDisposables } from './disposables';
import { renderImage } from './renderImage';
import type { Scene } from './scene';

interface PreviewOptions {
  map: WorldMap;
  viewSettings: ViewSettings;
  /** In screen points. */
  width: number;
  height: number;
  pixelRatio: number;
}

const THUMBNAIL_SIZE = { width: 240, height: 180, pixelRatio: 2 };
/** A preview is drawn as if this many points wide and then reduced, so that its lines stay fine. */
const DRAWING_WIDTH = 360;

/** The map covering the given size, without names, settlements or hexes. The caller disposes it. */
export function renderPreviewImage(scene: Scene, options: PreviewOptions): SkImage {
  const { map, viewSettings } = options;
  const reduction = options.width / DRAWING_WIDTH;
  const [width, height] = [DRAWING_WIDTH, options.height / reduction];
  const scale = Math.max(width / map.grid.width, height / map.grid.height);
  const [x, y] = [(map.grid.width - width / scale) / 2, (map.grid.height - height / scale) / 2];
  return renderImage(scene, {
    map,
    viewport: { x, y, scale, width, height },
    pixelRatio: options.pixelRatio * reduction,
    isUnannotated: true,
    viewSettings: { ...viewSettings, hexGrid: { ...viewSettings.hexGrid, isVisible: false } },
  });
}

/** The Library's picture of a map, as PNG bytes. */
export function renderThumbnail(
  scene: Scene,
  map: WorldMap,
  viewSettings: ViewSettings,
): Uint8Array {
  return withDisposables((track) =>
    track(renderPreviewImage(scene, { map, viewSettings, ...THUMBNAIL_SIZE })).encodeToBytes(),
  );
}
