export const activity = {
  search: 'Name or reference',
  filterLabel: '{{name}}: {{value}}',
  period: {
    title: 'Period',
    allTime: 'All time',
    custom: 'Choose dates',
    range: '{{from}} – {{to}}',
    from: 'From',
    to: 'To',
    apply: 'Show transactions',
    orderError: 'Choose a date on or after the start date.',
  },
  currency: { title: 'Currency', all: 'All currencies' },
  direction: {
    title: 'Direction',
    all: 'All directions',
    in: 'Incoming',
    out: 'Outgoing',
    internal: 'Between your balances',
  },
  status: { title: 'Status', all: 'All statuses', pending: 'In flight' },
  summary: {
    moneyIn: 'Money in',
    moneyOut: 'Money out',
    conversionCost: 'Conversion cost',
    priceMissing: 'No price',
    unavailable: 'Unavailable',
  },
  empty: {
    title: 'No activity yet',
    hint: 'Payments, conversions and incoming money appear here.',
  },
  noMatches: {
    title: 'No matching transactions',
    hint: 'Try another search or fewer filters.',
    action: 'Clear filters',
  },
};
