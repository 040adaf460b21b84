import type { Translations } from '../en';

export const errors: Translations['errors'] = {
  unknown: 'Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.',
  network_error:
    'Portolan ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  timeout:
    'Das dauert zu lange. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  server_error:
    'Portolan hat gerade eine Störung. Bitte versuchen Sie es in Kürze erneut.',
  not_found:
    'Wir konnten den Eintrag nicht finden. Vielleicht wurde er entfernt.',
  rate_limited:
    'Zu viele Versuche. Warten Sie kurz und versuchen Sie es erneut.',
  validation_failed:
    'Einige Angaben stimmen nicht. Prüfen Sie sie und versuchen Sie es erneut.',
  invitation_invalid: 'Einladung ungültig',
  invalid_credentials: 'E-Mail-Adresse oder Passwort ist falsch.',
  token_invalid: 'Dieses Gerät wurde abgemeldet. Melden Sie sich erneut an.',
  user_suspended:
    'Die Anmeldung ist für dieses Konto gesperrt. Wenden Sie sich an das Team, das Sie eingeladen hat.',
  device_not_verified:
    'Bestätigen Sie dieses Gerät mit einem Code per E-Mail, um fortzufahren.',
  kyc_already_submitted: 'Ihre Angaben liegen uns bereits vor.',
  request_entity_too_large:
    'Diese Datei ist zu groß. Wählen Sie eine kleinere.',
  verification_required:
    'Das ist möglich, sobald Ihre Identität verifiziert ist.',
  capability_missing:
    'Das ist für Ihr Konto nicht freigeschaltet. Wählen Sie einen anderen Weg oder fragen Sie das Team, das Sie eingeladen hat.',
  asset_disabled:
    'Dieser Kryptowert ist in Ihrem Land nicht verfügbar. Wählen Sie einen anderen.',
  security_hold:
    'Zu Ihrer Sicherheit können Sie erst ab {{endsAt}} an neue oder geänderte Empfänger zahlen.',
  account_missing:
    'Sie haben kein aktives Konto in dieser Währung. Wählen Sie eine andere.',
  account_frozen:
    'Dieses Konto ist gesperrt, daher kann kein Geld abgehen. Wenden Sie sich an das Team, das Sie eingeladen hat.',
  insufficient_funds:
    'Dafür fehlen Ihnen {{missingAmount}}, einschließlich Gebühren.',
  amount_too_small:
    'Dieser Betrag ist nach Abzug der Gebühren zu niedrig. Geben Sie einen höheren ein.',
  limit_exceeded_per_transaction:
    'Das übersteigt Ihr Limit von {{limit}} pro Zahlung.',
  limit_exceeded_daily:
    'Das übersteigt Ihr Tageslimit von {{limit}}. Heute können Sie noch {{remaining}} senden.',
  quote_expired:
    'Das Angebot ist abgelaufen, es wurde kein Geld bewegt. Fordern Sie ein neues Angebot an.',
  quote_used:
    'Sie haben dieses Angebot bereits bestätigt. Sie finden es unter „Umsätze“.',
  supplier_changed:
    'Die Daten dieses Lieferanten wurden gerade geändert. Gehen Sie zurück und prüfen Sie sie.',
  price_unavailable:
    'Uns liegt kein aktueller Kurs vor. Bitte versuchen Sie es in Kürze erneut.',
  partner_unavailable:
    'Unser Zahlungspartner antwortet nicht. Bitte versuchen Sie es in Kürze erneut.',
  partner_rejected:
    'Unser Zahlungspartner kann diesen Auftrag nicht ausführen. Prüfen Sie die Angaben oder wählen Sie einen anderen Weg.',
  status_conflict:
    'Der Stand hat sich inzwischen geändert. Prüfen Sie den Status.',
  csv_too_large:
    'Diese Datei ist größer als {{maxMegabytes}} MB. Teilen Sie sie in kleinere Dateien auf.',
  csv_not_utf8:
    'Wir können diese Datei nicht lesen. Speichern Sie sie in Ihrem Tabellenprogramm als „CSV UTF-8“.',
  csv_malformed:
    'In Zeile {{rowNumber}} steht ein Anführungszeichen an der falschen Stelle. Korrigieren Sie es und speichern Sie die Datei erneut.',
  csv_columns_missing:
    'Die Datei braucht diese Spalten: {{columns}}. Die Vorlage zeigt den Aufbau.',
  csv_column_duplicate:
    'Die Datei enthält die Spalte „{{column}}“ mehrfach. Behalten Sie nur eine.',
  csv_empty:
    'Diese Datei hat keine Zeilen unter der Kopfzeile. Ergänzen Sie mindestens eine.',
  csv_too_many_rows:
    'Diese Datei hat mehr als {{maxRowCount}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
  wallet_key_unavailable:
    'Dieses Gerät kann den Schlüssel Ihrer Wallet nicht lesen. Stellen Sie die Wallet mit Ihrer Recovery-Phrase wieder her.',
  wallet_storage_failed:
    'Dieses Gerät konnte die Wallet nicht sicher speichern. Bitte versuchen Sie es erneut.',
  wallet_phrase_mismatch:
    'Diese Recovery-Phrase gehört zu einer anderen Wallet. Um zu wechseln, entfernen Sie zuerst die aktuelle.',
  wallet_review_mismatch:
    'Diese Transaktion weicht von dem ab, was Sie geprüft haben. Ihre Wallet hat sie daher nicht signiert. Brechen Sie sie ab und beginnen Sie neu.',
  wallet_domain_mismatch:
    'Ihre Wallet konnte nicht bestätigen, dass diese Anfrage von Portolan stammt, und hat sich nicht verbunden.',
  order_pending:
    'Unser Partner hat diesen Umtausch noch nicht angenommen. Signieren Sie gleich noch einmal.',
  batch_changed:
    'Diese Sammelzahlung wurde geändert. Prüfen Sie sie erneut, bevor Sie bestätigen.',
  max_debit_exceeded:
    'Die Kurse haben sich geändert: Die Summe beträgt jetzt {{total}} und übersteigt die bestätigten {{maxDebit}}. Prüfen Sie die neuen Summen.',
  batch_row_paid: 'Das wurde bereits bezahlt und lässt sich nicht mehr ändern.',
  wallet_missing: 'Erstellen oder verbinden Sie zuerst eine Wallet.',
  wallet_watch_only:
    'Dieses Gerät kann noch nicht für Ihre Wallet signieren. Stellen Sie sie unter „Wallet“ wieder her.',
  wallet_exists:
    'Sie haben bereits eine andere Wallet. Entfernen Sie sie, bevor Sie diese hinzufügen.',
  wallet_busy:
    'Für diese Wallet laufen noch Transaktionen. Entfernen Sie die Wallet, sobald sie abgeschlossen sind.',
  wallet_proof_invalid:
    'Wir konnten nicht bestätigen, dass diese Wallet Ihnen gehört. Bitte versuchen Sie es erneut.',
  chain_unavailable:
    'Dieses Blockchain-Netzwerk ist gerade nicht erreichbar. Bitte versuchen Sie es in Kürze erneut.',
  simulation_failed:
    'Das Netzwerk würde diese Transaktion ablehnen. Prüfen Sie Empfänger und Betrag.',
  signature_mismatch:
    'Diese Signatur wurde nicht akzeptiert, damit wurde nichts gesendet. Bitte signieren Sie erneut.',
  tx_hash_used:
    'Diese Signatur wurde nicht akzeptiert, damit wurde nichts gesendet. Bitte signieren Sie erneut.',
  nonce_conflict:
    'Eine andere Transaktion dieser Wallet kam zuvor. Bitte signieren Sie erneut.',
  replacement_underpriced:
    'Die Netzwerkgebühren haben sich geändert. Schließen Sie diese Ansicht und wählen Sie erneut „Beschleunigen“.',
  not_replaceable: 'Diese Transaktion muss nicht mehr beschleunigt werden.',
  funding_expired:
    'Die Frist zum Signieren ist abgelaufen, es wurde nichts gesendet. Beginnen Sie neu, um einen neuen Kurs zu erhalten.',
  risk_not_acknowledged:
    'Akzeptieren Sie vor Ihrer ersten Einzahlung die Risiken dieses Vaults.',
  vault_liquidity:
    'Dieser Vault kann gerade nicht so viel auszahlen. Wählen Sie einen kleineren Betrag oder versuchen Sie es später erneut.',
  vault_deposit_refused:
    'Dieser Vault kann die Einzahlung gerade nicht annehmen. Wählen Sie einen kleineren Betrag oder versuchen Sie es später erneut.',
  too_many_statements:
    'Ihre anderen Kontoauszüge werden noch erstellt. Versuchen Sie es gleich erneut.',
  statement_not_ready:
    'Dieser Kontoauszug ist noch nicht fertig. Versuchen Sie es gleich erneut.',
  proof_unavailable:
    'Einen Zahlungsbeleg gibt es nur für Zahlungen, die unterwegs oder angekommen sind.',
  confirmation_unavailable:
    'Eine Kontobestätigung gibt es nur für ein aktives Konto.',
  insufficient_gas:
    'Für die Netzwerkgebühr fehlen Ihnen {{missingAmount}} in diesem Netzwerk.',
};
