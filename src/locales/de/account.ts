import type { Translations } from '../en';

export const account: Translations['account'] = {
  title: 'Konto',
  fiatTitle: '{{currency}}-Konto',
  fiatTitles: {
    AUD: 'AUD-Konto',
    CAD: 'CAD-Konto',
    CHF: 'Franken-Konto',
    CNY: 'Yuan-Konto',
    EUR: 'Euro-Konto',
    GBP: 'Pfund-Konto',
    HKD: 'Hongkong-Dollar-Konto',
    JPY: 'Yen-Konto',
    USD: 'US-Dollar-Konto',
  },
  balance: 'Verfügbares Guthaben',
  hideBalances: 'Guthaben ausblenden',
  showBalances: 'Guthaben anzeigen',
  priceMissing: 'Kein Kurs verfügbar',
  priceStale: 'Kurs veraltet',
  status: { frozen: 'Gesperrt', closed: 'Geschlossen' },
  statusNotice: {
    frozen: {
      title: 'Dieses Konto ist gesperrt',
      message:
        'Sie können davon kein Geld senden oder umtauschen. Wenden Sie sich an das Team, das Sie eingeladen hat.',
    },
    closed: {
      title: 'Dieses Konto ist geschlossen',
      message:
        'Es kann kein Geld senden oder empfangen. Umsätze und Kontoauszüge bleiben verfügbar.',
    },
  },
  missing: {
    title: 'Dieses Konto ist nicht mehr verfügbar',
    hint: 'Frühere Transaktionen finden Sie unter „Umsätze“.',
  },
  actions: {
    receive: 'Erhalten',
    pay: 'Zahlen',
    send: 'Senden',
    convert: 'Tauschen',
    statement: 'Auszug',
  },
  bankDetails: {
    title: 'Kontodaten',
    holderName: 'Kontoinhaber',
    iban: 'IBAN',
    bic: 'BIC',
    accountNumber: 'Kontonummer',
    swift: 'SWIFT-Code',
    currency: 'Währung',
    incomingRails: 'Eingänge per',
    outgoingRails: 'Ausgänge per',
    noRails: 'Nicht freigeschaltet',
    share: 'Kontodaten teilen',
    confirmation: 'Kontobestätigung',
  },
  walletAddress: 'Wallet-Adresse',
  verificationBanner: {
    none: {
      title: 'Verifizieren Sie Ihre Identität',
      message:
        'Das dauert wenige Minuten. Danach können Sie Geld erhalten, senden und umtauschen.',
      action: 'Jetzt verifizieren',
    },
    pending: {
      title: 'Verifizierung läuft',
      message:
        'Sie können zahlen und umtauschen, sobald wir Ihre Angaben geprüft haben.',
      action: 'Status ansehen',
    },
    rejected: {
      title: 'Verifizierung abgelehnt',
      message:
        'Sehen Sie nach, woran es lag, und senden Sie Ihre Angaben erneut.',
      action: 'Grund ansehen',
    },
  },
  securityHold: {
    title: 'Sicherheitssperre bis {{time}}',
    message:
      'Nach der Anmeldung auf einem neuen Gerät oder dem Zurücksetzen des Passworts können Ihre Konten nicht an Lieferanten oder Wallets zahlen, die seitdem hinzugefügt oder geändert wurden. Andere Zahlungen sind wie gewohnt möglich.',
  },
};
