import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactFontScale } from '@components/fontScale';
import type { ViewArea } from '@components/map/cameraMath';
import { OVERLAY_MARGIN, useHasSideBars, useViewerArea } from '@components/map/viewerLayout';
import { MAX_CONTENT_WIDTH, SPACING } from '@theme/tokens';

/** In points. */
const SIDE_COLUMN_WIDTH = 324;
/** Two lines and a gap. It is fixed, so that a longer hint does not move the map between two taps. */
const HINT_HEIGHT = 64;

interface RegionsOverlayProps {
  header: ReactNode;
  /** Beside `fitButton`, at the top of the map. */
  message: ReactNode;
  fitButton: ReactNode;
  hint: ReactNode;
  panel: ReactNode;
}

/** What a `RegionsOverlay` leaves for the map; undefined until its panel has been measured. */
export function useRegionsArea(panelHeight: number | undefined): ViewArea | undefined {
  const safeArea = useSafeAreaInsets();
  const hasSideBars = useHasSideBars();
  const { size, insets } = useViewerArea();
  if (panelHeight === undefined) return undefined;
  if (!hasSideBars) return { size, insets: { ...insets, bottom: panelHeight + HINT_HEIGHT } };
  return {
    size,
    insets: { ...safeArea, left: safeArea.left + OVERLAY_MARGIN + SIDE_COLUMN_WIDTH },
  };
}

/** Floats the editor's parts above and below the map or, in landscape, in a column beside it. */
export function RegionsOverlay({
  header,
  message,
  fitButton,
  hint,
  panel,
}: RegionsOverlayProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const hasSideBars = useHasSideBars();
  const mapControls = (
    <View style={styles.mapControls}>
      <View style={styles.message}>
        <View style={[styles.bar, styles.centered]}>{message}</View>
      </View>
      {fitButton}
    </View>
  );
  return (
    <View style={[styles.overlay, { top: top + OVERLAY_MARGIN, left, right }]}>
      <CompactFontScale>
        <View style={[styles.column, hasSideBars ? styles.sideColumn : styles.fullColumn]}>
          <View style={[styles.bar, !hasSideBars && styles.insetBar]}>{header}</View>
          {!hasSideBars && mapControls}
          <View style={[styles.bar, !hasSideBars && styles.insetBar, styles.hint]}>{hint}</View>
          {panel}
        </View>
        {hasSideBars && mapControls}
      </CompactFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', bottom: 0, flexDirection: 'row', pointerEvents: 'box-none' },
  column: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  fullColumn: { flex: 1 },
  sideColumn: { width: SIDE_COLUMN_WIDTH, marginLeft: OVERLAY_MARGIN },
  bar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, pointerEvents: 'box-none' },
  insetBar: { paddingHorizontal: OVERLAY_MARGIN },
  hint: { marginTop: 'auto', alignItems: 'center' },
  mapControls: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: OVERLAY_MARGIN,
    pointerEvents: 'box-none',
  },
  centered: { alignItems: 'center' },
  message: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
