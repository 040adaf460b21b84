export const statements = {
  title: 'Statements',
  create: 'Create statement',
  account: {
    label: 'Account',
    kinds: { fiat: 'Currency account', wallet: 'Wallet', vault: 'Vault' },
    closed: 'Closed',
  },
  period: {
    label: 'Period',
    quarter: 'Q{{quarter}} {{year}}',
    custom: 'Choose dates',
  },
  format: {
    label: 'Format',
    names: {
      pdf: 'PDF',
      csv: 'CSV',
      xero: 'Xero',
      quickbooks: 'QuickBooks',
      camt053: 'camt.053',
    },
    hints: {
      pdf: 'To read, print or send',
      csv: 'For Excel and other spreadsheets',
      xero: 'CSV to import into Xero',
      quickbooks: 'CSV to import into QuickBooks',
      camt053: 'ISO 20022 XML for accounting software',
    },
  },
  preparing: 'Preparing your statement',
  progress: 'Preparing… {{percent}}%',
  failed: 'This statement couldn’t be created. Please create it again.',
  rowCount: {
    zero: 'No transactions',
    one: '1 transaction',
    other: '{{count}} transactions',
  },
  history: {
    title: 'Your statements',
    empty:
      'Statements you create stay here, so you can share them again later.',
    loadMore: 'Show older statements',
  },
  noAccounts: {
    title: 'No statements yet',
    hint: 'You can create statements once you have an account or a wallet.',
  },
};
