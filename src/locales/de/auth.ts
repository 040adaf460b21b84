import type { Translations } from '../en';

export const auth: Translations['auth'] = {
  email: 'E-Mail',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  passwordHint: 'Verwenden Sie mindestens {{count}} Zeichen.',
  useOtp: 'Einmalcode verwenden',
  usePassword: 'Passwort verwenden',
  signOut: 'Abmelden',
  userTypes: { business: 'Firma', individual: 'Privatperson' },
  welcome: {
    tagline: 'Ihre Konten und Ihre Wallet an einem Ort',
    invitationCode: 'Einladungscode',
    alreadyMember: 'Schon Mitglied?',
    sessionExpired: 'Dieses Gerät wurde abgemeldet. Melden Sie sich erneut an.',
  },
  signUp: {
    title: 'Konto erstellen',
    accountType: 'Kontoart',
    submit: 'Konto erstellen',
  },
  signIn: {
    title: 'Willkommen zurück',
    submit: 'Anmelden',
    forgotPassword: 'Passwort vergessen?',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    hint: 'Wählen Sie ein neues Passwort und bestätigen Sie es mit einem Code per E-Mail.',
    consequences:
      'Ihre anderen Geräte werden abgemeldet. 24 Stunden lang können Sie von Ihren Währungskonten nicht an neue oder geänderte Empfänger zahlen.',
  },
  otp: {
    title: 'Prüfen Sie Ihre E-Mails',
    sent: 'Wir haben einen sechsstelligen Code an {{email}} gesendet.',
    sentIfMember:
      'Wenn es zu {{email}} ein Portolan-Konto gibt, ist ein sechsstelliger Code unterwegs.',
    label: 'Einmalcode',
    request: 'Code per E-Mail senden',
    submit: 'Code bestätigen',
    resend: 'Neuen Code senden',
    resent:
      'Wir haben einen neuen Code gesendet. Frühere Codes gelten nicht mehr.',
    incomplete: 'Geben Sie alle sechs Ziffern ein.',
    wrong:
      'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  },
  device: {
    title: 'Gerät bestätigen',
    hint: 'Bevor Sie mit diesem Gerät Geld bewegen oder Ihr Konto ändern, geben Sie den Code ein, den wir an {{email}} gesendet haben.',
  },
  biometrics: {
    title: 'Portolan mit Biometrie schützen?',
    hint: 'Entsperren Sie die App beim Öffnen und nach einer Minute Abwesenheit per Gesicht oder Fingerabdruck.',
    enable: 'Biometrie aktivieren',
    skip: 'Nicht jetzt',
    prompt: 'Bestätigen Sie, dass Sie es sind',
  },
  lock: {
    title: 'Portolan ist gesperrt',
    hint: 'Entsperren Sie per Gesicht, Fingerabdruck oder Gerätecode.',
    unlock: 'Entsperren',
    prompt: 'Portolan entsperren',
  },
};
