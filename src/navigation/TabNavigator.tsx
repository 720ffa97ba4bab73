import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CreateScreen } from '@screens/create/CreateScreen';
import { LibraryScreen } from '@screens/library/LibraryScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Create" component={CreateScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
