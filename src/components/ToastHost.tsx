import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@hooks/useTheme';
import { useHasModalSheet, useMapSheetHeight } from '@store/sheetStore';
import { hideToast, useToastStore, type Toast } from '@store/toastStore';
import { RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

import { CompactFontScale } from './fontScale';
import { Icon } from './Icon';
import {
  MAX_BAR_WIDTH,
  OVERLAY_MARGIN,
  STATUS_CARD_HEIGHT,
  useHasSideBars,
} from './map/viewerLayout';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useSideSheetEdge } from './useSheetLayout';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 7000;
/** Clears a header at the top, and a toolbar, tab bar or footer at the bottom, in points. */
const BAR_CLEARANCE = 88;
/** The action of a longer message goes below it. */
const MAX_LENGTH_BESIDE_ACTION = 24;

function getTimeoutMs({ action, tone }: Toast): number {
  return action || tone === 'danger' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
}

/** Within reach of the thumb, unless a sheet takes the bottom of the screen. */
function useToastPosition(): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasModalSheet = useHasModalSheet();
  const hasMapSheet = useMapSheetHeight() > 0;
  const sideSheetEdge = useSideSheetEdge();
  const clearance = useHasSideBars() ? OVERLAY_MARGIN : BAR_CLEARANCE;
  // Over the status card, because the strip of map below it shows what has changed.
  if (hasMapSheet) return { left: sideSheetEdge ?? left, right, top: top + OVERLAY_MARGIN };
  if (hasModalSheet) return { left, right, top: top + clearance };
  return { left, right, bottom: bottom + clearance };
}

function ToastCard({ toast: { message, tone, action } }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const isOneRow = !action || message.length <= MAX_LENGTH_BESIDE_ACTION;
  return (
    <View role="status" style={[styles.toast, isOneRow && styles.row]}>
      <View style={[styles.row, isOneRow && styles.fill]}>
        {tone && (
          <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color="background" />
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
      </View>
      {action && (
        <ScalePressable
          testID="toast-action"
          style={[styles.action, !isOneRow && styles.lowerAction]}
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
  );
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

  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      pointerEvents={toast.action ? 'box-none' : 'none'}
      style={[styles.overlay, position]}
    >
      <CompactFontScale>
        <ToastCard toast={toast} />
      </CompactFontScale>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  overlay: {
    position: 'absolute',
    paddingHorizontal: OVERLAY_MARGIN,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    minHeight: STATUS_CARD_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { maxWidth: '50%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  lowerAction: { maxWidth: '100%', alignSelf: 'flex-end', marginTop: -SPACING.lg },
}));
