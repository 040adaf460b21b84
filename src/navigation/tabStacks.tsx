import { createNativeStackNavigator } from '@react-navigation/native-stack';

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
      <HomeStack.Screen name="Home">{() => null}</HomeStack.Screen>
    </HomeStack.Navigator>
  );
}

export function ActivityStackNavigator() {
  return (
    <ActivityStack.Navigator screenOptions={screenOptions}>
      <ActivityStack.Screen name="Activity">{() => null}</ActivityStack.Screen>
    </ActivityStack.Navigator>
  );
}

export function PayStackNavigator() {
  return (
    <PayStack.Navigator screenOptions={screenOptions}>
      <PayStack.Screen name="Pay">{() => null}</PayStack.Screen>
    </PayStack.Navigator>
  );
}

export function MenuStackNavigator() {
  return (
    <MenuStack.Navigator screenOptions={screenOptions}>
      <MenuStack.Screen name="Menu">{() => null}</MenuStack.Screen>
    </MenuStack.Navigator>
  );
}
