import type { NameGenerator } from '@generation/names/nameGenerator';
import { createSettlementNamer } from '@generation/names/namePolitics';
import { hashCoordinates, type Random } from '@generation/random';
import { getNextId } from '@model/ids';
import { MAX_VILLAGE_POPULATION, MIN_VILLAGE_POPULATION } from '@model/limits';
import type { Settlement } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { draftSettlement } from './draftSettlement';
import type { ExclusionMask } from './exclusionMask';
import { createLandMetrics } from './sites/fertility';
import { createPlotFinder } from './sites/plots';
import { createSiteSurveyor } from './sites/surveySite';
import type { Geography, Position } from './types';

export interface VillagePlot extends Position {
  /** The least density at which the plot is settled. At 1, most good farmland near a town is. */
  minDensity: number;
}

export interface VillageSearch {
  /** Each square of this side offers one plot. */
  pitchCells: number;
  maxDensity: number;
  /** The cities and towns around which villages gather. */
  markets: Settlement[];
}

const CITY_REACH_CELLS = 50;
const TOWN_REACH_CELLS = 22;
/** The attraction of land that no market reaches, where that beside a market is 1. */
const REMOTE_ATTRACTION = 0.25;
/** How far a village moves to reach a shore or a stream. */
const WATER_SEARCH_CELLS = 5;

/** By lattice square, the attraction of the nearest market. */
function mapMarketAttraction(
  columnCount: number,
  rowCount: number,
  { pitchCells, markets }: VillageSearch,
): Float32Array {
  const attractions = new Float32Array(columnCount * rowCount).fill(REMOTE_ATTRACTION);
  markets.forEach(({ kind, x, y }) => {
    const reach = Math.ceil((kind === 'city' ? CITY_REACH_CELLS : TOWN_REACH_CELLS) / pitchCells);
    const centerColumn = Math.floor(x / pitchCells);
    const centerRow = Math.floor(y / pitchCells);
    const lastColumn = Math.min(columnCount - 1, centerColumn + reach);
    const lastRow = Math.min(rowCount - 1, centerRow + reach);
    for (let row = Math.max(0, centerRow - reach); row <= lastRow; row++) {
      for (let column = Math.max(0, centerColumn - reach); column <= lastColumn; column++) {
        const deltaX = (column - centerColumn) / reach;
        const deltaY = (row - centerRow) / reach;
        const attraction = 1 - deltaX * deltaX - deltaY * deltaY;
        const index = row * columnCount + column;
        if (attraction > attractions[index]) attractions[index] = attraction;
      }
    }
  });
  return attractions;
}

/** The cell on the shore, or else on the largest stream, among `count` cells that are `step` apart. */
function findWateredCell(
  { seaLevel, terrain }: Geography,
  start: number,
  step: number,
  count: number,
): number {
  const { elevation, flowAccum } = terrain.layers;
  let bestCell = start;
  for (let cell = start + step, end = start + count * step; cell !== end; cell += step) {
    if (elevation[cell] <= seaLevel) return cell - step;
    if (flowAccum[cell] > flowAccum[bestCell]) bestCell = cell;
  }
  return bestCell;
}

/** The plots that are settled at `maxDensity`. A plot does not depend on `maxDensity`. */
export function findVillagePlots(
  geography: Geography,
  search: VillageSearch,
  random: Random,
): VillagePlot[] {
  const { grid, seaLevel, terrain } = geography;
  const { width } = grid;
  const { elevation } = terrain.layers;
  const { pitchCells, maxDensity } = search;
  const columnCount = Math.floor(width / pitchCells);
  const attractions = mapMarketAttraction(
    columnCount,
    Math.floor(grid.height / pitchCells),
    search,
  );
  const { getFertility } = createLandMetrics(geography);
  const findPlot = createPlotFinder(geography);
  const [offsetSeed, chanceSeed] = [random.nextSeed(), random.nextSeed()];
  const steps = [1, -1, width, -width];

  const plots: VillagePlot[] = [];
  attractions.forEach((attraction, index) => {
    const left = (index % columnCount) * pitchCells;
    const top = Math.floor(index / columnCount) * pitchCells;
    const offset = Math.floor(hashCoordinates(offsetSeed, left, top) * pitchCells * pitchCells);
    const start = (top + Math.floor(offset / pitchCells)) * width + left + (offset % pitchCells);
    if (elevation[start] <= seaLevel) return;
    const minDensity =
      (1 - hashCoordinates(chanceSeed, left, top)) / (getFertility(start) * attraction);
    if (minDensity > maxDensity) return;
    const cell = findWateredCell(
      geography,
      start,
      steps[offset % steps.length],
      WATER_SEARCH_CELLS,
    );
    const plot = findPlot(cell % width, cell / width);
    if (plot) plots.push({ x: plot.x, y: plot.y, minDensity });
  });
  return plots;
}

/** The `plots` that `mask` allows, each of which then excludes `spacingCells` around it. */
export function claimPlots(
  plots: VillagePlot[],
  mask: ExclusionMask,
  spacingCells: number,
): VillagePlot[] {
  return plots.filter((plot) => {
    if (mask.isExcluded(plot)) return false;
    mask.excludeAround(plot, spacingCells);
    return true;
  });
}

/** Makes a function that founds a named village, with the next id, on each position it is given. */
export function createVillageFactory(
  map: WorldMap,
  names: NameGenerator,
): (position: Position) => Settlement {
  const surveySite = createSiteSurveyor(map);
  const nameSettlement = createSettlementNamer(map, names);
  let nextId = getNextId(map.politics.settlements);
  return (position) => {
    const site = surveySite(position);
    const chance = hashCoordinates(map.seed, Math.floor(site.x), Math.floor(site.y));
    const share = chance * Math.sqrt(chance * site.fertility);
    const basePopulation =
      MIN_VILLAGE_POPULATION + share * (MAX_VILLAGE_POPULATION - MIN_VILLAGE_POPULATION);
    return nameSettlement(
      draftSettlement(site, { id: nextId++, kind: 'village', basePopulation }),
      site,
    );
  };
}
