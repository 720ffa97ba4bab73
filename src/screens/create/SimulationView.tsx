import { Canvas, Image, MitchellCubicSampling } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@components/Icon';
import { useRasterImage } from '@hooks/useRasterImage';
import { createThemedStyles } from '@hooks/useTheme';
import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@theme/tokens';

import { useCurrentFrame } from './useCurrentFrame';

/** Of the window's longer side. On a short phone the picture is cropped to leave the stages in view. */
const MAX_HEIGHT_SHARE = 0.31;

function FrameImage({ frame, size }: { frame: RgbaImage; size: GridSize }): ReactElement {
  const image = useRasterImage(frame, frame.pixels);
  return (
    <Image
      image={image}
      width={size.width}
      height={size.height}
      fit="cover"
      sampling={MitchellCubicSampling}
    />
  );
}

interface SimulationViewProps {
  frames: RgbaImage[];
  aspectRatio: number;
}

/** Plays the generator's own pictures of its coarse grids as they arrive. */
export function SimulationView({ frames, aspectRatio }: SimulationViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const maxHeight = Math.max(windowSize.width, windowSize.height) * MAX_HEIGHT_SHARE;
  const width = Math.min(windowSize.width, MAX_CONTENT_WIDTH) - 2 * SPACING.gutter;
  const size = { width, height: Math.min(width / aspectRatio, maxHeight) };
  const frame = useCurrentFrame(frames);
  return (
    <View
      testID={frame ? 'simulation-frame' : undefined}
      accessible
      role="img"
      aria-label={t('create.progress.preview')}
      style={[styles.view, size]}
    >
      <Icon name="earth" size={56} color="outline" />
      <Canvas style={StyleSheet.absoluteFill}>
        {frame && <FrameImage frame={frame} size={size} />}
      </Canvas>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceSunken,
    overflow: 'hidden',
  },
}));
