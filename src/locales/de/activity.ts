import type { Translations } from '../en';

export const activity: Translations['activity'] = {
  search: 'Name, Verwendungszweck',
  filterLabel: '{{name}}: {{value}}',
  period: {
    title: 'Zeitraum',
    allTime: 'Gesamter Zeitraum',
    custom: 'Zeitraum wählen',
    range: '{{from}} – {{to}}',
    from: 'Von',
    to: 'Bis',
    apply: 'Umsätze anzeigen',
    orderError: 'Wählen Sie ein Datum, das nicht vor dem Startdatum liegt.',
  },
  currency: { title: 'Währung', all: 'Alle Währungen' },
  direction: {
    title: 'Richtung',
    all: 'Alle Richtungen',
    in: 'Eingänge',
    out: 'Ausgänge',
    internal: 'Umbuchungen',
  },
  status: { title: 'Status', all: 'Alle Status', pending: 'Unterwegs' },
  summary: {
    moneyIn: 'Eingänge',
    moneyOut: 'Ausgänge',
    conversionCost: 'Tauschkosten',
    priceMissing: 'Kein Kurs',
    unavailable: 'Nicht verfügbar',
  },
  empty: {
    title: 'Noch keine Umsätze',
    hint: 'Hier erscheinen Zahlungen, Umtausche und Geldeingänge.',
  },
  noMatches: {
    title: 'Keine passenden Umsätze',
    hint: 'Ändern Sie die Suche oder setzen Sie weniger Filter.',
    action: 'Filter löschen',
  },
};
