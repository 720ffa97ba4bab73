import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { MapCanvas } from '@components/map/MapCanvas';
import { useMapCamera } from '@components/map/useMapCamera';
import { useViewerArea } from '@components/map/viewerLayout';
import { getVisibleMap } from '@model/playerView';
import type { Scene } from '@rendering/scene';
import { useResumeEditing } from '@screens/editing/useResumeEditing';
import type { OpenMap } from '@store/mapStore';
import { useMapSheetHeight } from '@store/sheetStore';

import { getOverviewPose } from './overviewPose';
import { useReturnedPose } from './returnedPose';
import { SeaLevelPreview } from './SeaLevelPreview';
import { useAdaptivePose } from './useAdaptivePose';
import { useViewerState } from './useViewerState';
import { ViewerControls } from './ViewerControls';
import { ViewerSheets } from './ViewerSheets';

export function MapViewer({ openMap, scene }: { openMap: OpenMap; scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const { project } = openMap;
  const { name, viewSettings } = project;
  const map = getVisibleMap(openMap.map, viewSettings);
  const fullArea = useViewerArea();
  const areaWithSheet = useViewerArea(useMapSheetHeight());
  const [openingPose] = useState(() => getOverviewPose(map, viewSettings.style, fullArea));
  const camera = useMapCamera(map.grid, areaWithSheet, openingPose);
  const state = useViewerState(map, camera);
  const previewSeaLevel = useSharedValue<number | null>(null);
  const isPreviewing = state.sheetName === 'seaLevel';
  // The preview lies above the map, where it would cut through the labels.
  const drawnSettings = useMemo(
    () =>
      isPreviewing
        ? { ...viewSettings, overlays: { ...viewSettings.overlays, labels: false } }
        : viewSettings,
    [viewSettings, isPreviewing],
  );
  const drawing = useMemo(
    () => ({ map, viewSettings: drawnSettings, title: name, highlights: state.highlights }),
    [map, drawnSettings, name, state.highlights],
  );
  // A card or a campaign tool moves the camera to its own subject.
  useAdaptivePose(camera, map, viewSettings.style, state.sheetName ? areaWithSheet : fullArea);
  useReturnedPose(camera);
  useResumeEditing(project.id);

  return (
    <View style={styles.viewer}>
      <MapCanvas
        testID="map-viewer"
        scene={scene}
        camera={camera}
        drawing={drawing}
        label={t('viewer.mapLabel', { name })}
        isDoubleTapEnabled
        onTap={state.handleTap}
        onLongPress={state.handleLongPress}
      >
        {isPreviewing && (
          <SeaLevelPreview scene={scene} camera={camera} map={map} level={previewSeaLevel} />
        )}
      </MapCanvas>
      {/* A control would close Add a place, and with it the name that was typed. */}
      {state.campaign.tool?.name !== 'add' && (
        <ViewerControls
          project={project}
          grid={map.grid}
          camera={camera}
          isPreviewing={isPreviewing}
          onOpenSheet={state.openSheet}
          onOpenTravel={() => state.openTool({ name: 'travel' })}
        />
      )}
      <ViewerSheets
        project={project}
        map={map}
        scene={scene}
        camera={camera}
        state={state}
        previewSeaLevel={previewSeaLevel}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
