import { sum } from 'es-toolkit';

import { traceTopology } from '@grid/topology/traceTopology';
import type { JobContext } from '@model/jobContext';
import { MAX_SEA_LEVEL, MAX_SEA_LEVEL_STEP, MIN_SEA_LEVEL } from '@model/limits';
import type { WorldMap } from '@model/worldMap';

import { createRefusalError, type Refusal } from './refusal';
import { regeneratePolitics } from './settlements';
import { getDryCountyIds } from './units';

export interface SeaLevelChange {
  /** Whole metres relative to the original sea level. */
  seaLevel: number;
  shouldRegeneratePolitics: boolean;
}

/** The land that a sea level leaves. */
interface RemainingLand {
  areaKm2: number;
  isCountryDry: (countryId: number) => boolean;
}

/** The least land that holds a nation with its capital and a few villages. */
const MIN_NATION_CELL_COUNT = 200;

/** The levels that one Apply can reach from `seaLevel`. */
export function getSeaLevelRange(seaLevel: number): { min: number; max: number } {
  return {
    min: Math.max(seaLevel - MAX_SEA_LEVEL_STEP, MIN_SEA_LEVEL),
    max: Math.min(seaLevel + MAX_SEA_LEVEL_STEP, MAX_SEA_LEVEL),
  };
}

/** The one rule behind both the preview and Apply. */
export function findSeaLevelRefusal(
  map: WorldMap,
  { seaLevel, shouldRegeneratePolitics }: SeaLevelChange,
  land: RemainingLand,
): Refusal | undefined {
  if (seaLevel <= map.seaLevel) return undefined;
  const { kmPerCell } = map.grid;
  if (land.areaKm2 < MIN_NATION_CELL_COUNT * kmPerCell * kmPerCell) {
    return { reason: 'tooLittleLand' };
  }
  if (shouldRegeneratePolitics) return undefined;
  const country = map.politics.countries.find(({ id }) => !land.isCountryDry(id));
  return country && { reason: 'countryFlooded', entityName: country.name };
}

/** Retraces the coast. Without Re-place nothing else changes, so the opposite change restores `map`. */
export function changeSeaLevel(
  map: WorldMap,
  change: SeaLevelChange,
  context: JobContext,
): WorldMap {
  const { seaLevel } = change;
  if (!Number.isInteger(seaLevel) || seaLevel < MIN_SEA_LEVEL || seaLevel > MAX_SEA_LEVEL) {
    throw createRefusalError(
      { reason: 'seaLevelOutOfRange' },
      `Sea level ${seaLevel} is not an integer from ${MIN_SEA_LEVEL} to ${MAX_SEA_LEVEL}`,
    );
  }
  const topology = traceTopology(map.grid, map.terrain.layers, seaLevel, context);
  const changed = { ...map, seaLevel, topology };
  const refusal = findSeaLevelRefusal(map, change, {
    areaKm2: sum(Array.from(topology.countyAreasKm2)),
    isCountryDry: (countryId) => getDryCountyIds(changed, 'country', countryId).length > 0,
  });
  if (refusal) {
    const subject = refusal.entityName
      ? `country "${refusal.entityName}" unless politics are regenerated`
      : 'a nation';
    throw createRefusalError(
      refusal,
      `Sea level ${seaLevel} leaves too little land for ${subject}`,
    );
  }
  return change.shouldRegeneratePolitics ? regeneratePolitics(changed, context) : changed;
}
