import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/Card';
import { useHasLargeText } from '@components/fontScale';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import type { MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { getLegend } from '@rendering/legend';
import { SPACING } from '@theme/tokens';

import { SwatchImage } from '../SwatchImage';

export function Legend({
  map,
  styleName,
}: {
  map: WorldMap;
  styleName: MapStyleName;
}): ReactElement {
  const { t } = useTranslation();
  const width = useHasLargeText() ? '100%' : '50%';
  const entries = useMemo(() => getLegend(map, styleName), [map, styleName]);
  return (
    <Section title={t('viewer.info.legend', { style: t(`terms.styles.${styleName}`) })}>
      <Card style={styles.entries}>
        {entries.map(({ key, swatch }) => (
          <View key={key} style={[styles.entry, { width }]}>
            <SwatchImage styleName={styleName} swatch={swatch} />
            <Text variant="caption" style={styles.name}>
              {t(`legend.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  name: { flex: 1 },
});
