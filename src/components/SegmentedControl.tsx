import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { COMPACT_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

import { getLabelFitProps } from './labelFit';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

/** Between the track's edge and the selected segment, in points. */
const SEGMENT_INSET = 3;

export interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Widths follow the labels, for a bar in which equal shares are too narrow. */
  isProportional?: boolean;
  /** Each segment gets `<testID>-<value>`. */
  testID?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isProportional,
  testID,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            testID={testID && `${testID}-${option.value}`}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isProportional && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                color={isSelected ? 'primary' : 'textMuted'}
                isCentered
                {...getLabelFitProps(option.label)}
              >
                {option.label}
              </Text>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.tile + SEGMENT_INSET,
    backgroundColor: colors.surfaceSunken,
  },
  equalTarget: { flexBasis: 0 },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
}));
