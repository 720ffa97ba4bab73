import { union } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@components/LoadingState';
import { MapCanvas } from '@components/map/MapCanvas';
import type { Camera } from '@components/map/useCamera';
import { useMapScene } from '@components/map/useMapScene';
import type { ToolState } from '@editing/tools';
import type { Point } from '@model/geometry';
import { getCountyOwnerIds, getUnitCountry } from '@model/ownership';
import { getVisibleMap } from '@model/playerView';
import type { WorldMap } from '@model/worldMap';
import { useOpenMap } from '@store/mapStore';

import { BrushedCounty } from './BrushedCounty';
import { createRegionsDrawing, listUnshownCountyIds } from './regionsDrawing';
import { useBrushStroke } from './useBrushStroke';

interface RegionsCanvasProps {
  /** With the pending edits. */
  map: WorldMap;
  camera: Camera;
  toolState: ToolState;
  onTap: (point: Point) => void;
  onStroke: (countyIds: number[]) => void;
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
  const [shownMap, setShownMap] = useState(map);
  const { level, tool, selectedId } = toolState;
  const drawing = useMemo(
    () =>
      createRegionsDrawing(getVisibleMap(map, project.viewSettings), { level, tool, selectedId }),
    [map, project.viewSettings, level, tool, selectedId],
  );
  const isPaintable = (countyId: number): boolean =>
    getCountyOwnerIds(map.politics, level)[countyId] !== selectedId;
  const { brushedIds, handlers } = useBrushStroke({ map, camera, isPaintable, onStroke });
  const brushColor =
    tool === 'paint' && selectedId !== undefined
      ? getUnitCountry(map.politics, level, selectedId).color
      : undefined;
  // A finished stroke keeps its tint until the frame that includes it shows.
  const tintedIds = union(brushedIds, listUnshownCountyIds(map, shownMap, toolState));

  if (!scene) return <LoadingState />;
  return (
    <MapCanvas
      testID="regions-map"
      label={t('editing.regions.map')}
      scene={scene}
      camera={camera}
      drawing={drawing}
      onDrawn={(shown) => setShownMap(shown.map)}
      onTap={({ point }) => onTap(point)}
      stroke={brushColor ? handlers : undefined}
    >
      {brushColor &&
        tintedIds.map((countyId) => (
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
