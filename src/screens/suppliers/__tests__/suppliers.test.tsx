import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '../../../../dev/api/createInMemoryApi';
import { createSupplier } from '../../../../dev/api/records/payments';
import { createFakePickedFile } from '../../../../test/support/createFakeServices';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/support/interactions';
import {
  fillSupplierIdentity,
  selectOption,
} from '../../../../test/support/payments';
import { renderScreen } from '../../../../test/support/renderScreen';
import { SupplierFormScreen } from '../SupplierFormScreen';
import { SupplierImportScreen } from '../SupplierImportScreen';
import { SuppliersScreen } from '../SuppliersScreen';

const ADDRESS = '0x1234111111111111111111111111111111115678';
const SIMILAR_ADDRESS = '0x1234000000000000000000000000000000005678';

let api;

beforeEach(() => {
  api = createInMemoryApi();
});

function renderSuppliers() {
  return renderScreen(SuppliersScreen, {
    api,
    screens: {
      SupplierForm: SupplierFormScreen,
      SupplierImport: SupplierImportScreen,
    },
  });
}

async function openSavedSupplier() {
  await renderSuppliers();
  await pressButton('Linden Textiles');
}

async function fillWalletSupplier() {
  await renderSuppliers();
  await pressButton('Add supplier');
  await fillSupplierIdentity('Delta Parts', 'US dollar');
  await pressControl('radio', 'Wallet');
  await selectOption('Stablecoin and network', 'USDC on Base');
  await fillField('Wallet address', ADDRESS);
}

test('search narrows the list', async () => {
  api.suppliers.items.push(
    createSupplier({ id: 'supplier-2', name: 'Harbor Packaging' }),
  );
  await renderSuppliers();
  await screen.findByText('Linden Textiles');

  await fillField('Search suppliers', 'harb');

  await waitFor(() => expect(screen.queryByText('Linden Textiles')).toBeNull());
  expect(screen.getByText('Harbor Packaging')).toBeOnTheScreen();
});

test('the list shows an edit', async () => {
  await openSavedSupplier();

  await fillField('Name', 'Linden Fabrics');
  await pressButton('Save supplier');

  expect(
    await screen.findByRole('button', { name: 'Linden Fabrics' }),
  ).toBeOnTheScreen();
});

test('a deleted supplier leaves the list', async () => {
  await openSavedSupplier();

  await pressButton('Delete supplier');
  await pressButton('Delete');

  expect(await screen.findByText('No suppliers yet')).toBeOnTheScreen();
});

test('an IBAN in lower case with no-break spaces is normalized', async () => {
  await openSavedSupplier();

  await fillField(
    'IBAN',
    'de89\u00A03704\u00A00044\u00A00532\u00A00130\u00A000',
  );
  await pressButton('Save supplier');

  await waitFor(() =>
    expect(api.suppliers.items[0].iban).toBe('DE89370400440532013000'),
  );
});

test.each([
  ['IBAN', 'DE89#370400440532013000', /This IBAN isn’t valid/],
  ['SWIFT/BIC', 'COBADEFFX', /8 or 11 characters/],
  ['Name', 'x'.repeat(71), 'Use at most 70 characters.'],
])(
  'an invalid %s gets a field error and is not sent',
  async (label, text, expectedError) => {
    await openSavedSupplier();

    await fillField(label, text);
    await pressButton('Save supplier');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(api.getRequests('updateSupplier')).toEqual([]);
  },
);

test('a hidden IBAN is neither validated nor saved', async () => {
  await openSavedSupplier();
  await fillField('IBAN', 'invalid');

  await pressControl('radio', 'No IBAN');
  await fillField('Account number', '12345678');
  await fillField('SWIFT/BIC', 'HSBCHKHH');
  await fillField('City', 'Hong Kong');
  await pressButton('Save supplier');

  await waitFor(() =>
    expect(api.suppliers.items[0]).toMatchObject({
      iban: null,
      accountNumber: '12345678',
    }),
  );
});

test('a failed save keeps the input', async () => {
  api.failOnce('updateSupplier', 500, 'server_error');
  await openSavedSupplier();

  await fillField('Name', 'Linden Fabrics');
  await pressButton('Save supplier');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Linden Fabrics');
});

test('a wallet supplier is saved with its stablecoin and network', async () => {
  await fillWalletSupplier();

  await pressButton('Save supplier');

  await screen.findByRole('button', { name: 'Delta Parts' });
  expect(api.suppliers.items[1]).toMatchObject({
    method: 'crypto',
    address: ADDRESS,
    stablecoin: 'USDC',
    network: 'base',
  });
});

test('a pasted payment URI fills in only its address', async () => {
  const { services } = await renderSuppliers();
  await pressButton('Add supplier');
  await pressControl('radio', 'Wallet');
  await services.clipboard.setText(`ethereum:${ADDRESS}`);

  await pressButton('Paste');

  expect(screen.getByLabelText('Wallet address')).toHaveDisplayValue(ADDRESS);
});

test('a look-alike address is saved only after a warning', async () => {
  api.failOnce('createSupplier', 409, 'similar_address', {
    supplierName: 'Harbor Packaging',
    savedAddress: SIMILAR_ADDRESS,
  });
  await fillWalletSupplier();
  await pressButton('Save supplier');
  await screen.findByText(/like the address of Harbor Packaging/);

  await pressButton('Save anyway');

  await screen.findByRole('button', { name: 'Delta Parts' });
  expect(
    api
      .getRequests('createSupplier')
      .map(({ supplierRequest }) => supplierRequest.allowSimilarAddress),
  ).toEqual([undefined, true]);
});

test('an import names the row and field of each error', async () => {
  api.setHandler('importSuppliers', () => ({
    createdCount: 0,
    items: [
      {
        rowNumber: 3,
        name: 'Cedar',
        status: 'invalid',
        errors: [{ field: 'iban', code: 'iban_invalid', details: {} }],
      },
    ],
  }));
  const { services } = await renderSuppliers();
  services.documentPicker.pickCsvFile.mockResolvedValue(
    createFakePickedFile('suppliers.csv', 'name'),
  );
  await pressButton('Import CSV');

  await pressButton('Choose a CSV file');

  expect(await screen.findByText('Row 3 · Cedar')).toBeOnTheScreen();
  expect(screen.getByText(/^IBAN: This IBAN isn’t valid/)).toBeOnTheScreen();
});
