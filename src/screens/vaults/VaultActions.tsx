import { useState } from 'react';

import { AppText, Button, ButtonRow } from '../../components/common';
import { useOutgoingDisabledReason } from '../../hooks/useOutgoingDisabledReason';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { VaultResponse } from '../../store/api/generated';
import { RiskAcknowledgementSheet } from './RiskAcknowledgementSheet';

interface VaultActionsProps {
  vault: VaultResponse;
}

export function VaultActions({ vault }: VaultActionsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const outgoingDisabledReason = useOutgoingDisabledReason();
  const { access } = useWalletAccess();
  const [isRiskSheetOpen, setIsRiskSheetOpen] = useState(false);
  const isDisabled = outgoingDisabledReason !== null || access !== 'ready';
  const disabledReason =
    outgoingDisabledReason ??
    (vault.canDeposit ? null : t('vaults.deposit.unavailable'));

  function openDeposit() {
    setIsRiskSheetOpen(false);
    navigation.navigate('VaultDeposit', { vaultId: vault.id });
  }

  return (
    <>
      {disabledReason && (
        <AppText variant="bodySmall" tone="textSecondary" align="center">
          {disabledReason}
        </AppText>
      )}
      <ButtonRow>
        {vault.position && (
          <Button
            label={t('vaults.withdraw.action')}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() =>
              navigation.navigate('VaultWithdraw', { vaultId: vault.id })
            }
          />
        )}
        <Button
          label={t('vaults.deposit.action')}
          isDisabled={isDisabled || !vault.canDeposit}
          onPress={
            vault.isRiskAcknowledged
              ? openDeposit
              : () => setIsRiskSheetOpen(true)
          }
        />
      </ButtonRow>
      {isRiskSheetOpen && (
        <RiskAcknowledgementSheet
          vault={vault}
          onAcknowledged={openDeposit}
          onClose={() => setIsRiskSheetOpen(false)}
        />
      )}
    </>
  );
}
