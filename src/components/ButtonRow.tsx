import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/tokens';

import { CompactFontScale } from './fontScale';

/** Lays buttons out side by side with equal widths. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      <CompactFontScale>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </CompactFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
