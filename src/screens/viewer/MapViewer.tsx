import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { MapCanvas } from '@components/map/MapCanvas';
import { useMapCamera } from '@components/map/useMapCamera';
import { getVisibleMap } from '@model/playerView';
import type { EntityRef } from '@model/worldMap';
import type { Scene } from '@rendering/scene';
import { RenameSheet } from '@screens/editing/RenameSheet';
import { SeaLevelSheet } from '@screens/editing/SeaLevelSheet';
import { SettlementsSheet } from '@screens/editing/SettlementsSheet';
import { useResumeEditing } from '@screens/editing/useResumeEditing';
import type { OpenMap } from '@store/mapStore';

import { EntityCard } from './cards/EntityCard';
import { ExportSheet } from './export/ExportSheet';
import { InfoSheet } from './info/InfoSheet';
import { SeaLevelPreview } from './SeaLevelPreview';
import { SearchSheet } from './search/SearchSheet';
import { getSelectionHighlights } from './selectionView';
import { MapStyleSheet } from './style/MapStyleSheet';
import { useSelection } from './useSelection';
import { ViewerControls, type SheetName } from './ViewerControls';

export function MapViewer({ openMap, scene }: { openMap: OpenMap; scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const { project } = openMap;
  const { name, viewSettings } = project;
  const map = getVisibleMap(openMap.map, viewSettings);
  const camera = useMapCamera(map.grid);
  const selection = useSelection(map, camera);
  const { entity } = selection;
  const [sheetName, setSheetName] = useState<SheetName>();
  const previewSeaLevel = useSharedValue<number | null>(null);
  const drawing = useMemo(
    () => ({ map, viewSettings, title: name, highlights: getSelectionHighlights(map, entity) }),
    [map, viewSettings, name, entity],
  );
  useResumeEditing(project.id);

  function openSheet(nextSheetName: SheetName): void {
    selection.clear();
    setSheetName(nextSheetName);
  }

  function showEntity(ref: EntityRef): void {
    setSheetName(undefined);
    selection.showEntity(ref);
  }

  function getSheetProps(ownName: SheetName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: sheetName === ownName, onClose: () => setSheetName(undefined) };
  }

  return (
    <View style={styles.viewer}>
      <MapCanvas
        testID="map-viewer"
        scene={scene}
        camera={camera}
        drawing={drawing}
        label={t('viewer.mapLabel', { name })}
        isDoubleTapEnabled
        onTap={(tap) => {
          if (sheetName === 'style') setSheetName(undefined);
          else if (!sheetName) selection.handleTap(tap);
        }}
      >
        {sheetName === 'seaLevel' && (
          <SeaLevelPreview scene={scene} camera={camera} map={map} level={previewSeaLevel} />
        )}
      </MapCanvas>
      <ViewerControls project={project} grid={map.grid} camera={camera} onOpenSheet={openSheet} />

      {entity && !selection.isRenaming && (
        <EntityCard
          project={project}
          map={map}
          entity={entity}
          onShowEntity={showEntity}
          onRename={selection.startRenaming}
          onClose={selection.clear}
          onHeightChange={selection.setSheetHeight}
        />
      )}
      <RenameSheet
        entity={selection.isRenaming ? entity : undefined}
        onClose={selection.stopRenaming}
        onHeightChange={selection.setSheetHeight}
      />
      <MapStyleSheet {...getSheetProps('style')} project={project} map={map} scene={scene} />
      <SearchSheet {...getSheetProps('search')} map={map} onShowEntity={showEntity} />
      <SeaLevelSheet {...getSheetProps('seaLevel')} previewSeaLevel={previewSeaLevel} />
      <SettlementsSheet {...getSheetProps('settlements')} />
      <ExportSheet {...getSheetProps('export')} scene={scene} />
      <InfoSheet
        {...getSheetProps('info')}
        onSelectCountry={(id) => showEntity({ kind: 'country', id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
