import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { CONTROL_HEIGHT, SPACING, type Tone } from '@theme/tokens';

import { useHasLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export interface RowContent {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  isDisabled?: boolean;
  testID?: string;
}

interface RowProps extends RowContent, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** A control shown below the title, at the row's full width. */
  children?: ReactNode;
}

export function Row({
  title,
  description,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron,
  isDestructive,
  isDisabled,
  children,
  testID,
  ...accessibilityProps
}: RowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
      <View style={styles.text}>
        <Text variant="row" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View>
      {onPress ? (
        <ScalePressable
          testID={testID}
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </ScalePressable>
      ) : (
        <View testID={testID} style={styles.row}>
          {content}
        </View>
      )}
      {children ? <View style={styles.control}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
