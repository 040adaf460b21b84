export const receive = {
  title: 'Receive',
  method: 'Receive by',
  methods: { bank: 'Bank transfer', wallet: 'Wallet' },
  empty: {
    title: 'Your accounts appear once enabled',
    hint: 'You can then share their details with anyone who pays you.',
  },
  bank: {
    epcCodeLabel: 'QR code for a SEPA transfer to this account',
    epcCodeHint: 'A banking app can scan this to fill in the transfer.',
    textCodeLabel: 'QR code with the account details',
    textCodeHint: 'Scanning this shows the details below.',
    swiftNotice:
      'Send {{currency}} from your own accounts or from senders approved for you. Other SWIFT transfers go back to the sender.',
  },
  wallet: {
    codeLabel: 'QR code with the wallet address',
    warningTitle: 'Use the {{network}} network only',
    warning:
      'Supported here: {{symbols}}. Other assets, or anything sent on an unsupported network, may be lost for good.',
    noNetworks: 'No network is available right now. Try again later.',
    share: 'Share address',
    shareText:
      'Wallet address: {{address}}\nNetwork: {{network}} only\nAssets: {{symbols}}',
    watchOnlyTitle: 'This phone can’t spend from this address',
    watchOnly: 'Receive to it only if you have its recovery phrase.',
    missingTitle: 'No wallet connected',
    missingHint: 'Create or import a wallet to get an address.',
    setUp: 'Set up wallet',
  },
};
