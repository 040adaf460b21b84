import { isApiError } from '../services/apiError';
import {
  type QuoteRequest,
  useCreateQuoteMutation,
} from '../store/api/generated';
import { isZeroAmount } from '../utils/amounts';
import { getAssetSymbol } from '../utils/assets';
import type { AmountSide } from '../utils/quotes';

interface MaxAmount {
  side: AmountSide;
  amount: string;
}

/** Returns what is left of an exceeded limit, if the limit is in the currency of either side. */
function getRemainingLimit(
  error: unknown,
  { from, to }: QuoteRequest,
): MaxAmount | null {
  if (!isApiError(error) || error.code !== 'limit_exceeded') {
    return null;
  }
  const { currency } = error.details;
  const amount = String(error.details.remaining);
  if (isZeroAmount(amount)) {
    return null;
  }
  if (currency === getAssetSymbol(to)) {
    return { side: 'amountOut', amount };
  }
  return currency === getAssetSymbol(from)
    ? { side: 'amountIn', amount }
    : null;
}

/** Returns a function that asks the server for the most that a request can send, after fees. */
export function useMaxAmount() {
  const [createQuote] = useCreateQuoteMutation();

  return async function fetchMaxAmount(
    request: QuoteRequest,
  ): Promise<MaxAmount> {
    const { data: quote, error } = await createQuote({
      quoteRequest: { ...request, isMax: true },
    });
    if (quote) {
      return {
        side: request.from === request.to ? 'amountOut' : 'amountIn',
        amount: quote.amountIn,
      };
    }
    const remainingLimit = getRemainingLimit(error, request);
    if (!remainingLimit) {
      throw error;
    }
    return remainingLimit;
  };
}
