import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@hooks/useTheme';
import { hideToast, useToastStore, type Toast } from '@store/toastStore';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 7000;
/** Clears a screen's header or a viewer's status card, in points. Sheets and toolbars own the bottom. */
const TOP_OFFSET = 76;

function getTimeoutMs({ action, tone }: Toast): number {
  return action || tone === 'danger' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
}

/** Shows the toast of the toast store. The app mounts it once. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getTimeoutMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.overlay, { top: insets.top + TOP_OFFSET }]}
    >
      <View role="status" style={styles.toast}>
        {tone && (
          <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color={tone} />
        )}
        {/* A toast with an action stays long and covers controls, so a tap dismisses it. */}
        <Text variant="label" onPress={action && hideToast} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            testID="toast-action"
            variant="plain"
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceRaised,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { marginRight: -SPACING.md },
}));
