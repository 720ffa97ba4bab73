import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ParametersScreen } from '@screens/create/ParametersScreen';
import { ProgressScreen } from '@screens/create/ProgressScreen';
import { EditRegionsScreen } from '@screens/editing/EditRegionsScreen';
import { InputScreen } from '@screens/input/InputScreen';
import { PlanetViewerScreen } from '@screens/planet/PlanetViewerScreen';
import { AboutScreen } from '@screens/settings/AboutScreen';
import { CrashReportScreen } from '@screens/settings/CrashReportScreen';
import { LicensesScreen } from '@screens/settings/LicensesScreen';
import { MapViewerScreen } from '@screens/viewer/MapViewerScreen';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    // iOS 26 lets the back swipe start anywhere by default, where it would compete with sliders.
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="OutlineInput" component={InputScreen} />
      <Stack.Screen name="FromMapInput" component={InputScreen} />
      <Stack.Screen name="Parameters" component={ParametersScreen} />
      <Stack.Screen
        name="Progress"
        component={ProgressScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="MapViewer"
        component={MapViewerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="EditRegions"
        component={EditRegionsScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen
        name="PlanetViewer"
        component={PlanetViewerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="CrashReport" component={CrashReportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
