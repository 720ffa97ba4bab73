import { t } from 'i18next';

import { getSafeFileName } from '@export/fileNames';
import { throwIfAborted } from '@model/errors';
import { getVisibleMap } from '@model/playerView';
import type { DistanceUnit } from '@model/viewSettings';
import { isLargeExport, renderExportImage, type ExportOptions } from '@rendering/exportImage';
import type { Scene } from '@rendering/scene';
import { createExportFile } from '@services/exportFile';
import { getServices } from '@services/registry';
import type { ExportFile } from '@services/types';
import type { TransferOptions } from '@storage/types';
import { withFramesSuspended } from '@store/frameSuspensionStore';
import type { OpenMap } from '@store/mapStore';
import { waitForForeground } from '@utils/foreground';

/** Of an export's progress. Encoding takes the rest, and reports nothing. */
const RENDERING_SHARE = 0.8;

/** The picture that the screen shows, for the whole map. */
export function getPngOptions(
  { project, map }: OpenMap,
  scale: number,
  distanceUnit: DistanceUnit,
): ExportOptions {
  const { name, viewSettings } = project;
  return {
    map: getVisibleMap(map, viewSettings),
    viewSettings,
    title: name,
    scale,
    distanceUnit,
    getLegendText: (key) => t(`legend.${key}`),
  };
}

export async function createPngExport(
  scene: Scene,
  options: ExportOptions,
  { onProgress, signal }: TransferOptions,
): Promise<ExportFile> {
  const image = await renderExportImage(scene, {
    ...options,
    onProgress: (fraction) => onProgress?.(fraction * RENDERING_SHARE),
    signal,
    waitForGpu: waitForForeground,
  });
  const encodeImage = (): Promise<Uint8Array> => getServices().pngEncoder.encode(image);
  const bytes = await (isLargeExport(options) ? withFramesSuspended(encodeImage) : encodeImage());
  throwIfAborted(signal);
  const suffix = `-${options.viewSettings.style}-${options.scale}x.png`;
  return createExportFile(getSafeFileName(options.title, suffix), 'image/png', bytes);
}
