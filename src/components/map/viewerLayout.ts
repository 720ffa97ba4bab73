import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET } from '@theme/tokens';

import { useSideSheetEdge } from '../useSheetLayout';

import type { ViewArea } from './cameraMath';

/** Between the safe area and a viewer's floating parts. Like the sizes below, in points. */
export const OVERLAY_MARGIN = SPACING.md;
export const MAX_BAR_WIDTH = 440;
export const STATUS_CARD_HEIGHT = 56;
export const TOOLBAR_HEIGHT = 64;
export const SIDE_STATUS_CARD_WIDTH = 156;
export const SIDE_TOOLBAR_WIDTH = 80;

/** In a lower window, bars above and below the map would leave it too little height. */
const MIN_HEIGHT_FOR_HORIZONTAL_BARS = 520;

/** Whether a viewer's bars stand beside the map, as they do on a phone in landscape. */
export function useHasSideBars(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_HEIGHT_FOR_HORIZONTAL_BARS;
}

/** What the safe area, a viewer's bars and a sheet of `sheetHeight` cover. 0 is no sheet. */
export function useViewerArea(sheetHeight = 0): ViewArea {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const sideSheetEdge = useSideSheetEdge();
  const hasSideBars = useHasSideBars();
  const hasSideSheet = sheetHeight > 0 && sideSheetEdge !== undefined;

  const insets = { ...safeArea };
  if (hasSideBars) {
    insets.left += OVERLAY_MARGIN + SIDE_STATUS_CARD_WIDTH;
    insets.right +=
      OVERLAY_MARGIN + TOUCH_TARGET + (hasSideSheet ? 0 : SPACING.sm + SIDE_TOOLBAR_WIDTH);
  } else {
    insets.top += OVERLAY_MARGIN + STATUS_CARD_HEIGHT;
    insets.bottom += hasSideSheet ? 0 : OVERLAY_MARGIN + TOOLBAR_HEIGHT;
  }
  if (hasSideSheet) insets.left = sideSheetEdge;
  else insets.bottom = Math.max(insets.bottom, sheetHeight);
  return { size: { width, height }, insets };
}
