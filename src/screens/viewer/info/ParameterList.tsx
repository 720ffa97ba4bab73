import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/Card';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { LANGUAGE_NAMES } from '@i18n/languages';
import type { MapProject } from '@model/project';
import { formatLevelChange } from '@screens/editing/messages';
import { SPACING } from '@theme/tokens';
import { getCompassPoint } from '@utils/compass';

export function ParameterList({ project }: { project: MapProject }): ReactElement {
  const { t } = useTranslation();
  const { mode, nameLanguage, seaLevel } = project;
  const { seed, size, massifStrength, inlandRanges, windDirDeg } = project.params;
  const hasWindDirection = mode !== 'planet' && mode !== 'planetRegion';
  const windText = `${t(`create.windFrom.${getCompassPoint(windDirDeg)}`)} · ${windDirDeg}°`;
  const rows = compact([
    { label: t('viewer.info.mode'), value: t(`common.modes.${mode}`) },
    { label: t('create.parameters.seed'), value: seed },
    mode === 'random' &&
      size && { label: t('create.parameters.size'), value: t(`common.sizes.${size}`) },
    { label: t('create.parameters.massifStrength'), value: massifStrength },
    { label: t('create.parameters.inlandRanges'), value: inlandRanges },
    hasWindDirection && { label: t('create.sections.climate'), value: windText },
    { label: t('create.parameters.placeNames'), value: LANGUAGE_NAMES[nameLanguage] },
    seaLevel !== 0 && { label: t('viewer.info.seaLevel'), value: formatLevelChange(seaLevel) },
  ]);
  return (
    <Section title={t('viewer.info.parameters')}>
      <Card style={styles.rows}>
        {rows.map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text color="textMuted">{label}</Text>
            <Text variant="label" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
});
