import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheetStore } from '@store/sheetStore';

/** Shows every `Sheet` above `children`, and keeps TalkBack out of whatever a sheet blocks. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const isBlocked = useSheetStore((state) => state.modalSheetCount > 0);
  return (
    <PortalProvider>
      <View
        collapsable={false}
        importantForAccessibility={isBlocked ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
