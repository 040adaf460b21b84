import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PASSWORD } from '../../../../dev/api/routes/auth';
import { pressButton, signIn } from '../../../../test/support/interactions';
import { reviewPayment } from '../../../../test/support/payments';
import { renderApp, restartApp } from '../../../../test/support/renderApp';
import { deleteTokens } from '../../../services/tokenStorage';

const RECOVERY_TITLE = 'Checking your last transfer';

async function openReview() {
  const context = await renderApp();
  await reviewPayment('100');
  return context;
}

/** Ends on the payment form. The confirmation and its first repetition get no conclusive response. */
async function confirmWithUnknownOutcome() {
  const context = await openReview();
  context.api.failOnce('createPayment', 429, 'rate_limited');
  context.api.handleOnce('createPayment', () => new Promise(() => {}));
  await pressButton('Confirm');
  await pressButton('Check later');
  return context;
}

async function startNewSession(services) {
  await deleteTokens(services.secureStorage);
  await restartApp(services);
  await signIn('mara@example.com', PASSWORD);
}

async function declineDeviceConfirmation() {
  await screen.findByLabelText('One-time code');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1)),
  );
}

test('no quote is requested while an outcome is unknown', async () => {
  const { api } = await confirmWithUnknownOutcome();
  api.handleOnce('createPayment', () => new Promise(() => {}));

  await pressButton('Review');

  expect(await screen.findByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(api.getRequests('createQuote')).toHaveLength(1);
});

test('a request that never arrived is reported as not sent', async () => {
  const { api } = await openReview();
  api.failOnce('createPayment', 502, 'server_error');
  api.failOnce('createPayment', 409, 'quote_expired');

  await pressButton('Confirm');

  expect(
    await screen.findByText('Your last transfer wasn’t sent'),
  ).toBeOnTheScreen();
});

test('the outcome is shown in the next session of the same user', async () => {
  const { services } = await confirmWithUnknownOutcome();

  await startNewSession(services);

  expect(
    await screen.findByRole('heading', { name: 'On its way' }),
  ).toBeOnTheScreen();
});

test('the request is not repeated in the session of another user', async () => {
  const { api, services } = await confirmWithUnknownOutcome();
  const requestCount = api.getRequests('createPayment').length;
  api.profile.user.id = 'other-user';

  await startNewSession(services);
  await reviewPayment('100');

  expect(api.getRequests('createPayment')).toHaveLength(requestCount);
});

test('declining the device check of a repetition leaves the outcome unknown', async () => {
  const { api } = await confirmWithUnknownOutcome();
  api.failOnce('createPayment', 403, 'device_not_verified');
  await pressButton('Review');

  await declineDeviceConfirmation();
  await pressButton('Review');

  await screen.findByRole('heading', { name: 'On its way' });
  expect(api.getRequests('createQuote')).toHaveLength(1);
});

test('declining the device check of the first attempt keeps the review open', async () => {
  const { api } = await openReview();
  api.failOnce('createPayment', 403, 'device_not_verified');
  await pressButton('Confirm');

  await declineDeviceConfirmation();

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled(),
  );
  expect(api.getRequests('createPayment')).toHaveLength(1);
});
