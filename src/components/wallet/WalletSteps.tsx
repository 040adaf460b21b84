import {
  type TransactionResponse,
  useListTransactionStepsQuery,
} from '../../store/api/generated';
import { isPending } from '../../utils/transactions';
import { ReplacementActions } from './ReplacementActions';
import { SignatureActions } from './SignatureActions';
import { StepListCard } from './StepListCard';

/** A step can be mined, or become replaceable, without a change of the transaction's status. */
const POLL_INTERVAL_MS = 5000;

interface WalletStepsProps {
  transaction: TransactionResponse;
}

function WalletStepsContent({ transaction }: WalletStepsProps) {
  const { id: transactionId, status } = transaction;
  const { currentData: steps } = useListTransactionStepsQuery(
    { transactionId },
    { pollingInterval: isPending(transaction) ? POLL_INTERVAL_MS : 0 },
  );

  return (
    <>
      {(status === 'draft' || status === 'awaiting_signature') && (
        <SignatureActions transaction={transaction} />
      )}
      {isPending(transaction) && steps?.canReplace && (
        <ReplacementActions transaction={transaction} />
      )}
      {steps && steps.items.length > 1 && (
        <StepListCard steps={steps.items} assetId={transaction.currency} />
      )}
    </>
  );
}

/** The steps of a wallet leg, with resuming, cancelling and replacing. Empty for other transactions. */
export function WalletSteps({ transaction }: WalletStepsProps) {
  return transaction.maxNetworkFee === null ? null : (
    <WalletStepsContent transaction={transaction} />
  );
}
