import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@hooks/useTheme';
import { getTint, RADIUS, SPACING, type Tone } from '@theme/tokens';

import { Text } from './Text';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[tone]) }]}>
      <Text variant="caption" color={tone} isCentered numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SPACING.xxl,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  label: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
