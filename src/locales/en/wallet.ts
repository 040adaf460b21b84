export const wallet = {
  title: 'Wallet',
  totalValue: 'Wallet value',
  valueUnavailable: 'No price available',
  balancesAsOf: 'Balances as of {{time}}',
  balancesPending: 'Reading balances from the networks…',
  watchOnlyBadge: 'Watch-only',
  details: 'Details',
  address: 'Wallet address',
  sendAction: 'Send',
  receiveAction: 'Receive',
  noAssets: {
    title: 'Nothing here yet',
    hint: 'Share your address to receive stablecoins. You’ll also need a little ETH for network fees.',
  },
  disclaimer:
    'Digital assets are volatile. They are not deposits and are not insured.',
  signingBlocker: {
    loading: 'Checking your wallet…',
    missing: 'Create or connect a wallet first.',
    watchOnly:
      'This wallet is watch-only. Enter its recovery phrase to use it.',
    keyMissing:
      'This phone doesn’t have your wallet’s key. Restore it with your recovery phrase.',
    unproven: 'Reconnect your wallet to use it on this phone.',
  },
  accessAction: {
    missing: 'Set up wallet',
    watchOnly: 'Enter recovery phrase',
    keyMissing: 'Restore wallet',
    unproven: 'Reconnect wallet',
  },
  setup: {
    title: 'No wallet connected',
    hint: 'Hold stablecoins and pay suppliers from a wallet that only you control.',
    create: 'Create a wallet',
    import: 'Import a wallet',
    importHint: 'Use its recovery phrase',
    watch: 'Watch an address',
    watchHint: 'See balances without sending',
    reconnect: 'Use the wallet on this phone',
  },
  connected: 'Wallet connected',
  connecting: 'Securing your wallet. This takes a few seconds.',
  create: {
    title: 'Create a wallet',
    introTitle: 'Only you hold the key',
    introHint:
      'Next you’ll see 12 words, your recovery phrase. Have pen and paper ready.',
    phraseTitle: 'Write these words down',
    phraseHint: 'Keep the order, and store the paper somewhere safe.',
    phraseSaved: 'I’ve written them down',
    checkTitle: 'Check your copy',
    checkHint: 'Pick these three words from your paper.',
    wordQuestion: 'Word {{position}}',
    checkIncomplete: 'Pick all three words.',
    checkFailed:
      'That doesn’t match your recovery phrase. Go back and compare it with your paper.',
    submit: 'Create wallet',
  },
  phrase: {
    title: 'Recovery phrase',
    word: 'Word {{position}}: {{word}}',
    reveal: 'Show recovery phrase',
    hide: 'Hide recovery phrase',
    prompt: 'Show your recovery phrase',
    warning:
      'Anyone who has these words can take everything in this wallet. Portolan will never ask for them.',
    backup: {
      title: 'It’s your only backup',
      text: 'If you lose this phone and the phrase, nobody can recover your funds, not even Portolan.',
    },
    secrecy: {
      title: 'Never share it',
      text: 'Anyone who has it can take your funds. We will never ask for it.',
    },
    privacy: {
      title: 'Check who can see your screen',
      text: 'Screenshots are blocked while the words are visible.',
    },
  },
  import: {
    title: 'Import a wallet',
    restoreTitle: 'Restore wallet',
    restoreHint: 'To restore {{address}}, enter its recovery phrase.',
    phraseHint: 'Usually 12 or 24 words, in order.',
    wordCount: { one: '1 word', other: '{{count}} words' },
    privacy:
      'Your phrase is stored only on this phone. It is never sent to Portolan.',
    submit: 'Import wallet',
    restore: 'Restore',
    errors: {
      wordCount:
        'A recovery phrase has 12 or 24 words. You entered {{wordCount}}.',
      unknownWord:
        'Word {{position}} isn’t a recovery phrase word. Check its spelling.',
      checksum:
        'These words don’t form a recovery phrase. Check each word and their order.',
    },
  },
  watch: {
    title: 'Watch an address',
    notice:
      'You’ll see this address’s balances and activity. To send from it, you’ll need its recovery phrase.',
    submit: 'Watch address',
  },
  scan: { action: 'Scan', title: 'Scan a QR code' },
  send: {
    title: 'Send',
    recipient: 'Recipient address',
    asset: 'Asset',
    amount: 'Amount',
    available: '{{amount}} available',
    exceedsBalance: 'You have only {{amount}}.',
    feeDeducted: 'The network fee comes out of this amount.',
    networkWarning:
      'Check that the recipient accepts {{asset}}. A transfer can’t be reversed.',
    requestApplied: 'Filled in from the payment request',
    empty: {
      title: 'Nothing to send yet',
      hint: 'Receive stablecoins into your wallet first.',
    },
    review: 'Review',
  },
  stored: {
    link: 'Wallet recovery phrase',
    title: 'Wallets on this phone',
    hint: 'Your wallet is yours even without a Portolan account. Its recovery phrase opens it in any compatible wallet app.',
  },
  remove: {
    action: 'Remove wallet',
    title: 'Remove this wallet?',
    keyWarning:
      'This deletes the wallet’s key from this phone. Without your recovery phrase, everything in the wallet and its vaults is lost for good.',
    watchOnlyWarning:
      'Portolan stops showing this wallet. Its funds stay where they are.',
    consent: 'I have my recovery phrase written down',
    confirm: 'Remove',
    prompt: 'Remove your wallet',
    done: 'Wallet removed',
  },
  steps: {
    title: 'Wallet steps',
    label: 'Step {{stepNumber}}: {{action}}, {{status}}',
    actions: {
      transfer: 'Send {{symbol}}',
      reset_approval: 'Reset the earlier {{symbol}} approval',
      approve: 'Approve the exact {{symbol}} amount',
      deposit: 'Deposit into the vault',
      withdraw: 'Withdraw from the vault',
      redeem: 'Withdraw from the vault',
    },
    statuses: {
      unsigned: 'Not signed',
      pending: 'Confirming',
      succeeded: 'Confirmed',
      failed: 'Didn’t go through',
    },
    deadline:
      'Sign by {{time}} to keep your rate. After that, this is cancelled.',
    sign: 'Sign now',
    signPrompt: 'Sign with your wallet',
    cancel: 'Cancel transaction',
    cancelTitle: 'Cancel this transaction?',
    cancelMessage:
      'The amount stays in your wallet. Network fees for steps you already signed aren’t refunded.',
    cancelConfirm: 'Yes, cancel it',
    cancelDismiss: 'Keep it',
    delayed:
      'The network is taking longer than usual. A higher fee can speed it up.',
    replace: 'Speed up',
    replaceTitle: 'Speed up this transaction?',
    replaceMessage:
      'It is sent again with a higher network fee. Only one of the two can go through, so you won’t pay twice.',
    replaceFee: 'New network fee, at most',
    replaceConfirm: 'Sign and speed up',
  },
};
