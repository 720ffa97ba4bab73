import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING, type TextVariant } from '@theme/tokens';

interface FloatingNoteProps {
  message: string;
  detail?: string;
  variant?: TextVariant;
  leading?: ReactNode;
  /** Icon buttons. */
  trailing?: ReactNode;
  testID: string;
}

/** A line of text over the map. Screen readers announce it when it changes. */
export function FloatingNote({
  message,
  detail,
  variant = 'label',
  leading,
  trailing,
  testID,
}: FloatingNoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.note, trailing ? styles.noteWithButtons : styles.noteWithoutButtons]}>
      {leading}
      <View style={styles.text}>
        <Text testID={testID} aria-live="polite" variant={variant}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.buttons}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floatingSurface,
    boxShadow: floatingShadow,
  },
  noteWithButtons: { paddingRight: 0 },
  noteWithoutButtons: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row' },
}));
