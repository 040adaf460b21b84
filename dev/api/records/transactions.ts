import type { TransactionResponse } from '../../../src/store/api/generated';

const CREATED_AT = '2026-03-02T09:00:00Z';

/** Defaults to a completed SEPA payment. */
export function createTransaction(
  overrides: Partial<TransactionResponse> = {},
): TransactionResponse {
  const {
    amount = '2400.00',
    currency = 'EUR',
    status = 'completed',
    counterpartyName = 'Linden Textiles',
  } = overrides;
  return {
    id: 'transaction-1',
    kind: 'payment',
    direction: 'out',
    channel: 'bank',
    rail: 'SEPA',
    status,
    failureReason: null,
    timeline: [{ status, createdAt: CREATED_AT }],
    accountId: `account-${currency}`,
    destinationAccountId: null,
    amount,
    currency,
    amountOut: amount,
    currencyOut: currency,
    fee: '0.00',
    total: amount,
    conversionCost: '0.00',
    rate: null,
    midRate: null,
    counterpartyName,
    counterparty: {
      name: counterpartyName,
      iban: 'NL91ABNA0417164300',
      country: 'NL',
      city: null,
      addressLine: null,
      accountNumber: null,
      swift: null,
      address: null,
      network: null,
    },
    reference: 'INV-2041',
    bookingDate: '2026-03-02',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    arrivalEstimate: null,
    fundingDeadline: null,
    quoteId: null,
    supplierId: 'supplier-1',
    walletId: null,
    vaultId: null,
    relatedTransactionId: null,
    charges: null,
    uetr: null,
    txHash: null,
    payoutTxHash: null,
    networkFee: null,
    maxNetworkFee: null,
    networkFeeCurrency: null,
    ...overrides,
  };
}
