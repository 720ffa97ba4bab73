import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic } from '@store/haptics';
import { DISABLED_OPACITY } from '@theme/tokens';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.6;
const PRESS_TIMING = { duration: 90 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: a press shrinks it, or dims it under reduced motion. */
export function ScalePressable({
  style,
  onPress,
  // Android enables a disabled view again only for an explicit false.
  disabled = false,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressShare = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => {
    const restingOpacity = disabled ? DISABLED_OPACITY : 1;
    return isMotionReduced
      ? { opacity: interpolate(pressShare.get(), [0, 1], [restingOpacity, PRESSED_OPACITY]) }
      : { transform: [{ scale: interpolate(pressShare.get(), [0, 1], [1, PRESSED_SCALE]) }] };
  });
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={[style, disabled && { opacity: DISABLED_OPACITY }, pressStyle]}
      onPressIn={() => pressShare.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressShare.set(withTiming(0, PRESS_TIMING))}
      onPress={(event) => {
        playHaptic('press');
        onPress?.(event);
      }}
    />
  );
}
