import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@components/Icon';
import { Section } from '@components/Section';
import { Sheet } from '@components/Sheet';
import { ToolButton } from '@components/ToolButton';
import type { MapProject } from '@model/project';
import { OVERLAY_NAMES, type OverlayName, type ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import type { Scene } from '@rendering/scene';
import { updateViewSettings } from '@store/mapStore';
import { showErrorToast } from '@store/toastStore';
import { SPACING } from '@theme/tokens';

import { PlayerViewSwitch } from '../PlayerViewSwitch';

import { HexGridControls } from './HexGridControls';
import { StylePicker } from './StylePicker';

/** Leaves the map in view, so that each switch shows its effect. */
const MAX_HEIGHT_SHARE = 0.56;

const OVERLAY_ICONS: Record<OverlayName, IconName> = {
  labels: 'text-outline',
  borders: 'flag-outline',
  roads: 'trail-sign-outline',
  rivers: 'water-outline',
  settlements: 'home-outline',
};

interface MapStyleSheetProps {
  onClose: () => void;
  project: MapProject;
  map: WorldMap;
  scene: Scene;
}

/** The style switcher, the layer switches, the hex grid and player view. */
export function MapStyleSheet({ onClose, project, map, scene }: MapStyleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { style, overlays, hexGrid } = project.viewSettings;

  function changeSettings(changes: Partial<ViewSettings>): void {
    updateViewSettings(project.id, changes).catch(showErrorToast);
  }

  return (
    <Sheet
      onClose={onClose}
      title={t('viewer.style.title')}
      subtitle={t(`viewer.style.descriptions.${style}`)}
      hasBackdrop={false}
      maxHeightShare={MAX_HEIGHT_SHARE}
    >
      <StylePicker
        map={map}
        scene={scene}
        value={style}
        onChange={(styleName) => changeSettings({ style: styleName })}
      />
      <Section
        title={t('viewer.style.layers')}
        note={style === 'blank' ? t('viewer.style.blankHasNoLabels') : undefined}
      >
        <View style={styles.overlays}>
          {OVERLAY_NAMES.map((name) => {
            const isUnavailable = name === 'labels' && style === 'blank';
            return (
              <ToolButton
                key={name}
                testID={`overlay-${name}`}
                role="switch"
                icon={OVERLAY_ICONS[name]}
                label={t(`viewer.style.overlays.${name}`)}
                isDisabled={isUnavailable}
                isChecked={overlays[name] && !isUnavailable}
                onPress={() =>
                  changeSettings({ overlays: { ...overlays, [name]: !overlays[name] } })
                }
              />
            );
          })}
        </View>
      </Section>
      <Section title={t('viewer.style.campaign')}>
        <HexGridControls value={hexGrid} onChange={(value) => changeSettings({ hexGrid: value })} />
        <PlayerViewSwitch project={project} />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ overlays: { flexDirection: 'row', gap: SPACING.xs } });
