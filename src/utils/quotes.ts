import type { QuoteRequest, QuoteTerms } from '../store/api/generated';
import type { AmountAsset } from './amountInput';

const MAX_ASSET_DECIMALS = 18;

/** The side of a quote that the user fixes. */
export type AmountSide = keyof Pick<QuoteRequest, 'amountIn' | 'amountOut'>;

type QuoteAmounts = Pick<
  QuoteTerms,
  'kind' | 'from' | 'to' | 'amountIn' | 'amountOut'
>;

/** Returns what arrives. For a vault deposit, that is the deposited asset and not the shares. */
export function getReceivedAmount(quote: QuoteAmounts) {
  return quote.kind === 'vault_deposit'
    ? { amount: quote.amountIn, assetId: quote.from }
    : { amount: quote.amountOut, assetId: quote.to };
}

/** An asset that was enabled after assets was cached gets its precision checked by the server alone. */
export function getAmountAsset(
  assets: AmountAsset[],
  assetId: string,
): AmountAsset {
  return (
    assets.find(({ id }) => id === assetId) ?? {
      id: assetId,
      decimals: MAX_ASSET_DECIMALS,
    }
  );
}
