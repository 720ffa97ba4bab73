import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@components/Badge';
import { Card } from '@components/Card';
import { useHasLargeText } from '@components/fontScale';
import { Text } from '@components/Text';
import { SPACING } from '@theme/tokens';
import { getCompassPoint } from '@utils/compass';

import { WindDial } from './WindDial';

interface WindCardProps {
  directionDeg: number;
  onChange: (directionDeg: number) => void;
}

export function WindCard({ directionDeg, onChange }: WindCardProps): ReactElement {
  const { t } = useTranslation();
  const compassPoint = getCompassPoint(directionDeg);
  const title = t(`create.windFrom.${compassPoint}`);
  const hasLargeText = useHasLargeText();
  return (
    <Card style={hasLargeText ? styles.stackedCard : styles.card}>
      <View style={[styles.text, hasLargeText ? styles.stackedText : styles.sideText]}>
        <Badge label={`${directionDeg}°`} />
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="textMuted">
          {t('create.effects.wind', { windward: t(`common.compass.${compassPoint}`) })}
        </Text>
      </View>
      <WindDial
        directionDeg={directionDeg}
        valueText={`${title}, ${directionDeg}°`}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligned to the top, so that the dial does not move under the finger when the text rewraps.
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  stackedCard: { flexDirection: 'column-reverse', alignItems: 'center' },
  text: { alignItems: 'flex-start', gap: SPACING.xs },
  sideText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
