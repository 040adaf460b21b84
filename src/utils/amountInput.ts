import type { RegionalFormat } from '../types/regionalFormat';
import { getDisplaySymbol } from './amountFormatting';
import { isZeroAmount } from './amounts';
import { getAssetSymbol } from './assets';

const MAX_INTEGER_DIGITS = 15;

// A leading unit, the number, and a trailing unit.
const AMOUNT_TEXT_PATTERN = /^([^\d.,]*)([\d.,](?:.*[\d.,])?)([^\d.,]*)$/;
// Groups of three digits, or of two and then three in the Indian system, with one separator.
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

export interface AmountAsset {
  id: string;
  decimals: number;
}

type AmountErrorCode =
  | 'invalid_amount'
  | 'ambiguous_amount'
  | 'amount_not_positive'
  | 'amount_too_large'
  | 'max_decimals';

type AmountParseResult =
  | { amount: string; errorCode?: undefined }
  | { amount?: undefined; errorCode: AmountErrorCode };

interface DecimalParts {
  integer: string;
  fraction: string;
}

/** Reads `text` on the assumption that `decimalSeparator` starts the fraction. */
function parseDecimalParts(
  text: string,
  decimalSeparator: string,
): DecimalParts | null {
  const [integer, fraction = '', ...extraParts] = text.split(decimalSeparator);
  const isValid =
    extraParts.length === 0 &&
    /\d/.test(text) &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer));
  if (!isValid) {
    return null;
  }
  return {
    integer: integer.replace(/\D/g, '').replace(/^0+/, '') || '0',
    fraction,
  };
}

function isAssetUnit(
  unit: string,
  assetId: string,
  format: RegionalFormat,
): boolean {
  const displaySymbol = getDisplaySymbol(assetId, format).toUpperCase();
  const currencySign = displaySymbol.replace(/[A-Z]/g, '');
  return [
    '',
    getAssetSymbol(assetId).toUpperCase(),
    displaySymbol,
    currencySign,
  ].includes(unit.trim().toUpperCase());
}

function validateDecimalParts(
  { integer, fraction }: DecimalParts,
  decimals: number,
): AmountParseResult {
  const amount = fraction ? `${integer}.${fraction}` : integer;
  if (integer.length > MAX_INTEGER_DIGITS) {
    return { errorCode: 'amount_too_large' };
  }
  if (fraction.length > decimals) {
    return { errorCode: 'max_decimals' };
  }
  return isZeroAmount(amount)
    ? { errorCode: 'amount_not_positive' }
    : { amount };
}

/** Parses typed or pasted `text` into a positive decimal string. Never rounds. */
export function parseAmountInput(
  text: string,
  asset: AmountAsset,
  format: RegionalFormat,
): AmountParseResult {
  const match = AMOUNT_TEXT_PATTERN.exec(text.replace(/\s/g, ' '));
  if (!match) {
    return { errorCode: 'invalid_amount' };
  }
  const [, leadingUnit, numberText, trailingUnit] = match;
  if (
    ![leadingUnit, trailingUnit].every((unit) =>
      isAssetUnit(unit, asset.id, format),
    )
  ) {
    return { errorCode: 'invalid_amount' };
  }

  const regionalParts = parseDecimalParts(numberText, format.decimalSeparator);
  const foreignParts = parseDecimalParts(
    numberText,
    format.decimalSeparator === '.' ? ',' : '.',
  );

  // In an English region, a pasted "1,234" ETH can mean 1.234, a thousandth of the regional
  // reading. "1,000" is exempt, because whole amounts are not written with three zero decimals.
  const isAmbiguous =
    regionalParts !== null &&
    foreignParts !== null &&
    /[1-9]/.test(foreignParts.fraction) &&
    foreignParts.fraction.length <= asset.decimals;
  if (isAmbiguous) {
    return { errorCode: 'ambiguous_amount' };
  }

  const parts = regionalParts ?? foreignParts;
  return parts
    ? validateDecimalParts(parts, asset.decimals)
    : { errorCode: 'invalid_amount' };
}

/** Formats `amount` for a text field, so that `parseAmountInput` returns it unchanged. */
export function formatAmountInput(
  amount: string,
  format: RegionalFormat,
): string {
  return amount.replace('.', format.decimalSeparator);
}
