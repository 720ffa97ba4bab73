import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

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
      <PortalProvider>
        <RootNavigator />
      </PortalProvider>
    </NavigationContainer>
  );
}
