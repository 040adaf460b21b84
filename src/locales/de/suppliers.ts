import type { Translations } from '../en';

export const suppliers: Translations['suppliers'] = {
  title: 'Lieferanten',
  search: 'Lieferanten suchen',
  add: 'Anlegen',
  addTitle: 'Neuer Lieferant',
  addFirst: 'Lieferanten anlegen',
  import: 'CSV-Import',
  edit: 'Lieferanten ändern',
  emptyTitle: 'Noch keine Lieferanten',
  emptyHint:
    'Speichern Sie Kontodaten oder Wallet-Adresse einmal und zahlen Sie danach in wenigen Schritten.',
  fields: {
    name: 'Name',
    nameHint: 'Wie bei der Bank hinterlegt.',
    country: 'Land',
    currency: 'Währung',
    methods: 'Zahlungswege',
    method: 'Üblicher Zahlungsweg',
    accountType: 'Kontodaten',
    iban: 'IBAN',
    accountNumber: 'Kontonummer',
    swift: 'SWIFT/BIC',
    city: 'Ort',
    swiftHint: 'Für SWIFT nötig, für SEPA nicht.',
    addressLine: 'Straße und Hausnummer',
    address: 'Wallet-Adresse',
    walletAsset: 'Stablecoin und Netzwerk',
    walletAssetHint:
      'Fragen Sie Ihren Lieferanten, welches Netzwerk er nutzt. In einem anderen kann das Geld verloren gehen.',
    noWalletAsset:
      'Wählen Sie zuerst eine Währung, für die es einen Stablecoin gibt.',
  },
  methods: { bank: 'Bank', crypto: 'Wallet', both: 'Beides' },
  accountTypes: { iban: 'IBAN', accountNumber: 'Keine IBAN' },
  scannedHint:
    'Diese IBAN ist neu für Sie. Wenn ein Lieferant geänderte Kontodaten nennt, fragen Sie zuerst telefonisch nach.',
  save: 'Lieferanten speichern',
  saved: '{{name}} gespeichert',
  similarAddress: {
    title: 'Ähnelt einer gespeicherten Adresse',
    message:
      'Sie beginnt und endet wie die Adresse von {{name}}, ist aber eine andere. Betrüger erzeugen ähnliche Adressen, damit Sie sie versehentlich kopieren.',
    savedAddress: 'Gespeicherte Adresse',
    newAddress: 'Neue Adresse',
    confirm: 'Trotzdem speichern',
    cancel: 'Adresse prüfen',
  },
  deletion: {
    action: 'Lieferanten löschen',
    title: '{{name}} löschen?',
    message: 'Ihre bisherigen Zahlungen bleiben unter „Umsätze“ sichtbar.',
    done: '{{name}} gelöscht',
  },
};
