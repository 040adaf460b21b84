export const vaults = {
  title: 'Vaults',
  detailTitle: 'Vault',
  positions: 'Your positions',
  available: 'Available vaults',
  empty: {
    title: 'No vaults yet',
    hint: 'Vaults appear here once they are available for your account.',
  },
  missing: {
    title: 'This vault isn’t available',
    hint: 'Go back to see the vaults you can use.',
  },
  variableApy: 'Variable APY',
  apyUnknown: 'New',
  apyPending: 'APY not known yet',
  apyStale: 'Stale',
  apyUpdated: 'Updated {{elapsed}}',
  apyStaleNotice:
    'This APY is more than 24 hours old. The current yield may differ.',
  riskNotice:
    'Yield varies and is not guaranteed. Smart contract, liquidity and market risks apply. Digital assets are not deposits and are not insured.',
  vaultRisks: 'About this vault',
  contract: 'Vault contract',
  position: {
    currentValue: 'Current value of your position',
    principal: 'Principal',
    earnings: 'Earnings',
    loss: 'Loss',
  },
  projection: {
    title: 'Projected value',
    amount: 'If you deposit',
    today: 'Today',
    months: { one: '1 month', other: '{{count}} months' },
    disclaimer: 'This is an estimate, not guaranteed.',
    unavailable: 'A projection appears once this vault has enough history.',
  },
  activity: { title: 'Vault activity', seeAll: 'See all' },
  risks: {
    title: 'Before your first deposit',
    contract: {
      title: 'Smart contract risk',
      text: 'A flaw in the vault’s code, or an attack on it, can lose some or all of your deposit.',
    },
    liquidity: {
      title: 'Liquidity risk',
      text: 'When the vault’s funds are in use, you may have to wait to withdraw.',
    },
    market: {
      title: 'Market risk',
      text: 'The yield can fall, and the asset can lose value. Nothing is insured.',
    },
    consent: 'I understand and accept these risks',
  },
  deposit: {
    action: 'Deposit',
    title: 'Deposit',
    amount: 'Amount to deposit',
    unavailable: 'This vault isn’t taking deposits from your account.',
    noBalance: 'Your wallet has no {{asset}} yet.',
    convert: 'Convert to {{symbol}}',
    notice:
      'Your wallet approves exactly this amount and then deposits it. You confirm both steps once.',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw',
    amount: 'Amount to withdraw',
    all: 'Withdraw all',
    notice: 'The money goes back to your wallet as {{asset}}.',
  },
  review: 'Review',
};
