import { compact, once, sumBy } from 'es-toolkit';

import { getCountyCenter } from '@model/adjacency';
import { getCellAreaKm2 } from '@model/geometry';
import { getById, memoizeByIdentity } from '@model/memoize';
import { getCountyOwnerIds, getUnit, getUnitCountyIds, getUnits } from '@model/ownership';
import type { PoliticalUnit, UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { listChordTracers, type Area } from './areaChords';
import { fitAreaLabel } from './areaLabels';
import { createBox, expandBox, getBoundingBox } from './boxes';
import { getPriority, type IsFree, type LayoutContext, type MapFeature } from './candidates';
import type { Box, PlacedLabel } from './types';

/**
 * The sizes on screen between which a unit is named, in points. Below the range its name would
 * crowd out the settlements; above it the unit is much larger than the screen.
 */
const NAMED_SIZES: Record<UnitLevel, { min: number; max: number }> = {
  country: { min: 14, max: 1200 },
  province: { min: 105, max: 1100 },
  commandery: { min: 0, max: Infinity },
};

/** The room that a country's name leaves for its capital if it can, in screen points. */
const CAPITAL_CLEARANCE = 5;

const listCountyCenters = memoizeByIdentity((map: WorldMap) =>
  map.politics.counties.map((county) => getCountyCenter(map, county.id)),
);

/** Undefined for a unit that is wholly under water. */
function getUnitArea(map: WorldMap, level: UnitLevel, unitId: number): Area | undefined {
  const { grid, politics, seaLevel, topology } = map;
  const countyIds = getUnitCountyIds(politics, level, unitId);
  const centers = listCountyCenters(map);
  const countyCenters = compact(countyIds.map((countyId) => centers[countyId]));
  if (countyCenters.length === 0) return undefined;

  const { width, height } = grid;
  const { countyId: countyIdLayer, elevation } = map.terrain.layers;
  const ownerIds = getCountyOwnerIds(politics, level);
  const areaKm2 = sumBy(countyIds, (countyId) => topology.countyAreasKm2[countyId]);
  const cellAreaKm2 = getCellAreaKm2(grid, countyCenters[0][1]);
  return {
    countyCenters,
    size: Math.sqrt(areaKm2 / cellAreaKm2),
    contains: (x, y) => {
      if (x < 0 || y < 0 || x >= width || y >= height) return false;
      const cellIndex = Math.floor(y) * width + Math.floor(x);
      return elevation[cellIndex] > seaLevel && ownerIds[countyIdLayer[cellIndex]] === unitId;
    },
  };
}

/** The box round the county centres, extended by the size of an average county. */
function estimateAreaBounds({ countyCenters, size }: Area): Box {
  return expandBox(getBoundingBox(countyCenters), size / Math.sqrt(countyCenters.length));
}

function getCapitalBox(map: WorldMap, countryId: number, scale: number): Box {
  const { capitalSettlementId } = getUnit(map.politics, 'country', countryId);
  const { x, y } = getById(map.politics.settlements, capitalSettlementId);
  return createBox(x, y, CAPITAL_CLEARANCE / scale);
}

function createUnitFeature(
  map: WorldMap,
  level: UnitLevel,
  { id, name }: PoliticalUnit,
  area: Area,
): MapFeature {
  const extent = estimateAreaBounds(area);
  const getChordTracers = once(() => listChordTracers(area));

  function placeName(context: LayoutContext, isFree: IsFree): PlacedLabel | undefined {
    const avoidedBox = level === 'country' ? getCapitalBox(map, id, context.scale) : undefined;
    const subject = { name, level, area, avoidedBox, chordTracers: getChordTracers() };
    const shape = fitAreaLabel(subject, context, isFree);
    return shape && { ...shape, ref: { kind: level, id }, labelClass: level };
  }

  return {
    extent,
    createCandidates: (context) => {
      const screenSize = area.size * context.scale;
      if (screenSize < NAMED_SIZES[level].min || screenSize > NAMED_SIZES[level].max) return [];
      const priority = getPriority(level, area.size);
      return [
        { part: 'label', priority, bounds: extent, place: (isFree) => placeName(context, isFree) },
      ];
    },
  };
}

export function listUnitFeatures(map: WorldMap, level: UnitLevel): MapFeature[] {
  return getUnits(map.politics, level).flatMap((unit) => {
    const area = getUnitArea(map, level, unit.id);
    return area ? [createUnitFeature(map, level, unit, area)] : [];
  });
}
