import type { Translations } from '../en';

export const verification: Translations['verification'] = {
  title: 'Verifizierung',
  steps: {
    email: {
      title: 'E-Mail bestätigen',
      hint: 'Geben Sie den sechsstelligen Code ein, den wir an {{email}} gesendet haben.',
    },
    person: {
      title: 'Über Sie',
      hint: 'Geben Sie Ihre Daten genau so ein, wie sie in Ihrem Ausweis stehen.',
    },
    company: {
      title: 'Ihre Firma',
      hint: 'Ihre Konten werden auf diesen Namen geführt.',
    },
    homeAddress: {
      title: 'Ihr Wohnsitz',
      hint: 'Banken brauchen diese Adresse für Ihre Überweisungen.',
    },
    companyAddress: {
      title: 'Firmenadresse',
      hint: 'Banken brauchen diese Adresse für Ihre Überweisungen.',
    },
    photo: {
      title: 'Ein Foto Ihres Ausweises',
      hint: 'Verwenden Sie Reisepass oder Personalausweis. Zeigen Sie alle vier Ecken und vermeiden Sie Spiegelungen.',
    },
  },
  fields: {
    legalName: 'Name laut Ausweis',
    dateOfBirth: 'Geburtsdatum',
    companyName: 'Firmenname',
    registrationNumber: 'Registernummer',
    country: 'Land',
    city: 'Ort',
    addressLine: 'Straße und Hausnummer',
  },
  photo: {
    preview: 'Ihr Ausweisfoto',
    take: 'Foto aufnehmen',
    retake: 'Neu aufnehmen',
    choose: 'Foto auswählen',
    required: 'Fügen Sie ein Foto Ihres Ausweises hinzu.',
    cameraDenied:
      'Erlauben Sie den Kamerazugriff in den Geräteeinstellungen oder wählen Sie ein vorhandenes Foto.',
  },
  emailHelp:
    'Keine E-Mail erhalten? Sehen Sie im Spam-Ordner nach. Ist die Adresse falsch, bitten Sie das Team, das Sie eingeladen hat, um Korrektur.',
  privacy:
    'Wir senden diese Angaben und das Foto an unseren Verifizierungspartner.',
  submit: 'Zur Prüfung senden',
  resubmit: 'Erneut senden',
  goHome: 'Zur Startseite',
  status: {
    none: 'Nicht verifiziert',
    pending: 'In Prüfung',
    verified: 'Verifiziert',
    rejected: 'Abgelehnt',
  },
  result: {
    pending: {
      title: 'Wir prüfen Ihre Angaben',
      hint: 'Sie können sich inzwischen umsehen. Zahlen und umtauschen können Sie nach der Verifizierung.',
    },
    verified: {
      title: 'Sie sind verifiziert',
      hint: 'Ihre Konten erscheinen auf der Startseite, sobald sie freigeschaltet sind.',
    },
    rejected: {
      title: 'Wir konnten Sie nicht verifizieren',
      hint: 'Beheben Sie das unten genannte Problem und senden Sie Ihre Angaben erneut.',
    },
  },
  reasons: {
    unknown: 'Ihre Angaben konnten nicht bestätigt werden.',
    document_unreadable: 'Das Foto Ihres Ausweises war nicht lesbar.',
    document_expired: 'Ihr Ausweis ist abgelaufen.',
    name_mismatch:
      'Der eingegebene Name stimmt nicht mit Ihrem Ausweis überein.',
  },
};
