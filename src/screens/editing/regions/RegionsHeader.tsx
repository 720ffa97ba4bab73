import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@components/Hint';
import { Icon } from '@components/Icon';
import type { ToolState } from '@editing/tools';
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
  const navigation = useNavigation();
  const { project } = useOpenMap();

  function handleBack(): void {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <LevelBar level={toolState.level} onChange={onLevelChange} onBack={handleBack} />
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
