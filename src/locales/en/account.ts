export const account = {
  title: 'Account',
  fiatTitle: '{{currency}} account',
  fiatTitles: {
    AUD: 'Australian dollar account',
    CAD: 'Canadian dollar account',
    CHF: 'Swiss franc account',
    CNY: 'Chinese yuan account',
    EUR: 'Euro account',
    GBP: 'British pound account',
    HKD: 'Hong Kong dollar account',
    JPY: 'Japanese yen account',
    USD: 'US dollar account',
  },
  balance: 'Available balance',
  hideBalances: 'Hide balances',
  showBalances: 'Show balances',
  priceMissing: 'No price available',
  priceStale: 'Old price',
  status: { frozen: 'Frozen', closed: 'Closed' },
  statusNotice: {
    frozen: {
      title: 'This account is frozen',
      message:
        'You can’t send or convert money from it. Contact the team that invited you.',
    },
    closed: {
      title: 'This account is closed',
      message:
        'It can’t send or receive money. Its history and statements stay available.',
    },
  },
  missing: {
    title: 'This account is no longer available',
    hint: 'Its past transactions are in Activity.',
  },
  actions: {
    receive: 'Receive',
    pay: 'Pay',
    send: 'Send',
    convert: 'Convert',
    statement: 'Statement',
  },
  bankDetails: {
    title: 'Account details',
    holderName: 'Account holder',
    iban: 'IBAN',
    bic: 'BIC',
    accountNumber: 'Account number',
    swift: 'SWIFT code',
    currency: 'Currency',
    incomingRails: 'Receives by',
    outgoingRails: 'Sends by',
    noRails: 'Not enabled',
    share: 'Share details',
    confirmation: 'Confirmation letter',
  },
  walletAddress: 'Wallet address',
  verificationBanner: {
    none: {
      title: 'Verify your identity',
      message: 'It takes a few minutes. You can then receive, pay and convert.',
      action: 'Start verification',
    },
    pending: {
      title: 'Verification in progress',
      message: 'You can pay and convert as soon as we’ve checked your details.',
      action: 'See status',
    },
    rejected: {
      title: 'Verification wasn’t approved',
      message: 'See what went wrong and send your details again.',
      action: 'See why',
    },
  },
  securityHold: {
    title: 'Security hold until {{time}}',
    message:
      'After a new device or a password reset, your accounts can’t pay suppliers or wallets that were added or edited since. Other payments work as usual.',
  },
};
