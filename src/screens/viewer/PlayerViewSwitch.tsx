import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/RowGroup';
import { SwitchRow } from '@components/SwitchRow';
import type { MapProject } from '@model/project';
import { updateViewSettings } from '@store/mapStore';
import { showErrorToast } from '@store/toastStore';

export function PlayerViewSwitch({ project }: { project: MapProject }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        testID="player-view"
        icon="eye-off"
        tone="violet"
        title={t('viewer.style.playerView')}
        description={t('viewer.style.playerViewDescription')}
        value={project.viewSettings.isPlayerView}
        onChange={(isPlayerView) =>
          updateViewSettings(project.id, { isPlayerView }).catch(showErrorToast)
        }
      />
    </RowGroup>
  );
}
