import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

/** Stands in for a row of controls at the same height, so that the canvas above keeps its size. */
export function PanelNote({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Text variant="caption" color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.tile,
  },
}));
