import type { Translations } from '../en';

export const home: Translations['home'] = {
  totalValue: 'Gesamtwert',
  period: 'Zeitraum des Diagramms',
  periods: { '1W': '1W', '1M': '1M', '3M': '3M', '1Y': '1J', ALL: 'Max' },
  periodNames: {
    '1W': 'Letzte Woche',
    '1M': 'Letzter Monat',
    '3M': 'Letzte 3 Monate',
    '1Y': 'Letzte 12 Monate',
    ALL: 'Gesamter Zeitraum',
  },
  chartFailed: 'Das Diagramm wurde nicht geladen.',
  chartUnavailable: 'Für diesen Zeitraum gibt es noch zu wenige Daten.',
  priceMissing:
    'Für einige Guthaben gibt es gerade keinen Kurs. Sie fehlen daher im Gesamtwert.',
  priceStale:
    'Einige Kurse sind älter als eine Stunde. Der Gesamtwert ist daher ein Näherungswert.',
  pending: {
    count: {
      one: '1 Zahlung unterwegs',
      other: '{{count}} Zahlungen unterwegs',
    },
    title: 'Geld unterwegs',
    emptyTitle: 'Nichts unterwegs',
    emptyHint: 'Abgeschlossene Zahlungen finden Sie unter „Umsätze“.',
  },
  accounts: {
    title: 'Konten',
    emptyTitle: 'Ihre Konten erscheinen nach der Freischaltung',
    emptyHint:
      'Wir eröffnen sie nach der Verifizierung auf Ihren Namen, in den für Sie verfügbaren Währungen.',
  },
  wallet: {
    title: 'Wallet',
    open: 'Wallet öffnen',
    missingTitle: 'Keine Wallet verbunden',
    missingHint: 'Für Stablecoins erstellen oder importieren',
    emptyTitle: 'Ihre Wallet ist leer',
    emptyHint: 'Adresse anzeigen und Kryptowerte erhalten',
  },
  vaults: {
    title: 'Vaults',
    open: 'Alle Vaults',
    apy: '{{apy}} APY, variabel',
    emptyTitle: 'Vaults ansehen',
    emptyHint: 'Variable Rendite auf Stablecoins, mit Risiko',
  },
};
