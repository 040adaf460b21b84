import {
  formatAmount,
  formatCompactAmount,
  formatPercent,
} from '../amountFormatting';
import { ENGLISH, FRENCH, GERMAN } from './regionalFormats';

describe('formatAmount', () => {
  it.each([
    ['84370.5', 'EUR', '€84,370.50', ENGLISH],
    ['84370.5', 'EUR', '84.370,50\u00A0€', GERMAN],
    ['-900.00', 'USD', '−$900.00', ENGLISH],
    ['1200', 'JPY', '¥1,200', ENGLISH],
    ['12960.000000', 'USDC:base', '12,960.00\u00A0USDC', ENGLISH],
    ['731.004890000000000000', 'ETH:base', '731.00489\u00A0ETH', ENGLISH],
    ['9007199254740993.01', 'EUR', '€9,007,199,254,740,993.01', ENGLISH],
  ])('formats %s %s as %s', (amount, assetId, expected, format) => {
    expect(formatAmount(amount, assetId, format)).toBe(expected);
  });

  it('adds a plus sign on request', () => {
    expect(formatAmount('5', 'EUR', ENGLISH, { hasPlusSign: true })).toBe(
      '+€5.00',
    );
  });

  it('truncates at maxDecimals instead of rounding up', () => {
    expect(
      formatAmount('0.9999999', 'ETH:base', ENGLISH, {
        maxDecimals: 4,
        hasSymbol: false,
      }),
    ).toBe('0.9999');
  });

  it('replaces the narrow no-break space that the font lacks', () => {
    expect(formatAmount('1234', 'EUR', FRENCH, { hasSymbol: false })).toBe(
      '1\u00A0234,00',
    );
  });
});

describe('formatPercent', () => {
  it('formats a ratio with the regional separator and spacing', () => {
    expect(formatPercent('0.049999', GERMAN)).toBe('5,00\u00A0%');
  });
});

describe('formatCompactAmount', () => {
  it.each([
    ['1857.609999', 'USDC:base', '1,857.60'],
    ['1.234599999999999999', 'ETH:base', '1.2345'],
    ['0.000000012345678901', 'ETH:base', '0.000000012345'],
    ['0.000000000000000000', 'ETH:base', '0.00'],
    ['1200.125', 'KWD', '1,200.125'],
  ])('formats %s %s as %s', (amount, assetId, expected) => {
    expect(
      formatCompactAmount(amount, assetId, ENGLISH, { hasSymbol: false }),
    ).toBe(expected);
  });
});
