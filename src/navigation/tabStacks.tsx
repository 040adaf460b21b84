import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountDetailScreen } from '../screens/account/AccountDetailScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PendingTransactionsScreen } from '../screens/home/PendingTransactionsScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { PayScreen } from '../screens/pay/PayScreen';
import { screenOptions } from './options';
import type {
  ActivityStackParams,
  HomeStackParams,
  MenuStackParams,
  PayStackParams,
} from './types';

const HomeStack = createNativeStackNavigator<HomeStackParams>();
const ActivityStack = createNativeStackNavigator<ActivityStackParams>();
const PayStack = createNativeStackNavigator<PayStackParams>();
const MenuStack = createNativeStackNavigator<MenuStackParams>();

export function HomeStackNavigator() {
  return (
    <HomeStack.Navigator screenOptions={screenOptions}>
      <HomeStack.Screen name="Home" component={HomeScreen} />
      <HomeStack.Screen name="AccountDetail" component={AccountDetailScreen} />
      <HomeStack.Screen
        name="PendingTransactions"
        component={PendingTransactionsScreen}
      />
    </HomeStack.Navigator>
  );
}

export function ActivityStackNavigator() {
  return (
    <ActivityStack.Navigator screenOptions={screenOptions}>
      <ActivityStack.Screen name="Activity" component={ActivityScreen} />
    </ActivityStack.Navigator>
  );
}

export function PayStackNavigator() {
  return (
    <PayStack.Navigator screenOptions={screenOptions}>
      <PayStack.Screen name="Pay" component={PayScreen} />
    </PayStack.Navigator>
  );
}

export function MenuStackNavigator() {
  return (
    <MenuStack.Navigator screenOptions={screenOptions}>
      <MenuStack.Screen name="Menu" component={MenuScreen} />
    </MenuStack.Navigator>
  );
}
