import bigInt from 'big-integer';
import fc from 'fast-check';

import { formatAmount } from '../amountFormatting';
import { formatAmountInput, parseAmountInput } from '../amountInput';
import { compareAmounts, fromMinorUnits } from '../amounts';
import { ENGLISH, FRENCH, GERMAN, SWISS } from './regionalFormats';

const EUR = { id: 'EUR', decimals: 2 };
const JPY = { id: 'JPY', decimals: 0 };
const USDC = { id: 'USDC:base', decimals: 6 };
const ETH = { id: 'ETH:base', decimals: 18 };

describe('parseAmountInput', () => {
  it.each([
    ['0,24', '0.24', GERMAN, EUR],
    ['1.234,56', '1234.56', GERMAN, EUR],
    ['1.234,56 €', '1234.56', ENGLISH, EUR],
    ['€1,234.56', '1234.56', ENGLISH, EUR],
    [' eur 1234.56\n', '1234.56', GERMAN, EUR],
    ['1\u202F234,56', '1234.56', FRENCH, EUR],
    ['1’234.56', '1234.56', SWISS, EUR],
    ['12,34,567.80', '1234567.80', ENGLISH, EUR],
    ['2,500', '2500', ENGLISH, EUR],
    ['1,000', '1000', ENGLISH, USDC],
    ['0,125', '0.125', ENGLISH, ETH],
    ['.5', '0.5', ENGLISH, EUR],
    ['007.', '7', ENGLISH, EUR],
    ['731.00489', '731.00489', ENGLISH, ETH],
  ])('reads %j as %s', (text, amount, format, asset) => {
    expect(parseAmountInput(text, asset, format)).toEqual({ amount });
  });

  it.each([
    ['1,234', 'ambiguous_amount', ENGLISH, ETH],
    ['1.234', 'ambiguous_amount', GERMAN, USDC],
    ['2.0000001', 'max_decimals', ENGLISH, USDC],
    ['10.005', 'max_decimals', ENGLISH, EUR],
    ['10.000', 'max_decimals', ENGLISH, EUR],
    ['10.5', 'max_decimals', ENGLISH, JPY],
    ['0.00', 'amount_not_positive', ENGLISH, EUR],
    ['1234567890123456', 'amount_too_large', ENGLISH, EUR],
  ])('rejects %j with %s', (text, errorCode, format, asset) => {
    expect(parseAmountInput(text, asset, format)).toEqual({ errorCode });
  });

  it.each(['', '.', '-5', '1e5', '5k', '$100', '1,23,4', '1.2.3', '12 34'])(
    'rejects %j as a euro amount',
    (text) => {
      expect(parseAmountInput(text, EUR, ENGLISH)).toEqual({
        errorCode: 'invalid_amount',
      });
    },
  );
});

describe('round trips', () => {
  const parameters = { seed: 1, numRuns: 1000 };
  const samples = fc
    .record({
      asset: fc.constantFrom(JPY, EUR, USDC, ETH),
      format: fc.constantFrom(ENGLISH, GERMAN, FRENCH, SWISS),
      digits: fc.stringMatching(/^[1-9]\d{0,14}$/),
      decimals: fc.nat(18),
    })
    .map(({ asset, format, digits, decimals }) => ({
      asset,
      format,
      amount: fromMinorUnits(
        bigInt(digits),
        Math.min(decimals, asset.decimals),
      ),
    }));

  it('parses the text that Max enters back to the same amount', () => {
    const property = fc.property(samples, ({ asset, format, amount }) => {
      const text = formatAmountInput(amount, format);

      expect(parseAmountInput(text, asset, format)).toEqual({ amount });
    });

    fc.assert(property, parameters);
  });

  it('parses a displayed amount back to the same value', () => {
    const property = fc.property(samples, ({ asset, format, amount }) => {
      const result = parseAmountInput(
        formatAmount(amount, asset.id, format),
        asset,
        format,
      );

      expect(compareAmounts(result.amount, amount)).toBe(0);
    });

    fc.assert(property, parameters);
  });
});
