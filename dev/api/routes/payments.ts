import type {
  ConversionOptionList,
  PaymentRoute,
  QuoteResponse,
} from '../../../src/store/api/generated';
import type { InMemoryServer } from '../InMemoryServer';
import { createQuote } from '../records/payments';
import { createTransaction } from '../records/transactions';
import type { TransactionRecords } from './transactions';

interface PaymentRecords {
  /** Every quote request gets these terms, under a new ID. */
  quote: QuoteResponse;
  routes: PaymentRoute[];
  conversionOptions: ConversionOptionList;
}

export function addPaymentRoutes(
  server: InMemoryServer,
  transactions: TransactionRecords,
): PaymentRecords {
  const records: PaymentRecords = {
    quote: createQuote(),
    routes: [],
    conversionOptions: {
      items: [
        { from: 'EUR', to: ['USD'], balance: '42180.50' },
        { from: 'USD', to: ['EUR'], balance: '0.00' },
      ],
      needsWallet: false,
    },
  };

  server.setHandler('listPaymentRoutes', () => ({
    items: records.routes,
    displayCurrency: 'EUR',
  }));
  server.setHandler('listConversionOptions', () => records.conversionOptions);
  server.setHandler('createQuote', () => ({
    ...records.quote,
    id: `quote-${server.getRequests('createQuote').length}`,
  }));
  server.setHandler('createPayment', ({ paymentRequest: { quoteId } }) => {
    let transaction = transactions.items.find(
      (item) => item.quoteId === quoteId,
    );
    if (!transaction) {
      transaction = createTransaction({
        id: `transaction-${quoteId}`,
        quoteId,
        amount: records.quote.amountIn,
        status: 'submitted',
      });
      transactions.items.unshift(transaction);
    }
    return transaction;
  });

  return records;
}
