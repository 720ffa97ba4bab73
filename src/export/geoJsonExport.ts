import { omit } from 'es-toolkit';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

import type { MapGrid } from '@model/geometry';
import type { JobContext } from '@model/jobContext';
import type { WorldMap } from '@model/worldMap';

import { JSON_SECTIONS, type EncodedExport, type JsonSection } from './formats';
import { toLineGeometry, toPointGeometry, toPolygonGeometry } from './geoJsonGeometry';
import { SECTION_BUILDERS } from './jsonExport';
import type { ExportSections } from './sectionTypes';

type SectionRecord = ExportSections[JsonSection][number];

function splitRecord(grid: MapGrid, record: SectionRecord): { geometry: Geometry; fields: object } {
  if ('polygons' in record) {
    return {
      geometry: toPolygonGeometry(grid, record.polygons),
      fields: omit(record, ['polygons', 'provinces']),
    };
  }
  if ('points' in record)
    return { geometry: toLineGeometry(grid, record.points), fields: omit(record, ['points']) };
  return {
    geometry: toPointGeometry(grid, [record.x, record.y]),
    fields: omit(record, ['x', 'y']),
  };
}

/** One RFC 7946 feature collection. The `layer` property names each feature's JSON section. */
export function exportGeoJson(map: WorldMap, context: JobContext<number>): EncodedExport {
  const features = JSON_SECTIONS.flatMap((layer, index) => {
    context.throwIfCancelled();
    context.reportProgress(index / JSON_SECTIONS.length);
    return SECTION_BUILDERS[layer](map).map((record): Feature => {
      const { geometry, fields } = splitRecord(map.grid, record);
      return { type: 'Feature', geometry, properties: { layer, ...fields } };
    });
  });
  const collection: FeatureCollection = { type: 'FeatureCollection', features };
  return {
    nameSuffix: '.geojson',
    mimeType: 'application/geo+json',
    content: JSON.stringify(collection),
  };
}
