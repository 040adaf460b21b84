import type { Translate } from '../services/i18n';
import type { FiatAccountResponse } from '../store/api/generated';

const FIELD_NAMES = [
  'holderName',
  'iban',
  'bic',
  'accountNumber',
  'swift',
] as const;
const EPC_HEADER = {
  serviceTag: 'BCD',
  version: '002',
  utf8Charset: '1',
  identification: 'SCT',
};
const EPC_MAX_NAME_LENGTH = 70;

export function canReceiveTransfers({
  status,
  incomingRails,
}: FiatAccountResponse): boolean {
  return status !== 'closed' && incomingRails.length > 0;
}

/** Returns the fields of `account` that a sender needs, in display order. */
export function listBankDetails(account: FiatAccountResponse, t: Translate) {
  return FIELD_NAMES.flatMap((name) => {
    const value = account[name];
    return value
      ? { name, label: t(`account.bankDetails.${name}`), value }
      : [];
  });
}

export function formatBankDetails(
  account: FiatAccountResponse,
  t: Translate,
): string {
  return [
    ...listBankDetails(account, t),
    { label: t('account.bankDetails.currency'), value: account.currency },
  ]
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');
}

/** Returns the EPC069-12 QR code content, or null if `account` does not receive EUR over SEPA. */
export function buildEpcPayload({
  currency,
  incomingRails,
  holderName,
  iban,
  bic,
}: FiatAccountResponse): string | null {
  if (currency !== 'EUR' || !incomingRails.includes('SEPA') || !iban) {
    return null;
  }
  const name = [...holderName].slice(0, EPC_MAX_NAME_LENGTH).join('');
  return [...Object.values(EPC_HEADER), bic ?? '', name, iban].join('\n');
}
