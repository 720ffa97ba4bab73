import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@hooks/useTheme';
import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { getLabelFitProps } from './labelFit';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  plain: 'primary',
  plainDanger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <ScalePressable
      testID={testID}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <Text
        variant="row"
        color={labelColor}
        isCentered
        style={styles.label}
        {...getLabelFitProps(label)}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  plain: { minHeight: TOUCH_TARGET },
  plainDanger: { minHeight: TOUCH_TARGET },
}));
