import { intersection } from 'es-toolkit';

import { UNIT_LEVELS, type UnitLevel } from '@model/politics';
import type { MapStyleName, ViewSettings, ZoomLevel } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';

import type { MapFeature } from './candidates';
import { listLakeFeatures } from './lakeFeatures';
import {
  createDepositFeature,
  createLandmarkFeature,
  listSettlementFeatures,
} from './pointFeatures';
import { listRiverFeatures } from './riverFeatures';
import { createSpineFeature } from './spineFeatures';
import { listUnitFeatures } from './unitFeatures';

const ZOOM_UNIT_LEVELS: Record<ZoomLevel, readonly UnitLevel[]> = {
  overview: ['country'],
  regional: ['country', 'province'],
  detail: ['country', 'province'],
  village: ['commandery'],
};

/** The physical styles leave the room of the smaller units to ranges and rivers. */
const STYLE_UNIT_LEVELS: Record<MapStyleName, readonly UnitLevel[]> = {
  political: UNIT_LEVELS,
  blank: [],
  terrain: ['country'],
  geology: ['country'],
  sepia: ['country', 'province'],
};

function listSymbolFeatures(
  map: WorldMap,
  { style, overlays }: ViewSettings,
  zoomLevel: ZoomLevel,
  hasNames: boolean,
): MapFeature[] {
  const deposits = style === 'geology' ? map.terrain.deposits : [];
  const depositFeatures = deposits.map((deposit) => createDepositFeature(map, deposit));
  if (!overlays.settlements) return depositFeatures;
  return depositFeatures.concat(
    map.landmarks.map((landmark) => createLandmarkFeature(map, landmark, hasNames)),
    listSettlementFeatures(map, zoomLevel, hasNames),
  );
}

/** Everything that may get a symbol or a label with these settings at this level. */
export function listFeatures(
  map: WorldMap,
  viewSettings: ViewSettings,
  zoomLevel: ZoomLevel,
): MapFeature[] {
  const { style, overlays } = viewSettings;
  const hasNames = overlays.labels && style !== 'blank';
  const symbolFeatures = listSymbolFeatures(map, viewSettings, zoomLevel, hasNames);
  if (!hasNames) return symbolFeatures;

  const unitLevels = intersection(ZOOM_UNIT_LEVELS[zoomLevel], STYLE_UNIT_LEVELS[style]);
  return symbolFeatures.concat(
    unitLevels.flatMap((level) => listUnitFeatures(map, level)),
    map.terrain.features.map((feature) => createSpineFeature(map, feature)),
    listLakeFeatures(map),
    overlays.rivers && zoomLevel !== 'overview' ? listRiverFeatures(map) : [],
  );
}
