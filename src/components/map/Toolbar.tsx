import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

import { Icon, type IconName } from '../Icon';
import { IconLabel } from '../IconLabel';
import { ScalePressable } from '../ScalePressable';

import { SIDE_TOOLBAR_WIDTH, TOOLBAR_HEIGHT, useHasSideBars } from './viewerLayout';

interface ToolbarItem {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID?: string;
}

/** A viewer's actions: a floating row, or a column where the bars stand beside the map. */
export function Toolbar({ items }: { items: ToolbarItem[] }): ReactElement {
  const styles = useStyles();
  const isVertical = useHasSideBars();
  return (
    <View role="toolbar" style={[styles.toolbar, isVertical ? styles.column : styles.row]}>
      {items.map(({ icon, label, onPress, testID }) => (
        <ScalePressable
          key={label}
          testID={testID}
          aria-label={label}
          onPress={() => onPress()}
          style={styles.item}
        >
          <Icon name={icon} size={22} />
          <IconLabel label={label} />
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  row: { height: TOOLBAR_HEIGHT, flexDirection: 'row' },
  column: { width: SIDE_TOOLBAR_WIDTH, paddingVertical: SPACING.xs },
  toolbar: {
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
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
