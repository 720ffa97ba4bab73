import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING } from '@theme/tokens';

export interface Stat {
  label: string;
  value: string;
}

/** Figures side by side. Long values and large text wrap onto further rows. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.stat}>
          <Text variant="row" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
  stat: { flexGrow: 1, minWidth: '26%', maxWidth: '100%' },
}));
