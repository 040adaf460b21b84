import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';

// Whitespace, hyphens, and the zero-width and direction marks that PDFs add to copied text.
const SEPARATOR_PATTERN = /[\s\-\u200B-\u200F\u202A-\u202E\u2060]/g;

// The IBAN registry allows letters at positions where ibantools 4.5 accepts only digits.
countrySpecs.BR.bban_regexp = '^[A-Z0-9]{8}[0-9]{15}[A-Z][A-Z0-9]$';
countrySpecs.BY.bban_regexp = '^[A-Z0-9]{4}[0-9]{4}[A-Z0-9]{16}$';
countrySpecs.DO.bban_regexp = '^[A-Z0-9]{4}[0-9]{20}$';
countrySpecs.PK.bban_regexp = '^[A-Z]{4}[A-Z0-9]{16}$';
countrySpecs.PS.bban_regexp = '^[A-Z]{4}[A-Z0-9]{21}$';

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
  return isValidIBAN(normalizeIban(text));
}

export function isValidBic(text: string): boolean {
  return isValidBIC(normalizeBic(text));
}
