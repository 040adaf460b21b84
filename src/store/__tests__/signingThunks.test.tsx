import { act } from '@testing-library/react-native';

import {
  createSigningStep,
  createWalletSend,
} from '../../../dev/api/records/wallet';
import { renderWithProviders } from '../../../test/support/renderScreen';
import { createWalletOptions } from '../../../test/support/wallet';
import { signReviewedTransactions } from '../signingThunks';

const TRANSACTION_IDS = ['transaction-1', 'transaction-2', 'transaction-3'];

let api;
let services;
let store;

beforeEach(async () => {
  ({ api, services, store } = await renderWithProviders(
    null,
    await createWalletOptions(),
  ));
  api.transactions.items = TRANSACTION_IDS.map((id) =>
    createWalletSend({ id }),
  );
  api.wallet.signingSteps = TRANSACTION_IDS.map((transactionId, nonce) =>
    createSigningStep({ transactionId, nonce }),
  );
});

/** Resolves to the outcome, or to the error. */
function signAll(options = {}) {
  const thunk = signReviewedTransactions(
    api.profile.user.id,
    api.transactions.items,
    { promptMessage: 'Confirm', ...options },
  );
  return act(() => store.dispatch(thunk).catch((error) => error));
}

function getSubmittedIds() {
  return api
    .getRequests('submitSignedTransaction')
    .map(({ transactionId }) => transactionId);
}

test('one prompt covers every transfer', async () => {
  await signAll();

  expect(services.localAuthentication.authenticate).toHaveBeenCalledTimes(1);
  expect(getSubmittedIds()).toEqual(TRANSACTION_IDS);
});

test('a refusal cancels every transfer without calling onAuthenticated', async () => {
  const onAuthenticated = jest.fn();
  services.localAuthentication.authenticate.mockResolvedValue('cancelled');

  await signAll({ onAuthenticated });

  expect(api.transactions.items.map(({ status }) => status)).toEqual([
    'cancelled',
    'cancelled',
    'cancelled',
  ]);
  expect(onAuthenticated).not.toHaveBeenCalled();
});

test('submits no signature if onAuthenticated rejects', async () => {
  const error = new Error('batch_changed');

  expect(await signAll({ onAuthenticated: () => Promise.reject(error) })).toBe(
    error,
  );
  expect(getSubmittedIds()).toEqual([]);
});

test('submits no later nonce after a rejected signature', async () => {
  api.failOnce('submitSignedTransaction', 409, 'status_conflict');

  expect(await signAll()).toMatchObject({ code: 'status_conflict' });
  expect(getSubmittedIds()).toEqual(['transaction-1']);
});

test('waits until the partner has accepted a conversion', async () => {
  api.failOnce('createSigningPlan', 409, 'order_pending');

  await signAll();

  expect(getSubmittedIds()).toEqual(TRANSACTION_IDS);
});

test('shows no prompt if nothing is left to sign', async () => {
  api.wallet.signingSteps = [];

  await signAll();

  expect(services.localAuthentication.authenticate).not.toHaveBeenCalled();
});
