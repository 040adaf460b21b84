import type { RegionalFormat } from '../types/regionalFormat';
import { compareAmounts, splitAmount } from './amounts';
import { getAssetSymbol, isFiatAsset } from './assets';

export const MASKED_AMOUNT = '••••••';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';
const TOKEN_MIN_DECIMALS = 2;
const COMPACT_SIGNIFICANT_DIGITS = 5;

export interface DecimalFormatOptions {
  minDecimals?: number;
  /** Further digits are truncated, so a balance is never overstated. */
  maxDecimals?: number;
}

export interface AmountFormatOptions extends Pick<
  DecimalFormatOptions,
  'maxDecimals'
> {
  hasPlusSign?: boolean;
  hasSymbol?: boolean;
}

interface AmountPattern {
  prefix: string;
  suffix: string;
  minDecimals: number;
}

const currencyPatternCache = new Map<string, AmountPattern>();

// K2D has no glyph for the narrow no-break space that some regions use.
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, NO_BREAK_SPACE);
}

// Intl.NumberFormat loses precision on Hermes, so it only formats a zero to reveal the pattern.
function getCurrencyPattern(
  currency: string,
  localeTag: string,
): AmountPattern {
  const cacheKey = `${localeTag}/${currency}`;
  let pattern = currencyPatternCache.get(cacheKey);
  if (!pattern) {
    const sample = new Intl.NumberFormat(localeTag, {
      style: 'currency',
      currency,
    }).format(0);
    const [prefix, fraction = '', suffix] =
      normalizeSpaces(sample).split(/0(?:\D(0+))?/);
    pattern = { prefix, suffix, minDecimals: fraction.length };
    currencyPatternCache.set(cacheKey, pattern);
  }
  return pattern;
}

function getAmountPattern(assetId: string, localeTag: string): AmountPattern {
  // A limit can be in a bare token symbol such as USDC, which Intl rejects as a currency.
  if (isFiatAsset(assetId) && assetId.length === 3) {
    return getCurrencyPattern(assetId, localeTag);
  }
  return {
    prefix: '',
    suffix: NO_BREAK_SPACE + getAssetSymbol(assetId),
    minDecimals: TOKEN_MIN_DECIMALS,
  };
}

/** Returns the symbol that accompanies amounts of `assetId`, such as `€` or `USDC`. */
export function getDisplaySymbol(
  assetId: string,
  format: RegionalFormat,
): string {
  const { prefix, suffix } = getAmountPattern(assetId, format.localeTag);
  return (prefix + suffix).trim();
}

function formatSign(value: string, hasPlusSign: boolean): string {
  const comparison = compareAmounts(value, '0');
  if (comparison < 0) {
    return MINUS_SIGN;
  }
  return comparison > 0 && hasPlusSign ? '+' : '';
}

function formatDigits(
  value: string,
  format: RegionalFormat,
  { minDecimals = 0, maxDecimals }: DecimalFormatOptions,
): string {
  const { integer, fraction } = splitAmount(value);
  const groupedInteger = integer.replace(
    /\B(?=(\d{3})+$)/g,
    normalizeSpaces(format.groupSeparator),
  );
  const visibleFraction = fraction
    .padEnd(minDecimals, '0')
    .slice(0, maxDecimals);
  return visibleFraction
    ? groupedInteger + format.decimalSeparator + visibleFraction
    : groupedInteger;
}

/** Formats a decimal string that has no unit, such as an exchange rate. */
export function formatDecimal(
  value: string,
  format: RegionalFormat,
  options: DecimalFormatOptions = {},
): string {
  return formatSign(value, false) + formatDigits(value, format, options);
}

/** Formats a decimal string with every significant digit, unless `maxDecimals` is set. */
export function formatAmount(
  amount: string,
  assetId: string,
  format: RegionalFormat,
  {
    hasPlusSign = false,
    hasSymbol = true,
    maxDecimals,
  }: AmountFormatOptions = {},
): string {
  const { prefix, suffix, minDecimals } = getAmountPattern(
    assetId,
    format.localeTag,
  );
  const digits = formatDigits(amount, format, { minDecimals, maxDecimals });
  return (
    formatSign(amount, hasPlusSign) +
    (hasSymbol ? prefix + digits + suffix : digits)
  );
}

function getCompactDecimals(amount: string): number {
  const { integer, fraction } = splitAmount(amount);
  const decimals =
    integer === '0'
      ? fraction.search(/[1-9]/) + COMPACT_SIGNIFICANT_DIGITS
      : COMPACT_SIGNIFICANT_DIGITS - integer.length;
  return Math.max(decimals, TOKEN_MIN_DECIMALS);
}

/** Formats an amount for a list. Token fractions are truncated, and fiat amounts are exact. */
export function formatCompactAmount(
  amount: string,
  assetId: string,
  format: RegionalFormat,
  options: AmountFormatOptions = {},
): string {
  const maxDecimals = isFiatAsset(assetId)
    ? undefined
    : getCompactDecimals(amount);
  return formatAmount(amount, assetId, format, { maxDecimals, ...options });
}

/** Formats `ratio` ("0.05") as a rounded percentage ("5.00%"). */
export function formatPercent(ratio: string, format: RegionalFormat): string {
  const percentage = (Number(ratio) * 100).toFixed(2);
  const sample = new Intl.NumberFormat(format.localeTag, {
    style: 'percent',
  }).format(0);
  return normalizeSpaces(sample).replace(
    '0',
    formatDecimal(percentage, format, { minDecimals: 2 }),
  );
}
