import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';

import { AccountDetailScreen } from '../screens/account/AccountDetailScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BatchAmountsScreen } from '../screens/batches/BatchAmountsScreen';
import { BatchesScreen } from '../screens/batches/BatchesScreen';
import { BatchProgressScreen } from '../screens/batches/BatchProgressScreen';
import { BatchReviewScreen } from '../screens/batches/BatchReviewScreen';
import { BatchRowScreen } from '../screens/batches/BatchRowScreen';
import { BatchSuppliersScreen } from '../screens/batches/BatchSuppliersScreen';
import { ConvertScreen } from '../screens/convert/ConvertScreen';
import { InvoiceScanScreen } from '../screens/pay/InvoiceScanScreen';
import { PaymentFormScreen } from '../screens/pay/PaymentFormScreen';
import { PaymentRecoveryScreen } from '../screens/review/PaymentRecoveryScreen';
import { PaymentStatusScreen } from '../screens/review/PaymentStatusScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { CapabilitiesScreen } from '../screens/settings/CapabilitiesScreen';
import { DataDeletionScreen } from '../screens/settings/DataDeletionScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { PasswordChangeScreen } from '../screens/settings/PasswordChangeScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatementsScreen } from '../screens/statements/StatementsScreen';
import { SupplierFormScreen } from '../screens/suppliers/SupplierFormScreen';
import { SupplierImportScreen } from '../screens/suppliers/SupplierImportScreen';
import { SuppliersScreen } from '../screens/suppliers/SuppliersScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';
import { ReceiveScreen } from '../screens/receive/ReceiveScreen';
import { TransactionDetailScreen } from '../screens/transaction/TransactionDetailScreen';
import { VaultActivityScreen } from '../screens/vaults/VaultActivityScreen';
import { VaultDepositScreen } from '../screens/vaults/VaultDepositScreen';
import { VaultDetailScreen } from '../screens/vaults/VaultDetailScreen';
import { VaultWithdrawScreen } from '../screens/vaults/VaultWithdrawScreen';
import { VaultsScreen } from '../screens/vaults/VaultsScreen';
import { RecoveryPhraseScreen } from '../screens/wallet/RecoveryPhraseScreen';
import { StoredWalletsScreen } from '../screens/wallet/StoredWalletsScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { WalletCreateScreen } from '../screens/wallet/WalletCreateScreen';
import { WalletImportScreen } from '../screens/wallet/WalletImportScreen';
import { WalletSendScreen } from '../screens/wallet/WalletSendScreen';
import { WalletWatchScreen } from '../screens/wallet/WalletWatchScreen';
import { invitationLinking, screenOptions } from './options';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParams>();

const VERIFICATION_STATE = {
  routes: [{ name: 'Tabs' }, { name: 'Verification' }],
};

interface RootNavigatorProps {
  isSignedIn: boolean;
  /** Starts on Verification, above the tabs. */
  opensVerification?: boolean;
}

export function RootNavigator({
  isSignedIn,
  opensVerification,
}: RootNavigatorProps) {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      theme={theme}
      // The field of a covered screen keeps its focus, and its keyboard would hide the next screen's footer.
      onStateChange={() => Keyboard.dismiss()}
      initialState={opensVerification ? VERIFICATION_STATE : undefined}
      linking={{ ...invitationLinking, enabled: !isSignedIn }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="AccountDetail"
              component={AccountDetailScreen}
            />
            <Stack.Screen name="Receive" component={ReceiveScreen} />
            <Stack.Screen
              name="TransactionDetail"
              component={TransactionDetailScreen}
            />
            <Stack.Screen name="Verification" component={VerificationScreen} />
            <Stack.Screen name="Suppliers" component={SuppliersScreen} />
            <Stack.Screen name="SupplierForm" component={SupplierFormScreen} />
            <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
            <Stack.Screen name="InvoiceScan" component={InvoiceScanScreen} />
            <Stack.Screen name="Convert" component={ConvertScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen
              name="PaymentRecovery"
              component={PaymentRecoveryScreen}
            />
            <Stack.Screen
              name="PaymentStatus"
              component={PaymentStatusScreen}
            />
            <Stack.Screen name="Wallet" component={WalletScreen} />
            <Stack.Screen name="WalletCreate" component={WalletCreateScreen} />
            <Stack.Screen name="WalletImport" component={WalletImportScreen} />
            <Stack.Screen name="WalletWatch" component={WalletWatchScreen} />
            <Stack.Screen name="WalletSend" component={WalletSendScreen} />
            <Stack.Screen name="Vaults" component={VaultsScreen} />
            <Stack.Screen name="VaultDetail" component={VaultDetailScreen} />
            <Stack.Screen name="VaultDeposit" component={VaultDepositScreen} />
            <Stack.Screen
              name="VaultWithdraw"
              component={VaultWithdrawScreen}
            />
            <Stack.Screen
              name="VaultActivity"
              component={VaultActivityScreen}
            />
            <Stack.Screen
              name="SupplierImport"
              component={SupplierImportScreen}
            />
            <Stack.Screen name="Batches" component={BatchesScreen} />
            <Stack.Screen
              name="BatchSuppliers"
              component={BatchSuppliersScreen}
            />
            <Stack.Screen name="BatchAmounts" component={BatchAmountsScreen} />
            <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
            <Stack.Screen name="BatchRow" component={BatchRowScreen} />
            <Stack.Screen
              name="BatchProgress"
              component={BatchProgressScreen}
            />
            <Stack.Screen name="Statements" component={StatementsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Capabilities" component={CapabilitiesScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
            <Stack.Screen
              name="PasswordChange"
              component={PasswordChangeScreen}
            />
            <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen
              name="PasswordReset"
              component={PasswordResetScreen}
            />
            <Stack.Screen
              name="StoredWallets"
              component={StoredWalletsScreen}
            />
          </Stack.Group>
        )}
        <Stack.Screen name="RecoveryPhrase" component={RecoveryPhraseScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
