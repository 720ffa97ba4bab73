import { listTargetIds, type ToolState } from '@editing/tools';
import { getCountyOwnerIds, getUnitCountyIds, getUnits } from '@model/ownership';
import { DEFAULT_VIEW_SETTINGS, type ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import type { MapDrawing } from '@rendering/frameRenderer';
import type { Highlight } from '@rendering/highlights';

/** Roads would be mistaken for borders. */
const EDITING_VIEW: ViewSettings = {
  ...DEFAULT_VIEW_SETTINGS,
  style: 'political',
  overlays: { ...DEFAULT_VIEW_SETTINGS.overlays, roads: false },
};

/** Dims what the tool cannot use, and outlines the selection and the units that can take its land. */
function listHighlights(map: WorldMap, toolState: ToolState): Highlight[] {
  const { level, selectedId } = toolState;
  const targetIds = listTargetIds(map, toolState);
  const highlights: Highlight[] = [];
  if (targetIds) {
    const usableIds = new Set([...targetIds, selectedId]);
    const countyIds = getUnits(map.politics, level)
      .filter(({ id }) => !usableIds.has(id))
      .flatMap(({ id }) => getUnitCountyIds(map.politics, level, id));
    highlights.push({ kind: 'counties', role: 'dimmed', countyIds });
  }
  if (selectedId !== undefined) {
    targetIds?.forEach((id) => highlights.push({ kind: 'unit', role: 'target', level, id }));
    highlights.push({ kind: 'unit', role: 'selected', level, id: selectedId });
  }
  return highlights;
}

export function createRegionsDrawing(map: WorldMap, toolState: ToolState): MapDrawing {
  return {
    map,
    viewSettings: EDITING_VIEW,
    emphasizedLevel: toolState.level,
    highlights: listHighlights(map, toolState),
  };
}

/** The counties that the selected unit has in `map` but not yet in `shownMap`. */
export function listUnshownCountyIds(
  map: WorldMap,
  shownMap: WorldMap,
  { level, selectedId }: ToolState,
): number[] {
  if (selectedId === undefined) return [];
  const shownOwnerIds = getCountyOwnerIds(shownMap.politics, level);
  const countyIds = getUnitCountyIds(map.politics, level, selectedId);
  return countyIds.filter((countyId) => shownOwnerIds[countyId] !== selectedId);
}
