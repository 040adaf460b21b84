import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeStackParams = {
  Home: undefined;
  AccountDetail: { accountId: string };
};

export type ActivityStackParams = {
  Activity: undefined;
};

export type PayStackParams = {
  Pay: undefined;
};

export type MenuStackParams = {
  Menu: undefined;
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  ActivityTab: NavigatorScreenParams<ActivityStackParams> | undefined;
  PayTab: NavigatorScreenParams<PayStackParams> | undefined;
  MenuTab: NavigatorScreenParams<MenuStackParams> | undefined;
};

/** Flows are on the root stack, where they cover the tab bar. */
export type RootStackParams = {
  // Signed out
  Welcome: { code?: string } | undefined;

  // Signed in
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Receive: { accountId?: string; assetId?: string } | undefined;
  TransactionDetail: { transactionId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
