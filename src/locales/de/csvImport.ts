import type { Translations } from '../en';

export const csvImport: Translations['csvImport'] = {
  chooseFile: 'CSV-Datei wählen',
  chooseAnotherFile: 'Weitere Datei importieren',
  shareTemplate: 'Vorlage teilen',
  row: 'Zeile {{number}}',
  columns: {
    name: 'Name',
    country: 'Land',
    city: 'Ort',
    currency: 'Währung',
    amount: 'Betrag',
    reference: 'Verwendungszweck',
    iban: 'IBAN',
    accountNumber: 'Kontonummer',
    swift: 'SWIFT/BIC',
    address: 'Wallet-Adresse',
    network: 'Netzwerk',
  },
  suppliers: {
    title: 'Lieferantenimport',
    introTitle: 'Lieferanten aus einer Tabelle anlegen',
    introHint:
      'Eine Zeile pro Lieferant, mit Name, Land, Währung und Kontodaten oder Wallet-Adresse. Bereits gespeicherte Lieferanten werden nie geändert.',
    created: {
      zero: 'Keine Lieferanten angelegt',
      one: '1 Lieferant angelegt',
      other: '{{count}} Lieferanten angelegt',
    },
    existing: {
      one: '1 war bereits gespeichert.',
      other: '{{count}} waren bereits gespeichert.',
    },
    invalid: {
      one: '1 Zeile wurde ausgelassen. Korrigieren Sie sie und importieren Sie die Datei erneut.',
      other:
        '{{count}} Zeilen wurden ausgelassen. Korrigieren Sie sie und importieren Sie die Datei erneut.',
    },
  },
};
