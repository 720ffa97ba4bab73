import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@hooks/useTheme';
import { useSheetStore } from '@store/sheetStore';
import { hideToast, useToastStore, type Toast } from '@store/toastStore';
import { RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

import { CompactFontScale } from './fontScale';
import { Icon } from './Icon';
import { MAX_BAR_WIDTH, useHasSideBars } from './map/viewerLayout';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 7000;
/** Clears a header at the top, and a toolbar, tab bar or footer at the bottom, in points. */
const BAR_CLEARANCE = 88;

function getTimeoutMs({ action, tone }: Toast): number {
  return action || tone === 'danger' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
}

/** Within reach of the thumb, unless a sheet takes the bottom of the screen. */
function useToastPosition(): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasSheet = useSheetStore(({ sheets }) => sheets.length > 0);
  const clearance = useHasSideBars() ? SPACING.md : BAR_CLEARANCE;
  return hasSheet
    ? { left, right, top: top + clearance }
    : { left, right, bottom: bottom + clearance };
}

/** Shows the toast of the toast store. The app mounts it once. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const position = useToastPosition();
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
      entering={FadeIn}
      exiting={FadeOut}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.overlay, position]}
    >
      <CompactFontScale>
        <View role="status" style={styles.toast}>
          {tone && (
            <Icon
              name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'}
              color="background"
            />
          )}
          {/* A toast with an action stays long and covers controls, so a tap dismisses it. */}
          <Text
            variant="label"
            color="background"
            onPress={action && hideToast}
            style={styles.message}
          >
            {message}
          </Text>
          {action && (
            <ScalePressable
              testID="toast-action"
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="label" color="primaryLight" isCentered>
                {action.label}
              </Text>
            </ScalePressable>
          )}
        </View>
      </CompactFontScale>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  overlay: {
    position: 'absolute',
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,

    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { maxWidth: '50%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
