import type { Geography, Position } from '@generation/settlement/types';
import { getCellIndex } from '@model/geometry';
import { memoizeByIdentity } from '@model/memoize';
import { BIOME } from '@model/terrain';

interface LandSearch<Target> {
  sources: Position[];
  targets: Target[];
  maxStepCount: number;
}

interface LandSearchResult<Target> {
  target: Target;
  /** The length of the path, in steps between adjacent cells. */
  stepCount: number;
}

const UNVISITED = 0;
const VISITED = 1;
const UNVISITED_TARGET = 2;

/** Each island takes a search, so they share one array instead of allocating a grid each. */
const getStateBuffer = memoizeByIdentity(
  ({ grid }: Geography) => new Uint8Array(grid.width * grid.height),
);

/**
 * The nearest of `targets` that dry land joins to any of `sources`. It searches the full grid, so
 * it finds an isthmus one cell wide. Like roads, it does not cross a planet's antimeridian.
 */
export function searchByLand<Target extends Position>(
  geography: Geography,
  { sources, targets, maxStepCount }: LandSearch<Target>,
): LandSearchResult<Target> | undefined {
  const { grid, seaLevel, terrain } = geography;
  const { width } = grid;
  const { elevation, biome } = terrain.layers;
  const lakeBiome = BIOME.lake;
  const states = getStateBuffer(geography).fill(UNVISITED);
  const getCell = ({ x, y }: Position): number => getCellIndex(grid, x, y);
  const targetCells = targets.map(getCell);
  targetCells.forEach((cell) => (states[cell] = UNVISITED_TARGET));

  let frontier = sources.map(getCell);
  let foundCell = -1;
  const visitCell = (cell: number): void => {
    // Negated, because a cell above or below the grid has no elevation.
    if (!(elevation[cell] > seaLevel) || biome[cell] === lakeBiome) return;
    if (states[cell] === UNVISITED_TARGET) foundCell = cell;
    states[cell] = VISITED;
    frontier.push(cell);
  };
  for (let stepCount = 1; frontier.length > 0 && stepCount <= maxStepCount; stepCount++) {
    const cells = frontier;
    frontier = [];
    for (let index = cells.length - 1; index >= 0; index--) {
      const cell = cells[index];
      if (states[cell - 1] !== VISITED && cell % width > 0) visitCell(cell - 1);
      if (states[cell + 1] !== VISITED && (cell + 1) % width > 0) visitCell(cell + 1);
      if (states[cell - width] !== VISITED) visitCell(cell - width);
      if (states[cell + width] !== VISITED) visitCell(cell + width);
    }
    if (foundCell >= 0) return { target: targets[targetCells.indexOf(foundCell)], stepCount };
  }
  return undefined;
}
