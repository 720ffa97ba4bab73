import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/tokens';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A muted line below the content. */
  note?: string;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" color="textMuted">
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
