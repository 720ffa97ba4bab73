import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@hooks/useTheme';

/** Fills its parent with the left-to-right gradient of sliders and progress bars. */
export function AccentGradient(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryLight, colors.primary]}
      start={[0, 0]}
      end={[1, 0]}
      style={StyleSheet.absoluteFill}
    />
  );
}
