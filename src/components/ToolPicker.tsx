import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { FLOATING_FONT_SCALE, getTint, RADIUS, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ToolPickerProps<Tool> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Tool; label: string; icon: IconName }[];
  value: Tool;
  onChange: (tool: Tool) => void;
  /** Each tool gets `<testID>-<value>`. */
  testID: string;
}

/** An editor's row of tools, of which one is active. */
export function ToolPicker<Tool extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: ToolPickerProps<Tool>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.tools}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <ScalePressable
            key={option.value}
            testID={`${testID}-${option.value}`}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tool, isSelected && styles.selectedTool]}
          >
            <Icon name={option.icon} size={22} color={color} />
            <Text variant="micro" color={color} maxFontSizeMultiplier={FLOATING_FONT_SCALE}>
              {option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tools: { flexDirection: 'row' },
  tool: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  selectedTool: { backgroundColor: getTint(colors.primary) },
}));
