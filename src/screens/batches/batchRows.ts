import { GAS_ASSET_DECIMALS } from '../../services/wallet/knownAssets';
import type { ReviewedTransaction } from '../../services/wallet/reviewedTransaction';
import type {
  BatchPreview,
  BatchProgress,
  FundingSource,
  QuoteTerms,
  RowPreview,
  RowProgress,
} from '../../store/api/generated';
import { fromMinorUnits, toMinorUnits } from '../../utils/amounts';

export function hasErrors(row: RowPreview): boolean {
  return row.errors.length > 0;
}

export function hasWarnings({
  payeeCheck,
  duplicatePayment,
  duplicateRowNumber,
}: RowPreview): boolean {
  return (
    (payeeCheck !== null && payeeCheck.result !== 'match') ||
    duplicatePayment !== null ||
    duplicateRowNumber !== null
  );
}

/** Orders rows with errors first, then rows with warnings, each by row number. */
export function sortPreviewRows(rows: RowPreview[]): RowPreview[] {
  return [...rows].sort(
    (left, right) =>
      Number(hasErrors(right)) - Number(hasErrors(left)) ||
      Number(hasWarnings(right)) - Number(hasWarnings(left)) ||
      left.rowNumber - right.rowNumber,
  );
}

/** Orders unpaid rows first, each group by row number. */
export function sortProgressRows(rows: RowProgress[]): RowProgress[] {
  return [...rows].sort(
    (left, right) =>
      Number(right.isPayable) - Number(left.isPayable) ||
      left.rowNumber - right.rowNumber,
  );
}

/** Returns a row's share of the maximum gas debit. The shares of all rows never exceed that maximum. */
function getNetworkFeeCap(
  { networkFee, networkFeeCurrency }: QuoteTerms,
  sources: FundingSource[],
): string | null {
  const source = sources.find(({ asset }) => asset === networkFeeCurrency);
  if (networkFee === null || !source) {
    return networkFee;
  }
  const [fee, maxDebit, total] = [
    networkFee,
    source.maxDebit,
    source.total,
  ].map((amount) => toMinorUnits(amount, GAS_ASSET_DECIMALS));
  return fromMinorUnits(
    fee.multiply(maxDebit).divide(total),
    GAS_ASSET_DECIMALS,
  );
}

/** Pairs the wallet's transaction IDs from progress with the terms of preview, which the user saw. */
export function listReviewedTransactions(
  preview: BatchPreview,
  progress: BatchProgress,
): ReviewedTransaction[] {
  const transactionIds = new Map(
    progress.items.map((row) => [row.id, row.transaction?.id]),
  );
  return preview.items.flatMap(({ id: rowId, terms, counterparty }) => {
    const id = transactionIds.get(rowId);
    if (!id || !terms?.requiresSignature || !counterparty) {
      return [];
    }
    return {
      id,
      kind: terms.kind,
      currency: terms.from,
      total: terms.total,
      currencyOut: terms.to,
      amountOut: terms.amountOut,
      maxNetworkFee: getNetworkFeeCap(terms, preview.fundingSources),
      counterparty,
    };
  });
}
