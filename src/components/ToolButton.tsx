import type { ReactElement } from 'react';

import { createThemedStyles } from '@hooks/useTheme';
import { getTint, RADIUS, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconLabel } from './IconLabel';
import { ScalePressable } from './ScalePressable';

export interface ToolAppearance {
  label: string;
  icon: IconName | ReactElement;
}

interface ToolButtonProps extends ToolAppearance {
  role: 'radio' | 'switch';
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  testID: string;
}

/** An icon over a label, tinted while checked. Buttons in a row share its width equally. */
export function ToolButton({
  label,
  icon,
  isChecked,
  isDisabled,
  ...pressableProps
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = isChecked ? 'primary' : 'text';
  return (
    <ScalePressable
      {...pressableProps}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={[styles.button, isChecked && styles.checkedButton]}
    >
      {typeof icon === 'string' ? <Icon name={icon} size={22} color={color} /> : icon}
      <IconLabel label={label} color={color} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  checkedButton: { backgroundColor: getTint(colors.primary) },
}));
