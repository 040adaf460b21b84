import type {
  PaymentOption,
  QuoteResponse,
  RowPreview,
  SupplierResponse,
} from '../../../src/store/api/generated';
import { createTransaction } from './transactions';

export function createPaymentOption(
  overrides: Partial<PaymentOption> = {},
): PaymentOption {
  return {
    method: 'bank',
    rail: 'SEPA',
    fromAsset: 'EUR',
    toAsset: 'EUR',
    hasChargeOptions: false,
    ...overrides,
  };
}

/** Defaults to a supplier that is paid by SEPA. */
export function createSupplier(
  overrides: Partial<SupplierResponse> = {},
): SupplierResponse {
  return {
    id: 'supplier-1',
    name: 'Linden Textiles',
    country: 'NL',
    city: null,
    addressLine: null,
    currency: 'EUR',
    method: 'bank',
    iban: 'NL91ABNA0417164300',
    accountNumber: null,
    swift: null,
    address: null,
    network: null,
    stablecoin: null,
    paymentOptions: [createPaymentOption()],
    updatedAt: '2026-03-02T09:00:00Z',
    ...overrides,
  };
}

/** Defaults to a SEPA payment that is valid for 30 seconds. */
export function createQuote(
  overrides: Partial<QuoteResponse> = {},
): QuoteResponse {
  return {
    id: 'quote-1',
    kind: 'payment',
    channel: 'bank',
    rail: 'SEPA',
    partner: 'fiat',
    from: 'EUR',
    to: 'EUR',
    amountIn: '100.00',
    amountOut: '100.00',
    rate: '1',
    midRate: '1',
    fee: '0.50',
    feeCurrency: 'EUR',
    total: '100.50',
    conversionCost: '0.50',
    totalCost: '0.50',
    displayCurrency: 'EUR',
    networkFee: null,
    networkFeeCurrency: null,
    requiresSignature: false,
    charges: null,
    counterparty: createTransaction().counterparty,
    reference: '',
    payeeCheck: null,
    duplicatePayment: null,
    limitCurrency: null,
    remainingDailyLimit: null,
    createdAt: '2026-03-02T09:00:00Z',
    expiresAt: '2026-03-02T09:00:30Z',
    arrivalEstimate: '2026-03-02T09:00:00Z',
    ...overrides,
  };
}

/** Defaults to a valid row that pays a saved supplier. */
export function createRowPreview(
  rowNumber: number,
  overrides: Partial<RowPreview> = {},
): RowPreview {
  const { name = 'Linden Textiles' } = overrides;
  const terms = createQuote();
  return {
    id: `row-${rowNumber}`,
    rowNumber,
    name,
    amount: terms.amountOut,
    currency: 'EUR',
    reference: `INV-${rowNumber}`,
    sentReference: `INV-${rowNumber}`,
    errors: [],
    recipient: {
      name,
      country: 'NL',
      city: '',
      currency: 'EUR',
      iban: 'NL91ABNA0417164300',
      accountNumber: '',
      swift: '',
      address: '',
      network: '',
    },
    supplierId: 'supplier-1',
    isNewSupplier: false,
    paymentOptions: [createPaymentOption()],
    terms,
    counterparty: terms.counterparty,
    totalCost: terms.totalCost,
    payeeCheck: null,
    duplicatePayment: null,
    duplicateRowNumber: null,
    ...overrides,
  };
}
