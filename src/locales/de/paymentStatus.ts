import type { Translations } from '../en';

export const paymentStatus: Translations['paymentStatus'] = {
  title: {
    draft: 'Wird vorbereitet',
    awaiting_signature: 'Wartet auf Ihre Signatur',
    submitted: 'Unterwegs',
    processing: 'Unterwegs',
    completed: 'Angekommen',
    failed: 'Nicht ausgeführt',
    returned: 'Zurückgebucht',
    cancelled: 'Es wurde nichts gesendet',
  },
  inTransitHint:
    'Sie können diese Seite verlassen und den Status unter „Umsätze“ verfolgen.',
  subject: {
    recipient: 'An {{name}}',
    conversion: 'Umtausch in',
    vault_deposit: 'Vault-Einzahlung',
    vault_withdraw: 'Vault-Auszahlung',
  },
  details: 'Details',
  recovery: {
    title: 'Wir prüfen Ihren letzten Auftrag',
    message:
      'Nach Ihrer Bestätigung kam keine Antwort. Der Auftrag wurde also möglicherweise ausgeführt. Senden Sie ihn nicht erneut: Sie sehen das Ergebnis, sobald Portolan erreichbar ist.',
    later: 'Später prüfen',
    rejectedTitle: 'Ihr letzter Auftrag wurde nicht gesendet',
  },
};
