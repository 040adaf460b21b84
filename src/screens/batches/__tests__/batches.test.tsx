import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createRowPreview } from '../../../../dev/api/records/payments';
import { createTransaction } from '../../../../dev/api/records/transactions';
import {
  createWalletSend,
  RECIPIENT_ADDRESS,
} from '../../../../dev/api/records/wallet';
import { BATCH_ID } from '../../../../dev/api/routes/batches';
import { createFakePickedFile } from '../../../../test/support/createFakeServices';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { renderScreen } from '../../../../test/support/renderScreen';
import { groupIdentifier } from '../../../utils/identifiers';
import { BatchesScreen } from '../BatchesScreen';
import { BatchProgressScreen } from '../BatchProgressScreen';
import { BatchReviewScreen } from '../BatchReviewScreen';
import { BatchRowScreen } from '../BatchRowScreen';

const INVALID_ROW = createRowPreview(4, {
  name: 'Cedar Works',
  supplierId: null,
  terms: null,
  errors: [{ field: 'iban', code: 'iban_invalid', details: {} }],
});

let api;

beforeEach(() => {
  api = createInMemoryApi();
});

function renderBatch(component) {
  return renderScreen(component, {
    api,
    params: { batchId: BATCH_ID },
    screens: {
      BatchReview: BatchReviewScreen,
      BatchRow: BatchRowScreen,
      BatchProgress: BatchProgressScreen,
    },
  });
}

function listConfirmations() {
  return api
    .getRequests('confirmBatch')
    .map(({ batchConfirmation }) => batchConfirmation);
}

test('selected suppliers and their amounts become a batch', async () => {
  await renderApp({ api });
  await openTab('Pay');
  await pressButton('Pay many');
  await pressButton('Choose suppliers');

  await pressControl('checkbox', 'Linden Textiles');
  await pressButton('Continue with 1 supplier');
  await fillField('They receive', '75.25');
  await pressButton('Review');

  await screen.findByRole('heading', { name: 'Review batch' });
  expect(api.getRequests('createBatch')[0].batchRequest.rows).toEqual([
    { supplierId: 'supplier-1', amount: '75.25', reference: '' },
  ]);
});

test('a file above 2 MB is refused without an upload', async () => {
  const { services } = await renderBatch(BatchesScreen);
  services.documentPicker.pickCsvFile.mockResolvedValue({
    ...createFakePickedFile('large.csv', ''),
    byteCount: 2 * 1024 ** 2 + 1,
  });

  await pressButton('Import a CSV file');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /larger than 2 MB/,
  );
  expect(api.getRequests('importBatch')).toEqual([]);
});

test('an invalid row names its field and blocks the confirmation', async () => {
  api.batches.preview.items.push(INVALID_ROW);

  await renderBatch(BatchReviewScreen);

  expect(
    await screen.findByRole('button', { name: 'Cedar Works' }),
  ).toHaveTextContent(/Row 4.*IBAN: This IBAN isn’t valid/);
  expect(
    screen.getByRole('button', { name: 'Confirm 3 payments' }),
  ).toBeDisabled();
});

test('the row editor shows the error at its field', async () => {
  api.batches.preview.items.push(INVALID_ROW);
  await renderBatch(BatchReviewScreen);

  await pressButton('Cedar Works');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^This IBAN isn’t valid/,
  );
});

test('a corrected row is saved and the batch is priced again', async () => {
  api.batches.preview.items.push(INVALID_ROW);
  await renderBatch(BatchReviewScreen);
  await pressButton('Cedar Works');

  await fillField('IBAN', 'DE89370400440532013000');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('getBatchPreview')).toHaveLength(2),
  );
  expect(
    api.getRequests('updateBatchRow')[0].batchRowRequest.recipient.iban,
  ).toBe('DE89370400440532013000');
});

test('a removed row leaves the preview', async () => {
  api.batches.preview.items.push(INVALID_ROW);
  await renderBatch(BatchReviewScreen);
  await pressButton('Cedar Works');

  await pressButton('Remove');

  expect(
    await screen.findByRole('button', { name: 'Confirm 2 payments' }),
  ).toBeEnabled();
});

test('the preview shows the effect on the daily limits', async () => {
  api.batches.preview.limits = [
    {
      rail: 'SEPA',
      currency: 'EUR',
      amount: '200',
      dailyLimit: '1000',
      remainingDailyLimit: '800',
    },
    {
      rail: 'ONCHAIN',
      currency: 'USDC',
      amount: '150',
      dailyLimit: '100',
      remainingDailyLimit: '-50',
    },
  ];

  await renderBatch(BatchReviewScreen);

  expect(
    await screen.findByText(
      'SEPA: €800.00 left Wallet: 50.00 USDC over the limit',
    ),
  ).toBeOnTheScreen();
});

test('the confirmation carries the maximum debit that was shown', async () => {
  await renderBatch(BatchReviewScreen);
  await screen.findByText('Up to €202.00');

  await pressButton('Confirm 2 payments');

  await screen.findByText('2 on the way');
  expect(listConfirmations()).toEqual([
    {
      reviewHash: 'account-hash',
      maxDebits: [{ asset: 'EUR', amount: '202.00' }],
    },
  ]);
});

test('dismissing the prompt confirms nothing', async () => {
  const { services } = await renderBatch(BatchReviewScreen);
  services.localAuthentication.authenticate.mockResolvedValue('cancelled');

  await pressButton('Confirm 2 payments');

  expect(listConfirmations()).toEqual([]);
});

test('a price above the maximum shows the new totals for another confirmation', async () => {
  await renderBatch(BatchReviewScreen);
  await screen.findByText('Up to €202.00');
  api.batches.preview.fundingSources[0].maxDebit = '206.00';
  api.failOnce('confirmBatch', 409, 'max_debit_exceeded', {
    currency: 'EUR',
    total: '205.00',
    maxDebit: '202.00',
  });

  await pressButton('Confirm 2 payments');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /the total is now €205.00/,
  );
  expect(await screen.findByText('Up to €206.00')).toBeOnTheScreen();
});

test('a lost response leads to the progress of the batch', async () => {
  api.dropResponseOnce('confirmBatch');
  await renderBatch(BatchReviewScreen);

  await pressButton('Confirm 2 payments');

  expect(await screen.findByText('2 on the way')).toBeOnTheScreen();
});

test('a failed row is retried on its own', async () => {
  api.batches.progress.items = [
    {
      id: 'row-2',
      rowNumber: 2,
      isPayable: true,
      transaction: createTransaction({ status: 'failed' }),
    },
  ];
  api.batches.preview.items = [createRowPreview(2)];
  await renderBatch(BatchProgressScreen);

  await pressButton('Retry this payment');
  await pressButton('Confirm 1 payment');

  await screen.findByText('1 on the way');
  expect(listConfirmations()).toMatchObject([{ rowId: 'row-2' }]);
});

test('an unsigned row shows the whole address that the signature will pay', async () => {
  api.batches.progress.items = [
    {
      id: 'row-2',
      rowNumber: 2,
      isPayable: false,
      transaction: createWalletSend(),
    },
  ];

  await renderBatch(BatchProgressScreen);

  expect(
    await screen.findByText(groupIdentifier(RECIPIENT_ADDRESS)),
  ).toBeOnTheScreen();
});
