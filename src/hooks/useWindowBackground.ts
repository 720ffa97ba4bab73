import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from './useTheme';

/** Gives the window the theme's background, which shows while the device rotates. */
export function useWindowBackground(): void {
  const { background } = useTheme().colors;
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
