import type {
  BatchPreview,
  BatchProgress,
  BatchSummary,
} from '../../../src/store/api/generated';
import type { InMemoryServer } from '../InMemoryServer';
import { createRowPreview } from '../records/payments';
import { createTransaction } from '../records/transactions';

export const BATCH_ID = 'batch-1';

interface BatchRecords {
  summaries: BatchSummary[];
  /** The response to every import and preview request. */
  preview: BatchPreview;
  progress: BatchProgress;
}

export function addBatchRoutes(server: InMemoryServer): BatchRecords {
  const records: BatchRecords = {
    summaries: [],
    preview: {
      id: BATCH_ID,
      items: [createRowPreview(2), createRowPreview(3)],
      fundingSources: [
        {
          asset: 'EUR',
          paymentCount: 2,
          total: '201.00',
          maxDebit: '202.00',
          balance: '42180.50',
        },
      ],
      limits: [],
      totalCost: '1.00',
      displayCurrency: 'EUR',
      error: null,
      walletReviewHash: null,
      accountReviewHash: 'account-hash',
    },
    progress: {
      id: BATCH_ID,
      fileName: null,
      createdAt: '2026-03-02T09:00:00Z',
      items: [],
    },
  };

  server.setHandler('listBatches', () => ({
    items: records.summaries,
    nextCursor: null,
  }));
  server.setHandler('createBatch', () => records.preview);
  server.setHandler('importBatch', () => records.preview);
  server.setHandler('getBatchPreview', () => records.preview);
  server.setHandler('getBatch', () => records.progress);
  server.setHandler('updateBatchRow', () => undefined);
  server.setHandler('deleteBatchRow', ({ rowId }) => {
    records.preview.items = records.preview.items.filter(
      ({ id }) => id !== rowId,
    );
  });
  server.setHandler('confirmBatch', () => {
    records.progress.items = records.preview.items.map(
      ({ id, rowNumber, name }) => ({
        id,
        rowNumber,
        isPayable: false,
        transaction: createTransaction({
          id: `transaction-${id}`,
          counterpartyName: name,
          status: 'submitted',
        }),
      }),
    );
    return records.progress;
  });

  return records;
}
