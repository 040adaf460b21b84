import {
  addAmounts,
  compareAmounts,
  roundAmountUp,
  subtractAmounts,
  toMinorUnits,
} from '../amounts';

describe('toMinorUnits', () => {
  it('converts ether to wei exactly', () => {
    expect(toMinorUnits('731.00489', 18).toString()).toBe(
      '731004890000000000000',
    );
  });

  it('throws instead of rounding', () => {
    expect(() => toMinorUnits('10.005', 2)).toThrow('decimals=2');
  });

  it('rejects exponent notation', () => {
    expect(() => toMinorUnits('1e3', 2)).toThrow('not a decimal string');
  });
});

describe('arithmetic', () => {
  it('adds without floating-point error', () => {
    expect(addAmounts('0.1', '0.2')).toBe('0.3');
  });

  it('keeps the sign of a difference below one unit', () => {
    expect(subtractAmounts('1', '1.05')).toBe('-0.05');
  });

  it('compares amounts that differ in the 18th decimal', () => {
    expect(compareAmounts('1000.000000000000000001', '1000')).toBe(1);
  });
});

describe('roundAmountUp', () => {
  it.each([
    ['1.2300', '1.2300'],
    ['1.2301', '1.24'],
    ['9.999', '10.00'],
  ])('rounds %s to %s', (amount, expectedAmount) => {
    expect(roundAmountUp(amount, 2)).toBe(expectedAmount);
  });
});
