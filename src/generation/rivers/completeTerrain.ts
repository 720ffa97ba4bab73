import { sumBy } from 'es-toolkit';

import { traceRings } from '@grid/topology/traceRings';
import { getCellAreaKm2, getCellCenter, type MapGrid } from '@model/geometry';
import { ROCK_TYPE, type Lake, type Terrain } from '@model/terrain';

import { classifyBiomes } from '../climate/biomes';
import { drawFramePolyline, drawMapFrame, WATER_COLOR } from '../frames/reliefFrame';
import { placeDeposits } from '../geology/deposits';
import { createRandom } from '../random';
import { refineLabels } from '../refineLabels';
import type {
  CoarseWorld,
  LakeBasin,
  PhysicalWorld,
  StageContext,
  Surface,
  UnnamedTerrain,
} from '../types';
import { findFeatures } from './features';
import { traceRivers } from './traceRivers';

/** A progress frame is too small to show more rivers than this. */
const FRAME_RIVER_COUNT = 90;
/** Shares of the stage's time that have passed once the layers and the rivers are ready. */
const LAYER_PROGRESS = 0.7;
const RIVER_PROGRESS = 0.9;

/** The Rivers stage: traces rivers and lakes, and brings every layer to the full grid. */
export function completeTerrain(
  context: StageContext,
  coarseWorld: CoarseWorld,
  surface: Surface,
): PhysicalWorld {
  const { grid } = context;
  const { plateState, tectonics } = coarseWorld;
  const layers = createLayers(context, coarseWorld, surface);
  context.throwIfCancelled();
  const highestPeak = findHighestPeak(grid, surface.elevation);
  context.reportProgress(LAYER_PROGRESS);
  const rivers = traceRivers(grid, surface, context.throwIfCancelled);
  const frame = drawMapFrame(grid, layers);
  for (const river of rivers.slice(0, FRAME_RIVER_COUNT))
    drawFramePolyline(frame, grid, river.points, WATER_COLOR);
  context.reportProgress(RIVER_PROGRESS, frame);
  const terrain = {
    layers,
    plates: plateState.plates,
    plateBoundaries: tectonics.plateBoundaries,
    rivers,
    lakes: surface.lakeBasins.map((basin, id) => createLake(grid, basin, id)),
    features: findFeatures(context, surface.elevation),
    deposits: placeDeposits(context, layers, tectonics.setting, surface.drainage.receivers),
    highestPeak,
  };
  return { grid, terrain, drainage: surface.drainage };
}

function createLayers(
  context: StageContext,
  { plateState, geology, climate }: CoarseWorld,
  surface: Surface,
): UnnamedTerrain['layers'] {
  const { grid, coarseGrid, request, throwIfCancelled } = context;
  const random = createRandom(request.params.seed, 'layers');
  const plateId = refineLabels(coarseGrid, plateState.plateId, grid, random, throwIfCancelled);
  const rockType = new Uint8Array(
    refineLabels(coarseGrid, new Uint16Array(geology.rockType), grid, random, throwIfCancelled),
  );
  for (const index of surface.alluviumCellIndices) rockType[index] = ROCK_TYPE.alluvium;
  for (const basin of surface.lakeBasins) {
    for (const index of basin.saltFlatCellIndices) rockType[index] = ROCK_TYPE.evaporite;
  }
  return {
    elevation: surface.elevation,
    plateId,
    rockType,
    rainfall: surface.rainfall,
    flowAccum: surface.discharge,
    biome: classifyBiomes(context, climate, surface),
  };
}

function createLake(grid: MapGrid, { cellIndices, hasOutlet }: LakeBasin, id: number): Lake {
  const areaKm2 = sumBy(cellIndices, (index) => getCellAreaKm2(grid, index / grid.width));
  return { id, rings: traceRings(grid, cellIndices), areaKm2, hasOutlet };
}

function findHighestPeak(grid: MapGrid, elevation: Float32Array): Terrain['highestPeak'] {
  let peakElevation = -Infinity;
  for (let index = elevation.length - 1; index >= 0; index--) {
    if (elevation[index] > peakElevation) peakElevation = elevation[index];
  }
  const [x, y] = getCellCenter(grid, elevation.indexOf(peakElevation));
  return { x, y, elevation: peakElevation };
}
