import type { Translations } from '../en';

export const batches: Translations['batches'] = {
  title: 'Sammelzahlungen',
  introTitle: 'Viele Lieferanten auf einmal bezahlen',
  introHint:
    'Kombinieren Sie Überweisungen und Stablecoins, bis zu 1.000 Zahlungen. Sie prüfen alle zusammen und bestätigen einmal.',
  importFile: 'CSV-Datei importieren',
  chooseSuppliers: 'Lieferanten wählen',
  recent: 'Ihre Sammelzahlungen',
  empty: 'Hier erscheinen Entwürfe und frühere Sammelzahlungen.',
  status: {
    draft: 'Nicht bezahlt',
    unsigned: 'Signatur fehlt',
    unpaid: '{{count}} offen',
    pending: 'In Bearbeitung',
    returned: 'Mit Rückbuchung',
    completed: 'Ausgeführt',
  },
  continue: {
    zero: 'Weiter',
    one: 'Weiter mit 1 Lieferanten',
    other: 'Weiter mit {{count}} Lieferanten',
  },
  selectionRequired: 'Wählen Sie die Lieferanten, die Sie bezahlen möchten.',
  amountsTitle: 'Beträge eingeben',
  reviewTitle: 'Zahlungen prüfen',
  paymentCount: { one: '1 Zahlung', other: '{{count}} Zahlungen' },
  networkFees: 'Netzwerkgebühren auf {{network}}',
  marginHint:
    'Kurse und Netzwerkgebühren werden beim Bestätigen festgelegt. Übersteigen sie einen Höchstbetrag oben, fragen wir erneut nach.',
  limitsTitle: 'Tageslimits nach dieser Sammelzahlung',
  limitRemaining: '{{name}}: {{amount}} übrig',
  limitExceeded: '{{name}}: {{amount}} über dem Limit',
  rails: { ONCHAIN: 'Wallet', RAMP: 'Umtausch' },
  errorCount: {
    one: 'Korrigieren oder entfernen Sie 1 Zeile, um fortzufahren.',
    other: 'Korrigieren oder entfernen Sie {{count}} Zeilen, um fortzufahren.',
  },
  warningCount: {
    one: 'Zu 1 Zahlung gibt es eine Warnung. Prüfen Sie sie in der Liste, bevor Sie bestätigen.',
    other:
      'Zu {{count}} Zahlungen gibt es Warnungen. Prüfen Sie sie in der Liste, bevor Sie bestätigen.',
  },
  unnamed: 'Ohne Namen',
  newSupplier: 'Neuer Lieferant',
  payeeCheck: {
    match: 'Name passt zum Konto',
    close_match: 'Die Bank führt dieses Konto unter „{{name}}“.',
    no_match: 'Der Name passt nicht zu diesem Konto.',
    not_possible: 'Wir konnten den Namen nicht prüfen.',
  },
  duplicateRow:
    'Lieferant, Betrag und Verwendungszweck wie in Zeile {{number}}.',
  nothingToPay: 'In dieser Sammelzahlung ist nichts mehr offen',
  confirm: {
    one: '1 Zahlung bestätigen',
    other: '{{count}} Zahlungen bestätigen',
  },
  sign: { one: '1 Zahlung signieren', other: '{{count}} Zahlungen signieren' },
  signingProgress: '{{count}} von {{total}} wird gesendet',
  recipient: 'Empfänger',
  cheapestRoute: 'Günstigster Zahlungsweg',
  removeRow: 'Entfernen',
  retryRow: 'Erneut versuchen',
  reviewUnpaid: {
    one: '1 offene Zahlung prüfen',
    other: '{{count}} offene Zahlungen prüfen',
  },
  progress: {
    title: 'Fortschritt',
    label: 'Ausgeführte Zahlungen',
    count: '{{count}} von {{total}}',
    complete: 'Alle Zahlungen sind angekommen.',
    inTransit: '{{count}} unterwegs',
    unsigned: '{{count}} zu signieren',
    unpaid: '{{count}} offen',
    returned: '{{count}} zurückgebucht',
  },
  interrupted: {
    title: 'Eine Sammelzahlung ist noch offen',
    message: {
      one: '1 Zahlung braucht noch Ihre Signatur.',
      other: '{{count}} Zahlungen brauchen noch Ihre Signatur.',
    },
    action: 'Fortsetzen',
  },
  deletion: {
    action: 'Sammelzahlung löschen',
    title: 'Sammelzahlung löschen?',
    message: 'Daraus wurde nichts bezahlt. Ihre Korrekturen gehen verloren.',
  },
};
