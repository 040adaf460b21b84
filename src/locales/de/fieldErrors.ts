import type { Translations } from '../en';

export const fieldErrors: Translations['fieldErrors'] = {
  invalid: 'Prüfen Sie diese Eingabe.',
  required: 'Füllen Sie dieses Feld aus.',
  selection_required: 'Wählen Sie eine Option.',
  consent_required: 'Setzen Sie das Häkchen, um fortzufahren.',
  too_short: 'Die Eingabe ist zu kurz.',
  too_small: 'Geben Sie einen Betrag über null ein.',
  too_long: 'Die Eingabe ist zu lang.',
  max_length: 'Verwenden Sie höchstens {{count}} Zeichen.',
  invalid_amount: 'Geben Sie den Betrag als Zahl ein.',
  ambiguous_amount:
    'Der Betrag ist nicht eindeutig. Lassen Sie das Tausendertrennzeichen weg und trennen Sie Nachkommastellen mit „{{decimalSeparator}}“.',
  amount_not_positive: 'Geben Sie einen Betrag über null ein.',
  amount_too_large: 'Dieser Betrag ist zu hoch.',
  too_many_decimals: 'Dieser Betrag hat zu viele Nachkommastellen.',
  max_decimals: {
    zero: 'Geben Sie einen Betrag ohne Nachkommastellen ein.',
    one: 'Verwenden Sie höchstens 1 Nachkommastelle.',
    other: 'Verwenden Sie höchstens {{count}} Nachkommastellen.',
  },
  iban_invalid: 'Diese IBAN ist ungültig. Prüfen Sie sie auf Tippfehler.',
  bic_invalid: 'Geben Sie einen gültigen SWIFT/BIC mit 8 oder 11 Zeichen ein.',
  email_invalid: 'Geben Sie eine gültige E-Mail-Adresse ein.',
  email_taken:
    'Zu dieser E-Mail-Adresse gibt es schon ein Konto. Melden Sie sich an.',
  password_incorrect: 'Das ist nicht Ihr aktuelles Passwort.',
  date_range_invalid: 'Wählen Sie einen Zeitraum, der bereits begonnen hat.',
  format_unsupported: 'Wählen Sie für dieses Konto ein anderes Format.',
  date_invalid: 'Prüfen Sie dieses Datum.',
  too_young: 'Sie müssen mindestens 18 Jahre alt sein.',
  photo_invalid:
    'Wir können dieses Foto nicht lesen. Nehmen Sie ein neues auf oder wählen Sie ein anderes.',
  photo_too_large:
    'Dieses Foto ist zu groß. Nehmen Sie ein neues auf oder wählen Sie ein anderes.',
  account_number_invalid: 'Geben Sie 4 bis 34 Buchstaben oder Ziffern ein.',
  conflicts_with_iban: 'Geben Sie entweder eine IBAN oder eine Kontonummer an.',
  country_invalid:
    'Wir erkennen dieses Land nicht. Verwenden Sie den zweistelligen Ländercode, z. B. DE.',
  currency_invalid: 'Wählen Sie eine Währung aus der Liste.',
  time_zone_invalid:
    'Wir erkennen die Zeitzone Ihres Geräts nicht. Prüfen Sie die Einstellungen für Datum und Uhrzeit.',
  currency_unsupported:
    'Diese Währung wird nicht unterstützt. Wählen Sie eine andere.',
  stablecoin_mismatch:
    'Für diese Währung gibt es keinen passenden Stablecoin. Wählen Sie eine andere Währung.',
  stablecoin_not_on_network:
    'Dieser Stablecoin ist in diesem Netzwerk nicht verfügbar. Wählen Sie ein anderes Netzwerk.',
  amount_ambiguous:
    'Der Betrag ist nicht eindeutig. Schreiben Sie ihn mit zwei Nachkommastellen, z. B. 1234,00.',
  amount_negative:
    'Eine Zahlung darf nicht negativ sein. Geben Sie einen Betrag über null ein.',
  amount_invalid: 'Geben Sie den Betrag als Zahl ein.',
  amount_currency_mismatch:
    'Das Symbol am Betrag passt nicht zur Währung. Korrigieren Sie eines von beiden.',
  scientific_notation:
    'Ihr Tabellenprogramm hat diese Zahl gekürzt, daher fehlen Ziffern. Geben Sie sie vollständig ein.',
  extra_cells:
    'Diese Zeile hat mehr Zellen als die Kopfzeile. Suchen Sie nach einem überzähligen Trennzeichen.',
  address_invalid:
    'Geben Sie eine Wallet-Adresse ein: 0x, gefolgt von 40 Zeichen.',
  address_checksum:
    'Diese Adresse enthält einen Tippfehler. Kopieren Sie sie erneut vom Empfänger.',
  network_unsupported:
    'Diese Adresse gehört zu einem Netzwerk, das Portolan nicht unterstützt. Bitten Sie um eine Adresse in einem unterstützten Netzwerk.',
  address_is_contract:
    'Das ist der Smart Contract eines Tokens, keine Wallet. Was Sie dorthin senden, wäre verloren.',
  address_is_own: 'Das ist Ihre eigene Wallet-Adresse.',
  payment_uri_invalid:
    'Wir können diese Zahlungsanfrage nicht lesen. Bitten Sie um die reine Adresse.',
  payment_uri_token_unsupported:
    'Diese Anfrage gilt für einen Token, den Portolan nicht unterstützt. Vereinbaren Sie einen anderen.',
  differs_from_saved:
    'Das weicht vom gespeicherten Lieferanten ab. Wenn sich seine Daten wirklich geändert haben, bearbeiten Sie zuerst den Lieferanten.',
  supplier_unknown:
    'Kein gespeicherter Lieferant hat diesen Namen. Korrigieren Sie ihn oder ergänzen Sie Kontodaten oder Wallet-Adresse.',
  supplier_ambiguous:
    'Mehrere gespeicherte Lieferanten haben diesen Namen. Ergänzen Sie das Konto oder die Adresse.',
  similar_address:
    'Diese Adresse ähnelt der eines gespeicherten Lieferanten, ist aber eine andere. Fragen Sie dort nach.',
};
