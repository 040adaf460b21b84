import type {
  TransactionListItem,
  TransactionStatus,
} from '../store/api/generated';
import { negateAmount } from './amounts';

const PENDING_STATUSES: TransactionStatus[] = [
  'draft',
  'awaiting_signature',
  'submitted',
  'processing',
];

export function isPending({ status }: TransactionListItem): boolean {
  return PENDING_STATUSES.includes(status);
}

export function isVaultTransaction({ kind }: TransactionListItem): boolean {
  return kind === 'vault_deposit' || kind === 'vault_withdraw';
}

/** Whether the transaction is an incoming transfer that is returned without being credited. */
export function isRejectedDeposit({
  kind,
  status,
  failureReason,
}: TransactionListItem): boolean {
  return (
    kind === 'incoming' && status !== 'completed' && failureReason !== null
  );
}

/** Whether the transaction's amount has no net effect on any balance. */
export function isVoided(transaction: TransactionListItem): boolean {
  return (
    transaction.status === 'failed' ||
    transaction.status === 'cancelled' ||
    isRejectedDeposit(transaction)
  );
}

function getDirection(
  { direction, destinationAccountId }: TransactionListItem,
  accountId?: string,
) {
  if (direction !== 'internal' || accountId === undefined) {
    return direction;
  }
  return destinationAccountId === accountId ? 'in' : 'out';
}

/**
 * Returns the signed amount to show for `transaction`. An internal move has a direction only
 * relative to `accountId`. Vault amounts are in the underlying asset, never in shares.
 */
export function getDisplayAmount(
  transaction: TransactionListItem,
  accountId?: string,
) {
  const direction = getDirection(transaction, accountId);
  const usesOutputLeg = isVaultTransaction(transaction)
    ? transaction.kind === 'vault_withdraw'
    : direction === 'in';
  const amount = usesOutputLeg ? transaction.amountOut : transaction.amount;

  return {
    amount: direction === 'out' ? negateAmount(amount) : amount,
    assetId: usesOutputLeg ? transaction.currencyOut : transaction.currency,
    isCredit: direction === 'in',
  };
}

/** A transaction, or the `YYYY-MM-DD` heading of the transactions that follow it. */
export type TransactionListEntry = TransactionListItem | string;

export function insertDateHeadings(
  transactions: TransactionListItem[],
): TransactionListEntry[] {
  return transactions.flatMap((transaction, index) =>
    transaction.bookingDate === transactions[index - 1]?.bookingDate
      ? [transaction]
      : [transaction.bookingDate, transaction],
  );
}
