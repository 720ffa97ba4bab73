import { Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Card } from '@components/Card';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import type { MapStyleName } from '@model/viewSettings';
import type { WorldMap } from '@model/worldMap';
import { drawLegendSwatch, getLegend, LEGEND_SWATCH_SIZE, type Swatch } from '@rendering/legend';
import { SPACING } from '@theme/tokens';

import { convertToUri } from '../useImageUri';

const SWATCH_PIXEL_RATIO = 3;

function renderSwatch(styleName: MapStyleName, swatch: Swatch): string | undefined {
  const { width, height } = LEGEND_SWATCH_SIZE;
  const surface = Skia.Surface.Make(width * SWATCH_PIXEL_RATIO, height * SWATCH_PIXEL_RATIO);
  if (!surface) return undefined;
  const canvas = surface.getCanvas();
  canvas.scale(SWATCH_PIXEL_RATIO, SWATCH_PIXEL_RATIO);
  drawLegendSwatch(canvas, Skia, styleName, swatch);
  const uri = convertToUri(surface.makeImageSnapshot());
  surface.dispose();
  return uri;
}

export function Legend({
  map,
  styleName,
}: {
  map: WorldMap;
  styleName: MapStyleName;
}): ReactElement {
  const { t } = useTranslation();
  const entries = useMemo(
    () =>
      getLegend(map, styleName).map(({ key, swatch }) => ({
        key,
        uri: renderSwatch(styleName, swatch),
      })),
    [map, styleName],
  );
  return (
    <Section title={t('viewer.info.legend', { style: t(`terms.styles.${styleName}`) })}>
      <Card style={styles.entries}>
        {entries.map(({ key, uri }) => (
          <View key={key} style={styles.entry}>
            <Image aria-hidden source={{ uri }} style={styles.swatch} />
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
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  swatch: { ...LEGEND_SWATCH_SIZE, borderRadius: SPACING.xs },
  name: { flex: 1 },
});
