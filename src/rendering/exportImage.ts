import type { SkImage } from '@shopify/react-native-skia';

import type { GridSize } from '@model/geometry';
import type { DistanceUnit, ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { DrawOptions } from './drawMap';
import type { LegendKey } from './legend';
import { renderImageAsync, type RenderControls } from './renderImage';
import type { Scene } from './scene';

/** Pixels per cell. */
export const EXPORT_SCALES = [1, 2, 4] as const;

export interface ExportOptions {
  map: WorldMap;
  viewSettings: ViewSettings;
  title: string;
  /** One of `EXPORT_SCALES`. */
  scale: number;
  distanceUnit: DistanceUnit;
  getLegendText: (key: LegendKey) => string;
}

export function getExportSize(grid: GridSize, scale: number): GridSize {
  return { width: grid.width * scale, height: grid.height * scale };
}

function getDrawOptions(options: ExportOptions): DrawOptions {
  const { map, viewSettings, title, distanceUnit, getLegendText } = options;
  // A higher resolution is shared equally between sharper lines and room for more labels.
  const pixelRatio = Math.sqrt(options.scale);
  const scale = options.scale / pixelRatio;
  const viewport = { x: 0, y: 0, scale, ...getExportSize(map.grid, scale) };
  return {
    map,
    viewSettings,
    title,
    viewport,
    pixelRatio,
    mapKey: { distanceUnit, getLegendText },
  };
}

/** The whole map as a raster image, which the caller disposes. Other work runs between tiles. */
export function renderExportImage(
  scene: Scene,
  options: ExportOptions & RenderControls,
): Promise<SkImage> {
  return renderImageAsync(scene, getDrawOptions(options), options);
}

/** The picture that `renderExportImage` makes, reduced to `widthPixels`. The caller disposes it. */
export function renderExportPreview(
  scene: Scene,
  options: ExportOptions & RenderControls,
  widthPixels: number,
): Promise<SkImage> {
  const drawOptions = getDrawOptions(options);
  const pixelRatio = widthPixels / drawOptions.viewport.width;
  return renderImageAsync(scene, { ...drawOptions, pixelRatio }, options);
}
