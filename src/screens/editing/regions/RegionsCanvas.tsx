import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@components/LoadingState';
import { MapCanvas } from '@components/map/MapCanvas';
import type { Camera } from '@components/map/useCamera';
import { useMapScene } from '@components/map/useMapScene';
import { listTargetIds, type ToolState } from '@editing/tools';
import type { Point } from '@model/geometry';
import { getCountyOwnerIds, getUnitCountry, getUnitCountyIds, getUnits } from '@model/ownership';
import { getVisibleMap } from '@model/playerView';
import { DEFAULT_VIEW_SETTINGS, type ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import type { Highlight } from '@rendering/highlights';
import { useOpenMap } from '@store/mapStore';

import { BrushedCounty } from './BrushedCounty';
import { useBrushStroke } from './useBrushStroke';

/** Roads would be mistaken for borders. */
const EDITING_VIEW: ViewSettings = {
  ...DEFAULT_VIEW_SETTINGS,
  style: 'political',
  overlays: { ...DEFAULT_VIEW_SETTINGS.overlays, roads: false },
};

interface RegionsCanvasProps {
  /** With the pending edits. */
  map: WorldMap;
  camera: Camera;
  toolState: ToolState;
  onTap: (point: Point) => void;
  onStroke: (countyIds: number[]) => void;
}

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

export function RegionsCanvas({
  map,
  camera,
  toolState,
  onTap,
  onStroke,
}: RegionsCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { project, renderData } = useOpenMap();
  const scene = useMapScene(renderData);
  const { level, tool, selectedId } = toolState;
  const drawing = useMemo(
    () => ({
      map: getVisibleMap(map, project.viewSettings),
      viewSettings: EDITING_VIEW,
      emphasizedLevel: level,
      highlights: listHighlights(map, { level, tool, selectedId }),
    }),
    [map, project.viewSettings, level, tool, selectedId],
  );
  const isPaintable = (countyId: number): boolean =>
    getCountyOwnerIds(map.politics, level)[countyId] !== selectedId;
  const { brushedIds, handlers } = useBrushStroke({ map, camera, isPaintable, onStroke });
  const brushColor =
    tool === 'paint' && selectedId !== undefined
      ? getUnitCountry(map.politics, level, selectedId).color
      : undefined;

  if (!scene) return <LoadingState />;
  return (
    <MapCanvas
      testID="regions-map"
      label={t('editing.regions.map')}
      scene={scene}
      camera={camera}
      drawing={drawing}
      onTap={({ point }) => onTap(point)}
      stroke={brushColor ? handlers : undefined}
    >
      {brushColor &&
        brushedIds.map((countyId) => (
          <BrushedCounty
            key={countyId}
            topology={map.topology}
            countyId={countyId}
            color={brushColor}
          />
        ))}
    </MapCanvas>
  );
}
