import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@components/Badge';
import { ProgressBar } from '@components/ProgressBar';
import { Text } from '@components/Text';
import { useFormatters } from '@hooks/useFormatters';
import { GENERATION_STAGES } from '@model/generationRequest';
import type { Generation } from '@store/generationStore';
import { SPACING } from '@theme/tokens';

import { SimulationView } from './SimulationView';
import { StageList } from './StageList';

export function ProgressDetails({ generation }: { generation: Generation }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { project, status, stage, fraction, frames } = generation;
  const isSimulated = status === 'saving' || status === 'done';
  return (
    <>
      <SimulationView frames={frames} aspectRatio={project.gridWidth / project.gridHeight} />
      <View style={styles.progress}>
        <View style={styles.activity}>
          <Text variant="row" aria-live="polite" style={styles.activityText}>
            {isSimulated ? t('create.progress.saving') : t(`create.progress.activities.${stage}`)}
          </Text>
          <Badge label={formatPercent(fraction)} />
        </View>
        <ProgressBar fraction={fraction} label={t('create.progress.title')} />
      </View>
      <StageList
        doneCount={isSimulated ? GENERATION_STAGES.length : GENERATION_STAGES.indexOf(stage)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  activity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  activityText: { flex: 1 },
});
