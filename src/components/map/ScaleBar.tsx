import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getScaleBar } from '@cartography/scaleBar';
import { useFormatters } from '@hooks/useFormatters';
import { createThemedStyles } from '@hooks/useTheme';
import type { MapGrid } from '@model/geometry';
import { RADIUS, SPACING } from '@theme/tokens';

import { Text } from '../Text';

import type { Camera } from './useCamera';

/** In screen points. */
const MAX_BAR_LENGTH = 110;
/** The distance is chosen again after the scale changes by this factor, or the row by this many cells. */
const SCALE_STEP = 1.25;
const ROW_STEP = 16;

/** A round distance at the latitude of the view's centre. Its length follows a pinch on the UI thread. */
export function ScaleBar({ camera, grid }: { camera: Camera; grid: MapGrid }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { distanceUnit, formatNumber } = useFormatters();
  const { scale, centerY } = camera;
  const { height } = grid;
  const hasLatitudes = grid.bounds !== undefined;
  const [steppedScale, setSteppedScale] = useState(1);
  const [row, setRow] = useState(height / 2);

  useAnimatedReaction(
    () => SCALE_STEP ** Math.ceil(Math.log(scale.get()) / Math.log(SCALE_STEP)),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setSteppedScale, current);
    },
  );
  useAnimatedReaction(
    () => clamp(Math.round(centerY.get() / ROW_STEP) * ROW_STEP, ROW_STEP, height - ROW_STEP),
    (current, previous) => {
      if (hasLatitudes && current !== previous) scheduleOnRN(setRow, current);
    },
  );

  const { distance, lengthCells } = getScaleBar(
    grid,
    row,
    MAX_BAR_LENGTH / steppedScale,
    distanceUnit,
  );
  const lengthStyle = useAnimatedStyle(() => ({ width: lengthCells * scale.get() }));
  const text = t(`common.distance.${distanceUnit}`, { value: formatNumber(distance, 1) });
  return (
    <View accessible aria-label={t('viewer.scaleBar', { distance: text })} style={styles.panel}>
      <Animated.View style={[styles.bar, lengthStyle]} />
      <Text variant="micro">{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.floatingSurface,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
