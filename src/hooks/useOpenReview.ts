import { useRootNavigation } from '../navigation/useRootNavigation';
import {
  type QuoteRequest,
  useCreateQuoteMutation,
} from '../store/api/generated';
import { useAppStore } from '../store/hooks';
import { selectPendingPayment } from '../store/pendingPaymentSlice';
import { useCurrentUser } from './useCurrentUser';

/** Returns a function that requests a quote and opens its review. It rejects with an `ApiError`. */
export function useOpenReview() {
  const store = useAppStore();
  const { id: userId } = useCurrentUser();
  const navigation = useRootNavigation();
  const [createQuote] = useCreateQuoteMutation();

  return async function openReview(request: QuoteRequest): Promise<void> {
    // A new quote could repeat a payment whose outcome is unknown.
    if (selectPendingPayment(store.getState(), userId)) {
      navigation.navigate('PaymentRecovery');
      return;
    }
    const quote = await createQuote({ quoteRequest: request }).unwrap();
    navigation.navigate('Review', { request, quote });
  };
}
