import { getCellIndex, isInsideGrid, type Point } from '@model/geometry';
import type { WorldMap } from '@model/worldMap';

/** Samples on each side of a stroke's centre line. */
const SIDE_SAMPLE_COUNT = 4;

/** The county whose land or lake lies at `point`; undefined at sea and beyond the grid. */
export function findCountyAt(map: WorldMap, [x, y]: Point): number | undefined {
  const { grid, terrain, seaLevel } = map;
  if (!isInsideGrid(grid, [x, y])) return undefined;
  const cellIndex = getCellIndex(grid, x, y);
  const { elevation, countyId } = terrain.layers;
  return elevation[cellIndex] > seaLevel ? countyId[cellIndex] : undefined;
}

/** The counties that a brush of `radiusCells` sweeps between two distinct points. */
export function listBrushedCountyIds(
  map: WorldMap,
  [fromX, fromY]: Point,
  [toX, toY]: Point,
  radiusCells: number,
): number[] {
  const deltaX = toX - fromX;
  const deltaY = toY - fromY;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const spacingCells = radiusCells / SIDE_SAMPLE_COUNT;
  const stepCount = Math.ceil(length / spacingCells);
  const countyIds = new Set<number>();
  for (let step = 0; step <= stepCount; step++) {
    for (let side = -SIDE_SAMPLE_COUNT; side <= SIDE_SAMPLE_COUNT; side++) {
      const along = step / stepCount;
      const across = (side * spacingCells) / length;
      const countyId = findCountyAt(map, [
        fromX + along * deltaX - across * deltaY,
        fromY + along * deltaY + across * deltaX,
      ]);
      if (countyId !== undefined) countyIds.add(countyId);
    }
  }
  return Array.from(countyIds);
}
