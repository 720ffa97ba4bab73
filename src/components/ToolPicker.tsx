import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolButton, type ToolAppearance } from './ToolButton';

interface ToolPickerProps<Tool> {
  /** Read by screen readers. */
  label: string;
  options: readonly (ToolAppearance & { value: Tool })[];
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
  return (
    <View role="radiogroup" aria-label={label} style={styles.tools}>
      {options.map((option) => (
        <ToolButton
          key={option.value}
          testID={`${testID}-${option.value}`}
          role="radio"
          label={option.label}
          icon={option.icon}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row' } });
