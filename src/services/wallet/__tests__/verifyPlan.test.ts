import { createAsset } from '../../../../dev/api/records/accounts';
import {
  createSigningStep,
  RECIPIENT_ADDRESS,
  VAULT_ADDRESS,
} from '../../../../dev/api/records/wallet';
import { KNOWN_ASSETS } from '../knownAssets';
import { verifyPlan } from '../verifyPlan';

const SEND = {
  id: 'transaction-1',
  kind: 'onchain_send',
  currency: 'USDC:base',
  total: '250.000000',
  currencyOut: 'USDC:base',
  amountOut: '250.000000',
  maxNetworkFee: '0.0003',
  counterparty: { address: RECIPIENT_ADDRESS },
};
const DEPOSIT = {
  ...SEND,
  kind: 'vault_deposit',
  currencyOut: 'VUSDC:base',
  counterparty: { address: VAULT_ADDRESS },
};

function getCalls(reviewed, ...stepOverrides) {
  return verifyPlan(
    stepOverrides.map((overrides) => createSigningStep(overrides)),
    [reviewed],
    KNOWN_ASSETS,
  ).map(({ call }) => call);
}

test('converts an amount of ETH to wei without losing a digit', () => {
  const [call] = getCalls(
    { ...SEND, currency: 'ETH:base', total: '731.00489' },
    { asset: 'ETH:base', amount: '731.00489' },
  );

  expect(call).toEqual({
    action: 'transfer',
    token: null,
    recipient: RECIPIENT_ADDRESS,
    amount: 731004890000000000000n,
  });
});

test.each([
  ['transactionId', 'transaction-2'],
  ['recipient', VAULT_ADDRESS],
  ['amount', '250.000001'],
  ['asset', 'EURC:base'],
  ['token', createAsset('EURC:base').contract],
  ['token', null],
  ['decimals', 8],
  ['chainId', 1],
  ['action', 'approve'],
  ['maxFeePerGas', '3000000001'],
])('rejects a send with %s=%s', (field, value) => {
  expect(() => getCalls(SEND, { [field]: value })).toThrow(`${field}=${value}`);
});

test('rejects a second transfer for one reviewed transaction', () => {
  expect(() => getCalls(SEND, { nonce: 0 }, { nonce: 1 })).toThrow(
    'action=transfer',
  );
});

test('accepts the deposit address that the partner assigns to a conversion', () => {
  const [call] = getCalls(
    {
      ...SEND,
      kind: 'conversion',
      currencyOut: 'EUR',
      counterparty: { address: null },
    },
    {},
  );

  expect(call.recipient).toBe(RECIPIENT_ADDRESS);
});

test('accepts a reset, an exact approval and a deposit', () => {
  const steps = [
    { action: 'reset_approval', amount: '0' },
    { action: 'approve' },
    { action: 'deposit' },
  ];

  const calls = getCalls(
    DEPOSIT,
    ...steps.map((step) => ({ ...step, recipient: VAULT_ADDRESS })),
  );

  expect(calls).toMatchObject([
    { action: 'approve', amount: 0n },
    { action: 'approve', amount: 250_000_000n },
    { action: 'deposit', amount: 250_000_000n },
  ]);
});

test('rejects an approval above the deposit', () => {
  expect(() =>
    getCalls(DEPOSIT, {
      action: 'approve',
      recipient: VAULT_ADDRESS,
      amount: '251',
    }),
  ).toThrow('amount=251');
});

test('rejects an approval for another spender', () => {
  expect(() => getCalls(DEPOSIT, { action: 'approve' })).toThrow(
    `recipient=${RECIPIENT_ADDRESS}`,
  );
});
