export const menu = {
  userType: { individual: 'Individual', business: 'Business' },
  groups: { money: 'Money', account: 'Account' },
  profile: 'Your profile',
  suppliers: 'Suppliers',
  wallet: 'Wallet',
  vaults: 'Vaults',
  statements: 'Statements',
  settings: 'Settings',
  capabilities: 'Limits and coverage',
  quickActions: {
    title: 'Quick actions',
    pay: { title: 'Pay a supplier', hint: 'See every fee before you confirm' },
    receive: { title: 'Receive', hint: 'Share your details or a QR code' },
    convert: { title: 'Convert', hint: 'Move money between your balances' },
    send: { title: 'Send from wallet', hint: 'To a wallet address' },
    addSupplier: {
      title: 'Add supplier',
      hint: 'Save their details for next time',
    },
    emptyTitle: 'Nothing is enabled yet',
    emptyHint: 'Actions appear here once your accounts are enabled.',
  },
};
