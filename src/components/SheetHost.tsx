import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogStore } from '@store/dialogStore';
import { useHasModalSheet } from '@store/sheetStore';

/** Keeps screen readers out of `children` while a sheet or a dialog blocks them. */
function BlockableLayer({
  isBlocked,
  children,
}: PropsWithChildren<{ isBlocked: boolean }>): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isBlocked}
      importantForAccessibility={isBlocked ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Shows every `Sheet` above `children`. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const hasDialog = useDialogStore((state) => state.dialog !== undefined);
  const hasModalSheet = useHasModalSheet();
  return (
    <BlockableLayer isBlocked={hasDialog}>
      <PortalProvider>
        <BlockableLayer isBlocked={hasModalSheet}>{children}</BlockableLayer>
      </PortalProvider>
    </BlockableLayer>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
