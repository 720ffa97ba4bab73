import type { Geography, Position } from '@generation/settlement/types';
import { getCellIndex } from '@model/geometry';
import { BIOME } from '@model/terrain';

interface LandSearchResult<Target> {
  target: Target;
  /** The length of the path, in steps between adjacent cells. */
  stepCount: number;
}

/**
 * The nearest of `targets` that dry land joins to any of `sources`. It searches the full grid, so
 * it finds an isthmus one cell wide. Like roads, it does not cross a planet's antimeridian.
 */
export function searchByLand<Target extends Position>(
  { grid, seaLevel, terrain }: Geography,
  sources: Position[],
  targets: Target[],
): LandSearchResult<Target> | undefined {
  const { width } = grid;
  const { elevation, biome } = terrain.layers;
  const lakeBiome = BIOME.lake;
  const [unvisited, visited, unvisitedTarget] = [0, 1, 2];
  const states = new Uint8Array(elevation.length);
  const getCell = ({ x, y }: Position): number => getCellIndex(grid, x, y);
  const targetCells = targets.map(getCell);
  targetCells.forEach((cell) => (states[cell] = unvisitedTarget));

  let frontier = sources.map(getCell);
  let foundCell = -1;
  const visitCell = (cell: number): void => {
    if (!(elevation[cell] > seaLevel) || biome[cell] === lakeBiome) return;
    if (states[cell] !== unvisited) foundCell = cell;
    states[cell] = visited;
    frontier.push(cell);
  };
  for (let stepCount = 1; frontier.length > 0; stepCount++) {
    const cells = frontier;
    frontier = [];
    for (let index = cells.length - 1; index >= 0; index--) {
      const cell = cells[index];
      if (states[cell - 1] !== visited && cell % width > 0) visitCell(cell - 1);
      if (states[cell + 1] !== visited && (cell + 1) % width > 0) visitCell(cell + 1);
      if (states[cell - width] !== visited) visitCell(cell - width);
      if (states[cell + width] !== visited) visitCell(cell + width);
    }
    if (foundCell >= 0) return { target: targets[targetCells.indexOf(foundCell)], stepCount };
  }
  return undefined;
}
