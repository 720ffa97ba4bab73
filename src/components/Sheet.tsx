import { usePortal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet that is open while it is mounted. It fits its content and scrolls when that is too
 * tall. It renders at the app's root, so the React contexts of its screen do not reach its children.
 */
export function Sheet(panelProps: SheetPanelProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return isScreenFocused ? <SheetPortal {...panelProps} /> : null;
}

/** Updates in a layout effect, unlike `Portal`, so that the next tap never meets a stale handler. */
function SheetPortal(panelProps: SheetPanelProps): null {
  const { updatePortal, removePortal } = usePortal();
  const name = useId();
  const { width, height } = useWindowDimensions();
  // BottomSheet locates the keyboard by the screen height at its mount, so a rotation remounts it.
  const key = `${name}-${width > height ? 'landscape' : 'portrait'}`;
  useLayoutEffect(() => updatePortal(name, <SheetPanel key={key} {...panelProps} />));
  useLayoutEffect(() => () => removePortal(name), [name, removePortal]);
  return null;
}
