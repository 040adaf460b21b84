import { useState } from 'react';

import { Button, Notice } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenReview } from '../../hooks/useOpenReview';
import { useSigningDisabledReason } from '../../hooks/useSigningDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { compareAmounts } from '../../utils/amounts';
import { VaultAmountForm } from './VaultAmountForm';
import { type LoadedVault, VaultLoader } from './VaultLoader';

function WithdrawalForm({ vault, asset }: LoadedVault) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const openReview = useOpenReview();
  const disabledReason = useSigningDisabledReason();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  // Fixed on opening, so that "Max" still means everything after the position has grown.
  const [balance] = useState(vault.position?.currentValue ?? '0');
  const request = {
    kind: 'vault_withdraw',
    vaultId: vault.id,
    from: vault.shareAsset,
    to: asset.id,
  } as const;

  /** Redeems every share. A fixed amount would leave the latest yield behind. */
  function reviewFullWithdrawal() {
    return openReview({ ...request, isMax: true });
  }

  function reviewWithdrawal(amountOut: string) {
    return compareAmounts(amountOut, balance) === 0
      ? reviewFullWithdrawal()
      : openReview({ ...request, amountOut });
  }

  return (
    <VaultAmountForm
      vault={vault}
      asset={asset}
      action="withdraw"
      balance={balance}
      onSubmit={reviewWithdrawal}
    >
      <Button
        label={t('vaults.withdraw.all')}
        variant="secondary"
        isLoading={isRunning}
        isDisabled={disabledReason !== null}
        onPress={() => runAction(reviewFullWithdrawal)}
      />
      <Notice tone="error" message={errorMessage} />
      <Notice
        message={t('vaults.withdraw.notice', {
          asset: formatAssetLabel(asset.id),
        })}
      />
    </VaultAmountForm>
  );
}

export function VaultWithdrawScreen({
  route,
}: RootScreenProps<'VaultWithdraw'>) {
  return (
    <VaultLoader vaultId={route.params.vaultId}>
      {(loadedVault) => <WithdrawalForm {...loadedVault} />}
    </VaultLoader>
  );
}
