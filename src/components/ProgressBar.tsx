import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '@theme/tokens';

import { AccentGradient } from './AccentGradient';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <AccentGradient />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', borderRadius: RADIUS.round, overflow: 'hidden' },
}));
