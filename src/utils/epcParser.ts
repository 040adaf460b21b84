import { MAX_NAME_LENGTH } from '../config/textLimits';
import { isZeroAmount } from './amounts';
import {
  isValidBic,
  isValidIban,
  normalizeBic,
  normalizeIban,
} from './bankIdentifiers';

const VERSIONS = ['001', '002'];
const TRANSFER_CODES = ['SCT', 'INST'];
/** The payer chooses the amount if the line is empty, a bare `EUR` or zero. */
const AMOUNT_PATTERN = /^(?:EUR ?(\d{1,9}(?:\.\d{1,2})?)?)?$/;

export interface EpcPayment {
  name: string;
  iban: string;
  bic: string | null;
  /** In EUR. */
  amount: string | null;
  reference: string;
}

export type EpcParseResult =
  | { payment: EpcPayment; errorCode?: undefined }
  | {
      payment?: undefined;
      errorCode: 'not_epc' | 'invalid_details' | 'invalid_amount';
    };

/** Parses the text of an EPC069-12 QR code, which has one field on each line. */
export function parseEpcCode(text: string): EpcParseResult {
  const lines = text
    .trim()
    .split('\n')
    .map((line) => line.trim());
  const [
    serviceTag,
    version,
    ,
    transferCode,
    bic = '',
    name = '',
    iban = '',
    amountLine = '',
    ,
    creditorReference,
    remittanceText,
  ] = lines;

  if (
    serviceTag !== 'BCD' ||
    !VERSIONS.includes(version) ||
    !TRANSFER_CODES.includes(transferCode)
  ) {
    return { errorCode: 'not_epc' };
  }
  if (
    name === '' ||
    name.length > MAX_NAME_LENGTH ||
    !isValidIban(iban) ||
    (bic !== '' && !isValidBic(bic))
  ) {
    return { errorCode: 'invalid_details' };
  }
  const amountMatch = AMOUNT_PATTERN.exec(amountLine);
  if (!amountMatch) {
    return { errorCode: 'invalid_amount' };
  }

  const [, amount = '0'] = amountMatch;
  return {
    payment: {
      name,
      iban: normalizeIban(iban),
      bic: normalizeBic(bic) || null,
      amount: isZeroAmount(amount) ? null : amount,
      reference: creditorReference || remittanceText || '',
    },
  };
}
