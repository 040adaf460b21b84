export const home = {
  totalValue: 'Total value',
  period: 'Chart period',
  periods: { '1W': '1W', '1M': '1M', '3M': '3M', '1Y': '1Y', ALL: 'All' },
  periodNames: {
    '1W': 'Past week',
    '1M': 'Past month',
    '3M': 'Past 3 months',
    '1Y': 'Past year',
    ALL: 'All time',
  },
  chartFailed: 'The chart didn’t load.',
  chartUnavailable: 'There isn’t enough history for this period.',
  priceMissing:
    'Some balances have no price right now, so the total leaves them out.',
  priceStale:
    'Some prices are more than an hour old, so the total is approximate.',
  pending: {
    count: {
      one: '1 transfer in flight',
      other: '{{count}} transfers in flight',
    },
    title: 'Money in flight',
    emptyTitle: 'Nothing in flight',
    emptyHint: 'Finished transfers are in Activity.',
  },
  accounts: {
    title: 'Accounts',
    emptyTitle: 'Your accounts appear once enabled',
    emptyHint:
      'We open them in your name after verification, for the currencies available to you.',
  },
  wallet: {
    title: 'Wallet',
    open: 'Open wallet',
    missingTitle: 'No wallet connected',
    missingHint: 'Create or import one to hold stablecoins',
    emptyTitle: 'Your wallet is empty',
    emptyHint: 'Show your address to receive assets',
  },
  vaults: {
    title: 'Vaults',
    open: 'All vaults',
    apy: '{{apy}} variable APY',
    emptyTitle: 'Browse vaults',
    emptyHint: 'Variable yield on stablecoins, with risk',
  },
};
