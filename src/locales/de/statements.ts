import type { Translations } from '../en';

export const statements: Translations['statements'] = {
  title: 'Kontoauszüge',
  create: 'Auszug erstellen',
  account: {
    label: 'Konto',
    kinds: { fiat: 'Währungskonto', wallet: 'Wallet', vault: 'Vault' },
    closed: 'Geschlossen',
  },
  period: {
    label: 'Zeitraum',
    quarter: 'Q{{quarter}} {{year}}',
    custom: 'Zeitraum wählen',
  },
  format: {
    label: 'Format',
    names: {
      pdf: 'PDF',
      csv: 'CSV',
      xero: 'Xero',
      quickbooks: 'QuickBooks',
      camt053: 'camt.053',
    },
    hints: {
      pdf: 'Zum Lesen, Drucken oder Senden',
      csv: 'Für Excel und andere Tabellenprogramme',
      xero: 'CSV für den Import in Xero',
      quickbooks: 'CSV für den Import in QuickBooks',
      camt053: 'ISO-20022-XML für Buchhaltungssoftware',
    },
  },
  preparing: 'Ihr Kontoauszug wird erstellt',
  progress: 'Wird erstellt … {{percent}} %',
  failed:
    'Dieser Kontoauszug konnte nicht erstellt werden. Bitte erstellen Sie ihn erneut.',
  rowCount: {
    zero: 'Keine Umsätze',
    one: '1 Umsatz',
    other: '{{count}} Umsätze',
  },
  history: {
    title: 'Ihre Kontoauszüge',
    empty:
      'Erstellte Kontoauszüge bleiben hier, damit Sie sie später erneut teilen können.',
    loadMore: 'Ältere Auszüge anzeigen',
  },
  noAccounts: {
    title: 'Noch keine Kontoauszüge',
    hint: 'Sie können Kontoauszüge erstellen, sobald Sie ein Konto oder eine Wallet haben.',
  },
};
