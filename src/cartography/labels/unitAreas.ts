import { getCountyCenter } from '@model/adjacency';
import { getCellAreaKm2, type Point } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import { getCountyOwnerIds } from '@model/ownership';
import type { UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import type { Area } from './areaChords';

interface UnitLand {
  countyCenters: Point[];
  areaKm2: number;
}

const listCountyCenters = memoizeByIdentity((map: WorldMap) =>
  map.politics.counties.map((county) => getCountyCenter(map, county.id)),
);

function groupLandByOwner(map: WorldMap, ownerIds: Int32Array): Map<number, UnitLand> {
  const { countyAreasKm2 } = map.topology;
  const landByUnitId = new Map<number, UnitLand>();
  listCountyCenters(map).forEach((center, countyId) => {
    if (!center) return;
    let land = landByUnitId.get(ownerIds[countyId]);
    if (!land) {
      land = { countyCenters: [], areaKm2: 0 };
      landByUnitId.set(ownerIds[countyId], land);
    }
    land.countyCenters.push(center);
    land.areaKm2 += countyAreasKm2[countyId];
  });
  return landByUnitId;
}

/** Returns the lookup of a unit's area by its id. A unit that is wholly under water has none. */
export function createAreaLookup(
  map: WorldMap,
  level: UnitLevel,
): (unitId: number) => Area | undefined {
  const { grid, politics, seaLevel } = map;
  const { width, height } = grid;
  const { countyId: countyIdLayer, elevation } = map.terrain.layers;
  const ownerIds = getCountyOwnerIds(politics, level);
  const landByUnitId = groupLandByOwner(map, ownerIds);
  return (unitId) => {
    const land = landByUnitId.get(unitId);
    if (!land) return undefined;
    const { countyCenters, areaKm2 } = land;
    return {
      countyCenters,
      size: Math.sqrt(areaKm2 / getCellAreaKm2(grid, countyCenters[0][1])),
      contains: (x, y) => {
        if (x < 0 || y < 0 || x >= width || y >= height) return false;
        const cellIndex = (y | 0) * width + (x | 0);
        return elevation[cellIndex] > seaLevel && ownerIds[countyIdLayer[cellIndex]] === unitId;
      },
    };
  };
}
