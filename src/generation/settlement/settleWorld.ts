import { createMapNameGenerator } from '@generation/names/nameGenerator';
import { nameMap, nameTerrain } from '@generation/names/nameTerrain';
import { createRandom } from '@generation/random';
import type { PhysicalWorld, StageContext } from '@generation/types';
import { traceTopology } from '@grid/topology/traceTopology';
import type { GeneratedMap } from '@model/generationRequest';
import type { Terrain } from '@model/terrain';

import { completePolitics } from './completePolitics';
import { createCountyLayer } from './counties/createCountyLayer';
import { draftPolitics } from './draftPolitics';
import { UNNAMED } from './draftSettlement';
import { keepInheritedPolitics, NO_KEPT_POLITICS } from './keptPolitics';
import { drawGrowthFrames } from './politicalFrames';
import type { InheritedPolitics } from './types';

/** The share of the stage that is complete after each step. */
const PROGRESS = { counties: 0.35, topology: 0.65, units: 0.85, terrainNames: 0.9 };

/** The Settlement stage: counties, settlements, political units and every name. */
export function settleWorld(
  context: StageContext,
  world: PhysicalWorld,
  inherited?: InheritedPolitics,
): GeneratedMap {
  const { grid } = world;
  const { params, nameLanguage } = context.request;
  const random = createRandom(params.seed, 'settlement');
  const terrain: Terrain = {
    ...world.terrain,
    layers: {
      ...world.terrain.layers,
      countyId: createCountyLayer(world, context, inherited?.provinceIds),
    },
    features: [
      ...(inherited?.features ?? []),
      ...world.terrain.features.map((feature) => ({ name: UNNAMED, ...feature })),
    ],
  };
  context.reportProgress(PROGRESS.counties);
  const geography = {
    grid,
    seaLevel: 0,
    terrain,
    topology: traceTopology(grid, terrain.layers, 0, context),
  };
  context.reportProgress(PROGRESS.topology);

  const keptPolitics = inherited ? keepInheritedPolitics(geography, inherited) : NO_KEPT_POLITICS;
  const { politics, grownCountries } = draftPolitics(geography, keptPolitics, random, context);
  const draftMap = { ...geography, seed: params.seed, nameLanguage, politics, landmarks: [] };
  context.reportProgress(PROGRESS.units);

  const names = createMapNameGenerator(draftMap, 'generation', {
    otherNames: inherited?.reservedNames,
  });
  const name = nameMap(draftMap, names);
  const namedTerrain = nameTerrain(draftMap, names);
  context.reportProgress(PROGRESS.terrainNames);
  const map = completePolitics({ ...draftMap, terrain: namedTerrain }, names, random);
  context.throwIfCancelled();
  drawGrowthFrames(map, grownCountries).forEach((frame) => context.reportProgress(1, frame));
  return { name, map };
}
