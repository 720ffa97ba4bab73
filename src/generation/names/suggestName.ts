import { minBy, range } from 'es-toolkit';

import { draftSettlement } from '@generation/settlement/draftSettlement';
import { createDistanceMetric } from '@generation/settlement/positions';
import { createSiteSurveyor } from '@generation/settlement/sites/surveySite';
import type { Position } from '@generation/settlement/types';
import { getEntities, NAMED_ENTITY_KINDS } from '@model/entities';
import { isInsideGrid } from '@model/geometry';
import type { LandmarkKind } from '@model/landmarks';
import { NO_COUNTY } from '@model/terrain';
import type { EntityKind, WorldMap } from '@model/worldMap';

import type { FeatureTopic } from './lexicon';
import { createMapNameGenerator, type NameGenerator } from './nameGenerator';
import { createSettlementNamer } from './namePolitics';
import { findCultureId, getFeatureTopic, nameMap } from './nameTerrain';

/** What is to be named, with any position inside it. It need not be on the map yet. */
export interface NameSubject extends Position {
  kind: EntityKind | 'map';
  landmarkKind?: LandmarkKind;
}

/** This many consecutive suggestions come from one generator, so none of them repeats. */
const SERIES_LENGTH = 10;

function suggestSettlementName(map: WorldMap, { x, y }: Position, names: NameGenerator): string {
  const existing = map.politics.settlements.find((other) => other.x === x && other.y === y);
  const site = createSiteSurveyor(map)({ x, y });
  const hasCounty = isInsideGrid(map.grid, [x, y]) && site.countyId !== NO_COUNTY;
  if (!hasCounty) return names.createPlaceName(findCultureId(map, [x, y]), 'town');
  const draft = draftSettlement(site, { id: 0, kind: existing?.kind ?? 'town', basePopulation: 0 });
  return createSettlementNamer(map, names)(draft, site).name;
}

function findFeatureTopic(map: WorldMap, kind: 'range' | 'sea', position: Position): FeatureTopic {
  const getDistance = createDistanceMetric(map.grid);
  const nearest = minBy(getEntities(map, kind), ({ spine }) =>
    Math.min(...spine.map(([x, y]) => getDistance({ x, y }, position))),
  );
  if (nearest) return getFeatureTopic(map, nearest);
  return kind === 'range' ? 'mountains' : 'sea';
}

function createName(map: WorldMap, subject: NameSubject, names: NameGenerator): string {
  const { kind, x, y } = subject;
  const cultureId = findCultureId(map, [x, y]);
  switch (kind) {
    case 'map':
      return nameMap(map, names);
    case 'country':
    case 'province':
    case 'commandery':
      return names.createPlaceName(cultureId, kind);
    case 'settlement':
      return suggestSettlementName(map, subject, names);
    case 'deposit':
      return names.createPlaceName(cultureId, 'mine');
    case 'landmark':
      return names.createFeatureName(cultureId, subject.landmarkKind ?? 'ruin');
    case 'river':
    case 'lake':
      return names.createFeatureName(cultureId, kind);
    case 'range':
    case 'sea':
      return names.createFeatureName(cultureId, findFeatureTopic(map, kind, subject));
  }
}

/** A name in the local culture that is unique in its level. Each `attemptIndex` gives another. */
export function suggestName(map: WorldMap, subject: NameSubject, attemptIndex: number): string {
  const { kind, x, y } = subject;
  // Settlements can number 20,000, so their names are read only to name another settlement.
  const kinds = NAMED_ENTITY_KINDS.filter((other) => other !== 'settlement' || other === kind);
  const seriesIndex = Math.floor(attemptIndex / SERIES_LENGTH);
  const names = createMapNameGenerator(map, `${kind} at ${x}, ${y}, series ${seriesIndex}`, {
    kinds,
  });
  const index = attemptIndex % SERIES_LENGTH;
  return range(index + 1).map(() => createName(map, subject, names))[index];
}
