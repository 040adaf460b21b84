import { renderWithProviders } from '../../../test/support/renderScreen';
import { submitPayment } from '../paymentThunks';
import { setPendingPayment } from '../pendingPaymentSlice';

function createPendingPayment(quoteId: string) {
  return { userId: 'user-1', request: { quoteId, reference: 'INV-1' } };
}

test('a second payment is not sent while the outcome of the first is unknown', async () => {
  const { api, store } = await renderWithProviders(<></>);
  store.dispatch(setPendingPayment(createPendingPayment('quote-1')));

  const outcome = await store.dispatch(
    submitPayment(createPendingPayment('quote-2')),
  );

  expect(outcome.status).toBe('unknown');
  expect(api.getRequests('createPayment')).toEqual([]);
});
