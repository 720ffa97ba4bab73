import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@components/Hint';
import { Icon } from '@components/Icon';
import type { ToolState } from '@editing/tools';
import { useGoBack } from '@hooks/useGoBack';
import type { UnitLevel } from '@model/politics';
import { useOpenMap } from '@store/mapStore';

import { FloatingNote } from './FloatingNote';
import { LevelBar } from './LevelBar';

interface RegionsHeaderProps {
  toolState: ToolState;
  onLevelChange: (level: UnitLevel) => void;
}

export function RegionsHeader({ toolState, onLevelChange }: RegionsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { project } = useOpenMap();

  return (
    <>
      <LevelBar level={toolState.level} onChange={onLevelChange} onBack={goBack} />
      {project.parentPlanetId ? (
        <FloatingNote
          testID="regions-scope"
          leading={<Icon name="planet-outline" color="primary" />}
          message={t('editing.regionOnly')}
        />
      ) : null}
      {toolState.tool === 'paint' && (
        <Hint id="paint-gestures" message={t('editing.regions.paintTip')} />
      )}
    </>
  );
}
