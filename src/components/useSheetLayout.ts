import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetPlacement } from '@store/sheetStore';
import { MAX_CONTENT_WIDTH, SPACING } from '@theme/tokens';

/** In points. A sheet goes to the side only if at least as much is left for the map. */
const SIDE_SHEET_WIDTH = 350;

interface SheetLayout {
  placement: SheetPlacement;
  maxHeight: number;
  margins: { marginLeft: number; marginRight: number };
}

/** The right edge of a sheet beside the map, in points; undefined if sheets lie below the map. */
export function useSideSheetEdge(): number | undefined {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const hasRoom = width > height && width - left - right >= 2 * SIDE_SHEET_WIDTH;
  return hasRoom ? left + SIDE_SHEET_WIDTH : undefined;
}

/** In landscape, a sheet without a backdrop goes beside the map, as it would hide it from below. */
export function useSheetLayout(hasBackdrop: boolean, maxHeightShare: number): SheetLayout {
  const { width, height } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  const sideEdge = useSideSheetEdge();
  const fullHeight = height - top - SPACING.sm;
  if (!hasBackdrop && sideEdge !== undefined) {
    const margins = { marginLeft: left, marginRight: width - sideEdge };
    return { placement: 'side', maxHeight: fullHeight, margins };
  }
  const margin = Math.max((width - MAX_CONTENT_WIDTH) / 2, left, right);
  return {
    placement: hasBackdrop ? 'modal' : 'bottom',
    maxHeight: Math.min(height * maxHeightShare, fullHeight),
    margins: { marginLeft: margin, marginRight: margin },
  };
}
