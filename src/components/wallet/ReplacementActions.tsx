import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import {
  type SigningPlan,
  type TransactionResponse,
  useCreateReplacementPlanMutation,
} from '../../store/api/generated';
import { Button, Notice } from '../common';
import { ReplacementSheet } from './ReplacementSheet';

interface ReplacementActionsProps {
  transaction: TransactionResponse;
}

/** Signs the pending steps again, with the same nonces and a higher fee that the user reviews. */
export function ReplacementActions({ transaction }: ReplacementActionsProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { signingBlocker } = useWalletAccess();
  const [createReplacementPlan] = useCreateReplacementPlanMutation();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [plan, setPlan] = useState<SigningPlan | null>(null);

  async function loadPlan() {
    setPlan(
      await createReplacementPlan({ transactionId: transaction.id }).unwrap(),
    );
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="hourglass-outline"
        message={t('wallet.steps.delayed')}
      />
      <Notice tone="error" message={errorMessage} />
      <Button
        label={t('wallet.steps.replace')}
        icon="flash-outline"
        variant="secondary"
        isLoading={isRunning}
        disabledReason={offlineReason ?? signingBlocker}
        onPress={() => runAction(loadPlan)}
      />
      {plan && (
        <ReplacementSheet
          transaction={transaction}
          plan={plan}
          onClose={() => setPlan(null)}
        />
      )}
    </>
  );
}
