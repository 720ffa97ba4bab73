import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { SheetHost } from '@components/SheetHost';
import { useTheme } from '@hooks/useTheme';

import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}
