import type { JobContext } from '@model/jobContext';
import type { MapProject } from '@model/project';
import type { DistanceUnit } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import { getExportedMap } from './exportedMap';
import type { DataExportOptions, EncodedExport } from './formats';
import { exportGazetteer, type GazetteerText } from './gazetteerExport';
import { exportGeoJson } from './geoJsonExport';
import { exportHeightmap } from './heightmapExport';
import { exportJson } from './jsonExport';

export interface DataExportRequest {
  project: Pick<MapProject, 'name' | 'mode' | 'viewSettings'>;
  map: WorldMap;
  options: DataExportOptions;
  text: GazetteerText;
  distanceUnit: DistanceUnit;
}

/** Every data format goes through here, so that none can miss the player view. */
export function exportData(request: DataExportRequest, context: JobContext<number>): EncodedExport {
  const { project, options, text, distanceUnit } = request;
  const map = getExportedMap(request.map, project.viewSettings);
  switch (options.format) {
    case 'json':
      return exportJson({ project, map, sections: options.sections }, context);
    case 'geoJson':
      return exportGeoJson(map, context);
    case 'gazetteer':
      return exportGazetteer({ title: project.name, map, text, distanceUnit }, context);
    default:
      return exportHeightmap(
        { grid: map.grid, elevation: map.terrain.layers.elevation },
        options.format,
        context,
      );
  }
}
