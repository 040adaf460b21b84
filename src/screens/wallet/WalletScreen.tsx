import { useState } from 'react';

import {
  AppText,
  MenuGroup,
  MenuRow,
  OfflineNotice,
  QueryContent,
  Screen,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import type { RootScreenProps } from '../../navigation/types';
import { shortenAddress } from '../../utils/identifiers';
import { useStoredKeyIds } from './useStoredKeyIds';
import { WalletBalances } from './WalletBalances';
import { WalletRemovalSheet } from './WalletRemovalSheet';
import { WalletSetup } from './WalletSetup';

export function WalletScreen({ navigation }: RootScreenProps<'Wallet'>) {
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const offlineReason = useOfflineReason();
  const { walletQuery, wallet, hasKey } = useWalletAccess();
  const storedKeyIds = useStoredKeyIds();
  const [isRemovalSheetOpen, setIsRemovalSheetOpen] = useState(false);

  return (
    <Screen title={t('wallet.title')} onRefresh={walletQuery.refetch}>
      <OfflineNotice fetchedAt={walletQuery.fulfilledTimeStamp} />
      <QueryContent query={walletQuery}>
        {() => (wallet ? <WalletBalances wallet={wallet} /> : <WalletSetup />)}
      </QueryContent>
      {/* Outside the query, so that a phrase can be exported while the server is unreachable. */}
      <MenuGroup>
        {storedKeyIds.map((keyId) => (
          <MenuRow
            key={keyId.address}
            icon="key-outline"
            title={t('wallet.phrase.title')}
            subtitle={shortenAddress(keyId.address)}
            onPress={() => navigation.navigate('RecoveryPhrase', keyId)}
          />
        ))}
      </MenuGroup>
      {wallet && (
        <MenuGroup>
          <MenuRow
            icon="trash-outline"
            title={t('wallet.remove.action')}
            isDestructive
            disabledReason={offlineReason}
            onPress={() => setIsRemovalSheetOpen(true)}
          />
        </MenuGroup>
      )}
      <AppText variant="bodySmall" tone="textSecondary" align="center">
        {t('wallet.disclaimer')}
      </AppText>
      {wallet && isRemovalSheetOpen && (
        <WalletRemovalSheet
          keyId={hasKey ? { userId, address: wallet.address } : null}
          onClose={() => setIsRemovalSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
