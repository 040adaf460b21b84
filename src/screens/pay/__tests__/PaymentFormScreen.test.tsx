import { screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import {
  createPaymentOption,
  createQuote,
  createSupplier,
} from '../../../../dev/api/records/payments';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/renderScreen';
import { PaymentFormScreen } from '../PaymentFormScreen';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(),
}));

const LOCALES = {
  english: [
    {
      languageTag: 'en-US',
      languageCode: 'en',
      regionCode: 'US',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ],
  german: [
    {
      languageTag: 'en-DE',
      languageCode: 'en',
      regionCode: 'DE',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
    },
  ],
};
const SWIFT_OPTIONS = ['USD', 'EUR'].map((fromAsset) =>
  createPaymentOption({
    rail: 'SWIFT',
    fromAsset,
    toAsset: 'USD',
    hasChargeOptions: true,
  }),
);

let api;

beforeEach(() => {
  api = createInMemoryApi();
  useLocales.mockReturnValue(LOCALES.english);
});

function renderForm(defaults = {}) {
  return renderScreen(PaymentFormScreen, {
    api,
    params: { supplierId: 'supplier-1', ...defaults },
  });
}

function renderSwiftForm(defaults = {}) {
  api.suppliers.items = [
    createSupplier({ currency: 'USD', paymentOptions: SWIFT_OPTIONS }),
  ];
  return renderForm(defaults);
}

/** Presses Review and returns the request that the review screen receives. */
async function submitForm(onNavigate) {
  await pressButton('Review');
  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Review', expect.anything()),
  );
  return onNavigate.mock.lastCall[1].request;
}

test.each([
  ['german', '0,24', '0.24'],
  ['german', '1.234,56', '1234.56'],
  ['english', '€1,234.56', '1234.56'],
])(
  'in the %s locale, %p is quoted as %p',
  async (locale, text, expectedAmount) => {
    useLocales.mockReturnValue(LOCALES[locale]);
    const { onNavigate } = await renderForm();

    await fillField('Amount', text);

    expect(await submitForm(onNavigate)).toMatchObject({
      amountOut: expectedAmount,
    });
  },
);

test('Max enters the amount after fees, which parses back to the same value', async () => {
  useLocales.mockReturnValue(LOCALES.german);
  api.payments.quote = createQuote({ amountIn: '42179.75' });
  const { onNavigate } = await renderForm();

  await pressButton('Max');

  await screen.findByDisplayValue('42179,75');
  expect(await submitForm(onNavigate)).toMatchObject({ amountOut: '42179.75' });
});

test('Max stops at a limit below the balance', async () => {
  api.failOnce('createQuote', 422, 'limit_exceeded', {
    limitType: 'daily',
    limit: '9000.00',
    remaining: '750.00',
    currency: 'EUR',
  });
  await renderForm();

  await pressButton('Max');

  expect(await screen.findByDisplayValue('750.00')).toBeOnTheScreen();
});

test.each([
  ['EUR', '10.005', 'Use at most 2 decimal places.'],
  ['USDC:base', '2.0000001', 'Use at most 6 decimal places.'],
  ['USDC:base', '1,234', /can be read in two ways/],
])(
  '%s %s gets a field error and no quote',
  async (assetId, text, expectedError) => {
    api.suppliers.items[0].paymentOptions = [
      createPaymentOption({ fromAsset: assetId, toAsset: assetId }),
    ];
    await renderForm();

    await fillField('Amount', text);
    await pressButton('Review');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(api.getRequests('createQuote')).toEqual([]);
  },
);

test('a reference of 141 characters gets a field error', async () => {
  await renderForm();

  await fillField('Reference', 'x'.repeat(141));
  await pressButton('Review');

  expect(
    await screen.findByText('Use at most 140 characters.'),
  ).toBeOnTheScreen();
});

test('the user can fix the amount in the source currency', async () => {
  const { onNavigate } = await renderSwiftForm();

  await pressControl('radio', 'SWIFT from EUR');
  await pressControl('radio', 'You pay');
  await fillField('Amount', '500.25');

  expect(await submitForm(onNavigate)).toMatchObject({
    from: 'EUR',
    to: 'USD',
    amountIn: '500.25',
  });
});

test('an amount in the source currency is cleared when that currency changes', async () => {
  await renderSwiftForm({ fromAsset: 'EUR', toAsset: 'USD' });
  await pressControl('radio', 'You pay');
  await fillField('Amount', '500');

  await pressControl('radio', 'SWIFT from USD');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('SWIFT charges can be shared', async () => {
  const { onNavigate } = await renderSwiftForm({
    amount: '100.00',
    toAsset: 'USD',
  });

  await pressControl('radio', 'Shared (SHA)');

  expect(await submitForm(onNavigate)).toMatchObject({ charges: 'SHA' });
});

test('each route shows its cost, and the cheapest and fastest are marked', async () => {
  api.payments.routes = [
    {
      option: SWIFT_OPTIONS[0],
      terms: createQuote(),
      totalCost: '14.00',
      isCheapest: true,
      isFastest: false,
      error: null,
    },
    {
      option: SWIFT_OPTIONS[1],
      terms: createQuote(),
      totalCost: '48.34',
      isCheapest: false,
      isFastest: true,
      error: null,
    },
  ];
  await renderSwiftForm();

  await fillField('Amount', '100');

  expect(
    await screen.findByRole('radio', { name: 'Cheapest' }),
  ).toHaveTextContent(/SWIFT from USD.*Costs €14.00/);
  expect(screen.getByRole('radio', { name: 'Fastest' })).toHaveTextContent(
    /SWIFT from EUR.*Costs €48.34/,
  );
});

test('a repeated payment keeps its route, amount and reference', async () => {
  const { onNavigate } = await renderSwiftForm({
    amount: '900.00',
    reference: 'INV-7',
    fromAsset: 'EUR',
    toAsset: 'USD',
  });

  expect(await submitForm(onNavigate)).toMatchObject({
    from: 'EUR',
    amountOut: '900.00',
    reference: 'INV-7',
  });
});

test('a repeated payment drops an amount in a currency that the supplier no longer takes', async () => {
  await renderSwiftForm({ amount: '900.00', toAsset: 'EUR' });

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
});

test.each([
  [
    'limit_exceeded',
    {
      limitType: 'daily',
      limit: '9000.00',
      remaining: '750.00',
      currency: 'EUR',
    },
    /daily limit of €9,000.00. You can still send €750.00/,
  ],
  [
    'security_hold',
    { endsAt: '2026-03-03T12:00:00Z' },
    /new or edited recipients from Mar \d, 2026/,
  ],
])('the refusal %s is explained', async (code, details, expectedText) => {
  api.failOnce('createQuote', 422, code, details);
  await renderForm({ amount: '1000.00', toAsset: 'EUR' });

  await pressButton('Review');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('a frozen source account disables Review and says why', async () => {
  api.overview.accounts[0].status = 'frozen';

  await renderForm();

  await screen.findByText(/This account is frozen/);
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});
