import { completeTerrain } from '@generation/rivers/completeTerrain';
import { buildRoads } from '@generation/roads/buildRoads';
import type { GenerationMode } from '@generation/types';
import { scaleGrid } from '@grid/resample';
import { getCellIndex, type Point } from '@model/geometry';
import { GRID_SIZES } from '@model/limits';
import { BIOME } from '@model/terrain';

import { getPlanetClimateBand, simulatePlanetClimate } from './climate';
import { collideContinents } from './continents';
import { assignPlanetIds } from './planetIds';
import { filterPolarRows, freezePolarSeas } from './poles';
import { driftSpherePlates } from './sphere/driftPlates';
import { createPlanetGrid } from './sphere/sphereGrid';

/** Makes a range about 600 km wide, like the Andes with their foothills. */
const PLANET_LANDFORM_SCALE = 5;

/** Planet mode: the shared stages on a wrapped grid, with plates and winds of its own. */
export function createPlanetMode(): GenerationMode {
  const grid = createPlanetGrid(GRID_SIZES.planet.width);
  return {
    grid,
    coarseGrid: scaleGrid(grid, 1 / 4),
    landformScale: PLANET_LANDFORM_SCALE,
    getClimateBand: getPlanetClimateBand,
    constraints: { constrainElevation: filterPolarRows },
    stages: {
      plates: driftSpherePlates,
      collision: collideContinents,
      climate: simulatePlanetClimate,
      rivers: (context, coarseWorld, surface) => {
        const world = completeTerrain(context, coarseWorld, surface);
        freezePolarSeas(context, coarseWorld.climate.temperature, world.terrain.layers);
        const { features, layers } = world.terrain;
        const isIce = (point: Point): boolean =>
          layers.biome[getCellIndex(grid, ...point)] === BIOME.ice;
        const unfrozen = features.filter(({ kind, spine }) => kind !== 'sea' || !spine.some(isIce));
        return { ...world, terrain: { ...world.terrain, features: unfrozen } };
      },
      roads: (context, settled) => {
        const { name, map } = buildRoads(context, settled);
        return { name, map: assignPlanetIds(map) };
      },
    },
  };
}
