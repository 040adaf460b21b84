import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  QuoteRequest,
  QuoteResponse,
  RowPreview,
  SupplierResponse,
} from '../store/api/generated';

/** Initial values of the payment form. */
export interface PaymentDefaults {
  /** What the supplier receives. */
  amount?: string;
  reference?: string;
  fromAsset?: string;
  toAsset?: string;
}

export interface ConversionDefaults {
  fromAsset?: string;
  toAsset?: string;
}

export type HomeStackParams = {
  Home: undefined;
  PendingTransactions: undefined;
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
  SignUp: { invitationCode: string };
  SignIn: undefined;
  PasswordReset: { email: string };

  // Signed in
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Also in the Home stack, where it keeps the tab bar. */
  AccountDetail: { accountId: string };
  Receive:
    | { accountId?: string; assetId?: string; method?: 'bank' | 'wallet' }
    | undefined;
  Legal: undefined;
  Verification: undefined;
  Settings: undefined;
  Profile: undefined;
  Capabilities: undefined;
  Devices: undefined;
  PasswordChange: undefined;
  DataDeletion: undefined;
  Statements: { accountId?: string } | undefined;
  Wallet: undefined;
  WalletCreate: undefined;
  WalletImport: undefined;
  WalletWatch: undefined;
  WalletSend: { assetId?: string } | undefined;
  StoredWallets: undefined;
  RecoveryPhrase: { userId: string; address: string };
  Vaults: undefined;
  VaultDetail: { vaultId: string };
  VaultDeposit: { vaultId: string };
  VaultWithdraw: { vaultId: string };
  VaultActivity: { accountId: string };
  TransactionDetail: { transactionId: string };
  Suppliers: undefined;
  /** With `payment`, saving continues to the payment form. */
  SupplierForm:
    | {
        supplierId?: string;
        defaults?: Partial<SupplierResponse>;
        payment?: PaymentDefaults;
      }
    | undefined;
  SupplierImport: undefined;
  PaymentForm: { supplierId: string } & PaymentDefaults;
  InvoiceScan: undefined;
  Convert: ConversionDefaults | undefined;
  Batches: undefined;
  BatchSuppliers: undefined;
  BatchAmounts: { suppliers: SupplierResponse[] };
  /** Reviews one row, or without `rowId` every unpaid row. */
  BatchReview: { batchId: string; rowId?: string };
  BatchRow: { batchId: string; row: RowPreview };
  BatchProgress: { batchId: string };
  PaymentRecovery: undefined;
  Review: { request: QuoteRequest; quote: QuoteResponse };
  PaymentStatus: { transactionId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
