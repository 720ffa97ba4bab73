import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@theme/tokens';

import { useHasLargeText } from './fontScale';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.state}>
      {!hasLargeText && illustration}
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} size={72} />}
      <View role={tone === 'danger' ? 'alert' : undefined} style={styles.column}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.md,
  },
  column: { width: '100%', maxWidth: 300, gap: SPACING.sm },
});
