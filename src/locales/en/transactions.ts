export const transactions = {
  kind: {
    incoming: 'Incoming transfer',
    payment: 'Payment',
    conversion: 'Conversion',
    onchain_send: 'Sent from wallet',
    onchain_receive: 'Received in wallet',
    vault_deposit: 'Vault deposit',
    vault_withdraw: 'Vault withdrawal',
  },
  conversionTitle: '{{from}} to {{to}}',
  cost: 'Cost {{amount}}',
  returnCredit: 'Sent back',
  today: 'Today',
  yesterday: 'Yesterday',
  nextPageFailed: 'Older transactions didn’t load.',
  accountList: {
    title: 'Transactions',
    emptyTitle: 'No transactions yet',
    emptyHint: 'Money that moves in or out appears here.',
  },
  timeline: {
    draft: 'Created',
    awaiting_signature: 'Signature requested',
    submitted: 'Submitted',
    processing: 'On its way',
    completed: 'Arrived',
    failed: 'Couldn’t be completed',
    returned: 'Sent back',
    cancelled: 'Cancelled before sending',
    upcoming: 'Arrives',
    estimate: 'Expected by {{time}}',
    announcement: 'Status: {{status}}',
  },
  outcome: {
    failed: 'This didn’t go through',
    returned: 'This payment came back',
    cancelled: 'Nothing was sent',
    rejected: 'This transfer goes back to the sender',
  },
  failureReasons: {
    unknown: 'No reason was given. Check the details before you try again.',
    account_closed: 'The receiving account is closed.',
    account_frozen: 'Your account was frozen before the money left.',
    account_unknown:
      'The recipient’s bank couldn’t find the account. Check the details with them.',
    address_invalid:
      'The wallet address wasn’t accepted. Check it before you try again.',
    amount_invalid: 'Our partner didn’t accept the amount. Try another one.',
    amount_mismatch:
      'Our partner didn’t accept the quoted amount. Start again to get a new quote.',
    asset_not_supported:
      'Our partner doesn’t support this currency. Choose another one.',
    beneficiary_bank_rejected:
      'The recipient’s bank refused the payment. Check the details with them.',
    beneficiary_incomplete:
      'The recipient’s details are incomplete. Edit the supplier and try again.',
    beneficiary_name_invalid:
      'The bank didn’t accept the recipient’s name. Edit the supplier and try again.',
    conversion_failed:
      'Our partner couldn’t complete the conversion. Try again later.',
    currency_mismatch: 'The receiving account doesn’t accept this currency.',
    deposit_excessive: 'Our partner received more than the quoted amount.',
    deposit_late: 'The money reached our partner after the rate had expired.',
    deposit_short: 'Our partner received less than the quoted amount.',
    fee_mismatch: 'Our partner’s fee changed. Start again to get a new quote.',
    funding_expired:
      'It wasn’t signed in time. Start again to get a new quote.',
    insufficient_funds:
      'The balance was too low when the money was due to leave.',
    rail_not_enabled: 'Your account isn’t enabled for this type of transfer.',
    reference_invalid:
      'The bank didn’t accept the reference. Try again with a simpler one.',
    price_expired:
      'The rate expired before our partner could accept it. Start again to get a new quote.',
    price_unknown:
      'Our partner no longer offers this rate. Start again to get a new quote.',
    replaced: 'Another transaction from your wallet took its place.',
    reverted: 'The network rejected it. Only the network fee was spent.',
    transfer_missing:
      'The network processed it, but no tokens moved. Only the network fee was spent.',
    sender_not_permitted:
      'This account receives SWIFT transfers only from your own accounts and approved senders. Ask the team that invited you to approve this sender.',
  },
  detail: {
    title: 'Transaction',
    amounts: 'Amounts',
    details: 'Details',
    amount: 'Amount',
    fee: 'Fee',
    rate: 'Rate',
    midRate: 'Mid-market rate',
    conversionCost: 'Total cost (fee and rate)',
    convertedAmount: 'Converted to',
    networkFee: 'Network fee paid',
    maxNetworkFee: 'Network fee, at most',
    total: 'Total',
    notCharged: 'Not charged',
    recipient: 'To',
    sender: 'From',
    method: 'Sent by',
    reference: 'Reference',
    charges: 'Other banks’ charges',
    chargeOptions: {
      OUR: 'Paid by you (OUR)',
      SHA: 'Paid by the recipient (SHA)',
    },
    uetr: 'SWIFT tracking number (UETR)',
    txHash: 'Transaction hash',
    payoutTxHash: 'Payout hash',
    id: 'Transaction ID',
    openExplorer: 'View on {{network}} explorer',
    related: {
      credit: {
        title: 'See the money that came back',
        hint: 'Banks may deduct their charges from a return',
      },
      original: {
        title: 'See the original payment',
        hint: 'This money came back from it',
      },
    },
    proof: 'Proof of payment',
  },
};
