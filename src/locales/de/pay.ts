import type { Translations } from '../en';

export const pay: Translations['pay'] = {
  title: 'Zahlen',
  send: 'Zahlung senden',
  unverifiedTitle: 'Lieferanten per Überweisung oder Stablecoin bezahlen',
  unverifiedHint: 'Sie sehen den Kurs und alle Gebühren, bevor Sie bestätigen.',
  actions: {
    addSupplier: 'Neuer Lieferant',
    scan: 'Rechnung scannen',
    batch: 'Mehrere bezahlen',
  },
  chooseSupplier: 'An wen zahlen Sie?',
  manageSuppliers: 'Verwalten',
  formTitle: 'Neue Zahlung',
  amount: 'Betrag',
  amountSide: 'Fester Betrag',
  sides: { amountOut: 'Kommt an', amountIn: 'Sie zahlen' },
  feeHint: 'Etwaige Gebühren kommen hinzu.',
  available: '{{amount}} verfügbar',
  reference: 'Verwendungszweck',
  referencePlaceholder: 'Rechnungsnummer',
  review: 'Prüfen',
  duplicatePayment: 'Erneut zahlen',
  offline: 'Sie können wieder zahlen, sobald Sie online sind.',
  supplierDeleted: 'Dieser Lieferant wurde gelöscht',
  arrival: { minutes: 'In Minuten', today: 'Heute', date: 'Bis {{date}}' },
  routes: {
    title: 'Zahlungsweg',
    fromAccount: '{{method}} vom {{currency}}-Konto',
    fromWallet: '{{method}} aus Ihrer Wallet',
    hint: 'Geben Sie ein, was ankommen soll, um Kosten und Dauer zu vergleichen.',
    comparisonFailed:
      'Wir konnten die Kosten gerade nicht vergleichen. Sie sehen alle Kosten, bevor Sie bestätigen.',
    cost: 'Kostet {{amount}}',
    total: 'Sie zahlen {{amount}}',
    cheapest: 'Am günstigsten',
    fastest: 'Am schnellsten',
    noneTitle: 'Noch kein Zahlungsweg für diesen Lieferanten',
    noneHint:
      'Ihr Konto kann mit diesen Daten keine {{currency}} in dieses Land senden: {{country}}. Ergänzen Sie einen anderen Zahlungsweg oder fragen Sie das Team, das Sie eingeladen hat.',
  },
  limits:
    'Ihr {{rail}}-Limit beträgt {{limit}} pro Zahlung. Heute sind noch {{remaining}} übrig.',
  charges: {
    label: 'Entgelte anderer Banken',
    options: { OUR: 'Ich zahle (OUR)', SHA: 'Geteilt (SHA)' },
    hint: {
      OUR: 'Ihre Gebühr deckt sie ab, der volle Betrag kommt an.',
      SHA: 'Bei geteilten Entgelten können beteiligte Banken ihre vom Betrag abziehen. Es kann also weniger ankommen.',
    },
  },
  scan: {
    title: 'Rechnung scannen',
    hint: 'Richten Sie die Kamera auf den GiroCode (SEPA-QR-Code) der Rechnung.',
    errors: {
      not_epc:
        'Das ist kein GiroCode. Suchen Sie ihn bei der Bankverbindung auf der Rechnung.',
      invalid_details:
        'Name, IBAN oder BIC in diesem Code ist ungültig. Bitten Sie Ihren Lieferanten um eine neue Rechnung.',
      invalid_amount:
        'Dieser Code enthält keinen gültigen Eurobetrag. Geben Sie die Zahlung selbst ein.',
    },
  },
};
