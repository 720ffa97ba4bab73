import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapSheetHeight } from '@store/sheetStore';
import { useToastStore } from '@store/toastStore';
import { SPACING } from '@theme/tokens';

import { CompactFontScale } from '../fontScale';
import { useSideSheetEdge } from '../useSheetLayout';

import {
  MAX_BAR_WIDTH,
  OVERLAY_MARGIN,
  SIDE_STATUS_CARD_WIDTH,
  useHasSideBars,
} from './viewerLayout';

interface ViewerOverlayProps {
  header: ReactNode;
  /** Round buttons, in a column on the right. */
  controls: ReactNode;
  /** In the bottom left corner. Like `hint`, it gives way to a toast. */
  scaleBar?: ReactNode;
  hint?: ReactNode;
  toolbar?: ReactNode;
}

/** Floats a viewer's parts over its canvas. Touches between them reach the canvas. */
export function ViewerOverlay({
  header,
  controls,
  scaleBar,
  hint,
  toolbar,
}: ViewerOverlayProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const sideSheetEdge = useSideSheetEdge();
  const hasSideBars = useHasSideBars();
  const sheetHeight = useMapSheetHeight();
  const hasSheet = sheetHeight > 0;
  const sheetInset =
    sideSheetEdge === undefined ? { bottom: sheetHeight } : { left: sideSheetEdge };
  const hasToast = useToastStore(({ toast }) => toast !== undefined);
  const Layout = hasSideBars ? SideLayout : StackedLayout;
  return (
    <View style={[styles.overlay, safeArea, hasSheet && sheetInset]}>
      <CompactFontScale>
        <Layout
          header={!(hasSideBars && hasSheet) && header}
          controls={controls}
          scaleBar={!hasToast && scaleBar}
          hint={!hasToast && !hasSheet && hint}
          toolbar={!hasSheet && toolbar}
        />
      </CompactFontScale>
    </View>
  );
}

function StackedLayout({
  header,
  controls,
  scaleBar,
  hint,
  toolbar,
}: ViewerOverlayProps): ReactElement {
  return (
    <>
      <View style={styles.bar}>{header}</View>
      <View style={styles.row}>
        <View style={styles.bottomCell}>{scaleBar}</View>
        <View style={styles.controls}>{controls}</View>
      </View>
      <View style={styles.bar}>
        {hint}
        {toolbar}
      </View>
    </>
  );
}

function SideLayout({
  header,
  controls,
  scaleBar,
  hint,
  toolbar,
}: ViewerOverlayProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.sideColumn}>
        {header}
        <View style={styles.bottomCell}>{scaleBar}</View>
      </View>
      <View style={[styles.bottomCell, styles.sideHint]}>{hint}</View>
      <View style={styles.controls}>{controls}</View>
      {toolbar}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    margin: OVERLAY_MARGIN,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  bottomCell: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  controls: { gap: SPACING.sm, pointerEvents: 'box-none' },
  sideColumn: { width: SIDE_STATUS_CARD_WIDTH, pointerEvents: 'box-none' },
  sideHint: { alignItems: 'center' },
});
