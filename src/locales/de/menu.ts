import type { Translations } from '../en';

export const menu: Translations['menu'] = {
  userType: { individual: 'Privatperson', business: 'Firma' },
  groups: { money: 'Finanzen', account: 'Konto' },
  profile: 'Ihr Profil',
  suppliers: 'Lieferanten',
  wallet: 'Wallet',
  vaults: 'Vaults',
  statements: 'Kontoauszüge',
  settings: 'Einstellungen',
  capabilities: 'Limits und Länder',
  quickActions: {
    title: 'Schnellzugriff',
    pay: { title: 'Lieferanten bezahlen', hint: 'Alle Gebühren vorab sehen' },
    receive: { title: 'Geld erhalten', hint: 'Kontodaten oder QR-Code teilen' },
    convert: { title: 'Tauschen', hint: 'Zwischen Ihren Guthaben umbuchen' },
    send: { title: 'Aus der Wallet senden', hint: 'An eine Wallet-Adresse' },
    addSupplier: {
      title: 'Lieferanten anlegen',
      hint: 'Daten für das nächste Mal speichern',
    },
    emptyTitle: 'Noch nichts freigeschaltet',
    emptyHint:
      'Hier erscheinen Aktionen, sobald Ihre Konten freigeschaltet sind.',
  },
};
