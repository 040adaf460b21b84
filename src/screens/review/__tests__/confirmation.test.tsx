import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../../dev/api/InMemoryServer';
import { pressButton } from '../../../../test/support/interactions';
import { reviewPayment } from '../../../../test/support/payments';
import { renderApp } from '../../../../test/support/renderApp';

async function openReview() {
  const context = await renderApp();
  await reviewPayment('100');
  return context;
}

function listConfirmedQuoteIds(api) {
  return api
    .getRequests('createPayment')
    .map(({ paymentRequest }) => paymentRequest.quoteId);
}

test('a double tap causes one prompt and one payment', async () => {
  const { api, services } = await openReview();
  const button = screen.getByRole('button', { name: 'Confirm' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByRole('heading', { name: 'On its way' });
  expect(services.localAuthentication.authenticate).toHaveBeenCalledTimes(1);
  expect(listConfirmedQuoteIds(api)).toEqual(['quote-1']);
});

test('the status screen follows server events', async () => {
  const { api } = await openReview();
  await pressButton('Confirm');
  await screen.findByRole('heading', { name: 'On its way' });

  await act(async () =>
    api.transactions.setStatus('transaction-quote-1', 'completed'),
  );

  expect(
    await screen.findByRole('heading', { name: 'It’s arrived' }),
  ).toBeOnTheScreen();
});

test('leaving the status screen skips the submitted form', async () => {
  await openReview();
  await pressButton('Confirm');

  await pressButton('Done');

  expect(await screen.findByText('Who are you paying?')).toBeOnTheScreen();
});

test('dismissing the prompt submits nothing', async () => {
  const { api, services } = await openReview();
  services.localAuthentication.authenticate.mockResolvedValue('cancelled');

  await pressButton('Confirm');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  expect(listConfirmedQuoteIds(api)).toEqual([]);
});

test.each([
  ['locked_out', /unlock it with your passcode/],
  ['passcode_not_set', /Set a screen lock/],
])(
  'the authentication result %s is explained and submits nothing',
  async (result, expectedText) => {
    const { api, services } = await openReview();
    services.localAuthentication.authenticate.mockResolvedValue(result);

    await pressButton('Confirm');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(listConfirmedQuoteIds(api)).toEqual([]);
  },
);

test('a quote that expires during the prompt is replaced by a new one', async () => {
  const { api } = await openReview();
  api.failOnce('createPayment', 409, 'quote_expired');
  await pressButton('Confirm');

  await pressButton('Get a new quote');
  await pressButton('Confirm');

  await screen.findByRole('heading', { name: 'On its way' });
  expect(listConfirmedQuoteIds(api)).toEqual(['quote-1', 'quote-2']);
});

test('a refusal by the server is shown on the review', async () => {
  const { api } = await openReview();
  api.failOnce('createPayment', 422, 'insufficient_funds', {
    currency: 'EUR',
    missingAmount: '40.00',
  });

  await pressButton('Confirm');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /You need €40.00 more/,
  );
});

test('the request is persisted before it is sent', async () => {
  const { api } = await openReview();
  let persistedState;
  api.handleOnce('createPayment', async () => {
    persistedState = await AsyncStorage.getItem('persist:portolan');
    throw new ErrorResponse(422, 'account_frozen');
  });

  await pressButton('Confirm');

  await screen.findByRole('alert');
  expect(persistedState).toContain('quote-1');
});

test('a request that cannot be persisted is not sent', async () => {
  const { api } = await openReview();
  // redux-persist logs the failed write.
  const logError = jest.spyOn(console, 'error').mockImplementation();

  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('disk full')),
    async () => {
      await pressButton('Confirm');
      await screen.findByRole('alert');
    },
  );
  logError.mockRestore();

  expect(listConfirmedQuoteIds(api)).toEqual([]);
});
