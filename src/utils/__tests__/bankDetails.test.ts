import { createFiatAccount } from '../../../dev/api/records/accounts';
import { buildEpcPayload } from '../bankDetails';

describe('buildEpcPayload', () => {
  test('keeps the line of a missing BIC', () => {
    const payload = buildEpcPayload(createFiatAccount({ bic: null }));

    expect(payload).toBe(
      'BCD\n002\n1\nSCT\n\nNordlicht Goods GmbH\nDE89370400440532013000',
    );
  });

  test('truncates the holder name to 70 characters', () => {
    const payload = buildEpcPayload(
      createFiatAccount({ holderName: 'Ö'.repeat(71) }),
    );

    expect(payload.split('\n')[5]).toBe('Ö'.repeat(70));
  });

  test('returns null for an IBAN that does not receive SEPA transfers', () => {
    expect(
      buildEpcPayload(createFiatAccount({ incomingRails: ['SWIFT'] })),
    ).toBeNull();
  });
});
