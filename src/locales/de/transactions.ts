import type { Translations } from '../en';

export const transactions: Translations['transactions'] = {
  kind: {
    incoming: 'Zahlungseingang',
    payment: 'Zahlung',
    conversion: 'Umtausch',
    onchain_send: 'Wallet-Ausgang',
    onchain_receive: 'Wallet-Eingang',
    vault_deposit: 'Vault-Einzahlung',
    vault_withdraw: 'Vault-Auszahlung',
  },
  conversionTitle: '{{from}} in {{to}}',
  cost: 'Kosten {{amount}}',
  returnCredit: 'Rückbuchung',
  today: 'Heute',
  yesterday: 'Gestern',
  nextPageFailed: 'Ältere Umsätze wurden nicht geladen.',
  accountList: {
    title: 'Umsätze',
    emptyTitle: 'Noch keine Umsätze',
    emptyHint: 'Hier erscheinen Ein- und Ausgänge.',
  },
  timeline: {
    draft: 'Erstellt',
    awaiting_signature: 'Signatur angefordert',
    submitted: 'Beauftragt',
    processing: 'Unterwegs',
    completed: 'Angekommen',
    failed: 'Nicht ausgeführt',
    returned: 'Zurückgebucht',
    cancelled: 'Vor dem Senden abgebrochen',
    upcoming: 'Ankunft',
    estimate: 'Voraussichtlich bis {{time}}',
    announcement: 'Status: {{status}}',
  },
  outcome: {
    failed: 'Nicht ausgeführt',
    returned: 'Diese Zahlung wurde zurückgebucht',
    cancelled: 'Es wurde nichts gesendet',
    rejected: 'Diese Überweisung geht an den Absender zurück',
  },
  failureReasons: {
    unknown:
      'Es wurde kein Grund genannt. Prüfen Sie die Angaben, bevor Sie es erneut versuchen.',
    account_closed: 'Das Empfängerkonto ist geschlossen.',
    account_frozen: 'Ihr Konto wurde gesperrt, bevor das Geld abging.',
    account_unknown:
      'Die Empfängerbank hat das Konto nicht gefunden. Klären Sie die Daten mit dem Empfänger.',
    address_invalid:
      'Die Wallet-Adresse wurde nicht akzeptiert. Prüfen Sie sie, bevor Sie es erneut versuchen.',
    amount_invalid:
      'Unser Partner hat den Betrag nicht akzeptiert. Versuchen Sie einen anderen.',
    amount_mismatch:
      'Unser Partner hat den angebotenen Betrag nicht akzeptiert. Fordern Sie ein neues Angebot an.',
    asset_not_supported:
      'Unser Partner unterstützt diese Währung nicht. Wählen Sie eine andere.',
    beneficiary_bank_rejected:
      'Die Empfängerbank hat die Zahlung abgelehnt. Klären Sie die Daten mit dem Empfänger.',
    beneficiary_incomplete:
      'Die Empfängerdaten sind unvollständig. Bearbeiten Sie den Lieferanten und versuchen Sie es erneut.',
    beneficiary_name_invalid:
      'Die Bank hat den Empfängernamen nicht akzeptiert. Bearbeiten Sie den Lieferanten und versuchen Sie es erneut.',
    conversion_failed:
      'Unser Partner konnte den Umtausch nicht ausführen. Versuchen Sie es später erneut.',
    currency_mismatch: 'Das Empfängerkonto nimmt diese Währung nicht an.',
    deposit_excessive:
      'Unser Partner hat mehr als den vereinbarten Betrag erhalten.',
    deposit_late:
      'Das Geld kam erst nach Ablauf des Kurses bei unserem Partner an.',
    deposit_short:
      'Unser Partner hat weniger als den vereinbarten Betrag erhalten.',
    fee_mismatch:
      'Die Gebühr unseres Partners hat sich geändert. Fordern Sie ein neues Angebot an.',
    funding_expired:
      'Die Signatur kam nicht rechtzeitig. Fordern Sie ein neues Angebot an.',
    insufficient_funds: 'Das Guthaben reichte bei der Ausführung nicht aus.',
    rail_not_enabled:
      'Ihr Konto ist für diesen Zahlungsweg nicht freigeschaltet.',
    reference_invalid:
      'Die Bank hat den Verwendungszweck nicht akzeptiert. Versuchen Sie es mit einem einfacheren.',
    price_expired:
      'Der Kurs ist abgelaufen, bevor unser Partner ihn annehmen konnte. Fordern Sie ein neues Angebot an.',
    price_unknown:
      'Unser Partner bietet diesen Kurs nicht mehr an. Fordern Sie ein neues Angebot an.',
    replaced: 'Eine andere Transaktion aus Ihrer Wallet hat diese ersetzt.',
    reverted:
      'Das Netzwerk hat die Transaktion abgelehnt. Nur die Netzwerkgebühr ist angefallen.',
    transfer_missing:
      'Das Netzwerk hat die Transaktion verarbeitet, aber keine Token bewegt. Nur die Netzwerkgebühr ist angefallen.',
    sender_not_permitted:
      'Dieses Konto nimmt SWIFT-Überweisungen nur von Ihren eigenen Konten und zugelassenen Absendern an. Bitten Sie das Team, das Sie eingeladen hat, diesen Absender zuzulassen.',
  },
  detail: {
    title: 'Transaktion',
    amounts: 'Beträge',
    details: 'Details',
    amount: 'Betrag',
    fee: 'Gebühr',
    rate: 'Kurs',
    midRate: 'Mittelkurs',
    conversionCost: 'Gesamtkosten (Gebühr und Kurs)',
    convertedAmount: 'Umgetauscht in',
    networkFee: 'Netzwerkgebühr',
    maxNetworkFee: 'Max. Netzwerkgebühr',
    total: 'Summe',
    notCharged: 'Nicht berechnet',
    recipient: 'An',
    sender: 'Von',
    method: 'Zahlungsweg',
    reference: 'Verwendungszweck',
    charges: 'Entgelte anderer Banken',
    chargeOptions: {
      OUR: 'Zahlen Sie (OUR)',
      SHA: 'Zahlt der Empfänger (SHA)',
    },
    uetr: 'SWIFT-Referenz (UETR)',
    txHash: 'Transaktions-Hash',
    payoutTxHash: 'Auszahlungs-Hash',
    id: 'Transaktions-ID',
    openExplorer: 'Im {{network}}-Explorer ansehen',
    related: {
      credit: {
        title: 'Rückbuchung ansehen',
        hint: 'Banken können davon ihre Entgelte abziehen',
      },
      original: {
        title: 'Ursprüngliche Zahlung ansehen',
        hint: 'Daraus stammt diese Rückbuchung',
      },
    },
    proof: 'Zahlungsbeleg',
  },
};
