import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { CompactFontScale } from '@components/fontScale';
import { FormSheet } from '@components/FormSheet';
import { RowGroup } from '@components/RowGroup';
import { SwitchRow } from '@components/SwitchRow';
import { Text } from '@components/Text';
import { getSeaLevelImpact } from '@editing/seaLevelImpact';
import { useExclusiveTask } from '@hooks/useExclusiveTask';
import { useOpenMap } from '@store/mapStore';

import { formatLevelChange } from './messages';
import { applySeaLevel, confirmSeaLevelChange } from './seaLevel/applySeaLevel';
import { SeaLevelSlider } from './seaLevel/SeaLevelSlider';
import { SeaLevelSummary } from './seaLevel/SeaLevelSummary';
import { useSeaLevelProfile } from './seaLevel/useSeaLevelProfile';

/** Leaves the coast in view when large text lengthens the sheet. */
const MAX_HEIGHT_SHARE = 0.6;

interface SeaLevelSheetProps {
  onClose: () => void;
  /** The level that the map's shader previews: the slider's while the sheet is open, else null. */
  previewSeaLevel: SharedValue<number | null>;
}

function compareWithOriginal(seaLevel: number): 'at' | 'above' | 'below' {
  if (seaLevel === 0) return 'at';
  return seaLevel > 0 ? 'above' : 'below';
}

export function SeaLevelSheet({ onClose, previewSeaLevel }: SeaLevelSheetProps): ReactElement {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { project, map } = openMap;
  const { profile, error } = useSeaLevelProfile(map);
  const { isBusy, runTask } = useExclusiveTask();
  const [seaLevel, setSeaLevel] = useState(map.seaLevel);
  const [shouldRegeneratePolitics, setShouldRegeneratePolitics] = useState(false);

  const change = { seaLevel, shouldRegeneratePolitics };
  const levelChange = seaLevel - map.seaLevel;
  const impact = profile && getSeaLevelImpact(map, profile, change);
  const canApply =
    impact !== undefined && !impact.refusal && (levelChange !== 0 || shouldRegeneratePolitics);

  async function handleApply(): Promise<void> {
    if (!profile || !(await confirmSeaLevelChange(openMap, profile, change))) return;
    await runTask((signal) => applySeaLevel(project.id, change, signal).then(onClose));
  }

  return (
    <FormSheet
      hasBackdrop={false}
      onClose={onClose}
      maxHeightShare={MAX_HEIGHT_SHARE}
      title={t('editing.seaLevel.title')}
      subtitle={t(`editing.seaLevel.original.${compareWithOriginal(seaLevel)}`, {
        count: Math.abs(seaLevel),
      })}
      headerAccessory={
        <Text testID="sea-level-change" variant="heading" color="primary">
          {formatLevelChange(levelChange)}
        </Text>
      }
      submitLabel={t('common.apply')}
      submitTestID="sea-level-apply"
      canSubmit={canApply}
      isBusy={isBusy}
      onSubmit={handleApply}
    >
      <CompactFontScale>
        <View style={{ pointerEvents: isBusy ? 'none' : 'auto' }}>
          <SeaLevelSummary
            prompt={t(project.parentPlanetId ? 'editing.regionOnly' : 'editing.seaLevel.prompt')}
            levelChange={levelChange}
            impact={impact}
            error={error}
          />
          <SeaLevelSlider
            currentLevel={map.seaLevel}
            value={seaLevel}
            onChange={setSeaLevel}
            previewSeaLevel={previewSeaLevel}
          />
        </View>
        <RowGroup>
          <SwitchRow
            testID="sea-level-regenerate"
            title={t('editing.regenerate.title')}
            description={t('editing.regenerate.shortDescription')}
            isDisabled={isBusy}
            value={shouldRegeneratePolitics}
            onChange={setShouldRegeneratePolitics}
          />
        </RowGroup>
      </CompactFontScale>
    </FormSheet>
  );
}
