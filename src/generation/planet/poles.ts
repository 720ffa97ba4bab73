import { blurRows } from '@grid/blur';
import { sampleField } from '@grid/resample';
import type { ModeSetup, UnnamedTerrain } from '@generation/types';
import { getCellWidthKm, type MapGrid } from '@model/geometry';
import { BIOME } from '@model/terrain';

/** The sea stays frozen where the annual mean is below this, in degrees Celsius. */
const SEA_ICE_MAX_C = -13;

/**
 * Removes detail narrower than a cell is tall from the rows near the poles, whose cells are very
 * narrow. On the globe such detail would be streaks that converge on the pole.
 */
export function filterPolarRows(grid: MapGrid, field: Float32Array): void {
  const { width, height, kmPerCell } = grid;
  const rowGrid = { ...grid, height: 1 };
  for (let row = 0; row < height; row++) {
    const radiusCells = Math.floor(kmPerCell / getCellWidthKm(grid, row + 0.5) / 2 - 0.5);
    if (radiusCells < 1) continue;
    const values = field.subarray(row * width, (row + 1) * width);
    values.set(blurRows(rowGrid, values, radiusCells));
  }
}

/** Marks the polar sea as ice in `biome`. `temperature` lies on the coarse grid. */
export function freezePolarSeas(
  { grid, coarseGrid }: ModeSetup,
  temperature: Float32Array,
  { elevation, biome }: UnnamedTerrain['layers'],
): void {
  const { width, height } = grid;
  const scale = coarseGrid.width / width;
  const isFrozenAt = (x: number, y: number): boolean =>
    sampleField(coarseGrid, temperature, x * scale, y * scale) < SEA_ICE_MAX_C;
  const { isFrozen, isThawed } = classifyRows(coarseGrid, temperature);
  for (let row = 0; row < height; row++) {
    const upperRow = Math.max(0, Math.floor((row + 0.5) * scale - 0.5));
    const lowerRow = Math.min(coarseGrid.height - 1, upperRow + 1);
    if (isThawed[upperRow] && isThawed[lowerRow]) continue;
    const isRowFrozen = isFrozen[upperRow] && isFrozen[lowerRow];
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (elevation[index] > 0) continue;
      if (isRowFrozen || isFrozenAt(column + 0.5, row + 0.5)) biome[index] = BIOME.ice;
    }
  }
}

/** By row, whether all of it is frozen and whether none of it is. Only the rest need sampling. */
function classifyRows(
  { width, height }: MapGrid,
  temperature: Float32Array,
): { isFrozen: boolean[]; isThawed: boolean[] } {
  const rows = Array.from({ length: height }, (_, row) =>
    temperature.subarray(row * width, (row + 1) * width),
  );
  return {
    isFrozen: rows.map((values) => values.every((value) => value < SEA_ICE_MAX_C)),
    isThawed: rows.map((values) => values.every((value) => value >= SEA_ICE_MAX_C)),
  };
}
