import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@hooks/useTheme';
import { getTint, RADIUS, SPACING, type Tone } from '@theme/tokens';

import { useHasLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** Actions shown below the message. */
  children?: ReactNode;
}

/** An inline explanation or warning. */
export function Notice({ icon, message, tone = 'primary', children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <View style={[styles.notice, { backgroundColor: getTint(colors[tone]) }]}>
      <View style={styles.row}>
        {!hasLargeText && <Icon name={icon} color={tone} />}
        <Text
          variant="caption"
          role={isAlert ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
});
