import { pick } from 'es-toolkit';

import type { TerrainLayers } from './terrain';

/** A job receives a copy of every layer, so this empties all but those that the job reads. */
export function trimLayers(
  layers: TerrainLayers,
  keptNames: (keyof TerrainLayers)[],
): TerrainLayers {
  const emptyLayers: TerrainLayers = {
    elevation: new Float32Array(),
    plateId: new Uint16Array(),
    rockType: new Uint8Array(),
    rainfall: new Float32Array(),
    flowAccum: new Float32Array(),
    biome: new Uint8Array(),
    countyId: new Int32Array(),
  };
  return { ...emptyLayers, ...pick(layers, keptNames) };
}
