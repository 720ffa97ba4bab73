import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@store/haptics';
import { DISABLED_OPACITY } from '@theme/tokens';

const PRESSED_SCALE = 0.96;
const PRESS_TIMING = { duration: 90 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: it shrinks while pressed and gives a light haptic. */
export function ScalePressable({
  style,
  onPress,
  // Android enables a disabled view again only for an explicit false.
  disabled = false,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={[style, disabled && { opacity: DISABLED_OPACITY }, scaleStyle]}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      onPress={(event) => {
        playHaptic('press');
        onPress?.(event);
      }}
    />
  );
}
