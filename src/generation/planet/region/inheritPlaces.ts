import { omit } from 'es-toolkit';

import { getCellCenter } from '@generation/curves';
import type { InheritedPolitics } from '@generation/settlement/types';
import type { UnnamedTerrain } from '@generation/types';
import { indexById } from '@model/memoize';
import { getCountyOwnerIds } from '@model/ownership';
import type { Settlement } from '@model/politics';
import { NO_COUNTY } from '@model/terrain';
import { isDryLand } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import type { Channel } from './channels';
import { NO_LABEL, refineKeyedLabels, spreadLabels } from './keyedDetail';
import { convertToRegion, getMagnification, isInsideGrid, type PlanetWindow } from './planetWindow';
import { snapBordersToRivers } from './riverBorders';
import { findNearestCell } from './shores';

/** How far refined land can lie from the planet's, in planet cells. */
const MAX_SHIFT_CELLS = 2;

/** Moves a place of the planet to the nearest of the region's cells that `isSuitable`. */
export function relocatePlace<Place extends { x: number; y: number }>(
  window: PlanetWindow,
  place: Place,
  isSuitable: (cellIndex: number) => boolean,
): Place | undefined {
  const grid = window.regionGrid;
  const point = convertToRegion(window, [place.x, place.y]);
  if (!isInsideGrid(grid, point)) return undefined;
  const cellIndex = findNearestCell(
    grid,
    point,
    MAX_SHIFT_CELLS * getMagnification(window),
    isSuitable,
  );
  if (cellIndex === undefined) return undefined;
  const [x, y] = getCellCenter(grid, cellIndex);
  return { ...place, x, y };
}

export function inheritPolitics(
  window: PlanetWindow,
  terrain: UnnamedTerrain,
  channels: Channel[],
): Omit<InheritedPolitics, 'features'> {
  const { countries, provinces } = window.planet.politics;
  const provinceIds = mapProvinces(window);
  snapBordersToRivers(window, channels, provinceIds);
  return {
    provinceIds,
    countries,
    provinces,
    settlements: relocateSettlements(window, terrain, provinceIds),
    reservedNames: listNames(window.planet),
  };
}

/** The planet's province for each of the region's cells. */
function mapProvinces(window: PlanetWindow): Int32Array {
  const { planet, planetIndices, regionGrid } = window;
  const { countyId, elevation } = planet.terrain.layers;
  const { provinces } = planet.politics;
  // Label 0 is left only on deep sea floor, where any province will do.
  const idsByLabel = [provinces[0], ...provinces].map(({ id }) => id);
  const countyLabels = getCountyOwnerIds(planet.politics, 'province').map((id) =>
    idsByLabel.lastIndexOf(id),
  );
  const labels = new Uint16Array(
    planetIndices.map((index) =>
      countyId[index] === NO_COUNTY ? NO_LABEL : countyLabels[countyId[index]],
    ),
  );
  // New land along a refined shore belongs with the land behind it, whoever owns the shelf.
  const landLabels = labels.map((label, index) =>
    elevation[planetIndices[index]] > 0 ? label : NO_LABEL,
  );
  const coastalLabels = spreadLabels(window, landLabels, 1).map((label, index) =>
    label === NO_LABEL ? labels[index] : label,
  );
  const refined = refineKeyedLabels(
    window,
    spreadLabels(window, coastalLabels, MAX_SHIFT_CELLS),
    regionGrid,
  );
  const provinceIds = new Int32Array(refined.length);
  for (let index = refined.length - 1; index >= 0; index--)
    provinceIds[index] = idsByLabel[refined[index]];
  return provinceIds;
}

function relocateSettlements(
  window: PlanetWindow,
  { layers, rivers }: UnnamedTerrain,
  provinceIds: Int32Array,
): Settlement[] {
  const { politics } = window.planet;
  const countyProvinceIds = getCountyOwnerIds(politics, 'province');
  return politics.settlements.flatMap((settlement) => {
    const { countyId, riverId } = settlement;
    const isRiverAbsent = riverId !== undefined && !indexById(rivers).has(riverId);
    const isSuitable = (index: number): boolean =>
      isDryLand(layers, 0, index) && provinceIds[index] === countyProvinceIds[countyId];
    return (
      relocatePlace(
        window,
        isRiverAbsent ? omit(settlement, ['riverId']) : settlement,
        isSuitable,
      ) ?? []
    );
  });
}

function listNames({ politics, terrain }: WorldMap): string[] {
  const { countries, provinces, settlements } = politics;
  const entities = [
    ...countries,
    ...provinces,
    ...settlements,
    ...terrain.rivers,
    ...terrain.lakes,
    ...terrain.features,
  ];
  return entities.flatMap(({ name }) => name ?? []);
}
