import { screen, waitFor } from '@testing-library/react-native';
import { deserialize } from 'ox/TxEnvelopeEip1559';

import {
  createSigningStep,
  createWalletSend,
  VAULT_ADDRESS,
} from '../../../../dev/api/records/wallet';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createWalletOptions } from '../../../../test/support/wallet';
import { WalletSteps } from '../WalletSteps';

let api;
let services;

beforeEach(async () => {
  ({ api, services } = await createWalletOptions());
  api.wallet.signingSteps = [createSigningStep()];
});

async function renderSteps(overrides = {}) {
  const transaction = createWalletSend(overrides);
  api.transactions.items = [transaction];
  await renderScreen(
    () => <WalletSteps transaction={createWalletSend(overrides)} />,
    { api, services },
  );
  return transaction;
}

test('labels the three steps of a deposit', async () => {
  api.wallet.stepList.items = [
    { stepNumber: 1, action: 'reset_approval', status: 'succeeded' },
    { stepNumber: 2, action: 'approve', status: 'pending' },
    { stepNumber: 3, action: 'deposit', status: 'unsigned' },
  ];

  await renderSteps({ kind: 'vault_deposit', currency: 'USDT:ethereum' });

  const rows = await screen.findAllByLabelText(/^Step \d/);
  expect(rows.map(({ props }) => props['aria-label'])).toEqual([
    'Step 1: Reset the earlier USDT approval, Confirmed',
    'Step 2: Approve the exact USDT amount, Confirming',
    'Step 3: Deposit into the vault, Not signed',
  ]);
});

test('Sign now submits the signature', async () => {
  const transaction = await renderSteps();

  await pressButton('Sign now');

  await waitFor(() => expect(transaction.status).toBe('submitted'));
});

test('a refusal cancels the transaction', async () => {
  services.localAuthentication.authenticate.mockResolvedValue('cancelled');
  const transaction = await renderSteps();

  await pressButton('Sign now');

  await waitFor(() => expect(transaction.status).toBe('cancelled'));
  expect(api.getRequests('submitSignedTransaction')).toEqual([]);
});

test('a plan for another recipient is refused before the prompt', async () => {
  api.wallet.signingSteps = [createSigningStep({ recipient: VAULT_ADDRESS })];
  await renderSteps();

  await pressButton('Sign now');

  await screen.findByText(/differs from what you reviewed/);
  expect(services.localAuthentication.authenticate).not.toHaveBeenCalled();
});

test('Cancel cancels the transaction after a confirmation', async () => {
  const transaction = await renderSteps();

  await pressButton('Cancel transaction');
  await pressButton('Yes, cancel it');

  await waitFor(() => expect(transaction.status).toBe('cancelled'));
});

describe('Speed up', () => {
  beforeEach(async () => {
    api.wallet.stepList.canReplace = true;
    api.wallet.signingSteps = [
      createSigningStep({
        nonce: 7,
        maxFeePerGas: '2000000000',
        maxNetworkFee: '0.0002',
      }),
    ];
    await renderSteps({ status: 'submitted' });
    await pressButton('Speed up');
  });

  test('signs the same nonce with the fee that it shows', async () => {
    await screen.findByLabelText(/New network fee, at most: 0.0002\sETH/);

    await pressButton('Sign and speed up');

    await waitFor(() =>
      expect(api.getRequests('submitSignedTransaction')).toHaveLength(1),
    );
    const [{ signedTransactionRequest }] = api.getRequests(
      'submitSignedTransaction',
    );
    expect(deserialize(signedTransactionRequest.rawTransaction)).toMatchObject({
      nonce: 7n,
      maxFeePerGas: 2_000_000_000n,
    });
  });

  test('cancels nothing after a refusal', async () => {
    services.localAuthentication.authenticate.mockResolvedValue('failed');

    await pressButton('Sign and speed up');

    await screen.findByText(/couldn’t confirm that it’s you/);
    expect(api.getRequests('cancelTransaction')).toEqual([]);
  });
});
