import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { useMemo, useState } from 'react';

import { planJourney, type Journey } from '@cartography/travel/journey';
import type { MapTap } from '@components/map/MapCanvas';
import type { NoteRef } from '@editing/places/annotations';
import { findSiteProblem, type PlaceRef } from '@editing/places/placement';
import { findEntity } from '@model/entities';
import { isInsideGrid, type Point } from '@model/geometry';
import type { EntityRef, WorldMap } from '@model/worldMap';
import type { Highlight } from '@rendering/highlights';
import { playHaptic } from '@store/haptics';
import { showToast } from '@store/toastStore';

import { addWaypoint, createPointWaypoint, createWaypoint, type TravelTool } from './waypoints';

/** The campaign sheet that is open, with what it works on. */
export type CampaignTool =
  | { name: 'add'; point: Point }
  | { name: 'move'; entity: PlaceRef; point?: Point }
  | { name: 'note'; entity: NoteRef }
  | { name: 'resize'; entity: EntityRef<'settlement'> }
  | TravelTool;

export interface CampaignTools {
  tool: CampaignTool | undefined;
  /** Defined while the travel tool has both of its places. */
  journey: Journey | undefined;
  highlights: Highlight[];
  setTool: (tool: CampaignTool | undefined) => void;
  handleTap: (tap: MapTap) => void;
  handleLongPress: (point: Point) => void;
}

function getHighlights(tool: CampaignTool | undefined, journey: Journey | undefined): Highlight[] {
  const points = compact(
    tool?.name === 'travel'
      ? [tool.from?.point, tool.to?.point]
      : [tool && 'point' in tool && tool.point],
  );
  // With no way over land, a dashed line still shows the straight distance.
  const legs = journey?.legs.length === 0 ? [{ points, isRoad: false }] : (journey?.legs ?? []);
  return [
    ...legs.map((leg): Highlight => ({ kind: 'route', points: leg.points, isDashed: !leg.isRoad })),
    ...points.map(([x, y]): Highlight => ({ kind: 'point', x, y })),
  ];
}

/** `map` is the map as shown, which in player view has no secrets. */
export function useCampaignTools(map: WorldMap): CampaignTools {
  const [chosenTool, setTool] = useState<CampaignTool>();
  // An undo can remove the entity while its sheet is open.
  const tool =
    chosenTool && 'entity' in chosenTool && !findEntity(map, chosenTool.entity)
      ? undefined
      : chosenTool;
  const journey = useMemo(
    () =>
      tool?.name === 'travel' && tool.from && tool.to
        ? planJourney(map, tool.from.point, tool.to.point)
        : undefined,
    [map, tool],
  );
  const highlights = useMemo(() => getHighlights(tool, journey), [tool, journey]);

  function handleTap({ point, hit }: MapTap): void {
    playHaptic('selection');
    if (tool?.name === 'add' || tool?.name === 'move') setTool({ ...tool, point });
    if (tool?.name !== 'travel' || !isInsideGrid(map.grid, point)) return;
    const isPlace = hit && ['settlement', 'landmark', 'deposit'].includes(hit.ref.kind);
    setTool(addWaypoint(tool, isPlace ? createWaypoint(map, hit.ref) : createPointWaypoint(point)));
  }

  function handleLongPress(point: Point): void {
    const problem = findSiteProblem(map, { kind: 'landmark' }, point);
    if (problem) return showToast({ message: t(`campaign.siteProblems.${problem}`) });
    playHaptic('press');
    setTool({ name: 'add', point });
  }

  return { tool, journey, highlights, setTool, handleTap, handleLongPress };
}
