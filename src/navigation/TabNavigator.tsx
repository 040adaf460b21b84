import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FloatingTabBar } from './FloatingTabBar';
import { screenOptions } from './options';
import {
  ActivityStackNavigator,
  HomeStackNavigator,
  MenuStackNavigator,
  PayStackNavigator,
} from './tabStacks';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={screenOptions}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="HomeTab" component={HomeStackNavigator} />
      <Tab.Screen name="ActivityTab" component={ActivityStackNavigator} />
      <Tab.Screen name="PayTab" component={PayStackNavigator} />
      <Tab.Screen name="MenuTab" component={MenuStackNavigator} />
    </Tab.Navigator>
  );
}
