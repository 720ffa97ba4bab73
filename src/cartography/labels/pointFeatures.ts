import type { Landmark } from '@model/landmarks';
import { getCapitalIds } from '@model/ownership';
import type { Settlement } from '@model/politics';
import type { Deposit } from '@model/terrain';
import { ZOOM_LEVELS, type ZoomLevel } from '@model/viewSettings';
import { isFlooded } from '@model/water';
import type { WorldMap } from '@model/worldMap';

import { isZoomAtLeast } from '../zoomLevels';
import { createBox } from './boxes';
import {
  getPriority,
  raisePriority,
  type Candidate,
  type LayoutContext,
  type MapFeature,
} from './candidates';
import { createPointLabel } from './pointLabels';
import type { PlacedSymbol } from './types';

/** In screen points. */
const SYMBOL_RADII = { capital: 6, city: 4.5, town: 3.4, village: 2.4, landmark: 9 };
const POOREST_DEPOSIT_RADIUS = 4.5;
const RICHEST_DEPOSIT_RADIUS = 8;
const ZOOM_SYMBOL_FACTORS = { overview: 0.72, regional: 1, detail: 1.1, village: 1.3 };
/** A drawing of a castle needs more room than a dot. */
const SEPIA_SYMBOL_FACTOR = 1.55;
/** At the far end of the regional level, towns would crowd the cities. In points per cell. */
const MIN_TOWN_SCALE = 1.25;

function createSymbol(
  map: WorldMap,
  ref: PlacedSymbol['ref'],
  kind: PlacedSymbol['kind'],
  entity: { x: number; y: number; isSecret?: boolean },
  { radius, priority, scale }: { radius: number; priority: number; scale: number },
): Candidate {
  const { x, y, isSecret = false } = entity;
  const boxes = [createBox(x, y, radius / scale)];
  return {
    part: 'symbol',
    priority,
    bounds: boxes[0],
    requiresSibling: false,
    place: (isFree) =>
      isFree(boxes)
        ? { ref, kind, x, y, radius, boxes, isSecret, isFlooded: isFlooded(map, entity) }
        : undefined,
  };
}

function createSettlementCandidates(
  map: WorldMap,
  settlement: Settlement,
  { isCapital, hasName }: { isCapital: boolean; hasName: boolean },
  context: LayoutContext,
): Candidate[] {
  const { id, name, x, y } = settlement;
  const { scale, detailScale, zoomLevel, styleName } = context;
  const isEssential = isCapital || (styleName === 'geology' && settlement.depositIds.length > 0);
  // At the level that reveals it, a settlement shows only where its name fits too.
  // From the next level on, every label gives way to its symbol.
  const isOptional = !isEssential && zoomLevel !== 'village' && settlement.minZoom === zoomLevel;
  if (isOptional && settlement.kind === 'town' && detailScale < MIN_TOWN_SCALE) return [];

  const ref = { kind: 'settlement', id } as const;
  const labelClass = isCapital ? 'capital' : settlement.kind;
  const styleFactor = styleName === 'sepia' ? SEPIA_SYMBOL_FACTOR : 1;
  const radius = SYMBOL_RADII[labelClass] * ZOOM_SYMBOL_FACTORS[zoomLevel] * styleFactor;
  const priority = getPriority(labelClass, settlement.population);
  const symbol = createSymbol(map, ref, labelClass, settlement, {
    radius,
    scale,
    priority: isOptional || zoomLevel === 'overview' ? priority : raisePriority(priority),
  });
  if (!hasName) return [symbol];

  const label = createPointLabel({ ref, labelClass, name, x, y, radius, priority }, context);
  symbol.requiresSibling = isOptional;
  return [symbol, label];
}

export function listSettlementFeatures(
  map: WorldMap,
  zoomLevel: ZoomLevel,
  hasName: boolean,
): MapFeature[] {
  const { settlements } = map.politics;
  const capitalIds = getCapitalIds(map.politics);
  const shownLevels = ZOOM_LEVELS.filter((level) => isZoomAtLeast(zoomLevel, level));
  return settlements
    .filter((settlement) => shownLevels.includes(settlement.minZoom))
    .map((settlement) => ({
      extent: createBox(settlement.x, settlement.y, 0),
      createCandidates: (context) => {
        const isCapital = capitalIds.has(settlement.id);
        return createSettlementCandidates(map, settlement, { isCapital, hasName }, context);
      },
    }));
}

export function createLandmarkFeature(
  map: WorldMap,
  landmark: Landmark,
  hasName: boolean,
): MapFeature {
  const { id, name, x, y } = landmark;
  const ref = { kind: 'landmark', id } as const;
  const priority = getPriority('landmark', 0);
  return {
    extent: createBox(x, y, 0),
    createCandidates: (context) => {
      const radius = SYMBOL_RADII.landmark * ZOOM_SYMBOL_FACTORS[context.zoomLevel];
      const symbol = createSymbol(map, ref, landmark.kind, landmark, {
        radius,
        scale: context.scale,
        priority: raisePriority(priority),
      });
      if (!hasName) return [symbol];
      const subject = { ref, labelClass: 'landmark', name, x, y, radius, priority } as const;
      return [symbol, createPointLabel(subject, context)];
    },
  };
}

export function createDepositFeature(map: WorldMap, deposit: Deposit): MapFeature {
  const { id, kind, x, y, richness } = deposit;
  const radius =
    POOREST_DEPOSIT_RADIUS + richness * (RICHEST_DEPOSIT_RADIUS - POOREST_DEPOSIT_RADIUS);
  return {
    extent: createBox(x, y, 0),
    createCandidates: ({ scale, zoomLevel }) => [
      createSymbol(map, { kind: 'deposit', id }, kind, deposit, {
        radius: radius * ZOOM_SYMBOL_FACTORS[zoomLevel],
        scale,
        priority: raisePriority(getPriority('deposit', richness)),
      }),
    ],
  };
}
