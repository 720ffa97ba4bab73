import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Insets, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@components/adjustableProps';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import { MAX_WIND_DIRECTION_DEG } from '@model/limits';
import { RADIANS_PER_DEGREE } from '@model/portableMath';
import { playHaptic } from '@store/haptics';
import { RADIUS, THUMB_SIZE } from '@theme/tokens';
import { getBearing, normalizeBearing } from '@utils/compass';

/** In points. */
const DIAL_SIZE = 132;
const RING_WIDTH = 6;
const THUMB_TOUCH_RADIUS = 30;
const COMPASS_STEP_DEG = 45;
/** A finger cannot hit one degree, so the dial snaps to a compass point within this angle. */
const SNAP_ANGLE_DEG = 4;
const TICK_ANGLES_DEG = range(COMPASS_STEP_DEG, MAX_WIND_DIRECTION_DEG, COMPASS_STEP_DEG);

interface WindDialProps {
  /** Where the wind comes from. */
  directionDeg: number;
  valueText: string;
  onChange: (directionDeg: number) => void;
}

function roundToCompassPoint(bearingDeg: number): number {
  return Math.round(bearingDeg / COMPASS_STEP_DEG) * COMPASS_STEP_DEG;
}

function getRotationStyle(angleDeg: number): ViewStyle {
  return { transform: [{ rotate: `${angleDeg}deg` }] };
}

/** Shrinks the draggable area to the thumb, so that a drag elsewhere on the dial scrolls the form. */
function getThumbHitSlop(directionDeg: number): Required<Insets> {
  const ringRadius = (DIAL_SIZE - THUMB_SIZE) / 2;
  const offsetX = ringRadius * Math.sin(directionDeg * RADIANS_PER_DEGREE);
  const offsetY = -ringRadius * Math.cos(directionDeg * RADIANS_PER_DEGREE);
  const inset = THUMB_TOUCH_RADIUS - DIAL_SIZE / 2;
  return {
    left: inset - offsetX,
    right: inset + offsetX,
    top: inset - offsetY,
    bottom: inset + offsetY,
  };
}

/** The thumb sits where the wind comes from, and the arrow shows where it blows. */
export function WindDial({ directionDeg, valueText, onChange }: WindDialProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function setDirectionFromTouch({ x, y }: { x: number; y: number }): void {
    const bearingDeg = Math.round(getBearing(x - DIAL_SIZE / 2, y - DIAL_SIZE / 2));
    const compassDeg = roundToCompassPoint(bearingDeg);
    const isSnapped = Math.abs(bearingDeg - compassDeg) <= SNAP_ANGLE_DEG;
    const nextDirectionDeg = normalizeBearing(isSnapped ? compassDeg : bearingDeg);
    if (isSnapped && nextDirectionDeg !== directionDeg) playHaptic('selection');
    onChange(nextDirectionDeg);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .hitSlop(getThumbHitSlop(directionDeg))
      .minDistance(1)
      .onUpdate(setDirectionFromTouch),
    Gesture.Tap().runOnJS(true).onEnd(setDirectionFromTouch),
  );
  const adjustableProps = getAdjustableProps({
    label: t('create.parameters.windDirection'),
    value: directionDeg,
    min: 0,
    max: MAX_WIND_DIRECTION_DEG,
    valueText,
    onAdjust: (direction) =>
      onChange(normalizeBearing(roundToCompassPoint(directionDeg) + direction * COMPASS_STEP_DEG)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={styles.dial}>
        <View style={styles.ring} />
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <View key={angleDeg} style={[styles.layer, getRotationStyle(angleDeg)]}>
            <View style={styles.tick} />
          </View>
        ))}
        <Text variant="micro" color="textMuted" allowFontScaling={false} style={styles.north}>
          {t('create.northInitial')}
        </Text>
        <View style={[styles.layer, getRotationStyle(directionDeg)]}>
          <View style={styles.thumb} />
          <Icon name="arrow-down" size={40} color="primary" />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE },
  ring: {
    flex: 1,
    margin: (THUMB_SIZE - RING_WIDTH) / 2,
    borderWidth: RING_WIDTH,
    borderColor: colors.outline,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  tick: {
    position: 'absolute',
    top: THUMB_SIZE - 4,
    width: 1.5,
    height: 5,
    backgroundColor: colors.textMuted,
  },
  north: { position: 'absolute', top: THUMB_SIZE - 6, alignSelf: 'center' },
  thumb: {
    position: 'absolute',
    top: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.round,
    backgroundColor: colors.thumb,
  },
}));
