import fc from 'fast-check';

import { isValidIban } from '../bankIdentifiers';
import { parseEpcCode } from '../epcParser';

const PROPERTY_OPTIONS = { seed: 6912, numRuns: 300 };
const IBAN = 'DE89370400440532013000';
const FIELDS = {
  serviceTag: 'BCD',
  version: '002',
  characterSet: '1',
  transferCode: 'SCT',
  bic: 'COBADEFFXXX',
  name: 'Größe GmbH',
  iban: IBAN,
  amount: 'EUR12.3',
  purpose: '',
  creditorReference: '',
  remittanceText: 'INV-1',
};

function createCode(overrides = {}, separator = '\n') {
  return Object.values({ ...FIELDS, ...overrides }).join(separator);
}

test('reads every field', () => {
  expect(parseEpcCode(createCode()).payment).toEqual({
    name: 'Größe GmbH',
    iban: IBAN,
    bic: 'COBADEFFXXX',
    amount: '12.3',
    reference: 'INV-1',
  });
});

test('accepts a code that ends after the IBAN', () => {
  expect(
    parseEpcCode(`BCD\n002\n1\nSCT\n\nLinden\n${IBAN}`).payment,
  ).toMatchObject({ bic: null, amount: null, reference: '' });
});

test('prefers the structured creditor reference', () => {
  expect(
    parseEpcCode(createCode({ creditorReference: 'RF18539007547034' })).payment
      .reference,
  ).toBe('RF18539007547034');
});

test.each(['', 'EUR', 'EUR0.00'])(
  'leaves the amount %p to the payer',
  (amount) => {
    expect(parseEpcCode(createCode({ amount })).payment.amount).toBeNull();
  },
);

test.each([
  [{ serviceTag: 'https://example.com' }, 'not_epc'],
  [{ version: '003' }, 'not_epc'],
  [{ iban: 'DE89370400440532013001' }, 'invalid_details'],
  [{ bic: 'COBA' }, 'invalid_details'],
  [{ name: 'x'.repeat(71) }, 'invalid_details'],
  [{ amount: 'USD12.30' }, 'invalid_amount'],
  [{ amount: 'EUR1,234' }, 'invalid_amount'],
  [{ amount: 'EUR1.234' }, 'invalid_amount'],
  [{ amount: 'EUR-5' }, 'invalid_amount'],
  [{ amount: 'EUR1000000000' }, 'invalid_amount'],
])('rejects %p with %s', (overrides, errorCode) => {
  expect(parseEpcCode(createCode(overrides))).toEqual({ errorCode });
});

test('returns the name, amount and reference that were encoded', () => {
  const line = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 15 })
    .filter((text) => text === text.trim() && !/[\r\n]/.test(text));
  const amountText = fc
    .integer({ min: 1, max: 99_999_999_999 })
    .map(
      (cents) =>
        `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`,
    );

  fc.assert(
    fc.property(
      line,
      amountText,
      line,
      fc.constantFrom('\n', '\r\n'),
      (name, amount, reference, separator) => {
        const code = createCode(
          { name, amount: `EUR${amount}`, remittanceText: reference },
          separator,
        );

        expect(parseEpcCode(code).payment).toMatchObject({
          name,
          amount,
          reference,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('never returns an invalid IBAN or amount for a corrupted code', () => {
  const code = createCode();

  fc.assert(
    fc.property(
      fc.nat(code.length),
      fc.nat(5),
      fc.string({ unit: 'binary-ascii', maxLength: 5 }),
      (index, deletedCount, insertedText) => {
        const { payment } = parseEpcCode(
          code.slice(0, index) +
            insertedText +
            code.slice(index + deletedCount),
        );
        fc.pre(payment !== undefined);

        expect(isValidIban(payment.iban)).toBe(true);
        expect(payment.amount ?? '0').toMatch(/^\d{1,9}(\.\d{1,2})?$/);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
