import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
  clamp,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@hooks/useTheme';
import { playHaptic } from '@store/haptics';
import { RADIUS, THUMB_SIZE, TOUCH_TARGET } from '@theme/tokens';

import { AccentGradient } from './AccentGradient';
import { getAdjustableProps } from './adjustableProps';

/** In points. */
const TRACK_HEIGHT = 6;
/** A drag belongs to the slider after this horizontal distance, in points. */
const ACTIVATION_DISTANCE = 4;
/** A drag belongs to the surrounding sheet or scroll view after this vertical distance. */
const FAILURE_DISTANCE = 10;
/** Screen-reader swipes from one end to the other. */
const SCREEN_READER_STEP_COUNT = 20;

export interface SliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
  /** The value with its unit. */
  valueText?: string;
  /** Follows the thumb on the UI thread, without waiting for a React render. */
  sharedValue?: SharedValue<number>;
  /** The value from which the coloured fill extends to the thumb. Defaults to `min`. */
  fillOrigin?: number;
  testID?: string;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  onChangeEnd,
  valueText = String(value),
  sharedValue,
  fillOrigin = min,
  testID,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const thumbTravel = useSharedValue(0);
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) thumbValue.set(value);
  }, [value, isDragging, thumbValue]);

  const finishChange = (finalValue: number): void => {
    playHaptic('selection');
    onChangeEnd?.(finalValue);
  };

  const moveThumb = (targetValue: number): number => {
    'worklet';
    const steppedValue = min + Math.round((targetValue - min) / step) * step;
    const nextValue = clamp(steppedValue, min, max);
    if (nextValue !== thumbValue.get()) {
      thumbValue.set(nextValue);
      sharedValue?.set(nextValue);
      scheduleOnRN(onChange, nextValue);
    }
    return nextValue;
  };

  const getValueAt = (x: number): number => {
    'worklet';
    return min + ((x - THUMB_SIZE / 2) / thumbTravel.get()) * (max - min);
  };

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
    .onStart(() => isDragging.set(true))
    .onUpdate(({ x }) => moveThumb(getValueAt(x)))
    .onEnd(() => {
      isDragging.set(false);
      scheduleOnRN(finishChange, thumbValue.get());
    });
  const tap = Gesture.Tap()
    .maxDistance(FAILURE_DISTANCE)
    .onEnd(({ x }) => scheduleOnRN(finishChange, moveThumb(getValueAt(x))));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((thumbValue.get() - min) / (max - min)) * thumbTravel.get() }],
  }));
  const fillStyle = useAnimatedStyle(() => {
    const pointsPerUnit = thumbTravel.get() / (max - min);
    const thumbX = THUMB_SIZE / 2 + (thumbValue.get() - min) * pointsPerUnit;
    const originX = fillOrigin === min ? 0 : THUMB_SIZE / 2 + (fillOrigin - min) * pointsPerUnit;
    return { left: Math.min(originX, thumbX), width: Math.abs(thumbX - originX) };
  });

  const onAdjust = (direction: number): void => {
    const increment = Math.max(step, (max - min) / SCREEN_READER_STEP_COUNT);
    finishChange(moveThumb(value + direction * increment));
  };

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        testID={testID}
        {...getAdjustableProps({ label, value, min, max, valueText, onAdjust })}
        onLayout={({ nativeEvent }) => thumbTravel.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]}>
            <AccentGradient />
          </Animated.View>
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  fill: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.thumb,
  },
}));
