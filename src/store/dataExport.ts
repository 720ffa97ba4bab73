import { trimForExport } from '@export/exportedMap';
import { getSafeFileName } from '@export/fileNames';
import type { DataExportOptions } from '@export/formats';
import { getGazetteerText } from '@i18n/gazetteerText';
import type { MapProject } from '@model/project';
import type { WorldMap } from '@model/worldMap';
import { createExportFile } from '@services/exportFile';
import { getServices } from '@services/registry';
import type { ExportFile, JobOptions } from '@services/types';

import { useSettingsStore } from './settingsStore';

/** Encodes the map on the background runtime, in the project's current view: player or game master. */
export async function createDataExport(
  project: MapProject,
  map: WorldMap,
  options: DataExportOptions,
  jobOptions: JobOptions<'exportData'>,
): Promise<ExportFile> {
  const { uiLanguage, distanceUnit } = useSettingsStore.getState();
  const request = {
    project,
    map: trimForExport(map),
    options,
    distanceUnit,
    text: getGazetteerText(uiLanguage),
  };
  const { nameSuffix, mimeType, content } = await getServices().jobRunner.run(
    'exportData',
    request,
    jobOptions,
  );
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return createExportFile(getSafeFileName(project.name, nameSuffix), mimeType, bytes);
}
