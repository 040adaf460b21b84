import type {
  ActivitySummary,
  ListTransactionsApiArg,
  TransactionResponse,
  TransactionStatus,
} from '../../../src/store/api/generated';
import { joinDetails, matchesSearch } from '../../../src/utils/text';
import { isPending } from '../../../src/utils/transactions';
import { ErrorResponse, type InMemoryServer } from '../InMemoryServer';

const DEFAULT_PAGE_SIZE = 50;

export interface TransactionRecords {
  /** Newest first. */
  items: TransactionResponse[];
  summary: ActivitySummary;
  /** Stores `status` and emits `transaction.updated`, as a partner webhook would. */
  setStatus(
    transactionId: string,
    status: TransactionStatus,
  ): TransactionResponse;
}

function matchesFilters(
  transaction: TransactionResponse,
  {
    accountId,
    currency,
    direction,
    status,
    from,
    to,
    search,
  }: ListTransactionsApiArg,
): boolean {
  return [
    !accountId ||
      [transaction.accountId, transaction.destinationAccountId].includes(
        accountId,
      ),
    !currency ||
      [transaction.currency, transaction.currencyOut].includes(currency),
    !direction || transaction.direction === direction,
    !status ||
      (status === 'pending'
        ? isPending(transaction)
        : transaction.status === status),
    !from || transaction.bookingDate >= from,
    !to || transaction.bookingDate <= to,
    !search ||
      matchesSearch(
        joinDetails(transaction.counterpartyName, transaction.reference),
        search,
      ),
  ].every(Boolean);
}

export function addTransactionRoutes(
  server: InMemoryServer,
): TransactionRecords {
  const records: TransactionRecords = {
    items: [],
    summary: {
      currency: 'EUR',
      moneyIn: '0.00',
      moneyOut: '0.00',
      conversionCost: '0.00',
    },
    setStatus(transactionId, status) {
      const transaction = getTransaction(transactionId);
      transaction.status = status;
      transaction.updatedAt = new Date().toISOString();
      transaction.timeline.push({ status, createdAt: transaction.updatedAt });
      server.emitEvent('transaction.updated', transaction);
      return transaction;
    },
  };

  function getTransaction(transactionId: string): TransactionResponse {
    const transaction = records.items.find(({ id }) => id === transactionId);
    if (!transaction) {
      throw new ErrorResponse(404, 'not_found');
    }
    return transaction;
  }

  server.setHandler('listTransactions', (query) => {
    const matches = records.items.filter((transaction) =>
      matchesFilters(transaction, query),
    );
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + (query.limit ?? DEFAULT_PAGE_SIZE);
    return {
      items: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  });
  server.setHandler('getActivitySummary', () => records.summary);
  server.setHandler('getTransaction', ({ transactionId }) =>
    getTransaction(transactionId),
  );
  server.setHandler('submitSignedTransaction', ({ transactionId }) =>
    records.setStatus(transactionId, 'submitted'),
  );
  server.setHandler('cancelTransaction', ({ transactionId }) =>
    records.setStatus(transactionId, 'cancelled'),
  );

  return records;
}
