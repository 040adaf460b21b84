import type { Translations } from '../en';

export const review: Translations['review'] = {
  title: {
    payment: 'Zahlung prüfen',
    conversion: 'Umtausch prüfen',
    onchain_send: 'Transaktion prüfen',
    vault_deposit: 'Einzahlung prüfen',
    vault_withdraw: 'Auszahlung prüfen',
  },
  receives: {
    payment: '{{name}} erhält',
    conversion: 'Sie erhalten',
    onchain_send: 'Diese Adresse erhält',
    vault_deposit: 'Sie zahlen ein',
    vault_withdraw: 'Sie erhalten',
  },
  from: 'Von',
  rate: 'Kurs',
  midRate: 'Mittelkurs',
  fee: 'Gebühr',
  noFee: 'Keine Gebühr',
  networkFee: 'Netzwerkgebühr',
  upTo: 'Bis zu {{amount}}',
  totalCost: 'Gesamtkosten',
  totalCostWithRate: 'Gesamtkosten (Gebühren und Kurs)',
  costUnavailable: 'Kein Kurs verfügbar',
  arrives: 'Ankunft',
  total: 'Sie zahlen',
  remainingLimit: 'Danach bleiben {{amount}} von Ihrem Tageslimit.',
  networkWarning:
    'Prüfen Sie die ganze Adresse und ob der Empfänger {{network}} nutzt. Diese Transaktion lässt sich nicht rückgängig machen.',
  payeeCheck: {
    match: 'Die Empfängerbank bestätigt, dass der Name zu diesem Konto passt.',
    close_match: {
      title: 'Der Name weicht leicht ab',
      message:
        'Die Bank führt dieses Konto unter „{{name}}“. Prüfen Sie, ob das der richtige Empfänger ist.',
    },
    no_match: {
      title: 'Der Name passt nicht zu diesem Konto',
      message:
        'Das Geld könnte an jemand anderen gehen, und Sie erhalten es womöglich nicht zurück. Fragen Sie bei Ihrem Lieferanten nach, unter einer Ihnen bekannten Nummer.',
    },
    not_possible: {
      title: 'Wir konnten den Namen nicht prüfen',
      message:
        'Die Empfängerbank hat ihn nicht bestätigt. Prüfen Sie die IBAN, bevor Sie zahlen.',
    },
  },
  duplicate: {
    title: 'Möglicherweise bereits bezahlt',
    message:
      'Bei einer Zahlung vom {{date}} sind Lieferant, Betrag und Verwendungszweck gleich.',
    view: 'Zahlung ansehen',
  },
  expiresIn: 'Angebot gilt noch',
  expired: 'Angebot abgelaufen',
  refresh: 'Erneuern',
  expirySheet: {
    title: 'Dieses Angebot ist abgelaufen',
    message:
      'Es wurde nichts gesendet. Fordern Sie ein neues Angebot an und prüfen Sie die Beträge, bevor Sie bestätigen.',
    confirm: 'Neues Angebot',
  },
  prompt: '{{amount}} bestätigen',
};
