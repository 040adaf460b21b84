import type {
  Counterparty,
  QuoteResponse,
  TransactionResponse,
} from '../../store/api/generated';

/** The terms that the user saw before confirming. The wallet signs nothing that differs from them. */
export interface ReviewedTransaction extends Pick<
  TransactionResponse,
  | 'id'
  | 'kind'
  | 'currency'
  | 'total'
  | 'currencyOut'
  | 'amountOut'
  | 'maxNetworkFee'
> {
  counterparty: Pick<Counterparty, 'address'>;
}

/** Returns transaction with the terms of quote, which are the ones that the review screen showed. */
export function applyReviewedQuote(
  { id }: TransactionResponse,
  quote: QuoteResponse,
): ReviewedTransaction {
  return {
    id,
    kind: quote.kind,
    currency: quote.from,
    total: quote.total,
    currencyOut: quote.to,
    amountOut: quote.amountOut,
    maxNetworkFee: quote.networkFee,
    counterparty: quote.counterparty,
  };
}

/** Whether the wallet pays the conversion partner, and not a payee or a vault. */
export function isPartnerConversion({
  kind,
  currency,
  currencyOut,
}: ReviewedTransaction): boolean {
  return (
    kind === 'conversion' || (kind === 'payment' && currency !== currencyOut)
  );
}
