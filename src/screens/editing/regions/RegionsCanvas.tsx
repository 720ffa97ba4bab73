import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@components/LoadingState';
import { MapCanvas } from '@components/map/MapCanvas';
import type { Camera } from '@components/map/useCamera';
import { useMapScene } from '@components/map/useMapScene';
import { listTargetIds, type ToolState } from '@editing/tools';
import type { Point } from '@model/geometry';
import { getCountyOwnerIds, getUnitCountry, getUnitCountyIds } from '@model/ownership';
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

function listHighlights(map: WorldMap, toolState: ToolState): Highlight[] {
  const { level, selectedId } = toolState;
  const countyIds = listTargetIds(map, toolState).flatMap((id) =>
    getUnitCountyIds(map.politics, level, id),
  );
  const highlights: Highlight[] = [];
  if (countyIds.length > 0) highlights.push({ kind: 'counties', role: 'target', countyIds });
  if (selectedId !== undefined)
    highlights.push({ kind: 'unit', role: 'selected', level, id: selectedId });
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
