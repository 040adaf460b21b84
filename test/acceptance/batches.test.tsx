import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { composeIBAN } from 'ibantools';

import { createFakePickedFile } from '../support/createFakeServices';
import { fillField, openTab, pressButton } from '../support/interactions';
import { restartApp } from '../support/renderApp';
import { readChainBalance } from './support/chains';
import { createMember } from './support/members';
import {
  blockForever,
  interceptResponses,
  listPayments,
  setTransferStatus,
} from './support/payments';
import { renderAcceptanceApp } from './support/renderAcceptanceApp';
import { runOps } from './support/stack';
import {
  createAddress,
  createWalletMember,
  fetchAsset,
} from './support/wallets';

const COLUMNS = [
  'name',
  'country',
  'city',
  'currency',
  'amount',
  'reference',
  'iban',
  'account_number',
  'swift',
  'address',
  'network',
];
const BATCH_WAIT_OPTIONS = { timeout: 120_000, interval: 500 };
/** Choosing the file and answering the prompt happen outside the app's component tree. */
const SYSTEM_TAP_COUNT = 2;
const USDC_ROW_MINOR_UNITS = 425_500_000n;

jest.setTimeout(300_000);

function createSepaRow(index: number) {
  const iban = composeIBAN({
    countryCode: 'DE',
    bban: `37040044053201${3000 + index}`,
  });
  return {
    name: `Sepa Supplier ${index}`,
    country: 'DE',
    currency: 'EUR',
    amount: '120.40',
    iban,
    expectedRail: 'SEPA',
  };
}

function createSwiftRow(index: number) {
  return {
    name: `Swift Supplier ${index}`,
    country: 'HK',
    city: 'Hong Kong',
    currency: 'USD',
    amount: '310.00',
    account_number: `5550${1000 + index}`,
    swift: 'HSBCHKHH',
    expectedRail: 'SWIFT',
  };
}

/** For a much smaller amount, gas would make a fiat account the cheaper source. */
function createUsdcRow(index: number) {
  return {
    name: `Usdc Supplier ${index}`,
    country: 'VN',
    currency: 'USDC',
    amount: '425.50',
    address: createAddress(),
    network: 'base',
    expectedRail: 'ONCHAIN',
  };
}

function createMixedRows(rowCount: number) {
  const factories = [
    createSepaRow,
    createSwiftRow,
    createSepaRow,
    createUsdcRow,
  ];
  return Array.from({ length: rowCount }, (_, index) => ({
    ...factories[index % factories.length](index),
    reference: `INV-${index}`,
  }));
}

async function importRows(services, rows) {
  const lines = [
    COLUMNS,
    ...rows.map((row) => COLUMNS.map((column) => row[column] ?? '')),
  ];
  services.documentPicker.pickCsvFile.mockResolvedValue(
    createFakePickedFile(
      'invoices.csv',
      lines.map((cells) => cells.join(',')).join('\r\n'),
    ),
  );
  await openTab('Pay');
  await pressButton('Pay many');
  await pressButton('Import a CSV file');
}

async function renderWalletMember() {
  const { member, secureStorage } = await createWalletMember({
    'USDC:base': '5000',
    'ETH:base': '0.5',
  });
  const { services } = await renderAcceptanceApp(member, { secureStorage });
  return { member, services };
}

async function completeBatch(member, rowCount: number) {
  await screen.findByText('Done', {}, BATCH_WAIT_OPTIONS);
  const bankPayments = (await listPayments(member)).filter(
    ({ rail }) => rail !== 'ONCHAIN',
  );
  for (const { id } of bankPayments) {
    await setTransferStatus(id, 'completed');
  }
  await screen.findByText(`${rowCount} of ${rowCount}`, {}, BATCH_WAIT_OPTIONS);
}

