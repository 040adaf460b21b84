import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflineReason } from '../../hooks/useIsOffline';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import { useWalletSigning } from '../../hooks/useWalletSigning';
import {
  type TransactionResponse,
  useCancelTransactionMutation,
} from '../../store/api/generated';
import { Button, ConfirmationSheet, Notice } from '../common';
import { WalletAccessNotice } from './WalletAccessNotice';

interface SignatureActionsProps {
  transaction: TransactionResponse;
}

/** Resumes or cancels a transaction that is not fully signed. */
export function SignatureActions({ transaction }: SignatureActionsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const offlineReason = useOfflineReason();
  const { access } = useWalletAccess();
  const { signTransactions } = useWalletSigning();
  const [cancelTransaction] = useCancelTransactionMutation();
  const signing = useAsyncAction();
  const cancellation = useAsyncAction();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  function resumeSigning() {
    return signTransactions([transaction], {
      promptMessage: t('wallet.steps.signPrompt'),
    });
  }

  async function confirmCancellation() {
    await cancelTransaction({ transactionId: transaction.id }).unwrap();
    setIsCancelSheetOpen(false);
  }

  return (
    <>
      {transaction.fundingDeadline && (
        <Notice
          icon="timer-outline"
          message={t('wallet.steps.deadline', {
            time: formatDate(transaction.fundingDeadline, 'dateTime'),
          })}
        />
      )}
      <WalletAccessNotice />
      <Notice tone="error" message={signing.errorMessage} />
      <Button
        label={t('wallet.steps.sign')}
        icon="finger-print"
        isLoading={signing.isRunning}
        isDisabled={access !== 'ready'}
        disabledReason={offlineReason}
        onPress={() => signing.runAction(resumeSigning)}
      />
      <Button
        label={t('wallet.steps.cancel')}
        variant="secondary"
        isDisabled={offlineReason !== null || signing.isRunning}
        onPress={() => setIsCancelSheetOpen(true)}
      />
      <ConfirmationSheet
        isVisible={isCancelSheetOpen}
        title={t('wallet.steps.cancelTitle')}
        message={t('wallet.steps.cancelMessage')}
        confirmLabel={t('wallet.steps.cancelConfirm')}
        cancelLabel={t('wallet.steps.cancelDismiss')}
        isDestructive
        isLoading={cancellation.isRunning}
        errorMessage={cancellation.errorMessage}
        onConfirm={() => cancellation.runAction(confirmCancellation)}
        onCancel={() => setIsCancelSheetOpen(false)}
      />
    </>
  );
}
