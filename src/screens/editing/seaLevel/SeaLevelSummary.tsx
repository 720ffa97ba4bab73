import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import type { SeaLevelImpact } from '@editing/seaLevelImpact';
import { useFormatters } from '@hooks/useFormatters';
import { getErrorMessage } from '@i18n/errorMessage';
import { SPACING } from '@theme/tokens';

import { getRefusalMessage } from '../messages';

const MIN_SHOWN_SHARE = 0.01;
/** Two lines, in points, so that a longer sentence does not move the slider under the finger. */
const SUMMARY_HEIGHT = 40;

interface SeaLevelSummaryProps {
  /** Shown until the level changes. */
  prompt: string;
  /** In metres, relative to the current level. */
  levelChange: number;
  /** Undefined until the land has been measured. */
  impact?: SeaLevelImpact;
  error?: unknown;
}

/** Says what the chosen level does to the land and its settlements, or why it is refused. */
export function SeaLevelSummary({
  prompt,
  levelChange,
  impact,
  error,
}: SeaLevelSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  function getMessage(): string {
    if (error) return getErrorMessage(error);
    if (levelChange === 0) return prompt;
    if (!impact) return t('editing.seaLevel.measuring');
    if (impact.refusal) return getRefusalMessage(impact.refusal);
    const landShare = Math.abs(impact.landShareChange);
    const share =
      landShare < MIN_SHOWN_SHARE ? t('editing.seaLevel.tinyShare') : formatPercent(landShare);
    const count = Math.abs(impact.floodedCountChange);
    const direction = levelChange > 0 ? 'Lost' : 'Gained';
    return count === 0
      ? t(`editing.seaLevel.land${direction}`, { share })
      : t(`editing.seaLevel.landAndSettlements${direction}`, { share, count });
  }

  const hasProblem = Boolean(error ?? impact?.refusal);
  return (
    <View style={styles.summary}>
      {hasProblem && <Icon name="alert-circle" color="danger" />}
      <Text
        testID="sea-level-summary"
        role={hasProblem ? 'alert' : undefined}
        aria-live="polite"
        color={hasProblem ? 'danger' : 'text'}
        style={styles.message}
      >
        {getMessage()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: SUMMARY_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flex: 1 },
});
