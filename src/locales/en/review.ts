export const review = {
  title: {
    payment: 'Review payment',
    conversion: 'Review conversion',
    onchain_send: 'Review transfer',
    vault_deposit: 'Review deposit',
    vault_withdraw: 'Review withdrawal',
  },
  receives: {
    payment: '{{name}} receives',
    conversion: 'You get',
    onchain_send: 'This address receives',
    vault_deposit: 'You deposit',
    vault_withdraw: 'You withdraw',
  },
  from: 'From',
  rate: 'Rate',
  midRate: 'Mid-market rate',
  fee: 'Fee',
  noFee: 'No fee',
  networkFee: 'Network fee',
  upTo: 'Up to {{amount}}',
  totalCost: 'Total cost',
  totalCostWithRate: 'Total cost (fees and rate)',
  costUnavailable: 'No price available',
  arrives: 'Arrives',
  total: 'You pay',
  remainingLimit: '{{amount}} of today’s limit is left after this.',
  networkWarning:
    'Check the whole address, and that the recipient uses {{network}}. This transfer can’t be reversed.',
  payeeCheck: {
    match: 'The recipient’s bank confirms that the name matches this account.',
    close_match: {
      title: 'The name is slightly different',
      message:
        'The bank has this account as “{{name}}”. Check that this is who you want to pay.',
    },
    no_match: {
      title: 'The name doesn’t match this account',
      message:
        'The money could reach someone else, and you may not get it back. Check the details with your supplier, on a number that you already know.',
    },
    not_possible: {
      title: 'We couldn’t check the name',
      message:
        'The recipient’s bank didn’t confirm it. Check the IBAN before you pay.',
    },
  },
  duplicate: {
    title: 'You may have paid this already',
    message:
      'A payment on {{date}} has the same supplier, amount and reference.',
    view: 'View that payment',
  },
  expiresIn: 'Quote expires in',
  expired: 'Quote expired',
  refresh: 'Refresh',
  expirySheet: {
    title: 'This quote has expired',
    message:
      'Nothing was sent. Get a new quote and check the amounts before you confirm.',
    confirm: 'Get a new quote',
  },
  prompt: 'Confirm {{amount}}',
};
