import type { ReactElement } from 'react';

import { createThemedStyles } from '@hooks/useTheme';
import { getTint, RADIUS, TOUCH_TARGET } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'floating' | 'plain' | 'tinted';
  isSelected?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isSelected,
  isDisabled,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const iconColor = variant === 'tinted' ? 'primary' : 'text';
  return (
    <ScalePressable
      testID={testID}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isSelected && styles.selected]}
    >
      <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : iconColor} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  floating: { backgroundColor: colors.floatingSurface, boxShadow: floatingShadow },
  tinted: { backgroundColor: getTint(colors.primary) },
  plain: {},
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
