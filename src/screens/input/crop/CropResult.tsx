import { Canvas, Fill, Group, rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/Text';
import { getCropRect, getRotatedSize, type Framing } from '@imaging/framing';
import { fitInside } from '@imaging/maskGrid';
import type { RgbaImage } from '@model/generationRequest';
import { MASK_COLORS } from '@theme/maskColors';
import { RADIUS, SPACING } from '@theme/tokens';

import { RotatedPhoto } from './RotatedPhoto';

/** In points, with the shape of the mask grid. */
const THUMBNAIL_SIZE = { width: 80, height: 60 };

/** A thumbnail of the crop on the map, with the sea that pads it. */
export function CropResult({
  overview,
  framing,
}: {
  overview: RgbaImage;
  framing: Framing;
}): ReactElement {
  const { t } = useTranslation();
  const photoSize = getRotatedSize(overview, framing.quarterTurns);
  const cropRect = getCropRect(photoSize, framing.crop);
  const target = fitInside(cropRect, THUMBNAIL_SIZE);
  const scale = target.width / cropRect.width;
  const photoRect = {
    x: target.x - cropRect.x * scale,
    y: target.y - cropRect.y * scale,
    width: photoSize.width * scale,
    height: photoSize.height * scale,
  };
  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={t('input.crop.result')} style={styles.thumbnail}>
        <Canvas colorSpace="srgb" style={THUMBNAIL_SIZE}>
          <Fill color={MASK_COLORS.sea} />
          <Group clip={rect(target.x, target.y, target.width, target.height)}>
            <RotatedPhoto image={overview} quarterTurns={framing.quarterTurns} rect={photoRect} />
          </Group>
        </Canvas>
      </View>
      <Text variant="caption" color="textMuted" style={styles.note}>
        {t('input.crop.note')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  thumbnail: { borderRadius: RADIUS.badge, overflow: 'hidden' },
  note: { flex: 1 },
});
