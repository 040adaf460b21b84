import type { Translations } from '../en';

export const wallet: Translations['wallet'] = {
  title: 'Wallet',
  totalValue: 'Wert der Wallet',
  valueUnavailable: 'Kein Kurs verfügbar',
  balancesAsOf: 'Stand: {{time}}',
  balancesPending: 'Guthaben werden aus den Netzwerken geladen …',
  watchOnlyBadge: 'Nur Ansicht',
  details: 'Details',
  address: 'Wallet-Adresse',
  sendAction: 'Senden',
  receiveAction: 'Erhalten',
  noAssets: {
    title: 'Noch kein Guthaben',
    hint: 'Teilen Sie Ihre Adresse, um Stablecoins zu erhalten. Für Netzwerkgebühren brauchen Sie außerdem etwas ETH.',
  },
  disclaimer:
    'Kryptowerte schwanken stark. Sie sind keine Einlagen und nicht versichert.',
  signingBlocker: {
    loading: 'Ihre Wallet wird geprüft …',
    missing: 'Erstellen oder verbinden Sie zuerst eine Wallet.',
    watchOnly:
      'Diese Wallet können Sie nur ansehen. Geben Sie die Recovery-Phrase ein, um sie zu nutzen.',
    keyMissing:
      'Auf diesem Gerät fehlt der Schlüssel Ihrer Wallet. Stellen Sie ihn mit Ihrer Recovery-Phrase wieder her.',
    unproven:
      'Verbinden Sie Ihre Wallet neu, um sie auf diesem Gerät zu nutzen.',
  },
  accessAction: {
    missing: 'Wallet einrichten',
    watchOnly: 'Phrase eingeben',
    keyMissing: 'Wiederherstellen',
    unproven: 'Neu verbinden',
  },
  setup: {
    title: 'Keine Wallet verbunden',
    hint: 'Halten Sie Stablecoins und bezahlen Sie Lieferanten aus einer Wallet, über die nur Sie verfügen.',
    create: 'Wallet erstellen',
    import: 'Wallet importieren',
    importHint: 'Mit der Recovery-Phrase',
    watch: 'Adresse beobachten',
    watchHint: 'Guthaben sehen, ohne zu senden',
    reconnect: 'Wallet dieses Geräts nutzen',
  },
  connected: 'Wallet verbunden',
  connecting: 'Ihre Wallet wird gesichert. Das dauert einige Sekunden.',
  create: {
    title: 'Wallet erstellen',
    introTitle: 'Nur Sie haben den Schlüssel',
    introHint:
      'Gleich sehen Sie 12 Wörter, Ihre Recovery-Phrase. Halten Sie Stift und Papier bereit.',
    phraseTitle: 'Notieren Sie diese Wörter',
    phraseHint:
      'Halten Sie die Reihenfolge ein und bewahren Sie die Notiz sicher auf.',
    phraseSaved: 'Ich habe sie notiert',
    checkTitle: 'Prüfen Sie Ihre Notiz',
    checkHint: 'Wählen Sie diese drei Wörter anhand Ihrer Notiz.',
    wordQuestion: 'Wort {{position}}',
    checkIncomplete: 'Wählen Sie alle drei Wörter.',
    checkFailed:
      'Das passt nicht zu Ihrer Recovery-Phrase. Gehen Sie zurück und vergleichen Sie sie mit Ihrer Notiz.',
    submit: 'Wallet erstellen',
  },
  phrase: {
    title: 'Recovery-Phrase',
    word: 'Wort {{position}}: {{word}}',
    reveal: 'Phrase anzeigen',
    hide: 'Phrase ausblenden',
    prompt: 'Recovery-Phrase anzeigen',
    warning:
      'Wer diese Wörter kennt, kann alles aus dieser Wallet nehmen. Portolan fragt Sie nie danach.',
    backup: {
      title: 'Ihre einzige Sicherung',
      text: 'Wenn Sie dieses Gerät und die Phrase verlieren, kann niemand Ihr Guthaben wiederherstellen, auch Portolan nicht.',
    },
    secrecy: {
      title: 'Niemals weitergeben',
      text: 'Wer sie kennt, kann über Ihr Guthaben verfügen. Wir fragen Sie nie danach.',
    },
    privacy: {
      title: 'Lassen Sie niemanden mitlesen',
      text: 'Screenshots sind gesperrt, solange die Wörter sichtbar sind.',
    },
  },
  import: {
    title: 'Wallet importieren',
    restoreTitle: 'Wiederherstellen',
    restoreHint:
      'Um {{address}} wiederherzustellen, geben Sie die Recovery-Phrase ein.',
    phraseHint: 'Meist 12 oder 24 Wörter, der Reihe nach.',
    wordCount: { one: '1 Wort', other: '{{count}} Wörter' },
    privacy:
      'Ihre Phrase wird nur auf diesem Gerät gespeichert und nie an Portolan gesendet.',
    submit: 'Wallet importieren',
    restore: 'Wiederherstellen',
    errors: {
      wordCount:
        'Eine Recovery-Phrase hat 12 oder 24 Wörter. Sie haben {{wordCount}} eingegeben.',
      unknownWord:
        'Wort {{position}} kommt in Recovery-Phrasen nicht vor. Prüfen Sie die Schreibweise.',
      checksum:
        'Diese Wörter ergeben keine Recovery-Phrase. Prüfen Sie jedes Wort und die Reihenfolge.',
    },
  },
  watch: {
    title: 'Adresse beobachten',
    notice:
      'Sie sehen Guthaben und Umsätze dieser Adresse. Zum Senden brauchen Sie die Recovery-Phrase.',
    submit: 'Adresse beobachten',
  },
  scan: { action: 'Scannen', title: 'QR-Code scannen' },
  send: {
    title: 'Senden',
    recipient: 'Empfängeradresse',
    asset: 'Kryptowert',
    amount: 'Betrag',
    available: '{{amount}} verfügbar',
    exceedsBalance: 'Sie haben nur {{amount}}.',
    feeDeducted: 'Die Netzwerkgebühr wird von diesem Betrag abgezogen.',
    networkWarning:
      'Prüfen Sie, ob der Empfänger {{asset}} annimmt. Eine Transaktion lässt sich nicht rückgängig machen.',
    requestApplied: 'Aus der Zahlungsanfrage übernommen',
    empty: {
      title: 'Noch nichts zu senden',
      hint: 'Sie brauchen zuerst Stablecoins in Ihrer Wallet.',
    },
    review: 'Prüfen',
  },
  stored: {
    link: 'Recovery-Phrase der Wallet',
    title: 'Gespeicherte Wallets',
    hint: 'Ihre Wallet gehört Ihnen, auch ohne Portolan-Konto. Mit der Recovery-Phrase öffnen Sie sie in jeder kompatiblen Wallet-App.',
  },
  remove: {
    action: 'Wallet entfernen',
    title: 'Diese Wallet entfernen?',
    keyWarning:
      'Der Schlüssel der Wallet wird von diesem Gerät gelöscht. Ohne Ihre Recovery-Phrase ist alles in der Wallet und ihren Vaults endgültig verloren.',
    watchOnlyWarning:
      'Portolan zeigt diese Wallet nicht mehr an. Das Guthaben bleibt, wo es ist.',
    consent: 'Ich habe meine Recovery-Phrase notiert',
    confirm: 'Entfernen',
    prompt: 'Wallet entfernen',
    done: 'Wallet entfernt',
  },
  steps: {
    title: 'Wallet-Schritte',
    label: 'Schritt {{stepNumber}}: {{action}}, {{status}}',
    actions: {
      transfer: '{{symbol}} senden',
      reset_approval: 'Frühere {{symbol}}-Freigabe zurücksetzen',
      approve: 'Genauen {{symbol}}-Betrag freigeben',
      deposit: 'In den Vault einzahlen',
      withdraw: 'Aus dem Vault auszahlen',
      redeem: 'Aus dem Vault auszahlen',
    },
    statuses: {
      unsigned: 'Nicht signiert',
      pending: 'Wird bestätigt',
      succeeded: 'Bestätigt',
      failed: 'Fehlgeschlagen',
    },
    deadline:
      'Signieren Sie bis {{time}}, damit Ihr Kurs gilt. Danach wird der Auftrag abgebrochen.',
    sign: 'Jetzt signieren',
    signPrompt: 'Mit Ihrer Wallet signieren',
    cancel: 'Transaktion abbrechen',
    cancelTitle: 'Transaktion abbrechen?',
    cancelMessage:
      'Der Betrag bleibt in Ihrer Wallet. Netzwerkgebühren für bereits signierte Schritte werden nicht erstattet.',
    cancelConfirm: 'Ja, abbrechen',
    cancelDismiss: 'Beibehalten',
    delayed:
      'Das Netzwerk braucht länger als üblich. Eine höhere Gebühr kann die Transaktion beschleunigen.',
    replace: 'Beschleunigen',
    replaceTitle: 'Transaktion beschleunigen?',
    replaceMessage:
      'Sie wird mit höherer Netzwerkgebühr erneut gesendet. Nur eine der beiden kann ausgeführt werden, Sie zahlen also nicht doppelt.',
    replaceFee: 'Neue max. Netzwerkgebühr',
    replaceConfirm: 'Jetzt signieren',
  },
};
