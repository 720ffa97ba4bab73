import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@components/Icon';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import type { Tone } from '@theme/tokens';

const EXTRA_FORMATS = ['gazetteer', 'geoJson', 'heightmapPng', 'unityRaw', 'unrealRaw'] as const;
export type ExtraFormat = (typeof EXTRA_FORMATS)[number];

export const FORMAT_TILES: Record<ExtraFormat, { icon: IconName; tone: Tone }> = {
  gazetteer: { icon: 'book', tone: 'warning' },
  geoJson: { icon: 'globe-outline', tone: 'success' },
  heightmapPng: { icon: 'image', tone: 'primary' },
  unityRaw: { icon: 'cube', tone: 'violet' },
  unrealRaw: { icon: 'game-controller', tone: 'violet' },
};

/** The formats for other tools. */
export function MoreExports({
  onChoose,
}: {
  onChoose: (format: ExtraFormat) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('exporting.more')}>
      <RowGroup>
        {EXTRA_FORMATS.map((format) => (
          <Row
            key={format}
            testID={`export-format-${format}`}
            {...FORMAT_TILES[format]}
            title={t(`exporting.formats.${format}.title`)}
            description={t(`exporting.formats.${format}.summary`)}
            hasChevron
            onPress={() => onChoose(format)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
