import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@components/Hint';
import type { IconName } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { ScaleBar } from '@components/map/ScaleBar';
import { StatusCard } from '@components/map/StatusCard';
import { Toolbar } from '@components/map/Toolbar';
import type { Camera } from '@components/map/useCamera';
import { useHasSideBars, useViewerArea } from '@components/map/viewerLayout';
import { ViewerOverlay } from '@components/map/ViewerOverlay';
import { ZoomIndicator } from '@components/map/ZoomIndicator';
import { useGoBack } from '@hooks/useGoBack';
import type { MapGrid } from '@model/geometry';
import type { MapProject } from '@model/project';
import { useHintStore } from '@store/hintStore';
import { useMapSheetHeight } from '@store/sheetStore';

import type { SheetName } from './useViewerState';

const TAP_HINT_ID = 'mapViewer';

/** Four round buttons with their margins, in points. Above a taller sheet, only Fit remains. */
const CONTROL_COLUMN_HEIGHT = 236;

const TOOLBAR_ACTIONS = [
  { action: 'seaLevel', icon: 'water-outline' },
  { action: 'settlements', icon: 'home-outline' },
  { action: 'editRegions', icon: 'flag-outline' },
  { action: 'export', icon: 'share-outline' },
  { action: 'info', icon: 'information-circle-outline' },
] as const satisfies { action: string; icon: IconName }[];

interface ViewerControlsProps {
  project: MapProject;
  grid: MapGrid;
  camera: Camera;
  onOpenSheet: (sheetName: SheetName) => void;
  onOpenTravel: () => void;
  /** Leaves out the controls that would cover a preview, and close its sheet. */
  isPreviewing: boolean;
}

/** Everything that floats over the Map Viewer's canvas. */
export function ViewerControls({
  project,
  grid,
  camera,
  onOpenSheet,
  onOpenTravel,
  isPreviewing,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { style, isPlayerView } = project.viewSettings;
  const styleName = t(`terms.styles.${style}`);
  // Read once, so that the second hint waits for a later visit.
  const [hadSeenTapHint] = useState(() =>
    useHintStore.getState().dismissedIds.includes(TAP_HINT_ID),
  );

  const hasSideBars = useHasSideBars();
  const { size, insets } = useViewerArea(useMapSheetHeight());
  const clearHeight = size.height - insets.top - insets.bottom;
  const hasAllControls = !isPreviewing && clearHeight >= CONTROL_COLUMN_HEIGHT;

  const toolbarItems = TOOLBAR_ACTIONS.map(({ action, icon }) => ({
    icon,
    label: t(`viewer.toolbar.${action}`),
    testID: `toolbar-${action}`,
    onPress: () => {
      if (action === 'editRegions') navigation.navigate('EditRegions', { pose: camera.getPose() });
      else onOpenSheet(action);
    },
  }));

  return (
    <ViewerOverlay
      header={
        <StatusCard
          title={project.name}
          subtitle={isPlayerView ? `${styleName} · ${t('viewer.style.playerView')}` : styleName}
          trailing={<ZoomIndicator camera={camera} />}
          isStacked={hasSideBars}
          onBack={goBack}
        />
      }
      controls={
        <>
          {hasAllControls && (
            <>
              <IconButton
                testID="open-style"
                variant="floating"
                icon="layers-outline"
                label={t('viewer.style.open')}
                onPress={() => onOpenSheet('style')}
              />
              <IconButton
                testID="open-search"
                variant="floating"
                icon="search"
                label={t('common.search')}
                onPress={() => onOpenSheet('search')}
              />
              <IconButton
                testID="open-travel"
                variant="floating"
                icon="walk-outline"
                label={t('campaign.actions.travel')}
                onPress={onOpenTravel}
              />
            </>
          )}
          <IconButton
            testID="fit-map"
            variant="floating"
            icon="scan-outline"
            label={t('viewer.fit')}
            onPress={camera.fitContent}
          />
        </>
      }
      scaleBar={hasAllControls && <ScaleBar camera={camera} grid={grid} />}
      hint={
        <>
          <Hint id={TAP_HINT_ID} message={t('viewer.hint')} />
          {hadSeenTapHint && <Hint id="addPlace" message={t('campaign.hint')} />}
        </>
      }
      toolbar={<Toolbar items={toolbarItems} />}
    />
  );
}
