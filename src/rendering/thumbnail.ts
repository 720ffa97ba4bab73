import type { SkImage } from '@shopify/react-native-skia';

import { DEFAULT_VIEW_SETTINGS, type MapStyleName, type ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { withDisposables } from './disposables';
import { renderImage } from './renderImage';
import type { Scene } from './scene';
import type { RenderControls } from './timeSlicing';

interface PreviewOptions {
  map: WorldMap;
  viewSettings: ViewSettings;
  /** In screen points. */
  width: number;
  height: number;
  pixelRatio: number;
}

const THUMBNAIL_SIZE = { width: 240, height: 180, pixelRatio: 2 };
const STYLE_PREVIEW_SIZE = { width: 64, height: 64, pixelRatio: 3 };
/** A preview is drawn as if this many points wide and then reduced, so that its lines stay fine. */
const DRAWING_WIDTH = 360;

/** The map covering the given size, without names, settlements or hexes. The caller disposes it. */
function renderPreviewImage(
  scene: Scene,
  options: PreviewOptions,
  controls?: RenderControls,
): Promise<SkImage> {
  const { map, viewSettings } = options;
  const reduction = options.width / DRAWING_WIDTH;
  const [width, height] = [DRAWING_WIDTH, options.height / reduction];
  const scale = Math.max(width / map.grid.width, height / map.grid.height);
  const [x, y] = [(map.grid.width - width / scale) / 2, (map.grid.height - height / scale) / 2];
  const viewport = { x, y, scale, width, height };
  const pixelRatio = options.pixelRatio * reduction;
  const drawOptions = { map, viewSettings, viewport, pixelRatio, isUnannotated: true };
  return renderImage(scene, drawOptions, controls);
}

/** The style picker's picture of a map. The caller disposes it. */
export function renderStylePreview(
  scene: Scene,
  map: WorldMap,
  style: MapStyleName,
  controls: RenderControls,
): Promise<SkImage> {
  const viewSettings = { ...DEFAULT_VIEW_SETTINGS, style };
  return renderPreviewImage(scene, { map, viewSettings, ...STYLE_PREVIEW_SIZE }, controls);
}

/** The Library's picture of a map, as PNG bytes. */
export async function renderThumbnail(
  scene: Scene,
  map: WorldMap,
  viewSettings: ViewSettings,
  controls?: RenderControls,
): Promise<Uint8Array> {
  const image = await renderPreviewImage(scene, { map, viewSettings, ...THUMBNAIL_SIZE }, controls);
  return withDisposables((track) => track(image).encodeToBytes());
}
