import { getUnitBorders } from '@model/adjacency';
import type { Point } from '@model/geometry';
import { getCountyOwnerIds, getUnits } from '@model/ownership';
import type { UnitLevel } from '@model/politics';
import type { WorldMap } from '@model/worldMap';

import { findCountyAt } from './brush';
import type { RegionOperation } from './operations';
import type { Refusal } from './refusal';
import { findSplitRefusal } from './split';
import { hasLandNeighbor, requireUnit } from './units';

export const REGION_TOOLS = ['select', 'merge', 'remove', 'paint', 'split'] as const;
export type RegionTool = (typeof REGION_TOOLS)[number];

/** Every tool first selects a unit, then acts on it. */
export interface ToolState {
  level: UnitLevel;
  tool: RegionTool;
  selectedId?: number;
}

export type TapOutcome =
  | { kind: 'select'; selectedId?: number }
  | { kind: 'apply'; operation: RegionOperation }
  | { kind: 'refuse'; refusal: Refusal };

/** Keeps the selection. A country cannot split, so Split moves down to provinces. */
export function changeTool(state: ToolState, tool: RegionTool): ToolState {
  return tool === 'split' && state.level === 'country'
    ? { level: 'province', tool }
    : { ...state, tool };
}

export function changeLevel({ tool }: ToolState, level: UnitLevel): ToolState {
  return { level, tool: tool === 'split' && level === 'country' ? 'select' : tool };
}

/** Paint keeps its target. Split gives way to Select, or it would dim the unit that it has made. */
export function getStateAfterOperation(state: ToolState): ToolState {
  const { level, tool } = state;
  return tool === 'paint' ? state : { level, tool: tool === 'split' ? 'select' : tool };
}

/** Why the tool cannot start from the unit. */
export function findSelectionRefusal(
  map: WorldMap,
  { level, tool }: ToolState,
  unitId: number,
): Refusal | undefined {
  if (tool === 'split') return findSplitRefusal(map, { unitLevel: level, unitId });
  const needsNeighbor = tool === 'merge' || tool === 'remove';
  if (!needsNeighbor || hasLandNeighbor(map, level, unitId)) return undefined;
  return { reason: 'noLandNeighbor', entityName: requireUnit(map, level, unitId).name };
}

function findTapOperation(state: ToolState, unitId: number): RegionOperation | undefined {
  const { level: unitLevel, tool, selectedId } = state;
  if (selectedId === undefined) return undefined;
  if (tool === 'merge' && unitId !== selectedId) {
    return { type: tool, payload: { unitLevel, sourceId: selectedId, targetId: unitId } };
  }
  if ((tool === 'remove' || tool === 'split') && unitId === selectedId) {
    return { type: tool, payload: { unitLevel, unitId } };
  }
  return undefined;
}

export function resolveTap(map: WorldMap, state: ToolState, point: Point): TapOutcome {
  const countyId = findCountyAt(map, point);
  if (countyId === undefined) return { kind: 'select' };
  const unitId = getCountyOwnerIds(map.politics, state.level)[countyId];
  const operation = findTapOperation(state, unitId);
  if (operation) return { kind: 'apply', operation };
  if (unitId === state.selectedId) return { kind: 'select' };
  const refusal = findSelectionRefusal(map, state, unitId);
  return refusal ? { kind: 'refuse', refusal } : { kind: 'select', selectedId: unitId };
}

/**
 * The valid targets: before a selection the units that the tool accepts, and after it those that
 * can receive its land. Undefined when the tool has no such limit.
 */
export function listTargetIds(map: WorldMap, state: ToolState): number[] | undefined {
  const { level, tool, selectedId } = state;
  if (tool === 'select' || tool === 'paint') return undefined;
  if (selectedId === undefined) {
    return getUnits(map.politics, level)
      .map(({ id }) => id)
      .filter((id) => !findSelectionRefusal(map, state, id));
  }
  return tool === 'split' ? undefined : Array.from(getUnitBorders(map, level, selectedId).keys());
}
