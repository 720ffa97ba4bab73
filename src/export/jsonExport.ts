import { groupBy, pick } from 'es-toolkit';

import { truncatePoint } from '@grid/points';
import type { JobContext } from '@model/jobContext';
import { getCountyOwnerIds, getUnitCountyIds } from '@model/ownership';
import { getUnitPolygons } from '@model/polygons';
import type { MapProject } from '@model/project';
import { getRoadCountryIds, getUnitStatistics } from '@model/statistics';
import { getRiverCourse, isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { JSON_SECTIONS, type EncodedExport, type JsonSection } from './formats';
import type { ExportSections } from './sectionTypes';

const JSON_FORMAT_VERSION = 1;

function listNations(map: WorldMap): ExportSections['nations'] {
  const { politics } = map;
  const provincesByCountry = groupBy(politics.provinces, ({ countryId }) => countryId);
  const commanderiesByProvince = groupBy(politics.commanderies, ({ provinceId }) => provinceId);
  return politics.countries.map((country) => {
    const { population, mainEconomy } = getUnitStatistics(map, 'country', country.id);
    return {
      ...pick(country, ['id', 'name', 'color', 'capitalSettlementId', 'note']),
      population,
      economy: mainEconomy,
      polygons: getUnitPolygons(map, 'country', country.id).map((rings) =>
        rings.map((ring) => ring.map(truncatePoint)),
      ),
      provinces: provincesByCountry[country.id].map((province) => ({
        id: province.id,
        name: province.name,
        commanderies: commanderiesByProvince[province.id].map(({ id, name }) => ({
          id,
          name,
          countyIds: getUnitCountyIds(politics, 'commandery', id),
        })),
      })),
    };
  });
}

function listCities(map: WorldMap): ExportSections['cities'] {
  const provinceIds = getCountyOwnerIds(map.politics, 'province');
  const countryIds = getCountyOwnerIds(map.politics, 'country');
  return map.politics.settlements.map((settlement) => ({
    id: settlement.id,
    name: settlement.name,
    kind: settlement.kind,
    x: settlement.x,
    y: settlement.y,
    population: settlement.population,
    economy: settlement.economy,
    countyId: settlement.countyId,
    provinceId: provinceIds[settlement.countyId],
    countryId: countryIds[settlement.countyId],
    depositIds: settlement.depositIds,
    isFlooded: isFlooded(map, settlement),
    note: settlement.note,
  }));
}

function listRoads(map: WorldMap): ExportSections['roads'] {
  return map.politics.roads.map((road) => {
    const { id, fromId, toId, rank, points } = road;
    return { id, fromId, toId, rank, points, countryIds: getRoadCountryIds(map, road) };
  });
}

function listRivers(map: WorldMap): ExportSections['rivers'] {
  return map.terrain.rivers
    .map((river) => ({
      id: river.id,
      name: river.name ?? null,
      discharge: river.discharge,
      points: getRiverCourse(map, river),
    }))
    .filter(({ points }) => points.length > 0);
}

/** The records of each section. The JSON and GeoJSON exports are both made from these. */
export const SECTION_BUILDERS: {
  [Section in JsonSection]: (map: WorldMap) => ExportSections[Section];
} = {
  nations: listNations,
  cities: listCities,
  deposits: (map) => map.terrain.deposits,
  roads: listRoads,
  rivers: listRivers,
  landmarks: (map) => map.landmarks,
};

export interface JsonExportRequest {
  project: Pick<MapProject, 'name' | 'mode'>;
  map: WorldMap;
  sections: readonly JsonSection[];
}

export function exportJson(
  { project, map, sections }: JsonExportRequest,
  context: JobContext<number>,
): EncodedExport {
  const { grid, seed, seaLevel } = map;
  const document: Record<string, unknown> = {
    formatVersion: JSON_FORMAT_VERSION,
    map: {
      name: project.name,
      mode: project.mode,
      seed,
      gridWidth: grid.width,
      gridHeight: grid.height,
      seaLevel,
      kmPerCell: grid.kmPerCell,
      bounds: grid.bounds,
    },
  };
  JSON_SECTIONS.forEach((section, index) => {
    context.throwIfCancelled();
    context.reportProgress(index / JSON_SECTIONS.length);
    if (sections.includes(section)) document[section] = SECTION_BUILDERS[section](map);
  });
  return { nameSuffix: '.json', mimeType: 'application/json', content: JSON.stringify(document) };
}
