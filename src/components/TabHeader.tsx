import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/tokens';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Icon buttons on the right. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  text: { flex: 1 },
});
