import { getCellIndex } from '@model/geometry';
import type { PlanetExcerpt } from '@model/planetExcerpt';

import { clampBed, type Course } from './channels';

/**
 * By index of an outermost cell, the bed of a stream that passes through it or through the cell
 * that faces it in the adjacent region. A stream that crosses the edge at a slant occupies
 * different cells on the two sides, so each side has to cut both sets for their elevations to agree.
 */
export function findEdgeBeds(
  { regionGrid: grid, regionRect }: PlanetExcerpt,
  mask: Uint8Array,
  courses: Course[],
): Map<number, number> {
  const { width, height } = grid;
  // Regions above one another share the width of their cells in degrees, but not the height.
  const rowReach = regionRect.width / width / (regionRect.height / height);
  const beds = new Map<number, number>();
  for (const { samples } of courses) {
    samples.forEach(({ point, bedM }) => {
      const columnDepth = Math.min(point[0], width - point[0]);
      const rowDepth = Math.min(point[1], height - point[1]);
      const isOnMeridian = rowDepth >= 0 && Math.abs(columnDepth) <= 1;
      const isOnParallel = columnDepth >= 0 && Math.abs(rowDepth) <= rowReach;
      if (!isOnMeridian && !isOnParallel) return;
      const nearestEdgeY = point[1] < height / 2 ? 0 : height;
      const index = getCellIndex(grid, point[0], isOnParallel ? nearestEdgeY : point[1]);
      if (!beds.has(index)) beds.set(index, clampBed(bedM, mask[index]));
    });
  }
  return beds;
}
