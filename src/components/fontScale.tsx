import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '@theme/tokens';

export const MAX_FONT_SCALE = 2;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the system text size of `children`, so that they leave room for the map or the content. */
export function CompactFontScale({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Whether text is so large that it needs the full width, without a second column beside it. */
export function useHasLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, use(MaxFontScaleContext)) > COMPACT_FONT_SCALE;
}
