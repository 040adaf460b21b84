import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { FloatingTabBar } from './FloatingTabBar';
import { screenOptions } from './options';
import {
  ActivityStackNavigator,
  HomeStackNavigator,
  MenuStackNavigator,
  PayStackNavigator,
} from './tabStacks';
import type { TabParams } from './types';
import { usePendingPaymentRedirect } from './usePendingPaymentRedirect';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  usePendingPaymentRedirect();

  const { features, kycStatus } = useCurrentUser();
  // Before verification, the tab explains why paying is disabled.
  const hasPayTab = features.canPay || kycStatus !== 'verified';

  return (
    <Tab.Navigator
      screenOptions={screenOptions}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="HomeTab" component={HomeStackNavigator} />
      <Tab.Screen name="ActivityTab" component={ActivityStackNavigator} />
      {hasPayTab && <Tab.Screen name="PayTab" component={PayStackNavigator} />}
      <Tab.Screen name="MenuTab" component={MenuStackNavigator} />
    </Tab.Navigator>
  );
}
