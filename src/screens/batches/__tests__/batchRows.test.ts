import {
  createQuote,
  createRowPreview,
} from '../../../../dev/api/records/payments';
import { createTransaction } from '../../../../dev/api/records/transactions';
import { listReviewedTransactions, sortPreviewRows } from '../batchRows';

const WALLET_TERMS = createQuote({
  requiresSignature: true,
  total: '100',
  networkFee: '0.002',
  networkFeeCurrency: 'ETH:base',
});
const PREVIEW = {
  items: [createRowPreview(2), createRowPreview(3, { terms: WALLET_TERMS })],
  fundingSources: [{ asset: 'ETH:base', total: '0.004', maxDebit: '0.006' }],
};
const PROGRESS = {
  items: [2, 3, 4].map((rowNumber) => ({
    id: `row-${rowNumber}`,
    transaction: createTransaction({
      id: `transaction-${rowNumber}`,
      amount: '999',
    }),
  })),
};

test('rows with errors precede rows with warnings', () => {
  const rows = [
    createRowPreview(2),
    createRowPreview(3, { duplicateRowNumber: 2 }),
    createRowPreview(4, { errors: [{ field: 'amount', code: 'required' }] }),
  ];

  expect(sortPreviewRows(rows).map(({ rowNumber }) => rowNumber)).toEqual([
    4, 3, 2,
  ]);
});

test('the signer gets only the previewed wallet rows, with the previewed amounts', () => {
  expect(listReviewedTransactions(PREVIEW, PROGRESS)).toMatchObject([
    { id: 'transaction-3', total: '100' },
  ]);
});

test('a row may spend its share of the maximum gas debit', () => {
  expect(listReviewedTransactions(PREVIEW, PROGRESS)[0].maxNetworkFee).toBe(
    '0.003000000000000000',
  );
});
