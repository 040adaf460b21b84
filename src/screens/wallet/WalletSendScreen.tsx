import { EmptyState, QueryContent, Screen } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import {
  useGetWalletQuery,
  useListAssetsQuery,
} from '../../store/api/generated';
import { listFundedAccounts } from '../../utils/walletBalance';
import { SendForm } from './SendForm';

export function WalletSendScreen({
  navigation,
  route,
}: RootScreenProps<'WalletSend'>) {
  const { t } = useTranslation();
  const walletQuery = useGetWalletQuery();
  const assetsQuery = useListAssetsQuery();
  const wallet = walletQuery.currentData?.wallet;
  const initialAssetId =
    wallet &&
    (route.params?.assetId ?? listFundedAccounts(wallet).at(0)?.asset.id);

  if (wallet && initialAssetId && assetsQuery.currentData) {
    return (
      <SendForm
        wallet={wallet}
        assetList={assetsQuery.currentData}
        initialAssetId={initialAssetId}
      />
    );
  }
  return (
    <Screen title={t('wallet.send.title')}>
      <QueryContent<unknown>
        query={assetsQuery.currentData ? walletQuery : assetsQuery}
      >
        {() => (
          <EmptyState
            icon="wallet-outline"
            title={t('wallet.send.empty.title')}
            hint={t('wallet.send.empty.hint')}
            action={{
              label: t('wallet.receiveAction'),
              onPress: () =>
                navigation.replace('Receive', { method: 'wallet' }),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
