import { once } from 'es-toolkit';

import { getUnit, getUnits } from '@model/ownership';
import type { PoliticalUnit, UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { listChordTracers, type Area } from './areaChords';
import { fitAreaLabel } from './areaLabels';
import { createBox, expandBox, getBoundingBox } from './boxes';
import { getPriority, type IsFree, type LayoutContext, type MapFeature } from './candidates';
import type { Box, PlacedLabel } from './types';
import { createAreaLookup } from './unitAreas';

/**
 * The sizes on screen between which a unit is named, in points. Below the range its name would
 * crowd out the settlements; above it the unit is much larger than the screen.
 */
const NAMED_SIZES: Record<UnitLevel, { min: number; max: number }> = {
  country: { min: 8, max: 1200 },
  province: { min: 105, max: 1100 },
  commandery: { min: 0, max: Infinity },
};

/** The room that a country's name leaves for its capital if it can, in screen points. */
const CAPITAL_CLEARANCE = 5;

/** The box round the county centres, extended by the size of an average county. */
function estimateAreaBounds({ countyCenters, size }: Area): Box {
  return expandBox(getBoundingBox(countyCenters), size / Math.sqrt(countyCenters.length));
}

function getCapitalBox(map: WorldMap, countryId: number, scale: number): Box | undefined {
  const { capitalSettlementId } = getUnit(map.politics, 'country', countryId);
  // Capitals are near the start of the list, so a search is faster than indexing every village.
  const capital = map.politics.settlements.find(({ id }) => id === capitalSettlementId);
  return capital && createBox(capital.x, capital.y, CAPITAL_CLEARANCE / scale);
}

function createUnitFeature(
  map: WorldMap,
  level: UnitLevel,
  { id, name }: PoliticalUnit,
  area: Area,
): MapFeature {
  const extent = estimateAreaBounds(area);
  // The smallest nation goes first, because its name has the fewest positions.
  const priority = getPriority(level, level === 'country' ? 1 / area.size : area.size);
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
      return [
        { part: 'label', priority, bounds: extent, place: (isFree) => placeName(context, isFree) },
      ];
    },
  };
}

export function listUnitFeatures(map: WorldMap, level: UnitLevel): MapFeature[] {
  const getArea = createAreaLookup(map, level);
  return getUnits(map.politics, level).flatMap((unit) => {
    const area = getArea(unit.id);
    return area ? [createUnitFeature(map, level, unit, area)] : [];
  });
}
