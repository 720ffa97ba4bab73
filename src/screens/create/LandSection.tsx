import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@components/Card';
import { Section } from '@components/Section';
import { SliderField } from '@components/SliderField';
import { MAX_INLAND_RANGES, MAX_MASSIF_STRENGTH } from '@model/limits';
import type { GenParams } from '@model/project';
import { SPACING } from '@theme/tokens';

const SLIDERS = [
  { name: 'massifStrength', max: MAX_MASSIF_STRENGTH },
  { name: 'inlandRanges', max: MAX_INLAND_RANGES },
] as const;

interface LandSectionProps {
  params: GenParams;
  onChange: (changes: Partial<GenParams>) => void;
}

export function LandSection({ params, onChange }: LandSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('create.sections.land')}>
      <Card style={styles.card}>
        {SLIDERS.map(({ name, max }) => (
          <SliderField
            key={name}
            testID={name}
            label={t(`create.parameters.${name}`)}
            description={t(`create.effects.${name}`)}
            value={params[name]}
            min={0}
            max={max}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
