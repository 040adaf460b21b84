import { Notice } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenReview } from '../../hooks/useOpenReview';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import type { RootScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { isZeroAmount } from '../../utils/amounts';
import { getWalletBalance } from '../../utils/walletBalance';
import { VaultAmountForm } from './VaultAmountForm';
import { type LoadedVault, VaultLoader } from './VaultLoader';

function DepositForm({ vault, asset }: LoadedVault) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const navigation = useRootNavigation();
  const openReview = useOpenReview();
  const { features } = useCurrentUser();
  const { wallet } = useWalletAccess();
  const balance = getWalletBalance(wallet, asset.id);
  const convertAction = {
    label: t('vaults.deposit.convert', { symbol: asset.symbol }),
    onPress: () => navigation.navigate('Convert', { toAsset: asset.id }),
  };

  function reviewDeposit(amountIn: string) {
    return openReview({
      kind: 'vault_deposit',
      vaultId: vault.id,
      from: asset.id,
      to: vault.shareAsset,
      amountIn,
    });
  }

  return (
    <VaultAmountForm
      vault={vault}
      asset={asset}
      action="deposit"
      balance={balance}
      onSubmit={reviewDeposit}
    >
      {isZeroAmount(balance) ? (
        <Notice
          tone="warning"
          message={t('vaults.deposit.noBalance', {
            asset: formatAssetLabel(asset.id),
          })}
          action={features.canConvert ? convertAction : undefined}
        />
      ) : (
        <Notice message={t('vaults.deposit.notice')} />
      )}
    </VaultAmountForm>
  );
}

export function VaultDepositScreen({ route }: RootScreenProps<'VaultDeposit'>) {
  return (
    <VaultLoader vaultId={route.params.vaultId}>
      {(loadedVault) => <DepositForm {...loadedVault} />}
    </VaultLoader>
  );
}
