import { omit } from 'es-toolkit';

import type { InheritedPolitics } from '@generation/settlement/types';
import type { UnnamedTerrain } from '@generation/types';
import { findNearestCell } from '@grid/disc';
import { findRunStarts } from '@grid/runs';
import { getCellCenter, isInsideGrid } from '@model/geometry';
import { indexById } from '@model/memoize';
import { getCountyOwnerIds } from '@model/ownership';
import type { PlanetExcerpt } from '@model/planetExcerpt';
import type { Settlement } from '@model/politics';
import { NO_COUNTY } from '@model/terrain';
import { isDryLand } from '@model/water';

import type { Channel } from './channels';
import { NO_LABEL, refineKeyedLabels, spreadLabels } from './keyedDetail';
import { snapBordersToRivers } from './riverBorders';
import { convertToRegion, getMagnification } from './sampling';
import { MAX_SHORE_SHIFT_CELLS } from './shores';

/** Moves a place of the planet to the nearest of the region's cells that `isSuitable`. */
export function relocatePlace<Place extends { x: number; y: number }>(
  excerpt: PlanetExcerpt,
  place: Place,
  isSuitable: (cellIndex: number) => boolean,
): Place | undefined {
  const grid = excerpt.regionGrid;
  const point = convertToRegion(excerpt, [place.x, place.y]);
  if (!isInsideGrid(grid, point)) return undefined;
  const cellIndex = findNearestCell(
    grid,
    point,
    MAX_SHORE_SHIFT_CELLS * getMagnification(excerpt),
    isSuitable,
  );
  if (cellIndex === undefined) return undefined;
  const [x, y] = getCellCenter(grid, cellIndex);
  return { ...place, x, y };
}

export function inheritPolitics(
  excerpt: PlanetExcerpt,
  terrain: UnnamedTerrain,
  channels: Channel[],
  throwIfCancelled: () => void,
): Omit<InheritedPolitics, 'features'> {
  const { countries, provinces } = excerpt.politics;
  const provinceIds = mapProvinces(excerpt);
  snapBordersToRivers(excerpt, channels, provinceIds, throwIfCancelled);
  return {
    provinceIds,
    countries,
    provinces,
    settlements: relocateSettlements(excerpt, terrain, provinceIds),
    reservedNames: excerpt.names,
  };
}

/** The planet's province for each of the region's cells. */
function mapProvinces(excerpt: PlanetExcerpt): Int32Array {
  const { layers, politics, regionGrid } = excerpt;
  const { provinces } = politics;
  // Label 0 is left only on deep sea floor, where any province will do.
  const idsByLabel = [provinces[0], ...provinces].map(({ id }) => id);
  const countyLabels = getCountyOwnerIds(politics, 'province').map((id) =>
    idsByLabel.lastIndexOf(id),
  );
  const labels = new Uint16Array(
    layers.countyId.map((id) => (id === NO_COUNTY ? NO_LABEL : countyLabels[id])),
  );
  // New land along a refined shore belongs with the land behind it, whoever owns the shelf.
  const landLabels = labels.map((label, index) => (layers.elevation[index] > 0 ? label : NO_LABEL));
  const coastalLabels = spreadLabels(excerpt, landLabels, 1).map((label, index) =>
    label === NO_LABEL ? labels[index] : label,
  );
  const refined = refineKeyedLabels(
    excerpt,
    spreadLabels(excerpt, coastalLabels, MAX_SHORE_SHIFT_CELLS),
    regionGrid,
  );
  const provinceIds = new Int32Array(refined.length);
  const runStarts = findRunStarts(regionGrid, refined);
  runStarts.slice(1).forEach((runEnd, run) => {
    provinceIds.fill(idsByLabel[refined[runStarts[run]]], runStarts[run], runEnd);
  });
  return provinceIds;
}

function relocateSettlements(
  excerpt: PlanetExcerpt,
  { layers, rivers }: UnnamedTerrain,
  provinceIds: Int32Array,
): Settlement[] {
  const { politics } = excerpt;
  const countyProvinceIds = getCountyOwnerIds(politics, 'province');
  return politics.settlements.flatMap((settlement) => {
    const { countyId, riverId } = settlement;
    const isRiverAbsent = riverId !== undefined && !indexById(rivers).has(riverId);
    const isSuitable = (index: number): boolean =>
      isDryLand(layers, 0, index) && provinceIds[index] === countyProvinceIds[countyId];
    return (
      relocatePlace(
        excerpt,
        isRiverAbsent ? omit(settlement, ['riverId']) : settlement,
        isSuitable,
      ) ?? []
    );
  });
}
