import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS } from '@theme/tokens';

// These replace the library's background and handle, which carry English screen-reader labels.

/** In points. */
export const HANDLE_HEIGHT = 20;

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  // The content grows a frame after the sheet rises, which must not open a gap below it.
  const { height } = useWindowDimensions();
  return <View style={[style, useStyles().background, { height }]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.outline },
}));
