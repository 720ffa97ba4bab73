import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useId, type ReactElement } from 'react';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet that fits its content and scrolls when that is too tall. It renders at the app's
 * root, above the tab bar, so the React contexts of its screen do not reach its children.
 */
export function Sheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { isOpen: boolean }): ReactElement | null {
  const isScreenFocused = useIsFocused();
  // The portal host lists its children without keys, and would reuse one sheet's state for the next.
  const key = useId();
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Portal>
      <SheetPanel key={key} {...panelProps} />
    </Portal>
  );
}
