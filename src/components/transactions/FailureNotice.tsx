import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useTranslation } from '../../hooks/useTranslation';
import type { TransactionListItem } from '../../store/api/generated';
import { isRejectedDeposit } from '../../utils/transactions';
import { Notice } from '../common';

interface FailureNoticeProps {
  transaction: TransactionListItem;
}

function getOutcome(transaction: TransactionListItem) {
  const { status, failureReason } = transaction;
  if (isRejectedDeposit(transaction)) {
    return 'rejected';
  }
  if (status === 'failed' || status === 'returned') {
    return status;
  }
  // A cancellation by the user has no reason and needs no explanation.
  return status === 'cancelled' && failureReason ? status : null;
}

/** Explains why a transaction did not succeed, and renders nothing for any other. */
export function FailureNotice({ transaction }: FailureNoticeProps) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const outcome = getOutcome(transaction);

  if (outcome === null) {
    return null;
  }
  return (
    <Notice
      tone={outcome === 'cancelled' ? 'info' : 'error'}
      title={t(`transactions.outcome.${outcome}`)}
      message={getFailureMessage(transaction.failureReason)}
    />
  );
}
