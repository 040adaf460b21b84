import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createFiatAccount } from '../../../../dev/api/records/accounts';
import { createTransaction } from '../../../../dev/api/records/transactions';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { AccountDetailScreen } from '../AccountDetailScreen';

let api;

beforeEach(() => {
  api = createInMemoryApi();
});

function renderAccount(accountId = 'account-EUR') {
  return renderScreen(AccountDetailScreen, { api, params: { accountId } });
}

test('copies the IBAN without spaces', async () => {
  const { services } = await renderAccount();

  await pressButton('Copy IBAN');

  expect(services.clipboard.setText).toHaveBeenCalledWith(
    'DE89370400440532013000',
  );
});

test('shares the confirmation letter', async () => {
  const content = Uint8Array.of(37, 80, 68, 70);
  api.setHandler('downloadAccountConfirmation', () => content.buffer);
  const { services } = await renderAccount();

  await pressButton('Confirmation letter');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'account-confirmation-EUR.pdf',
        content,
      }),
    ),
  );
});

test('lists only the transactions of the account', async () => {
  api.transactions.items = [
    createTransaction({ id: 'in-eur' }),
    createTransaction({
      id: 'in-usd',
      currency: 'USD',
      counterpartyName: 'Nordic Freight',
    }),
  ];

  await renderAccount();

  expect(await screen.findByText('Linden Textiles')).toBeOnTheScreen();
  expect(screen.queryByText('Nordic Freight')).toBeNull();
});

test('a frozen account shows its balance and disables outgoing actions', async () => {
  api.overview.accounts = [createFiatAccount({ status: 'frozen' })];

  await renderAccount();

  expect(await screen.findByText('This account is frozen')).toBeOnTheScreen();
  expect(screen.getByText('€42,180.50')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Convert' })).toBeDisabled();
});

test('a wallet asset opens Send with that asset', async () => {
  const { onNavigate } = await renderAccount('account-USDC:base');

  await pressButton('Send');

  expect(onNavigate).toHaveBeenCalledWith('WalletSend', {
    assetId: 'USDC:base',
  });
});

test('an account that is not in the overview shows an explanation', async () => {
  await renderAccount('account-removed');

  expect(
    await screen.findByText('This account is no longer available'),
  ).toBeVisible();
});

test('an offline balance has a time even if no transactions are cached', async () => {
  api.failOnce('listTransactions', 503, 'server_error');

  await renderAccount();

  expect(await screen.findByText(/as of/i)).toBeOnTheScreen();
});
