import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import {
  type SigningPlan,
  type TransactionResponse,
  useCreateReplacementPlanMutation,
} from '../../store/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { signPlan } from '../../store/signingThunks';
import { addAmounts } from '../../utils/amounts';
import { Button, ConfirmationSheet, DetailRow, Notice } from '../common';

interface ReplacementActionsProps {
  transaction: TransactionResponse;
}

interface ReplacementSheetProps extends ReplacementActionsProps {
  plan: SigningPlan;
  onClose: () => void;
}

function ReplacementSheet({
  transaction,
  plan,
  onClose,
}: ReplacementSheetProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { runAction, isRunning, errorMessage, setErrorMessage } =
    useAsyncAction();
  const maxNetworkFee = plan.steps.reduce(
    (sum, step) => addAmounts(sum, step.maxNetworkFee),
    '0',
  );

  async function signReplacement() {
    const outcome = await dispatch(
      signPlan(user.id, plan, [{ ...transaction, maxNetworkFee }], {
        promptMessage: t('wallet.steps.signPrompt'),
      }),
    );
    if (outcome.status === 'signed') {
      onClose();
    } else if (outcome.reason !== 'cancelled') {
      setErrorMessage(t(`device.authentication.${outcome.reason}`));
    }
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t('wallet.steps.replaceTitle')}
      message={t('wallet.steps.replaceMessage')}
      confirmLabel={t('wallet.steps.replaceConfirm')}
      isLoading={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runAction(signReplacement)}
      onCancel={onClose}
    >
      <DetailRow
        label={t('wallet.steps.replaceFee')}
        value={formatAmount(maxNetworkFee, plan.steps[0].networkFeeCurrency)}
      />
    </ConfirmationSheet>
  );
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
