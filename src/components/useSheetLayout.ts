import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@theme/tokens';

/** In points. A sheet beside the map takes at most half of the safe area's width. */
const MIN_SIDE_SHEET_WIDTH = 290;
const MAX_SIDE_SHEET_WIDTH = 350;

interface SheetLayout {
  maxHeight: number;
  margins: { marginLeft: number; marginRight: number };
}

/** The right edge of a sheet beside the map, in points; undefined if sheets lie below the map. */
export function useSideSheetEdge(): number | undefined {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const sheetWidth = Math.min((width - left - right) / 2, MAX_SIDE_SHEET_WIDTH);
  return width > height && sheetWidth >= MIN_SIDE_SHEET_WIDTH ? left + sheetWidth : undefined;
}

/** In landscape, a sheet without a backdrop goes beside the map, as it would hide it from below. */
export function useSheetLayout(hasBackdrop: boolean, maxHeightShare: number): SheetLayout {
  const { width, height } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  const sideEdge = useSideSheetEdge();
  const fullHeight = height - top - SPACING.sm;
  if (!hasBackdrop && sideEdge !== undefined) {
    const margins = { marginLeft: left, marginRight: width - sideEdge };
    return { maxHeight: fullHeight, margins };
  }
  const margin = Math.max((width - MAX_CONTENT_WIDTH) / 2, left, right);
  return {
    // At a fractional height, scrolled content shows in a sliver above the sticky header.
    maxHeight: Math.min(Math.round(height * maxHeightShare), fullHeight),
    margins: { marginLeft: margin, marginRight: margin },
  };
}
