import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@components/Icon';
import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import { Sheet } from '@components/Sheet';
import { SwitchRow } from '@components/SwitchRow';
import type { MapProject } from '@model/project';
import { OVERLAY_NAMES, type OverlayName, type ViewSettings } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import type { Scene } from '@rendering/scene';
import { updateViewSettings } from '@store/mapStore';
import { showErrorToast } from '@store/toastStore';
import type { Tone } from '@theme/tokens';

import { HexGridControls } from './HexGridControls';
import { StylePicker } from './StylePicker';

/** Leaves the map in view, so that each switch shows its effect. */
const MAX_HEIGHT_SHARE = 0.56;

const OVERLAY_TILES: Record<OverlayName, { icon: IconName; tone: Tone }> = {
  labels: { icon: 'text', tone: 'violet' },
  borders: { icon: 'flag', tone: 'danger' },
  roads: { icon: 'trail-sign', tone: 'warning' },
  rivers: { icon: 'water', tone: 'primary' },
  settlements: { icon: 'home', tone: 'success' },
};

interface MapStyleSheetProps {
  onClose: () => void;
  onHeightChange: (height: number) => void;
  project: MapProject;
  map: WorldMap;
  scene: Scene;
}

/** The style switcher, the layer switches, the hex grid and player view. */
export function MapStyleSheet({
  onClose,
  onHeightChange,
  project,
  map,
  scene,
}: MapStyleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { style, overlays, hexGrid, isPlayerView } = project.viewSettings;

  function changeSettings(changes: Partial<ViewSettings>): void {
    updateViewSettings(project.id, changes).catch(showErrorToast);
  }

  return (
    <Sheet
      onClose={onClose}
      onHeightChange={onHeightChange}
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
      <Section title={t('viewer.style.layers')}>
        <RowGroup>
          {OVERLAY_NAMES.map((name) => {
            const isUnavailable = name === 'labels' && style === 'blank';
            return (
              <SwitchRow
                key={name}
                testID={`overlay-${name}`}
                {...OVERLAY_TILES[name]}
                title={t(`viewer.style.overlays.${name}`)}
                description={isUnavailable ? t('viewer.style.blankHasNoLabels') : undefined}
                isDisabled={isUnavailable}
                value={overlays[name] && !isUnavailable}
                onChange={(isOn) => changeSettings({ overlays: { ...overlays, [name]: isOn } })}
              />
            );
          })}
        </RowGroup>
      </Section>
      <Section title={t('viewer.style.campaign')}>
        <HexGridControls value={hexGrid} onChange={(value) => changeSettings({ hexGrid: value })} />
        <RowGroup>
          <SwitchRow
            testID="player-view"
            icon="eye-off"
            tone="violet"
            title={t('viewer.style.playerView')}
            description={t('viewer.style.playerViewDescription')}
            value={isPlayerView}
            onChange={(isOn) => changeSettings({ isPlayerView: isOn })}
          />
        </RowGroup>
      </Section>
    </Sheet>
  );
}
