import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScrolled } from '@hooks/useIsScrolled';
import { SPACING } from '@theme/tokens';

import { Divider } from './Divider';
import { CompactFontScale } from './fontScale';

/** In a shorter window, a sticky header, the footer and the keyboard leave no room for a field. */
const MIN_WINDOW_HEIGHT_FOR_STICKY_HEADER = 500;
/** Keeps the label and the error message of a focused field in view, in points. */
const FIELD_CLEARANCE = 32;

interface SheetBodyProps {
  header?: ReactElement;
  footer?: ReactNode;
  /** Content that scrolls ends at a line above the footer. */
  isOverflowing: boolean;
  onContentHeightChange: (height: number) => void;
  onFooterHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The header, scrolling content and footer of a sheet. */
export function SheetBody({
  header,
  footer,
  isOverflowing,
  onContentHeightChange,
  onFooterHeightChange,
  children,
}: SheetBodyProps): ReactElement {
  const [isScrolled, onScroll] = useIsScrolled();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const isHeaderSticky = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_STICKY_HEADER;
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const headerHeightRef = useRef(0);

  /** The keyboard shrinks a tall sheet, and iOS does not scroll to the focused field by itself. */
  function revealFocusedInput(viewportHeight: number): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const fieldTop = headerHeightRef.current + top;
        // Scrolling any further would hide the field's label, under the header if that is sticky.
        const maxY = (isHeaderSticky ? top : fieldTop) - FIELD_CLEARANCE;
        const y = Math.min(maxY, fieldTop + height + FIELD_CLEARANCE - viewportHeight);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
      },
    );
  }

  return (
    <>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={isHeaderSticky ? [0] : undefined}
        onLayout={({ nativeEvent }) => revealFocusedInput(nativeEvent.layout.height)}
        onScroll={onScroll}
        onContentSizeChange={(_width: number, height: number) => onContentHeightChange(height)}
      >
        <View
          onLayout={({ nativeEvent }) => {
            headerHeightRef.current = nativeEvent.layout.height;
          }}
        >
          <CompactFontScale>{header}</CompactFontScale>
          <Divider isVisible={isHeaderSticky && isScrolled} />
        </View>
        <View ref={contentRef} style={[styles.content, !footer && { paddingBottom }]}>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View onLayout={({ nativeEvent }) => onFooterHeightChange(nativeEvent.layout.height)}>
          <Divider isVisible={isOverflowing} />
          <View style={[styles.footer, { paddingBottom }]}>
            <CompactFontScale>{footer}</CompactFontScale>
          </View>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
