export const paymentStatus = {
  title: {
    draft: 'Getting ready',
    awaiting_signature: 'Waiting for your signature',
    submitted: 'On its way',
    processing: 'On its way',
    completed: 'It’s arrived',
    failed: 'This didn’t go through',
    returned: 'This was sent back',
    cancelled: 'Nothing was sent',
  },
  inTransitHint: 'You can leave this screen and follow it in Activity.',
  subject: {
    recipient: 'To {{name}}',
    conversion: 'Conversion to',
    vault_deposit: 'Vault deposit',
    vault_withdraw: 'Vault withdrawal',
  },
  details: 'Details',
  recovery: {
    title: 'Checking your last transfer',
    message:
      'We didn’t hear back after you confirmed it, so it may have gone through. Don’t send it again: we’ll show you the result as soon as we reach Portolan.',
    later: 'Check later',
    rejectedTitle: 'Your last transfer wasn’t sent',
  },
};
