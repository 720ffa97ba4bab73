import type { Footprints } from './plateLayout';
import { createCellLookup, type SphereGrid } from './sphereGrid';
import { rotateVector, type Rotation, type Vector } from './vectors';

/** Marks new sea floor, which no footprint covers. */
export const NO_PLATE = 0xffff;

/** The footprints at one moment of the drift. */
export interface PlateSnapshot {
  /** The plate on top. */
  plateId: Uint16Array;
  /** The most buoyant crust on the cell: continent is scraped off a sinking plate. */
  crust: Float32Array;
  /** Continental footprints on the cell beyond the first. */
  overlapCount: Float32Array;
  /** Steradians of overlapping continent, at `firstId × plateCount + secondId`. */
  collisionAreas: Float32Array;
}

/** Makes the function that lays `footprints` on `grid`, each turned by its own rotation. */
export function createPlateProjector(
  footprints: Footprints,
): (grid: SphereGrid, rotations: readonly Rotation[]) => PlateSnapshot {
  const findSourceIndex = createCellLookup(footprints.grid);
  const { plateId: sourcePlateId, crust: sourceCrust, caps } = footprints;

  function addPlate(
    grid: SphereGrid,
    snapshot: PlateSnapshot,
    id: number,
    rotation: Rotation,
  ): void {
    const { width, height, lonSines, lonCosines, latSines, latCosines } = grid;
    const { plateId, crust, overlapCount, collisionAreas } = snapshot;
    const [[xx, xy, xz], [yx, yy, yz], [zx, zy, zz]] = rotation;
    const center = rotateVector(rotation, caps[id].center);
    const { columns, alignments } = sortColumns(grid, center);
    for (let row = 0; row < height; row++) {
      const z = latSines[row];
      const rowRadius = latCosines[row];
      const cellArea = (rowRadius * 2 * Math.PI * Math.PI) / (width * height);
      const minAlignment = (caps[id].radiusCosine - z * center[2]) / rowRadius;
      for (let rank = 0; rank < width && alignments[rank] >= minAlignment; rank++) {
        const column = columns[rank];
        const x = rowRadius * lonCosines[column];
        const y = rowRadius * lonSines[column];
        const sourceIndex = findSourceIndex(
          xx * x + xy * y + xz * z,
          yx * x + yy * y + yz * z,
          zx * x + zy * y + zz * z,
        );
        if (sourcePlateId[sourceIndex] !== id) continue;
        const index = row * width + column;
        if (sourceCrust[sourceIndex] > 0 && crust[index] > 0) {
          overlapCount[index]++;
          collisionAreas[plateId[index] * caps.length + id] += cellArea;
        }
        if (sourceCrust[sourceIndex] > crust[index]) crust[index] = sourceCrust[sourceIndex];
        plateId[index] = id;
      }
    }
  }

  return (grid, rotations) => {
    const cellCount = grid.width * grid.height;
    const snapshot = {
      plateId: new Uint16Array(cellCount).fill(NO_PLATE),
      crust: new Float32Array(cellCount).fill(-1),
      overlapCount: new Float32Array(cellCount),
      collisionAreas: new Float32Array(caps.length * caps.length),
    };
    footprints.stackingOrder.forEach((id) => addPlate(grid, snapshot, id, rotations[id]));
    return snapshot;
  };
}

/**
 * The columns from the nearest to `center` to the farthest, with the equatorial part of their dot
 * product with it. The part of a row inside a cap around `center` is a prefix of this order.
 */
function sortColumns(
  grid: SphereGrid,
  center: Vector,
): { columns: number[]; alignments: number[] } {
  const { width, lonSines, lonCosines } = grid;
  const byColumn = lonCosines.map(
    (cosine, column) => cosine * center[0] + lonSines[column] * center[1],
  );
  const nearestColumn = byColumn.indexOf(Math.max(...byColumn));
  const columns = byColumn.map(
    (_, rank) => (nearestColumn + (rank % 2 ? width - (rank + 1) / 2 : rank / 2)) % width,
  );
  return { columns, alignments: columns.map((column) => byColumn[column]) };
}
