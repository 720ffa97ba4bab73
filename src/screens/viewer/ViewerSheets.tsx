import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Camera } from '@components/map/useCamera';
import type { MapProject } from '@model/project';
import type { WorldMap } from '@model/worldMap';
import type { Scene } from '@rendering/scene';
import { CampaignSheets } from '@screens/campaign/CampaignSheets';
import { RenameSheet } from '@screens/editing/RenameSheet';
import { SeaLevelSheet } from '@screens/editing/SeaLevelSheet';
import { SettlementsSheet } from '@screens/editing/SettlementsSheet';

import { EntityCard } from './cards/EntityCard';
import { ExportSheet } from './export/ExportSheet';
import { InfoSheet } from './info/InfoSheet';
import { SearchSheet } from './search/SearchSheet';
import { MapStyleSheet } from './style/MapStyleSheet';
import type { ViewerState } from './useViewerState';

interface ViewerSheetsProps {
  project: MapProject;
  /** As shown, which in player view is without secrets and notes. */
  map: WorldMap;
  scene: Scene;
  camera: Camera;
  state: ViewerState;
  previewSeaLevel: SharedValue<number | null>;
}

/** Every sheet of the Map Viewer. */
export function ViewerSheets({
  project,
  map,
  scene,
  camera,
  state,
  previewSeaLevel,
}: ViewerSheetsProps): ReactElement {
  const { sheetName, selection, campaign, showEntity, closeSheet } = state;
  const { entity, isRenaming } = selection;

  return (
    <>
      {entity && !isRenaming && !campaign.tool && (
        <EntityCard
          project={project}
          map={map}
          entity={entity}
          onShowEntity={showEntity}
          onOpenTool={state.openTool}
          onRename={selection.startRenaming}
          onClose={selection.clearSelection}
          onHeightChange={selection.setSheetHeight}
        />
      )}
      <RenameSheet
        entity={isRenaming ? entity : undefined}
        onClose={selection.stopRenaming}
        onHeightChange={selection.setSheetHeight}
      />
      <CampaignSheets map={map} camera={camera} campaign={campaign} onShowEntity={showEntity} />
      {sheetName === 'style' && (
        <MapStyleSheet project={project} map={map} scene={scene} onClose={closeSheet} />
      )}
      {sheetName === 'search' && (
        <SearchSheet map={map} onShowEntity={showEntity} onClose={closeSheet} />
      )}
      {sheetName === 'seaLevel' && (
        <SeaLevelSheet previewSeaLevel={previewSeaLevel} onClose={closeSheet} />
      )}
      {sheetName === 'settlements' && <SettlementsSheet onClose={closeSheet} />}
      {sheetName === 'export' && <ExportSheet scene={scene} onClose={closeSheet} />}
      {sheetName === 'info' && (
        <InfoSheet
          onSelectCountry={(id) => showEntity({ kind: 'country', id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
