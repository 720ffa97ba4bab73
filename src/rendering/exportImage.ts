import type { SkImage } from '@shopify/react-native-skia';

import type { GridSize } from '@model/geometry';
import type { DistanceUnit, ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { DrawOptions } from './drawMap';
import type { LegendKey } from './legend';
import { disposeGpuSurface } from './rasterizer';
import { type ImageControls, renderImage } from './renderImage';
import type { Scene } from './scene';

/** Pixels per cell. */
export const EXPORT_SCALES = [1, 2, 4] as const;
/** 100 MB. Encoding adds two copies of the PNG to the pixels. */
const LARGE_IMAGE_PIXEL_COUNT = 25_000_000;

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

/** Whether encoding needs the memory that drawing and the screen hold. */
export function isLargeExport({ map, scale }: ExportOptions): boolean {
  const { width, height } = getExportSize(map.grid, scale);
  return width * height >= LARGE_IMAGE_PIXEL_COUNT;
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

/**
 * The whole map as a raster image, which the caller disposes. After a large one, the textures and
 * the GPU surface are freed until the next drawing, which leaves their memory to the PNG encoder.
 */
export async function renderExportImage(
  scene: Scene,
  options: ExportOptions & ImageControls,
): Promise<SkImage> {
  const image = await renderImage(scene, getDrawOptions(options), options);
  if (isLargeExport(options)) {
    scene.textures.dispose();
    disposeGpuSurface(scene.skia);
  }
  return image;
}

/** The picture that `renderExportImage` makes, reduced to `widthPixels`. The caller disposes it. */
export function renderExportPreview(
  scene: Scene,
  options: ExportOptions & ImageControls,
  widthPixels: number,
): Promise<SkImage> {
  const drawOptions = getDrawOptions(options);
  const pixelRatio = widthPixels / drawOptions.viewport.width;
  return renderImage(scene, { ...drawOptions, pixelRatio }, options);
}
