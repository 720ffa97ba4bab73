import { noop, once } from 'es-toolkit';

import { erodeTerrain } from '@generation/erosion/erodeTerrain';
import { completeTerrain } from '@generation/rivers/completeTerrain';
import { settleWorld } from '@generation/settlement/settleWorld';
import type {
  CoarseWorld,
  GenerationMode,
  PhysicalWorld,
  StageContext,
  Surface,
} from '@generation/types';
import { scaleGrid } from '@grid/resample';
import {
  findFrameProblem,
  MAX_REGION_LATITUDE,
  MIN_REGION_LAND_SHARE,
  type FrameProblem,
} from '@model/frameProblems';
import type { GeneratedMap } from '@model/generationRequest';
import type { RegionRect } from '@model/geometry';
import { getGridSize } from '@model/limits';
import { getFrameSizeKm } from '@model/regionFrame';
import type { WorldMap } from '@model/worldMap';

import { getPlanetClimateBand } from '../climate';
import { layChannels, type Channel } from './channels';
import { createCoarseStages } from './coarseStages';
import { createRegionConstraints } from './constraints';
import { computeEdgeElevations } from './edges';
import { inheritFeatures } from './inheritFeatures';
import { inheritPolitics, relocatePlace } from './inheritPlaces';
import { inheritRivers } from './inheritRivers';
import { createPlanetWindow, type PlanetWindow } from './planetWindow';
import { measureRelief } from './relief';
import { refineShores, type Shores } from './shores';

/** What the later stages take over from the planet. */
interface Inheritance {
  window: PlanetWindow;
  shores: Shores;
  channels: Channel[];
}

const FRAME_PROBLEM_MESSAGES: Record<FrameProblem, string> = {
  nearPole: `is too near a pole: it reaches beyond latitude ${MAX_REGION_LATITUDE}`,
  tooLittleLand: `has too little land: less than ${100 * MIN_REGION_LAND_SHARE}% of its area`,
};

/** Planet Region mode: the planet supplies the coarse world, and the shared stages add the detail. */
export function createRegionMode(planet: WorldMap, bounds: RegionRect): GenerationMode {
  const { lon0, lat0, lon1, lat1 } = bounds;
  const problem = findFrameProblem(planet, bounds);
  if (problem) {
    throw new Error(
      `The region ${[lon0, lat0, lon1, lat1].join()} ${FRAME_PROBLEM_MESSAGES[problem]}`,
    );
  }
  const size = getGridSize('planetRegion');
  const grid = { ...size, bounds, kmPerCell: getFrameSizeKm(bounds).heightKm / size.height };
  const window = createPlanetWindow(planet, grid, bounds);
  const relief = measureRelief(window);
  const getInheritance = once(({ throwIfCancelled }: StageContext): Inheritance => {
    const shores = refineShores(window, throwIfCancelled);
    return { window, shores, channels: layChannels(window, shores, throwIfCancelled) };
  });
  return {
    grid,
    coarseGrid: scaleGrid(grid, 1 / 4),
    landformScale: 1,
    hasFixedCoast: true,
    getClimateBand: (yShare) => getPlanetClimateBand((90 - lat1 + yShare * (lat1 - lat0)) / 180),
    stages: {
      ...createCoarseStages(window, relief),
      erosion: (context, coarseWorld) => {
        const { shores, channels } = getInheritance(context);
        const edgeElevations = computeEdgeElevations(window, relief, shores.mask);
        const constraints = createRegionConstraints(grid, shores, channels, edgeElevations);
        return erodeTerrain({ ...context, constraints }, coarseWorld);
      },
      rivers: (context, coarseWorld, surface) =>
        completeRegion(context, coarseWorld, surface, getInheritance(context)),
      settlement: (context, world) => settleRegion(context, world, getInheritance(context)),
    },
  };
}

function completeRegion(
  context: StageContext,
  coarseWorld: CoarseWorld,
  surface: Surface,
  { window, shores, channels }: Inheritance,
): PhysicalWorld {
  const lakeBasins = [
    ...shores.lakes.map(({ lake, cellIndices }) => ({
      cellIndices,
      saltFlatCellIndices: [],
      hasOutlet: lake.hasOutlet,
    })),
    ...surface.lakeBasins,
  ];
  const lakeIndices = new Set(lakeBasins.flatMap(({ cellIndices }) => cellIndices));
  const isDry = (index: number): boolean => surface.elevation[index] > 0 && !lakeIndices.has(index);
  const deposits = window.planet.terrain.deposits.flatMap(
    (deposit) => relocatePlace(window, deposit, isDry) ?? [],
  );
  const constraints = { constrainElevation: noop, deposits };
  const world = completeTerrain({ ...context, constraints }, coarseWorld, {
    ...surface,
    lakeBasins,
  });
  const lakes = world.terrain.lakes.map((lake, position) =>
    position < shores.lakes.length
      ? { ...shores.lakes[position].lake, rings: lake.rings, areaKm2: lake.areaKm2 }
      : lake,
  );
  return inheritRivers({ ...world, terrain: { ...world.terrain, lakes } }, channels);
}

function settleRegion(
  context: StageContext,
  world: PhysicalWorld,
  { window, channels }: Inheritance,
): GeneratedMap {
  const { inherited, own } = inheritFeatures(window, world.terrain.features);
  return settleWorld(
    context,
    { ...world, terrain: { ...world.terrain, features: own } },
    { ...inheritPolitics(window, world.terrain, channels), features: inherited },
  );
}
