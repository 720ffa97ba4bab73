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
import type { GeneratedMap } from '@model/generationRequest';
import type { PlanetExcerpt } from '@model/planetExcerpt';

import { getPlanetClimateBand } from '../climate';
import { layChannels, sampleCourses, type Channel } from './channels';
import { createCoarseStages } from './coarseStages';
import { createRegionConstraints } from './constraints';
import { findEdgeBeds } from './edgeBeds';
import { computeEdgeElevations } from './edges';
import { inheritFeatures } from './inheritFeatures';
import { inheritPolitics, relocatePlace } from './inheritPlaces';
import { inheritRivers } from './inheritRivers';
import { measureRelief } from './relief';
import { refineShores, type Shores } from './shores';

/** What the later stages take over from the planet. */
interface Inheritance {
  excerpt: PlanetExcerpt;
  shores: Shores;
  channels: Channel[];
  /** By index of each outermost cell. */
  edgeElevations: Map<number, number>;
}

/** Planet Region mode: the planet supplies the coarse world, and the shared stages add the detail. */
export function createRegionMode(excerpt: PlanetExcerpt): GenerationMode {
  const grid = excerpt.regionGrid;
  const { lat0, lat1 } = grid.bounds;
  const relief = measureRelief(excerpt);
  const getInheritance = once(({ throwIfCancelled }: StageContext): Inheritance => {
    const shores = refineShores(excerpt, throwIfCancelled);
    const courses = sampleCourses(excerpt, shores, throwIfCancelled);
    const channels = layChannels(grid, shores, courses, throwIfCancelled);
    const edgeElevations = new Map([
      ...computeEdgeElevations(excerpt, relief, shores.mask),
      ...findEdgeBeds(excerpt, shores.mask, courses),
    ]);
    return { excerpt, shores, channels, edgeElevations };
  });
  return {
    grid,
    coarseGrid: scaleGrid(grid, 1 / 4),
    landformScale: 1,
    hasFixedCoast: true,
    getClimateBand: (yShare) => getPlanetClimateBand((90 - lat1 + yShare * (lat1 - lat0)) / 180),
    stages: {
      ...createCoarseStages(excerpt, relief),
      erosion: (context, coarseWorld) => {
        const { shores, channels, edgeElevations } = getInheritance(context);
        const constraints = createRegionConstraints(grid, shores, channels, edgeElevations);
        context.throwIfCancelled();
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
  { excerpt, shores, channels }: Inheritance,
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
  const deposits = excerpt.deposits.flatMap(
    (deposit) => relocatePlace(excerpt, deposit, isDry) ?? [],
  );
  const constraints = { constrainElevation: noop, deposits };
  const world = completeTerrain({ ...context, constraints }, coarseWorld, {
    ...surface,
    lakeBasins,
  });
  const lakes = world.terrain.lakes.map((lake, lakeIndex) =>
    lakeIndex < shores.lakes.length
      ? { ...shores.lakes[lakeIndex].lake, rings: lake.rings, areaKm2: lake.areaKm2 }
      : lake,
  );
  return inheritRivers({ ...world, terrain: { ...world.terrain, lakes } }, channels);
}

function settleRegion(
  context: StageContext,
  world: PhysicalWorld,
  { excerpt, channels }: Inheritance,
): GeneratedMap {
  const { inherited, own } = inheritFeatures(excerpt, world.terrain.features);
  const politics = inheritPolitics(excerpt, world.terrain, channels, context.throwIfCancelled);
  context.throwIfCancelled();
  return settleWorld(
    context,
    { ...world, terrain: { ...world.terrain, features: own } },
    { ...politics, features: inherited },
  );
}
