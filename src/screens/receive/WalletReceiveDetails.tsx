import { EmptyState, Notice, QueryContent } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import {
  useListAssetsQuery,
  type WalletResponse,
} from '../../store/api/generated';
import { NetworkAddress } from './NetworkAddress';

interface WalletReceiveDetailsProps {
  initialAssetId?: string;
}

export function WalletReceiveDetails({
  initialAssetId,
}: WalletReceiveDetailsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const assetsQuery = useListAssetsQuery();
  // The cached overview can still hold the previous address after the wallet is replaced.
  const { walletQuery, access } = useWalletAccess();

  function renderWallet({ wallet }: WalletResponse) {
    if (wallet === null) {
      return (
        <EmptyState
          icon="wallet-outline"
          title={t('receive.wallet.missingTitle')}
          hint={t('receive.wallet.missingHint')}
          action={{
            label: t('receive.wallet.setUp'),
            onPress: () => navigation.navigate('Wallet'),
          }}
        />
      );
    }
    return (
      <>
        {(access === 'watchOnly' || access === 'keyMissing') && (
          <Notice
            tone="warning"
            icon="eye-outline"
            title={t('receive.wallet.watchOnlyTitle')}
            message={t('receive.wallet.watchOnly')}
          />
        )}
        <QueryContent query={assetsQuery}>
          {(assetList) => (
            <NetworkAddress
              address={wallet.address}
              assetList={assetList}
              initialAssetId={initialAssetId}
            />
          )}
        </QueryContent>
      </>
    );
  }

  return <QueryContent query={walletQuery}>{renderWallet}</QueryContent>;
}
