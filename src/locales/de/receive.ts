import type { Translations } from '../en';

export const receive: Translations['receive'] = {
  title: 'Geld erhalten',
  method: 'Erhalten per',
  methods: { bank: 'Überweisung', wallet: 'Wallet' },
  empty: {
    title: 'Ihre Konten erscheinen nach der Freischaltung',
    hint: 'Dann können Sie die Kontodaten mit allen teilen, die an Sie zahlen.',
  },
  bank: {
    epcCodeLabel: 'QR-Code für eine SEPA-Überweisung auf dieses Konto',
    epcCodeHint: 'Banking-Apps füllen mit diesem Code die Überweisung aus.',
    textCodeLabel: 'QR-Code mit den Kontodaten',
    textCodeHint: 'Dieser Code enthält die Kontodaten unten.',
    swiftNotice:
      'Überweisen Sie {{currency}} von Ihren eigenen Konten oder über für Sie zugelassene Absender. Andere SWIFT-Überweisungen gehen an den Absender zurück.',
  },
  wallet: {
    codeLabel: 'QR-Code mit der Wallet-Adresse',
    warningTitle: 'Nur das Netzwerk {{network}} verwenden',
    warning:
      'Hier unterstützt: {{symbols}}. Andere Kryptowerte und alles, was über ein nicht unterstütztes Netzwerk gesendet wird, können endgültig verloren gehen.',
    noNetworks:
      'Gerade ist kein Netzwerk verfügbar. Versuchen Sie es später erneut.',
    share: 'Adresse teilen',
    shareText:
      'Wallet-Adresse: {{address}}\nNetzwerk: nur {{network}}\nKryptowerte: {{symbols}}',
    watchOnlyTitle: 'Dieses Gerät kann von dieser Adresse nichts senden',
    watchOnly:
      'Nutzen Sie sie nur, wenn Sie die zugehörige Recovery-Phrase haben.',
    missingTitle: 'Keine Wallet verbunden',
    missingHint:
      'Erstellen oder importieren Sie eine Wallet, um eine Adresse zu erhalten.',
    setUp: 'Wallet einrichten',
  },
};
