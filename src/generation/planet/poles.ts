import { createRandom, hashCoordinates } from '@generation/random';
import { refineLabels } from '@generation/refineLabels';
import type { StageContext, UnnamedTerrain } from '@generation/types';
import { blurRows } from '@grid/blur';
import { scaleGrid } from '@grid/resample';
import { getCellAspect, getCellWidthKm, type MapGrid } from '@model/geometry';
import { BIOME } from '@model/terrain';

/** This many rows around a pole approach their mean, so that the pole has one value. */
const POLE_ROW_COUNT = 3;
/** Width over height of a cell at latitude 66, where the ice sheets begin. */
const ICE_SHEET_CELL_ASPECT = 0.4;
/** The sea stays frozen where the annual mean is below this, in degrees Celsius. */
const SEA_ICE_MAX_C = -14;
/** Loose floes drift in water up to this much warmer. */
const FLOE_RANGE_C = 3.5;
/** At the edge of the ice, this many cells together are about as wide as one is tall. */
const FLOE_WIDTH_CELLS = 4;
/** The share of the rows at each pole, down to latitude 61, that can be cold enough. */
const CAP_HEIGHT_SHARE = 0.16;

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
    const meanShare = 1 - Math.min(row, height - 1 - row) / POLE_ROW_COUNT;
    if (meanShare <= 0) continue;
    const mean = values.reduce((total, value) => total + value) / width;
    values.set(values.map((value) => value + meanShare * (mean - value)));
  }
}

/** Ice sheets are smooth. Erosion also needs this, because it counts every cell as equally wide. */
export function fadePolarUplift(grid: MapGrid, uplift: Float32Array): void {
  for (let row = 0; row < grid.height; row++) {
    const share = getCellAspect(grid, row + 0.5) / ICE_SHEET_CELL_ASPECT;
    if (share >= 1) continue;
    const values = uplift.subarray(row * grid.width, (row + 1) * grid.width);
    values.set(values.map((upliftM) => upliftM * share * share));
  }
}

/** Marks the polar sea as ice in `biome`. `temperature` lies on the coarse grid. */
export function freezePolarSeas(
  { grid, coarseGrid, request, throwIfCancelled }: StageContext,
  temperature: Float32Array,
  { elevation, biome }: UnnamedTerrain['layers'],
): void {
  const random = createRandom(request.params.seed, 'seaIce');
  const scale = grid.width / coarseGrid.width;
  const capGrid = { ...coarseGrid, height: Math.round(CAP_HEIGHT_SHARE * coarseGrid.height) };
  const capCellCount = capGrid.width * capGrid.height;
  for (const coarseStart of [0, temperature.length - capCellCount]) {
    throwIfCancelled();
    const floeSeed = random.nextSeed();
    const isCoarseFrozen = new Uint16Array(capCellCount).map((_, index) => {
      const row = Math.floor(index / capGrid.width);
      const floeColumn = Math.floor(((index + row * row) % capGrid.width) / FLOE_WIDTH_CELLS);
      const limitC = SEA_ICE_MAX_C + FLOE_RANGE_C * hashCoordinates(floeSeed, floeColumn, row);
      return Number(temperature[coarseStart + index] < limitC);
    });
    const isFrozen = refineLabels(capGrid, isCoarseFrozen, scaleGrid(capGrid, scale), random);
    throwIfCancelled();
    const start = coarseStart * scale * scale;
    for (let index = isFrozen.length - 1; index >= 0; index--) {
      if (isFrozen[index] && elevation[start + index] <= 0) biome[start + index] = BIOME.ice;
    }
  }
}
