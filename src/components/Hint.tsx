import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { dismissHint, useHintStore } from '@store/hintStore';
import { RADIUS, SPACING } from '@theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HintProps {
  /** Stored on the device once the hint is dismissed. */
  id: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A tip that shows until the user dismisses it once. */
export function Hint({ id, message, style }: HintProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDismissed = useHintStore((state) => state.dismissedIds.includes(id));
  if (isDismissed) return null;
  return (
    <View style={[styles.hint, style]}>
      <Icon name="bulb-outline" color="primary" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      <IconButton
        testID="hint-dismiss"
        icon="close"
        variant="plain"
        label={t('common.gotIt')}
        onPress={() => dismissHint(id)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
    backgroundColor: colors.floatingSurface,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.sm, paddingVertical: SPACING.sm },
}));
