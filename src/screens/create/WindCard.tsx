import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@components/Badge';
import { Card } from '@components/Card';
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
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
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
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});
