import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_MARGIN, useHasSideBars } from '@components/map/viewerLayout';
import { TOUCH_TARGET } from '@theme/tokens';

/** Of the frame panel on a phone in landscape, in points. */
export const SIDE_PANEL_WIDTH = 296;

/** The least x at which a frame's handle is clear of the frame panel, in points. */
export function useMinFrameLeft(): number {
  const { left } = useSafeAreaInsets();
  return useHasSideBars() ? left + OVERLAY_MARGIN + SIDE_PANEL_WIDTH + TOUCH_TARGET / 2 : 0;
}
