export const csvImport = {
  chooseFile: 'Choose a CSV file',
  chooseAnotherFile: 'Import another file',
  shareTemplate: 'Share the template',
  row: 'Row {{number}}',
  columns: {
    name: 'Name',
    country: 'Country',
    city: 'City',
    currency: 'Currency',
    amount: 'Amount',
    reference: 'Reference',
    iban: 'IBAN',
    accountNumber: 'Account number',
    swift: 'SWIFT/BIC',
    address: 'Wallet address',
    network: 'Network',
  },
  suppliers: {
    title: 'Import suppliers',
    introTitle: 'Add suppliers from a spreadsheet',
    introHint:
      'Use one row for each, with a name, country, currency and bank details or wallet address. Suppliers that you’ve already saved are never changed.',
    created: {
      zero: 'No suppliers added',
      one: '1 supplier added',
      other: '{{count}} suppliers added',
    },
    existing: {
      one: '1 was already saved.',
      other: '{{count}} were already saved.',
    },
    invalid: {
      one: '1 row was left out. Fix it in your file and import the file again.',
      other:
        '{{count}} rows were left out. Fix them in your file and import the file again.',
    },
  },
};