async function expectEachRowPaidOnce(member, rows) {
  const payments = (await listPayments(member)).filter(
    ({ status }) => status !== 'cancelled',
  );
  expect(
    payments
      .map(({ reference, rail, status }) => `${reference} ${rail} ${status}`)
      .sort(),
  ).toEqual(
    rows
      .map(
        ({ reference, expectedRail }) =>
          `${reference} ${expectedRail} completed`,
      )
      .sort(),
  );

  const usdc = await fetchAsset(member, 'USDC:base');
  for (const { address } of rows.filter((row) => row.address)) {
    expect(await readChainBalance(usdc, address)).toBe(USDC_ROW_MINOR_UNITS);
  }
  expect((await runOps('reconcile')).discrepancies).toEqual([]);
}

test('40 SEPA, SWIFT and USDC rows are paid with one prompt and six taps from Home', async () => {
  const { member, services } = await renderWalletMember();
  const rows = createMixedRows(40);
  const press = jest.spyOn(fireEvent, 'press');

  await importRows(services, rows);
  await pressButton('Confirm 40 payments');
  await completeBatch(member, rows.length);

  expect(services.localAuthentication.authenticate).toHaveBeenCalledTimes(1);
  expect(press.mock.calls.length + SYSTEM_TAP_COUNT).toBe(6);
  await expectEachRowPaidOnce(member, rows);
});

test('a restart after the fourth of ten signatures pays each of 40 rows once', async () => {
  const { member, services } = await renderWalletMember();
  const rows = createMixedRows(40);
  let signatureCount = 0;
  interceptResponses(services, /\/signed$/, () => {
    signatureCount += 1;
    return signatureCount === 4 ? blockForever() : undefined;
  });
  await importRows(services, rows);
  await pressButton('Confirm 40 payments');
  await waitFor(() => expect(signatureCount).toBe(4), BATCH_WAIT_OPTIONS);

  await restartApp(services);
  await openTab('Pay');
  await pressButton('Continue batch');
  await pressButton('Sign 6 transfers');
  await completeBatch(member, rows.length);

  await expectEachRowPaidOnce(member, rows);
});

test('a refused prompt starts no row, and the batch can be confirmed again', async () => {
  const { member, services } = await renderWalletMember();
  const rows = createMixedRows(4);
  services.localAuthentication.authenticate.mockResolvedValueOnce('cancelled');
  await importRows(services, rows);

  await pressButton('Confirm 4 payments');
  await screen.findByRole('button', {
    name: 'Confirm 4 payments',
    disabled: false,
  });
  expect((await listPayments(member)).map(({ status }) => status)).toEqual([
    'cancelled',
  ]);

  await pressButton('Confirm 4 payments');
  await completeBatch(member, rows.length);
  await expectEachRowPaidOnce(member, rows);
});

test('a row with a wrong IBAN can be corrected in the preview', async () => {
  const { services } = await renderAcceptanceApp(await createMember());
  const row = createSepaRow(0);
  await importRows(services, [{ ...row, iban: 'DE00123' }]);

  await pressButton(row.name);
  await fillField('IBAN', row.iban);
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: 'Confirm 1 payment',
      disabled: false,
    }),
  ).toBeOnTheScreen();
});

test('a failed row can be retried while the other continues', async () => {
  const member = await createMember();
  const { services } = await renderAcceptanceApp(member);
  await importRows(services, createMixedRows(2));
  await pressButton('Confirm 2 payments');
  await screen.findByText('2 on the way');
  const [failedPayment] = await listPayments(member);
  await setTransferStatus(failedPayment.id, 'failed');

  await pressButton('Retry this payment');
  await pressButton('Confirm 1 payment');

  await screen.findByText('2 on the way');
  const payments = await listPayments(member);
  expect(payments).toHaveLength(3);
  expect(payments[0].reference).toBe(failedPayment.reference);
});

test('the template is shared as a CSV file', async () => {
  const { services } = await renderAcceptanceApp(await createMember());
  await openTab('Pay');
  await pressButton('Pay many');

  await pressButton('Share the template');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ content }] = services.sharing.shareFile.mock.lastCall;
  expect(String.fromCharCode(...content)).toContain(COLUMNS.join(','));
});
