import { screen, waitFor } from '@testing-library/react-native';

import { createQuote } from '../../../../dev/api/records/payments';
import { renderScreen } from '../../../../test/support/renderScreen';
import { groupIdentifier } from '../../../utils/identifiers';
import { ReviewScreen } from '../ReviewScreen';

const ADDRESS = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';
const WALLET_TERMS = {
  kind: 'onchain_send',
  channel: 'wallet',
  rail: 'ONCHAIN',
  from: 'ETH:base',
  to: 'ETH:base',
  amountOut: '731.00489',
  networkFee: '0.000002100000000001',
  networkFeeCurrency: 'ETH:base',
  requiresSignature: true,
  counterparty: { address: ADDRESS, network: 'base' },
};

function renderReview(overrides = {}) {
  const quote = createQuote(overrides);
  return renderScreen(ReviewScreen, {
    params: {
      quote,
      request: { kind: quote.kind, from: quote.from, to: quote.to },
    },
  });
}

async function waitForTick() {
  const time = screen.getByText(/^0:\d\d$/).props.children;
  await waitFor(() => expect(screen.queryByText(time)).toBeNull());
}

test('shows the rates and costs of a payment across currencies', async () => {
  await renderReview({
    to: 'USD',
    rate: '1.0768',
    midRate: '1.08',
    fee: '14.00',
    totalCost: '48.34',
    total: '11603.90',
  });

  for (const label of [
    'Rate: 1 EUR = 1.0768 USD',
    'Mid-market rate: 1 EUR = 1.08 USD',
    'Fee: €14.00',
    'Total cost (fees and rate): €48.34',
    'You pay: €11,603.90',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows every digit of a token amount', async () => {
  await renderReview(WALLET_TERMS);

  expect(screen.getByText('731.00489 ETH')).toBeOnTheScreen();
});

test('shows the whole address and its network', async () => {
  await renderReview(WALLET_TERMS);

  expect(screen.getByText(groupIdentifier(ADDRESS))).toBeOnTheScreen();
  expect(screen.getByText(/the recipient uses Base/)).toBeOnTheScreen();
});

test('rounds the maximum network fee up', async () => {
  await renderReview(WALLET_TERMS);

  expect(
    screen.getByLabelText('Network fee: Up to 0.00000211 ETH'),
  ).toBeOnTheScreen();
});

test.each([
  ['vault_deposit', 'USDC:base', 'SHARE:base'],
  ['vault_withdraw', 'SHARE:base', 'USDC:base'],
])('hides the share asset of a %s', async (kind, from, to) => {
  await renderReview({
    ...WALLET_TERMS,
    kind,
    channel: 'vault',
    from,
    to,
    fee: '0',
    feeCurrency: from,
  });

  expect(screen.queryByText(/SHARE/)).not.toBeOnTheScreen();
});

test.each([
  ['match', /confirms that the name matches/],
  ['close_match', /has this account as “Linden Textiles BV”/],
  ['no_match', /name doesn’t match/],
  ['not_possible', /couldn’t check the name/],
])(
  'explains the payee check result %s without blocking the payment',
  async (result, expectedText) => {
    await renderReview({
      payeeCheck: { result, actualName: 'Linden Textiles BV' },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  },
);

test('disables Confirm for a wallet leg that this device cannot sign', async () => {
  await renderReview(WALLET_TERMS);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a countdown tick does not render the terms again', async () => {
  const { api } = await renderReview();
  await waitFor(() => expect(api.getRequests('getWallet')).toHaveLength(1));
  await waitForTick();
  const { props } = screen.getByLabelText('Fee: €0.50');

  await waitForTick();

  expect(screen.getByLabelText('Fee: €0.50').props).toBe(props);
});
