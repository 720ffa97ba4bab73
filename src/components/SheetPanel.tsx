import BottomSheet from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@hooks/useBackHandler';
import { createThemedStyles } from '@hooks/useTheme';
import { registerSheet } from '@store/sheetStore';
import { TRANSITION_DURATION_MS } from '@theme/tokens';

import { SheetBody } from './SheetBody';
import { HANDLE_HEIGHT, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetHeader } from './SheetHeader';
import { SheetPhaseContext } from './SheetPhaseContext';
import { useSheetLayout } from './useSheetLayout';

const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
/** The sheet follows a drag after this vertical distance, which leaves sideways drags to sliders. */
const DRAG_ACTIVATION_RANGE: [number, number] = [-12, 12];

export interface SheetPanelProps {
  /** Called when the user asks to close the sheet. It stays open until its owner closes it. */
  onClose: () => void;
  /** Adds a Back button, for a second page. */
  onBack?: () => void;
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  headerAccessory?: ReactNode;
  /** A new value starts the content afresh, scrolled to its top. */
  contentKey?: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Without a backdrop, whatever lies behind the sheet stays visible and interactive. */
  hasBackdrop?: boolean;
  isDismissible?: boolean;
  /** The largest share of the window's height that the sheet takes. */
  maxHeightShare?: number;
  /** Reports the height that the sheet covers, in points, and 0 once it closes. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The visible part of an open `Sheet`. */
export function SheetPanel({
  onClose,
  onBack,
  title,
  subtitle,
  headerAction,
  headerAccessory,
  contentKey,
  footer,
  hasBackdrop = true,
  isDismissible = true,
  maxHeightShare = 1,
  onHeightChange,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { maxHeight, margins } = useSheetLayout(hasBackdrop, maxHeightShare);
  const sheetRef = useRef<BottomSheet>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasOpened, setHasOpened] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  const fullHeight = HANDLE_HEIGHT + contentHeight + (footer ? footerHeight : 0);
  const height = Math.min(fullHeight, maxHeight);
  useHeightReport(height, onHeightChange);
  useEffect(() => registerSheet({ isModal: hasBackdrop, height }), [hasBackdrop, height]);
  // The keyboard of a field behind the sheet would cover it.
  useEffect(() => Keyboard.dismiss(), []);

  function requestClose(): void {
    if (isDismissible) onClose();
  }
  useBackHandler(true, requestClose);

  function handleBackdropPress(): void {
    // The second tap of a double tap on the button that opens the sheet lands here.
    if (!hasOpened) return;
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else requestClose();
  }

  function handleDragClose(): void {
    requestClose();
    // The owner may keep the sheet open, for example to ask about unsaved text.
    setTimeout(() => sheetRef.current?.expand(), TRANSITION_DURATION_MS);
  }

  const header = title ? (
    <SheetHeader
      title={title}
      subtitle={subtitle}
      action={headerAction}
      accessory={headerAccessory}
      onBack={isDismissible ? onBack : undefined}
      onClose={isDismissible ? onClose : undefined}
    />
  ) : undefined;

  return (
    <>
      {hasBackdrop && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.backdrop}>
          <Pressable aria-hidden onPress={handleBackdropPress} style={styles.fill} />
        </Animated.View>
      )}
      <Animated.View
        exiting={SlideOutDown}
        accessibilityViewIsModal={hasBackdrop}
        onAccessibilityEscape={requestClose}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top}
          snapPoints={[height]}
          enableDynamicSizing={false}
          animationConfigs={SLIDE_TIMING}
          // The padding that allows an over-drag depends on the position, so the content would
          // still be resizing after the sheet has stopped.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={isDismissible}
          activeOffsetY={DRAG_ACTIVATION_RANGE}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={() => setHasOpened(true)}
          onClose={handleDragClose}
          style={margins}
        >
          <View role="dialog" aria-label={title} style={styles.fill}>
            <SheetBody
              key={contentKey}
              header={header}
              footer={footer}
              isOverflowing={fullHeight > maxHeight}
              onContentHeightChange={setContentHeight}
              onFooterHeightChange={setFooterHeight}
            >
              <SheetPhaseContext value={hasOpened && contentHeight > 0 ? 'open' : 'opening'}>
                {children}
              </SheetPhaseContext>
            </SheetBody>
          </View>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

function useHeightReport(height: number, onHeightChange?: (height: number) => void): void {
  const reportHeight = useEffectEvent((value: number) => onHeightChange?.(value));
  useEffect(() => {
    reportHeight(height);
  }, [height]);
  useEffect(() => () => reportHeight(0), []);
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
