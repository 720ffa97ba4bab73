import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';

import { useHasSideBars } from '@components/map/viewerLayout';
import { SegmentedControl } from '@components/SegmentedControl';
import { Text } from '@components/Text';
import { createThemedStyles, useTheme } from '@hooks/useTheme';
import {
  EXPORT_SCALES,
  getExportSize,
  renderExportPreview,
  type ExportOptions,
} from '@rendering/exportImage';
import type { Scene } from '@rendering/scene';
import type { RenderControls } from '@rendering/timeSlicing';
import { RADIUS, SPACING } from '@theme/tokens';

import { useImageUri } from '../useImageUri';

/** In pixels. */
const PREVIEW_WIDTH = 720;
/** Keeps the resolution control in view on a short screen. */
const MAX_PREVIEW_HEIGHT_SHARE = 0.3;

interface PngOptionsProps {
  scene: Scene;
  options: ExportOptions;
  onChangeScale: (scale: number) => void;
}

export function PngOptions({ scene, options, onChangeScale }: PngOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const size = getExportSize(options.map.grid, options.scale);
  const aspectRatio = size.width / size.height;
  const maxWidth = useWindowDimensions().height * MAX_PREVIEW_HEIGHT_SHARE * aspectRatio;
  const isBesidePreview = useHasSideBars();
  const uri = useImageUri(
    useCallback(
      (controls: RenderControls) =>
        renderExportPreview(scene, { ...options, ...controls }, PREVIEW_WIDTH),
      [scene, options],
    ),
  );

  return (
    <View style={[styles.options, isBesidePreview && styles.row]}>
      <View style={[styles.preview, { aspectRatio, maxWidth }]}>
        {uri ? (
          <Image
            testID="export-preview"
            accessible
            aria-label={t('exporting.png.preview')}
            source={{ uri }}
            style={styles.fill}
          />
        ) : (
          <ActivityIndicator color={colors.textMuted} aria-label={t('common.loading')} />
        )}
      </View>
      <View style={[styles.options, isBesidePreview && styles.fill]}>
        <SegmentedControl
          testID="export-scale"
          label={t('exporting.png.resolution')}
          options={EXPORT_SCALES.map((scale) => ({ value: scale, label: `${scale}×` }))}
          value={options.scale}
          onChange={onChangeScale}
        />
        <Text variant="caption" color="textMuted" isCentered>
          {t('exporting.png.size', {
            ...size,
            style: t(`terms.styles.${options.viewSettings.style}`),
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  preview: {
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceSunken,
  },
  fill: { flex: 1 },
}));
