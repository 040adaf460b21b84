import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createTransaction } from '../../../../dev/api/records/transactions';
import { pressButton } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { TransactionDetailScreen } from '../TransactionDetailScreen';

const TRANSACTION_ID = 'transaction-1';
const TX_HASH = `0x${'ab'.repeat(32)}`;
const TOKEN_PAYMENT = {
  channel: 'wallet',
  currency: 'USDC:base',
  maxNetworkFee: '0.00005',
  networkFeeCurrency: 'ETH:base',
};

async function renderTransaction(overrides = {}) {
  const api = createInMemoryApi();
  api.transactions.items = [createTransaction(overrides)];
  const context = await renderScreen(TransactionDetailScreen, {
    api,
    params: { transactionId: TRANSACTION_ID },
  });
  await screen.findByText('Amounts');
  return context;
}

describe('status', () => {
  test('a status event extends the timeline', async () => {
    const { api } = await renderTransaction({ status: 'processing' });

    await act(
      async () => void api.transactions.setStatus(TRANSACTION_ID, 'completed'),
    );

    expect(await screen.findByText('Arrived')).toBeVisible();
  });

  test('a status change is announced', async () => {
    const { api } = await renderTransaction({ status: 'processing' });

    await act(
      async () => void api.transactions.setStatus(TRANSACTION_ID, 'completed'),
    );

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Status: Completed',
      ),
    );
  });

  test.each([
    ['account_closed', 'The receiving account is closed.'],
    ['XY99', 'No reason was given. Check the details before you try again.'],
    ['Beneficiary deceased', 'Beneficiary deceased'],
  ])(
    'explains the failure reason "%s"',
    async (failureReason, expectedText) => {
      await renderTransaction({ status: 'failed', failureReason });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  test('explains why a deposit goes back to its sender', async () => {
    await renderTransaction({
      kind: 'incoming',
      direction: 'in',
      status: 'processing',
      failureReason: 'sender_not_permitted',
    });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /goes back to the sender.*approved senders/,
    );
  });

  test('a returned payment links to its credit', async () => {
    const { onNavigate } = await renderTransaction({
      status: 'returned',
      relatedTransactionId: 'credit-1',
    });

    await pressButton('See the money that came back');

    expect(onNavigate).toHaveBeenCalledWith('TransactionDetail', {
      transactionId: 'credit-1',
    });
  });
});

describe('amounts', () => {
  test('shows the fee, the rate and the cost of a cross-currency payment', async () => {
    await renderTransaction({
      currencyOut: 'USD',
      amountOut: '2584.32',
      fee: '14.00',
      total: '2414.00',
      rate: '1.0768',
      midRate: '1.08',
      conversionCost: '21.11',
    });

    expect(screen.getByLabelText('Fee: €14.00')).toBeVisible();
    expect(screen.getByLabelText('Total: €2,414.00')).toBeVisible();
    expect(screen.getByLabelText('Rate: 1 EUR = 1.0768 USD')).toBeVisible();
    expect(
      screen.getByLabelText('Total cost (fee and rate): €21.11'),
    ).toBeVisible();
  });

  test('a failed payment has no total', async () => {
    await renderTransaction({ status: 'failed' });

    expect(screen.getByLabelText('Total: Not charged')).toBeVisible();
  });

  test('shows every digit of the network fee that was paid', async () => {
    await renderTransaction({
      ...TOKEN_PAYMENT,
      networkFee: '0.000021000000147001',
    });

    expect(
      screen.getByLabelText('Network fee paid: 0.000021000000147001 ETH'),
    ).toBeVisible();
  });
});

describe('actions', () => {
  test('copies the UETR', async () => {
    const uetr = '97ed4827-7b6f-4491-a06f-b548d5a7512d';
    const { services } = await renderTransaction({ rail: 'SWIFT', uetr });

    await pressButton(/Copy SWIFT tracking number/);

    expect(services.clipboard.setText).toHaveBeenCalledWith(uetr);
  });

  test('opens the hash in the explorer of its network', async () => {
    await renderTransaction({ ...TOKEN_PAYMENT, txHash: TX_HASH });

    await pressButton('View on Base explorer');

    expect(Linking.openURL).toHaveBeenCalledWith(
      `https://base.explorer.example/tx/${TX_HASH}`,
    );
  });

  test('shares the proof of payment', async () => {
    const content = Uint8Array.of(37, 80, 68, 70);
    const { api, services } = await renderTransaction();
    api.setHandler('downloadPaymentProof', () => content.buffer);

    await pressButton('Proof of payment');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({
          name: 'proof-of-payment-2026-03-02.pdf',
          content,
        }),
      ),
    );
  });

  test('a failed payment has no proof', async () => {
    await renderTransaction({ status: 'failed' });

    expect(screen.queryByText('Proof of payment')).toBeNull();
  });

  test.each([
    ['completed', 1],
    ['processing', 0],
  ])(
    'a %s payment has %i "Pay again" buttons',
    async (status, expectedCount) => {
      await renderTransaction({ status });

      expect(
        screen.queryAllByRole('button', { name: 'Pay again' }),
      ).toHaveLength(expectedCount);
    },
  );

  test('cancels a transaction that awaits a signature', async () => {
    await renderTransaction({ ...TOKEN_PAYMENT, status: 'awaiting_signature' });

    await pressButton('Cancel transaction');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });
});
