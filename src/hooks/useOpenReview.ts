import { useRootNavigation } from '../navigation/useRootNavigation';
import {
  type QuoteRequest,
  useCreateQuoteMutation,
} from '../store/api/generated';
import { useAppStore } from '../store/hooks';
import { selectPendingPayment } from '../store/pendingPaymentSlice';

/** Returns a function that requests a quote and opens its review. It rejects with an `ApiError`. */
export function useOpenReview() {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const [createQuote] = useCreateQuoteMutation();

  return async function openReview(request: QuoteRequest): Promise<void> {
    // A new quote could repeat a payment whose outcome is unknown.
    if (selectPendingPayment(store.getState())) {
      navigation.navigate('PaymentRecovery');
      return;
    }
    const quote = await createQuote({ quoteRequest: request }).unwrap();
    navigation.navigate('Review', { request, quote });
  };
}
