import { screen } from '@testing-library/react-native';

import {
  createAsset,
  createWalletAccount,
} from '../../../../dev/api/records/accounts';
import { RECIPIENT_ADDRESS } from '../../../../dev/api/records/wallet';
import {
  fillField,
  pressButton,
  scanQrCode,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import {
  createWalletOptions,
  submitQuoteRequest,
  WALLET_ADDRESS,
} from '../../../../test/support/wallet';
import { WalletSendScreen } from '../WalletSendScreen';

const USDC_ON_BASE = createAsset('USDC:base').contract;
const PAYMENT_URI = `ethereum:${USDC_ON_BASE}@8453/transfer?address=${RECIPIENT_ADDRESS}&uint256=5000000`;
const BALANCES = {
  'USDC:base': '500.000001',
  'USDC:ethereum': '80',
  'ETH:base': '0.01',
};

async function renderSend(assetId) {
  const assets = Object.entries(BALANCES).map(([id, balance]) =>
    createWalletAccount({ asset: createAsset(id), balance }),
  );
  return renderScreen(WalletSendScreen, {
    ...(await createWalletOptions({ assets })),
    params: { assetId },
  });
}

test('a scanned request for Base overrides the selected Ethereum asset', async () => {
  const { api } = await renderSend('USDC:ethereum');

  await pressButton('Scan');
  await scanQrCode(PAYMENT_URI);

  expect(await submitQuoteRequest(api, 'Review')).toEqual({
    kind: 'onchain_send',
    from: 'USDC:base',
    to: 'USDC:base',
    address: RECIPIENT_ADDRESS,
    amountIn: '5',
  });
});

test('a request that is entered into the address field fills the form', async () => {
  await renderSend('USDC:ethereum');

  await fillField('Recipient address', PAYMENT_URI);

  expect(screen.getByLabelText('Recipient address')).toHaveDisplayValue(
    RECIPIENT_ADDRESS,
  );
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

test('a request that names only a network selects the same token there', async () => {
  await renderSend('USDC:ethereum');

  await fillField('Recipient address', `ethereum:${RECIPIENT_ADDRESS}@8453`);

  expect(screen.getByText(/accepts USDC on Base/)).toBeOnTheScreen();
});

test('Paste enters the checksummed address', async () => {
  const { services } = await renderSend('USDC:base');
  await services.clipboard.setText(` ${RECIPIENT_ADDRESS.toLowerCase()}\n`);

  await pressButton('Paste');

  expect(screen.getByLabelText('Recipient address')).toHaveDisplayValue(
    RECIPIENT_ADDRESS,
  );
});

test.each([
  ['a token contract', USDC_ON_BASE, '5', /token’s contract/],
  ['the wallet’s own address', WALLET_ADDRESS, '5', /your own wallet address/],
  [
    'more than the balance',
    RECIPIENT_ADDRESS,
    '500.01',
    /You have only 500.000001/,
  ],
  [
    'a seventh decimal',
    RECIPIENT_ADDRESS,
    '2.0000001',
    /at most 6 decimal places/,
  ],
])(
  'requests no quote for %s',
  async (_description, address, amount, expectedMessage) => {
    const { api } = await renderSend('USDC:base');
    await fillField('Recipient address', address);
    await fillField('Amount', amount);

    await pressButton('Review');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(api.getRequests('createQuote')).toEqual([]);
  },
);

test.each([
  ['USDC:base', { amountIn: '500.000001' }],
  ['ETH:base', { isMax: true }],
])('Max for %s requests %o', async (assetId, expectedFields) => {
  const { api } = await renderSend(assetId);
  await fillField('Recipient address', RECIPIENT_ADDRESS);

  await pressButton('Max');

  expect(await submitQuoteRequest(api, 'Review')).toMatchObject(expectedFields);
});
