import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@components/Section';
import { SegmentedControl } from '@components/SegmentedControl';
import { useFormatters } from '@hooks/useFormatters';
import { CONTINENT_KM_PER_CELL, GRID_SIZES } from '@model/limits';
import { MAP_SIZES, type MapSize } from '@model/project';

interface SizeSectionProps {
  size: MapSize;
  onChange: (size: MapSize) => void;
}

export function SizeSection({ size, onChange }: SizeSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const note = t('create.effects.size', {
    width: formatDistance(GRID_SIZES[size].width * CONTINENT_KM_PER_CELL),
  });
  return (
    <Section title={t('create.parameters.size')} note={note}>
      <SegmentedControl
        testID="size"
        label={t('create.parameters.size')}
        options={MAP_SIZES.map((value) => ({ value, label: t(`common.sizes.${value}`) }))}
        value={size}
        onChange={onChange}
      />
    </Section>
  );
}
