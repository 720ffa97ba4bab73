import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@components/Badge';
import { CompactFontScale } from '@components/fontScale';
import { Hint } from '@components/Hint';
import { IconButton } from '@components/IconButton';
import { StatusCard } from '@components/map/StatusCard';
import { Toolbar } from '@components/map/Toolbar';
import { OVERLAY_MARGIN, useHasSideBars } from '@components/map/viewerLayout';
import { ViewerOverlay } from '@components/map/ViewerOverlay';
import { useGoBack } from '@hooks/useGoBack';
import type { PlanetLook } from '@rendering/planet/planetStyle';
import type { ProjectionName } from '@rendering/planet/projection';

import { SIDE_PANEL_WIDTH } from './framePanelLayout';

const TOOLBAR_ITEMS = [
  { action: 'newRegion', icon: 'crop-outline', labelKey: 'planet.toolbar.newRegion' },
  { action: 'regions', icon: 'albums-outline', labelKey: 'planet.toolbar.regions' },
  { action: 'export', icon: 'share-outline', labelKey: 'viewer.toolbar.export' },
  { action: 'info', icon: 'information-circle-outline', labelKey: 'viewer.toolbar.info' },
] as const;

export type ToolbarAction = (typeof TOOLBAR_ITEMS)[number]['action'];

interface PlanetControlsProps {
  name: string;
  regionCount: number;
  projection: ProjectionName;
  look: PlanetLook;
  /** Replaces the toolbar, and in landscape the status card, while there is a frame. */
  framePanel?: ReactNode;
  onChangeProjection: (projection: ProjectionName) => void;
  onChangeLook: (look: PlanetLook) => void;
  onShowWholePlanet: () => void;
  onAction: (action: ToolbarAction) => void;
}

/** Everything that floats over the Planet Viewer's canvas. */
export function PlanetControls(props: PlanetControlsProps): ReactElement {
  const { name, regionCount, projection, look, framePanel, onAction } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { left, bottom } = useSafeAreaInsets();
  const hasSideBars = useHasSideBars();
  const toolbarItems = TOOLBAR_ITEMS.map(({ action, icon, labelKey }) => ({
    icon,
    label: t(labelKey),
    testID: `planet-${action}`,
    onPress: () => onAction(action),
  }));
  return (
    <>
      <ViewerOverlay
        header={
          !(hasSideBars && framePanel) && (
            <StatusCard
              title={name}
              subtitle={`${t(`planet.projections.${projection}`)} · ${t(`terms.styles.${look}`)}`}
              trailing={
                regionCount > 0 && <Badge label={t('planet.regionCount', { count: regionCount })} />
              }
              isStacked={hasSideBars}
              onBack={goBack}
            />
          )
        }
        controls={<ViewButtons {...props} />}
        hint={!framePanel && <Hint id="planetViewer" message={t('planet.hint')} />}
        toolbar={framePanel ? !hasSideBars && framePanel : <Toolbar items={toolbarItems} />}
      />
      {hasSideBars && (
        <View style={[styles.sidePanel, { left, bottom }]}>
          <CompactFontScale>{framePanel}</CompactFontScale>
        </View>
      )}
    </>
  );
}

function ViewButtons(props: PlanetControlsProps): ReactElement {
  const { t } = useTranslation();
  const otherProjection = props.projection === 'globe' ? 'flat' : 'globe';
  const otherLook = props.look === 'terrain' ? 'political' : 'terrain';
  return (
    <>
      <IconButton
        testID="planet-projection"
        variant="floating"
        icon={otherProjection === 'flat' ? 'map-outline' : 'globe-outline'}
        label={t(`planet.show.${otherProjection}`)}
        onPress={() => props.onChangeProjection(otherProjection)}
      />
      <IconButton
        testID="planet-look"
        variant="floating"
        icon="layers-outline"
        label={t(`planet.show.${otherLook}`)}
        onPress={() => props.onChangeLook(otherLook)}
      />
      <IconButton
        testID="planet-fit"
        variant="floating"
        icon="scan-outline"
        label={t('planet.show.wholePlanet')}
        onPress={props.onShowWholePlanet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sidePanel: { position: 'absolute', width: SIDE_PANEL_WIDTH, margin: OVERLAY_MARGIN },
});
