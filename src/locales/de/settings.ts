import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  groups: { account: 'Konto', display: 'Anzeige', security: 'Sicherheit' },
  displayCurrency: 'Anzeigewährung',
  systemDefault: 'System',
  appearance: { title: 'Design', light: 'Hell', dark: 'Dunkel' },
  language: { title: 'Sprache', nativeName: 'Deutsch' },
  biometrics: {
    title: 'Biometrie',
    hint: 'Sperrt die App beim Start und nach einer Minute Abwesenheit.',
    unavailable:
      'Richten Sie zuerst in den Geräteeinstellungen Gesichtserkennung oder Fingerabdruck ein.',
  },
  version: 'Portolan {{version}}',
  signOut: {
    title: 'Von Portolan abmelden?',
    message:
      'Gespeicherte Guthaben und Umsätze werden von diesem Gerät entfernt. Ein vorhandener Wallet-Schlüssel bleibt erhalten.',
    confirm: 'Ja, abmelden',
  },
  profile: {
    title: 'Profil',
    timeZone: 'Zeitzone',
    memberSince: 'Mitglied seit',
    timeZoneHint: 'Diese Zeitzone gilt für Kontoauszüge und Tageslimits.',
    changeHint:
      'Um Ihre E-Mail-Adresse oder verifizierte Angaben zu ändern, wenden Sie sich an das Team, das Sie eingeladen hat.',
  },
  capabilities: {
    rails: { ONCHAIN: 'Wallet und Vaults', RAMP: 'Krypto-Umtausch' },
    bankRail: '{{rail}}-Überweisungen',
    directions: {
      in: 'Nur Eingänge',
      out: 'Nur Ausgänge',
      both: 'Ein- und Ausgänge',
    },
    businessOnly: 'Senden ist nur mit Firmenkonten möglich.',
    legacy: 'Bestand',
    legacyHint:
      'Bestandsleistungen stammen aus Ihrem früheren Konto und funktionieren wie gewohnt.',
    perTransactionLimit: 'Einzellimit',
    dailyLimit: 'Tageslimit',
    remainingDailyLimit: 'Heute übrig',
    corridors: 'Mögliche Zielländer',
    changeHint:
      'Um ein Limit zu ändern oder eine Währung hinzuzufügen, wenden Sie sich an das Team, das Sie eingeladen hat.',
    emptyTitle: 'Noch nichts freigeschaltet',
    emptyHint:
      'Ihre Währungen und Limits erscheinen hier, sobald das Team, das Sie eingeladen hat, sie freischaltet.',
  },
  devices: {
    title: 'Geräte',
    unnamed: 'Unbekanntes Gerät',
    current: 'Dieses Gerät',
    lastActive: 'Zuletzt aktiv: {{time}}',
    firstSignIn: 'Erste Anmeldung: {{date}}',
    unconfirmed: 'Nicht bestätigt',
    hint: 'Sie erkennen ein Gerät nicht? Melden Sie es ab und ändern Sie dann Ihr Passwort.',
    confirmHint:
      'Dieses Gerät kann erst Geld bewegen, wenn Sie es mit einem Code per E-Mail bestätigen.',
    showMore: 'Weitere Geräte anzeigen',
    signOutTitle: '{{name}} abmelden?',
    signOutMessage:
      'Das Gerät verliert sofort den Zugriff. Um damit wieder Geld zu bewegen, brauchen Sie einen Code per E-Mail.',
    signOutConfirm: 'Gerät abmelden',
    signedOut: '{{name}} ist abgemeldet.',
  },
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    current: 'Aktuelles Passwort',
    submit: 'Passwort speichern',
    hint: 'Ihre anderen Geräte werden abgemeldet.',
    saved: 'Passwort gespeichert. Ihre anderen Geräte sind abgemeldet.',
  },
  deletion: {
    title: 'Daten löschen',
    requested: 'Beantragt am {{date}}',
    requestedHint:
      'Wir senden Ihnen eine E-Mail, sobald Ihre Daten gelöscht sind. Bis dahin können Sie den Antrag zurückziehen.',
    topics: {
      conditions: {
        title: 'Überweisen Sie zuerst Ihr Guthaben',
        text: 'Wir löschen Ihre Daten, sobald Ihre Währungskonten leer sind und keine Zahlung mehr unterwegs ist.',
      },
      erased: {
        title: 'Was wir löschen',
        text: 'Ihre Zugangs- und Identitätsdaten, Ihr Ausweisfoto, Ihre Lieferanten und Kontoauszüge. Ihre Konten werden geschlossen. Laden Sie daher benötigte Auszüge herunter.',
      },
      retained: {
        title: 'Was wir aufbewahren',
        text: 'Die Finanzunterlagen zu Ihren Konten und Transaktionen.',
      },
      wallet: {
        title: 'Ihre Wallet bleibt Ihnen',
        text: 'Mit der Recovery-Phrase öffnen Sie sie in jeder kompatiblen Wallet-App. Stellen Sie sicher, dass Sie die Phrase notiert haben.',
      },
    },
    request: 'Löschung beantragen',
    confirmTitle: 'Löschung beantragen?',
    confirmMessage:
      'Nach der Löschung können Sie sich nicht mehr anmelden, und wir können Ihre Daten nicht wiederherstellen.',
    confirm: 'Antrag senden',
    withdraw: 'Antrag zurückziehen',
  },
};
