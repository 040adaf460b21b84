import { isValidBIC, validateIBAN, ValidationErrorsIBAN } from 'ibantools';

// Whitespace, hyphens, and the zero-width and direction marks that PDFs add to copied text.
const SEPARATOR_PATTERN = /[\s\-\u200B-\u200F\u202A-\u202E\u2060]/g;

// The IBAN registry allows letters at positions where ibantools 4.5 accepts only digits.
const WIDENED_IBAN_PATTERNS = [
  /^BR\d{2}[A-Z\d]{8}\d{15}[A-Z][A-Z\d]$/,
  /^BY\d{2}[A-Z\d]{4}\d{4}[A-Z\d]{16}$/,
  /^DO\d{2}[A-Z\d]{4}\d{20}$/,
  /^PK\d{2}[A-Z]{4}[A-Z\d]{16}$/,
  /^PS\d{2}[A-Z]{4}[A-Z\d]{21}$/,
];

export function normalizeBic(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Also removes the "IBAN" label that invoices print before the number. */
export function normalizeIban(text: string): string {
  return text
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/^IBAN:?/, '');
}

export function isValidIban(text: string): boolean {
  const iban = normalizeIban(text);
  const hasWidenedFormat = WIDENED_IBAN_PATTERNS.some((pattern) =>
    pattern.test(iban),
  );
  return validateIBAN(iban).errorCodes.every(
    (errorCode) =>
      hasWidenedFormat && errorCode === ValidationErrorsIBAN.WrongBBANFormat,
  );
}

export function isValidBic(text: string): boolean {
  return isValidBIC(normalizeBic(text));
}
