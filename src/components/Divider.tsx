import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@hooks/useTheme';

/** A hairline. It keeps its height while hidden, so that showing it moves nothing. */
export function Divider({ isVisible = true }: { isVisible?: boolean }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, isVisible && { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({ divider: { height: StyleSheet.hairlineWidth } });
