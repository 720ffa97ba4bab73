import { memoize } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';

import { useSettingsStore } from '@store/settingsStore';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@theme/tokens';

export function useTheme(): Theme {
  const preference = useSettingsStore((state) => state.themePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(defineStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
