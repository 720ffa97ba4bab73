import { createMapNameGenerator } from '@generation/names/nameGenerator';
import { createSettlementNamer } from '@generation/names/namePolitics';
import { createRandom } from '@generation/random';
import { getNextId } from '@model/ids';
import type { Settlement, SettlementKind } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { draftSettlement, UNNAMED } from './draftSettlement';
import { createSiteSurveyor } from './sites/surveySite';
import type { Position } from './types';

export const TYPICAL_POPULATIONS: Record<SettlementKind, number> = {
  city: 12_000,
  town: 2800,
  village: 400,
};
const POPULATION_JITTER = 0.25;

/** A settlement with the next id, and the name, economy and deposits that its position gives. */
export function createSettlement(
  map: WorldMap,
  { x, y, kind, name = UNNAMED }: Position & { kind: SettlementKind; name?: string },
): Settlement {
  const id = getNextId(map.politics.settlements);
  const streamName = `settlement ${id} at ${x}, ${y}`;
  const jitter = createRandom(map.seed, streamName).nextInRange(
    1 - POPULATION_JITTER,
    1 + POPULATION_JITTER,
  );
  const site = createSiteSurveyor(map)({ x, y });
  const draft = draftSettlement(site, {
    id,
    kind,
    basePopulation: TYPICAL_POPULATIONS[kind] * jitter,
  });
  return createSettlementNamer(map, createMapNameGenerator(map, streamName))(
    { ...draft, name },
    site,
  );
}
