import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetStore } from '@store/sheetStore';
import { SPACING } from '@theme/tokens';

import { useSideSheetEdge } from '../useSheetLayout';
import type { Insets } from './cameraMath';
import { STATUS_CARD_HEIGHT } from './StatusCard';
import { TOOLBAR_HEIGHT } from './Toolbar';

/** Between the safe area and the floating parts, in points. */
const MARGIN = SPACING.md;
/** The header and footer grow no wider than this on tablets and in landscape, in points. */
const MAX_BAR_WIDTH = 440;

interface ViewerOverlayProps {
  header: ReactNode;
  /** Round buttons, in a column on the right. */
  controls?: ReactNode;
  /** At the left edge, above the footer. */
  scaleBar?: ReactNode;
  /** Gives way to a sheet beside the map, as it does to one below. */
  footer?: ReactNode;
}

/** The strips of the screen that the safe area, a status card and a toolbar cover. */
export function useViewerInsets(): Insets {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    top: top + MARGIN + STATUS_CARD_HEIGHT,
    bottom: bottom + MARGIN + TOOLBAR_HEIGHT,
    right,
    left,
  };
}

/** Returns a function that adds a sheet of `sheetHeight` to the viewer's insets. 0 is no sheet. */
export function useInsetsWithSheet(): (sheetHeight: number) => Insets {
  const insets = useViewerInsets();
  const sideEdge = useSideSheetEdge();
  return (sheetHeight) =>
    sheetHeight > 0 && sideEdge !== undefined
      ? { ...insets, left: sideEdge, bottom: insets.bottom - TOOLBAR_HEIGHT }
      : { ...insets, bottom: Math.max(insets.bottom, sheetHeight) };
}

/** Floats a viewer's parts over its canvas. Touches between them reach the canvas. */
export function ViewerOverlay({
  header,
  controls,
  scaleBar,
  footer,
}: ViewerOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sideEdge = useSideSheetEdge();
  const hasSideSheet = useSheetStore((counts) => counts.side > 0);
  return (
    <View style={[styles.overlay, insets, hasSideSheet && { left: sideEdge }]}>
      <View style={styles.bar}>{header}</View>
      <View style={styles.middle}>
        <View style={styles.scaleBar}>{scaleBar}</View>
        <View style={styles.controls}>{controls}</View>
      </View>
      {!hasSideSheet && <View style={styles.bar}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', margin: MARGIN, gap: SPACING.md, pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  scaleBar: { alignSelf: 'flex-end', pointerEvents: 'none' },
  controls: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
