import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/Card';
import { useHasLargeText } from '@components/fontScale';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { GENERATION_STAGES, type GenerationStage } from '@model/generationRequest';
import { SPACING } from '@theme/tokens';

const STAGE_COLUMNS = chunk(GENERATION_STAGES, GENERATION_STAGES.length / 2);

const STATE_APPEARANCE = {
  done: { icon: 'checkmark-circle', iconColor: 'success', textColor: 'text' },
  current: { icon: 'radio-button-on', iconColor: 'primary', textColor: 'primary' },
  pending: { icon: 'ellipse-outline', iconColor: 'textMuted', textColor: 'textMuted' },
} as const;

function getStageState(stage: GenerationStage, doneCount: number): keyof typeof STATE_APPEARANCE {
  const index = GENERATION_STAGES.indexOf(stage);
  if (index === doneCount) return 'current';
  return index < doneCount ? 'done' : 'pending';
}

/** The eight stages, of which the first `doneCount` are complete. */
export function StageList({ doneCount }: { doneCount: number }): ReactElement {
  const { t } = useTranslation();
  const columns = useHasLargeText() ? [GENERATION_STAGES] : STAGE_COLUMNS;

  function renderStage(stage: GenerationStage): ReactElement {
    const state = getStageState(stage, doneCount);
    const { icon, iconColor, textColor } = STATE_APPEARANCE[state];
    const name = t(`create.progress.stages.${stage}`);
    return (
      <View
        key={stage}
        testID={`stage-${stage}-${state}`}
        accessible
        role="listitem"
        aria-label={t(`create.progress.stageStates.${state}`, { stage: name })}
        style={styles.stage}
      >
        <Icon name={icon} color={iconColor} />
        <Text
          variant={state === 'current' ? 'label' : 'body'}
          color={textColor}
          style={styles.name}
        >
          {name}
        </Text>
      </View>
    );
  }

  return (
    <Card role="list" style={styles.card}>
      {columns.map((stages) => (
        <View key={stages[0]} style={styles.column}>
          {stages.map(renderStage)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
  column: { flex: 1, gap: SPACING.md },
  stage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
