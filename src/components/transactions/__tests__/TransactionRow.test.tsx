import { screen } from '@testing-library/react-native';

import { createTransaction } from '../../../../dev/api/records/transactions';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { TransactionRow } from '../TransactionRow';

const CONVERSION = {
  kind: 'conversion',
  direction: 'internal',
  amount: '5000.00',
  amountOut: '5383.500000',
  currencyOut: 'USDC:base',
  destinationAccountId: 'account-USDC:base',
  conversionCost: '16.50',
};
const VAULT_WITHDRAWAL = {
  ...CONVERSION,
  kind: 'vault_withdraw',
  currency: 'pvUSDC:base',
};

function renderRow(overrides, accountId?) {
  const transaction = createTransaction(overrides);
  return renderScreen(() => (
    <TransactionRow transaction={transaction} accountId={accountId} />
  ));
}

test.each([
  ['a payment', {}, undefined, '−€2,400.00'],
  ['a deposit', { kind: 'incoming', direction: 'in' }, undefined, '+€2,400.00'],
  ['a conversion', CONVERSION, undefined, '€5,000.00'],
  [
    'a conversion in its source account',
    CONVERSION,
    'account-EUR',
    '−€5,000.00',
  ],
  [
    'a conversion in its destination account',
    CONVERSION,
    'account-USDC:base',
    '+5,383.50 USDC',
  ],
  ['a vault withdrawal', VAULT_WITHDRAWAL, undefined, '5,383.50 USDC'],
])(
  'shows the amount of %s',
  async (_description, overrides, accountId, expectedAmount) => {
    await renderRow(overrides, accountId);

    expect(await screen.findByText(expectedAmount)).toBeVisible();
  },
);

test.each([
  ['EUR to USDC', CONVERSION],
  ['Ethereum to Base', { ...CONVERSION, currency: 'USDC:ethereum' }],
  [
    '0x5290…9EE7',
    { counterpartyName: '0x52908400098527886E0F7030069857D2E4169EE7' },
  ],
  ['Received in wallet', { kind: 'onchain_receive', counterpartyName: null }],
])('shows the title %s', async (expectedTitle, overrides) => {
  await renderRow(overrides);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('labels the credit from a returned payment', async () => {
  await renderRow({
    kind: 'incoming',
    direction: 'in',
    reference: 'PI-1',
    relatedTransactionId: 'transaction-returned',
  });

  expect(await screen.findByText('Sent back · PI-1')).toBeVisible();
});

test('shows the conversion cost', async () => {
  await renderRow(CONVERSION);

  expect(await screen.findByText('Cost €16.50')).toBeVisible();
});

test('strikes through the amount of a failed payment', async () => {
  await renderRow({ status: 'failed' });

  expect(await screen.findByText('−€2,400.00')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('opens the transaction', async () => {
  const { onNavigate } = await renderRow({});

  await pressButton('Linden Textiles');

  expect(onNavigate).toHaveBeenCalledWith('TransactionDetail', {
    transactionId: 'transaction-1',
  });
});
