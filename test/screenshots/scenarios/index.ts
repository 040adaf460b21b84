import { captureActivity, captureHome, captureStatements } from './accounts';
import {
  captureEmptyAccount,
  captureEmptyStates,
  captureErrorStates,
  captureLoadingStates,
  captureOfflineStates,
} from './edgeCases';
import { captureLongValues } from './longValues';
import {
  captureSignIn,
  captureSignUp,
  captureUnverifiedMember,
} from './onboarding';
import {
  captureConversion,
  capturePaymentForm,
  capturePaymentStatus,
} from './payments';
import { captureNewDevice, captureSettings } from './settings';
import { captureBatches, captureSuppliers } from './suppliers';
import {
  captureSigning,
  captureVaults,
  captureWallet,
  captureWalletSetup,
} from './wallet';

/** Each scenario starts on Welcome with empty storage. Its key names its output directory. */
export const SCENARIOS = {
  'sign-in': captureSignIn,
  'sign-up': captureSignUp,
  'unverified-member': captureUnverifiedMember,
  home: captureHome,
  activity: captureActivity,
  statements: captureStatements,
  'payment-form': capturePaymentForm,
  'payment-status': capturePaymentStatus,
  conversion: captureConversion,
  suppliers: captureSuppliers,
  batches: captureBatches,
  'wallet-setup': captureWalletSetup,
  wallet: captureWallet,
  signing: captureSigning,
  vaults: captureVaults,
  settings: captureSettings,
  'new-device': captureNewDevice,
  'empty-states': captureEmptyStates,
  'empty-account': captureEmptyAccount,
  'loading-states': captureLoadingStates,
  'error-states': captureErrorStates,
  'offline-states': captureOfflineStates,
  'long-values': captureLongValues,
};
