import { isValidBic, isValidIban, normalizeIban } from '../bankIdentifiers';

const IBAN = 'DE89370400440532013000';

describe('IBAN', () => {
  it.each([
    'de89\u00A03704\u00A00044\u00A00532\u00A00130\u00A000',
    'IBAN: DE89 3704 0044 0532 0130 00\n',
    '\u202ADE89-3704-0044-0532-0130-00\u202C',
  ])('normalizes %j', (text) => {
    expect(normalizeIban(text)).toBe(IBAN);
  });

  it('accepts a lower-case IBAN with spaces', () => {
    expect(isValidIban('de89 3704 0044 0532 0130 00')).toBe(true);
  });

  it('rejects an IBAN that contains a symbol', () => {
    expect(isValidIban('DE89#370400440532013000')).toBe(false);
  });

  it('accepts letters in a Pakistani account number', () => {
    expect(isValidIban('PK17HABB00000000123456XY')).toBe(true);
  });

  it('rejects a wrong checksum', () => {
    expect(isValidIban('DE88370400440532013000')).toBe(false);
  });
});

describe('BIC', () => {
  it.each(['COBADEFF', 'coba de ff xxx'])('accepts %j', (text) => {
    expect(isValidBic(text)).toBe(true);
  });

  it.each(['COBADEF', 'COBADEFFXX', 'COBAZZFF'])('rejects %j', (text) => {
    expect(isValidBic(text)).toBe(false);
  });
});
