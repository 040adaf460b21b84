import type { IconName } from '../components/common';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useOutgoingDisabledReason } from '../hooks/useOutgoingDisabledReason';
import { useRootNavigation } from './useRootNavigation';

interface QuickAction {
  name: 'pay' | 'receive' | 'convert' | 'send' | 'addSupplier';
  icon: IconName;
  isVisible: boolean;
  disabledReason: string | null;
  openScreen: () => void;
}

/** Returns the actions that the user's capabilities allow. Before verification, the main ones are listed as disabled. */
export function useQuickActions(): QuickAction[] {
  const navigation = useRootNavigation();
  const { features, kycStatus } = useCurrentUser();
  const disabledReason = useOutgoingDisabledReason();
  const isUnverified = kycStatus !== 'verified';

  const actions: QuickAction[] = [
    {
      name: 'pay',
      icon: 'paper-plane-outline',
      isVisible: features.canPay || isUnverified,
      disabledReason,
      openScreen: () => navigation.navigate('Tabs', { screen: 'PayTab' }),
    },
    {
      name: 'receive',
      icon: 'arrow-down',
      isVisible: features.canReceive || isUnverified,
      // Receive works offline, from the cached overview.
      disabledReason: isUnverified ? disabledReason : null,
      openScreen: () => navigation.navigate('Receive'),
    },
    {
      name: 'convert',
      icon: 'swap-horizontal',
      isVisible: features.canConvert || isUnverified,
      disabledReason,
      openScreen: () => navigation.navigate('Convert'),
    },
    {
      name: 'send',
      icon: 'wallet-outline',
      isVisible: features.canSendFromWallet,
      disabledReason,
      openScreen: () => navigation.navigate('WalletSend'),
    },
    {
      name: 'addSupplier',
      icon: 'person-add-outline',
      isVisible: features.canPay,
      disabledReason,
      openScreen: () => navigation.navigate('SupplierForm'),
    },
  ];
  return actions.filter((action) => action.isVisible);
}
