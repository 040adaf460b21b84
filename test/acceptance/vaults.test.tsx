import { screen } from '@testing-library/react-native';

import { addAmounts, compareAmounts } from '../../src/utils/amounts';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';
import { readChainBalance } from './support/chains';
import { createMember, findAccount } from './support/members';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';
import { sandbox, waitUntil } from './support/stack';
import {
  createWalletMember,
  fetchAsset,
  waitForCompletion,
} from './support/wallets';

const ROUND_TRIP_TIMEOUT_MS = 480_000;

async function openVault() {
  await openTab('More');
  await pressButton('Vaults');
  await pressButton(/5\.00%/);
}

async function selectOption(label, optionName) {
  await pressButton(label);
  await pressControl('radio', optionName);
}

/** Converts amount, or the whole balance, and returns the transaction. */
async function convertAsset({ http }, from, to, amount?) {
  await pressButton('Quick actions');
  await pressButton(/Move money between/);
  await selectOption('From', from);
  await selectOption('To', to);
  await (amount ? fillField('Amount', amount) : pressButton('Max'));
  await screen.findByText('You get about');
  await pressButton('Review');
  await pressButton('Confirm');
  await screen.findByRole('heading', { name: 'On its way' });

  const [transaction] = (await http.get('/transactions')).data.items;
  await completePartnerOrder(transaction.id);
  await waitForCompletion();
  return transaction;
}

async function depositWholeBalance() {
  await openVault();
  await pressButton('Deposit');
  await pressControl('checkbox', 'I understand and accept these risks');
  await pressButton('Continue');
  await screen.findByLabelText('Amount to deposit');
  await pressButton('Max');
  await pressButton('Review');
  await pressButton('Confirm');
  await waitForCompletion();
}

async function withdrawWholePosition() {
  await openVault();
  await pressButton('Withdraw');
  await pressButton('Withdraw all');
  await pressButton('Confirm');
  await waitForCompletion();
}

/** Waits until the worker has placed the order, then lets the partner complete it. */
async function completePartnerOrder(transactionId) {
  await waitUntil(async () =>
    (await sandbox.get('/control/transfers')).data.some(
      ({ key }) => key === transactionId,
    ),
  );
  await sandbox.post('/control/transfers', {
    transactionId,
    status: 'completed',
  });
}

/** Other tests share the stack, so findings about their members' accounts are left out. */
async function listReconciliationFindings({ http }) {
  const { data } = await sandbox.post(
    '/control/ops',
    { args: ['reconcile'] },
    { validateStatus: null },
  );
  const { discrepancies, skipped } =
    data.code === 'command_failed' ? JSON.parse(data.message) : data;
  const accountIds = (await http.get('/statements/accounts')).data.items.map(
    ({ id }) => id,
  );
  return [...discrepancies, ...skipped].filter(
    ({ accountId }) => accountId === null || accountIds.includes(accountId),
  );
}

test('1,000 in a vault at 5% projects about 1,050 after 12 months, as an estimate', async () => {
  await renderAcceptanceApp(await createMember());
  await openVault();

  await fillField('If you deposit', '');
  await screen.findByLabelText('12 months: 0.00');
  await fillField('If you deposit', '1000');

  expect(await screen.findByLabelText('12 months: 1,050.00')).toBeOnTheScreen();
  expect(screen.getByText(/estimate, not guaranteed/)).toBeOnTheScreen();
});

test('a partial withdrawal returns exactly the requested amount', async () => {
  const { member, address, secureStorage } = await createWalletMember({
    'USDC:base': '500',
    'ETH:base': '0.05',
  });
  await renderAcceptanceApp(member, { secureStorage });
  await depositWholeBalance();

  await openVault();
  await pressButton('Withdraw');
  await fillField('Amount to withdraw', '120.5');
  await pressButton('Review');
  await pressButton('Confirm');
  await waitForCompletion();

  expect(
    await readChainBalance(await fetchAsset(member, 'USDC:base'), address),
  ).toBe(120_500_000n);
});

test(
  'EUR returns through USDC, a vault and another network, and every balance reconciles',
  async () => {
    const { member, address, secureStorage } = await createWalletMember({
      'ETH:base': '0.05',
      'ETH:ethereum': '0.05',
    });
    const { services } = await renderAcceptanceApp(member, { secureStorage });

    await convertAsset(member, /^Euro/, /USDC on Base/, '1000');
    const { balance: balanceAfterPurchase } = await findAccount(member, 'EUR');
    await depositWholeBalance();
    await withdrawWholePosition();
    await convertAsset(member, /USDC on Base/, /USDC on Ethereum/);
    const sale = await convertAsset(member, /USDC on Ethereum/, /^Euro/);

    const vault = (await member.http.get('/vaults')).data.items.find(
      ({ asset }) => asset === 'USDC:base',
    );
    const { balance } = await findAccount(member, 'EUR');
    expect(
      compareAmounts(balance, addAmounts(balanceAfterPurchase, sale.amountOut)),
    ).toBe(0);
    expect(await readChainBalance(vault, address)).toBe(0n);
    expect(await listReconciliationFindings(member)).toEqual([]);
    expect(services.localAuthentication.authenticate).toHaveBeenCalledTimes(5);
  },
  ROUND_TRIP_TIMEOUT_MS,
);
