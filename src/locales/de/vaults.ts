import type { Translations } from '../en';

export const vaults: Translations['vaults'] = {
  title: 'Vaults',
  detailTitle: 'Vault',
  positions: 'Ihre Positionen',
  available: 'Verfügbare Vaults',
  empty: {
    title: 'Noch keine Vaults',
    hint: 'Hier erscheinen Vaults, sobald sie für Ihr Konto verfügbar sind.',
  },
  missing: {
    title: 'Dieser Vault ist nicht verfügbar',
    hint: 'Gehen Sie zurück zu den Vaults, die Sie nutzen können.',
  },
  variableApy: 'Variabler APY',
  apyUnknown: 'Neu',
  apyPending: 'APY noch unbekannt',
  apyStale: 'Veraltet',
  apyUpdated: 'Aktualisiert: {{elapsed}}',
  apyStaleNotice:
    'Dieser APY ist älter als 24 Stunden. Die aktuelle Rendite kann abweichen.',
  riskNotice:
    'Die Rendite schwankt und ist nicht garantiert. Es bestehen Smart-Contract-, Liquiditäts- und Marktrisiken. Kryptowerte sind keine Einlagen und nicht versichert.',
  vaultRisks: 'Über diesen Vault',
  contract: 'Smart Contract',
  position: {
    currentValue: 'Aktueller Wert Ihrer Position',
    principal: 'Eingezahlt',
    earnings: 'Ertrag',
    loss: 'Verlust',
  },
  projection: {
    title: 'Wertprognose',
    amount: 'Bei Einzahlung von',
    today: 'Heute',
    months: { one: '1 Monat', other: '{{count}} Monate' },
    disclaimer: 'Dies ist eine Schätzung, keine Garantie.',
    unavailable:
      'Eine Prognose erscheint, sobald es für diesen Vault genug Daten gibt.',
  },
  activity: { title: 'Vault-Umsätze', seeAll: 'Alle anzeigen' },
  risks: {
    title: 'Vor Ihrer ersten Einzahlung',
    contract: {
      title: 'Smart-Contract-Risiko',
      text: 'Durch einen Fehler im Code des Vaults oder einen Angriff können Sie Ihre Einzahlung ganz oder teilweise verlieren.',
    },
    liquidity: {
      title: 'Liquiditätsrisiko',
      text: 'Wenn die Mittel des Vaults gebunden sind, müssen Sie eventuell auf eine Auszahlung warten.',
    },
    market: {
      title: 'Marktrisiko',
      text: 'Die Rendite kann sinken und der Kryptowert an Wert verlieren. Nichts ist versichert.',
    },
    consent: 'Ich verstehe und akzeptiere diese Risiken',
  },
  deposit: {
    action: 'Einzahlen',
    title: 'Einzahlen',
    amount: 'Einzahlungsbetrag',
    unavailable: 'Dieser Vault nimmt von Ihrem Konto keine Einzahlungen an.',
    noBalance: 'Ihre Wallet enthält noch keine {{asset}}.',
    convert: 'In {{symbol}} umtauschen',
    notice:
      'Ihre Wallet gibt genau diesen Betrag frei und zahlt ihn dann ein. Sie bestätigen beide Schritte auf einmal.',
  },
  withdraw: {
    action: 'Auszahlen',
    title: 'Auszahlen',
    amount: 'Auszahlungsbetrag',
    all: 'Alles auszahlen',
    notice: 'Das Geld geht als {{asset}} zurück in Ihre Wallet.',
  },
  review: 'Prüfen',
};
