export const pay = {
  title: 'Pay',
  send: 'Send a payment',
  unverifiedTitle: 'Pay suppliers by bank or stablecoin',
  unverifiedHint: 'You see the rate and every fee before you confirm.',
  actions: {
    addSupplier: 'Add supplier',
    scan: 'Scan invoice',
    batch: 'Pay many',
  },
  chooseSupplier: 'Who are you paying?',
  manageSuppliers: 'Manage',
  formTitle: 'New payment',
  amount: 'Amount',
  amountSide: 'Which amount to enter',
  sides: { amountOut: 'They receive', amountIn: 'You pay' },
  feeHint: 'Any fee is added on top.',
  available: '{{amount}} available',
  reference: 'Reference',
  referencePlaceholder: 'Invoice number',
  review: 'Review',
  duplicatePayment: 'Pay again',
  offline: 'You can pay again when you’re back online.',
  supplierDeleted: 'This supplier was deleted',
  arrival: { minutes: 'In minutes', today: 'Today', date: 'By {{date}}' },
  routes: {
    title: 'How to pay',
    fromAccount: '{{method}} from {{currency}}',
    fromWallet: '{{method}} from your wallet',
    hint: 'Enter what they receive to compare cost and speed.',
    comparisonFailed:
      'We couldn’t compare costs just now. You’ll see the full cost before you confirm.',
    cost: 'Costs {{amount}}',
    total: 'You pay {{amount}}',
    cheapest: 'Cheapest',
    fastest: 'Fastest',
    noneTitle: 'No way to pay this supplier yet',
    noneHint:
      'Your account can’t send {{currency}} to {{country}} with these details. Add another way to pay them, or ask the team that invited you.',
  },
  limits:
    'Your {{rail}} limit is {{limit}} per payment, and {{remaining}} is left today.',
  charges: {
    label: 'Other banks’ charges',
    options: { OUR: 'I pay (OUR)', SHA: 'Shared (SHA)' },
    hint: {
      OUR: 'Your fee covers them, so the full amount arrives.',
      SHA: 'With shared charges, banks on the way may take theirs from the amount, so less may arrive.',
    },
  },
  scan: {
    title: 'Scan invoice',
    hint: 'Point the camera at the invoice’s SEPA QR code, also called GiroCode.',
    errors: {
      not_epc:
        'This isn’t a SEPA payment code. Look for one near the invoice’s bank details.',
      invalid_details:
        'The name, IBAN or BIC in this code isn’t valid. Ask your supplier for a new invoice.',
      invalid_amount:
        'The amount in this code isn’t a valid euro amount. Enter the payment yourself.',
    },
  },
};
