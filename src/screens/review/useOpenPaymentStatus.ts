import { useRootNavigation } from '../../navigation/useRootNavigation';

/** Returns a function that replaces the whole flow, so that going back cannot reach the submitted form. */
export function useOpenPaymentStatus() {
  const navigation = useRootNavigation();

  return function openPaymentStatus(transactionId: string): void {
    navigation.dispatch((state) => ({
      type: 'RESET',
      payload: {
        index: 1,
        routes: [
          state.routes[0],
          { name: 'PaymentStatus', params: { transactionId } },
        ],
      },
    }));
  };
}
