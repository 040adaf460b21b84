import { screen } from '@testing-library/react-native';

import { createFakeWalletSigner } from '../../dev/fakes/fakeWalletSigner';
import { getWalletBalance } from '../../src/utils/walletBalance';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';
import { restartApp } from '../support/renderApp';
import { completeWalletCreation } from '../support/wallet';
import { readChainBalance } from './support/chains';
import { createMember, grantCapability } from './support/members';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';
import { waitUntil } from './support/stack';
import {
  createAddress,
  createWalletMember,
  fetchAsset,
  fetchWallet,
  fundWallet,
  waitForCompletion,
} from './support/wallets';

const FUNDS = { 'USDC:base': '500', 'ETH:base': '0.05' };

async function createStablecoinSupplier({ http }) {
  const { data } = await http.post('/suppliers', {
    name: 'Harbor Packaging',
    country: 'HK',
    currency: 'USD',
    method: 'crypto',
    network: 'base',
    address: createAddress(),
  });
  return data;
}

async function reviewSupplierPayment(amount) {
  await openTab('Pay');
  await pressButton(/Harbor Packaging/);
  await fillField('Amount', amount);
  await pressControl('radio', /from your wallet/);
  await pressButton('Review');
}

async function openSend(address) {
  await pressButton('Quick actions');
  await pressButton(/Send from wallet/);
  await fillField('Recipient address', address);
}

async function reviewSend(address, amount) {
  await openSend(address);
  await fillField('Amount', amount);
  await pressButton('Review');
}

test('a wallet created in the app receives USDC and pays a supplier', async () => {
  const member = await createMember();
  const supplier = await createStablecoinSupplier(member);
  const { services } = await renderAcceptanceApp(member);
  await openTab('More');
  await pressButton('Wallet');
  await pressButton('Create a wallet');
  await completeWalletCreation();
  await screen.findByText('Wallet value');

  await fundWallet(member, FUNDS);
  await screen.findByText('500.00');
  await pressButton('Back');
  await reviewSupplierPayment('123.45');
  await pressButton('Confirm');
  await waitForCompletion();

  expect(
    await readChainBalance(
      await fetchAsset(member, 'USDC:base'),
      supplier.address,
    ),
  ).toBe(123_450_000n);
  expect(services.localAuthentication.authenticate).toHaveBeenCalledTimes(1);
});

test('a refused signature cancels the payment and leaves the balance unchanged', async () => {
  const { member, address, secureStorage } = await createWalletMember(FUNDS);
  await createStablecoinSupplier(member);
  const walletSigner = createFakeWalletSigner(secureStorage);
  await renderAcceptanceApp(member, { walletSigner });
  await reviewSupplierPayment('100');

  walletSigner.setDecision('refuse');
  await pressButton('Confirm');

  await screen.findByText('Nothing was sent');
  expect((await member.http.get('/transactions')).data.items[0]).toMatchObject({
    kind: 'payment',
    status: 'cancelled',
  });
  expect(getWalletBalance(await fetchWallet(member), 'USDC:base')).toBe(
    '500.000000',
  );
  expect(
    await readChainBalance(await fetchAsset(member, 'USDC:base'), address),
  ).toBe(500_000_000n);
});

test('an amount of ETH keeps every digit from the review to the chain', async () => {
  const { member, secureStorage } = await createWalletMember({
    'ETH:base': '732',
  });
  await grantCapability(member.email, {
    rail: 'ONCHAIN',
    currency: 'USD',
    perTxLimit: '10000000',
    dailyLimit: '10000000',
  });
  const recipient = createAddress();
  await renderAcceptanceApp(member, { secureStorage });

  await reviewSend(recipient, '731.00489');
  await screen.findByLabelText(/^You pay: 731\.00489\sETH$/);
  await pressButton('Confirm');

  const asset = await fetchAsset(member, 'ETH:base');
  expect(await waitUntil(() => readChainBalance(asset, recipient))).toBe(
    731004890000000000000n,
  );
});

test('Max of the gas asset leaves enough for the network fee', async () => {
  const { member, secureStorage } = await createWalletMember({
    'ETH:base': '0.01',
  });
  const recipient = createAddress();
  await renderAcceptanceApp(member, { secureStorage });

  await openSend(recipient);
  await pressButton('Max');
  await pressButton('Review');
  await pressButton('Confirm');

  const asset = await fetchAsset(member, 'ETH:base');
  expect(
    await waitUntil(() => readChainBalance(asset, recipient)),
  ).toBeGreaterThan(9n * 10n ** 15n);
});

test('a token send without gas shows the missing amount before any prompt', async () => {
  const { member, secureStorage } = await createWalletMember({
    'USDC:base': '500',
  });
  await renderAcceptanceApp(member, { secureStorage });

  await reviewSend(createAddress(), '100');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /You need 0\.\d+\sETH more/,
  );
});

test('a send that a restart interrupted at the prompt can be signed afterwards', async () => {
  const { member, secureStorage } = await createWalletMember(FUNDS);
  const recipient = createAddress();
  const { services } = await renderAcceptanceApp(member, { secureStorage });
  const { authenticate } = services.localAuthentication;
  authenticate.mockReturnValueOnce(new Promise(() => {}));
  await reviewSend(recipient, '40');
  await pressButton('Confirm');
  await waitUntil(() => authenticate.mock.calls.length === 1);

  await restartApp(services);
  await openTab('Activity');
  await pressButton(/Needs signature/);
  await pressButton('Sign now');

  const asset = await fetchAsset(member, 'USDC:base');
  expect(await waitUntil(() => readChainBalance(asset, recipient))).toBe(
    40_000_000n,
  );
});
