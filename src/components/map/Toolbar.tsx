import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { FLOATING_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

import { Icon, type IconName } from '../Icon';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';

/** In points, at the default text size. */
export const TOOLBAR_HEIGHT = 64;

interface ToolbarItem {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID?: string;
}

/** The floating row of a viewer's actions. */
export function Toolbar({ items }: { items: ToolbarItem[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {items.map(({ icon, label, onPress, testID }) => (
        <ScalePressable
          key={label}
          testID={testID}
          aria-label={label}
          onPress={() => onPress()}
          style={styles.item}
        >
          <Icon name={icon} size={22} />
          <Text
            variant="micro"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FLOATING_FONT_SCALE}
          >
            {label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floatingSurface,
    boxShadow: floatingShadow,
  },
  // Widths follow the labels, because five equal shares are too narrow for them on a small phone.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOOLBAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
