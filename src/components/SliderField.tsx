import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/tokens';

import { Badge } from './Badge';
import { Slider, type SliderProps } from './Slider';
import { Text } from './Text';

/** A slider under its label, its value and a line about its effect. */
export function SliderField({
  description,
  ...sliderProps
}: SliderProps & { description?: string }): ReactElement {
  return (
    <View>
      {/* The slider itself gives a screen reader the label and the value. */}
      <View aria-hidden style={styles.header}>
        <Text variant="row" style={styles.label}>
          {sliderProps.label}
        </Text>
        <Badge label={sliderProps.valueText ?? String(sliderProps.value)} />
      </View>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
      <Slider {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
