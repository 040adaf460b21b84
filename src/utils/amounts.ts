import bigInt, { type BigInteger } from 'big-integer';

const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d+))?$/;

export function isDecimalString(text: string): boolean {
  return DECIMAL_PATTERN.test(text);
}

/** Splits a decimal string. `fraction` has no trailing zeros. */
export function splitAmount(amount: string) {
  const match = DECIMAL_PATTERN.exec(amount);
  if (!match) {
    throw new RangeError(`amount="${amount}" is not a decimal string`);
  }
  const [, sign, integer, fraction = ''] = match;
  return { sign, integer, fraction: fraction.replace(/0+$/, '') };
}

/** Converts `amount` to integer minor units. Throws instead of rounding. */
export function toMinorUnits(amount: string, decimals: number): BigInteger {
  const { sign, integer, fraction } = splitAmount(amount);
  if (fraction.length > decimals) {
    throw new RangeError(
      `amount="${amount}" has more fraction digits than decimals=${decimals}`,
    );
  }
  return bigInt(sign + integer + fraction.padEnd(decimals, '0'));
}

/** Converts integer minor units to a decimal string with `decimals` fraction digits. */
export function fromMinorUnits(
  minorUnits: BigInteger,
  decimals: number,
): string {
  const sign = minorUnits.isNegative() ? '-' : '';
  const digits = minorUnits
    .abs()
    .toString()
    .padStart(decimals + 1, '0');
  if (decimals === 0) {
    return sign + digits;
  }
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export function trimTrailingZeros(amount: string): string {
  const { sign, integer, fraction } = splitAmount(amount);
  return fraction === '' ? sign + integer : `${sign}${integer}.${fraction}`;
}

function alignAmounts(left: string, right: string) {
  const decimals = Math.max(
    splitAmount(left).fraction.length,
    splitAmount(right).fraction.length,
  );
  return {
    leftUnits: toMinorUnits(left, decimals),
    rightUnits: toMinorUnits(right, decimals),
    decimals,
  };
}

export function addAmounts(left: string, right: string): string {
  const { leftUnits, rightUnits, decimals } = alignAmounts(left, right);
  return fromMinorUnits(leftUnits.add(rightUnits), decimals);
}

export function subtractAmounts(left: string, right: string): string {
  const { leftUnits, rightUnits, decimals } = alignAmounts(left, right);
  return fromMinorUnits(leftUnits.subtract(rightUnits), decimals);
}

export function multiplyAmounts(left: string, right: string): string {
  const { leftUnits, rightUnits, decimals } = alignAmounts(left, right);
  return fromMinorUnits(leftUnits.multiply(rightUnits), decimals * 2);
}

/** Returns -1, 0 or 1 if `left` is less than, equal to or greater than `right`. */
export function compareAmounts(left: string, right: string): number {
  const { leftUnits, rightUnits } = alignAmounts(left, right);
  return leftUnits.compare(rightUnits);
}

export function isZeroAmount(amount: string): boolean {
  return compareAmounts(amount, '0') === 0;
}

export function negateAmount(amount: string): string {
  return subtractAmounts('0', amount);
}

/** Rounds a non-negative `amount` up to `decimals` fraction digits, so that a maximum is never understated. */
export function roundAmountUp(amount: string, decimals: number): string {
  const { integer, fraction } = splitAmount(amount);
  if (fraction.length <= decimals) {
    return amount;
  }
  const truncatedUnits = bigInt(integer + fraction.slice(0, decimals));
  return fromMinorUnits(truncatedUnits.add(1), decimals);
}
