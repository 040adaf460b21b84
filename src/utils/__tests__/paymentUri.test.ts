import fc from 'fast-check';
import { checksum } from 'ox/Address';

import {
  ASSET_IDS,
  createAsset,
  NETWORKS,
} from '../../../dev/api/records/accounts';
import {
  RECIPIENT_ADDRESS,
  VAULT_ADDRESS,
} from '../../../dev/api/records/wallet';
import { parsePaymentUri, resolvePaymentTarget } from '../paymentUri';

const PROPERTY_OPTIONS = { seed: 681, numRuns: 300 };
const ASSET_LIST = { items: ASSET_IDS.map(createAsset), networks: NETWORKS };
const USDC_ON_BASE = createAsset('USDC:base').contract;

const addressArbitrary = fc
  .bigInt(1n, 2n ** 160n - 1n)
  .map((value) => checksum(`0x${value.toString(16).padStart(40, '0')}`));
const requestArbitrary = fc.record({
  recipient: addressArbitrary,
  token: fc.option(addressArbitrary),
  chainId: fc.option(fc.integer({ min: 1 })),
  minorUnits: fc.option(fc.bigInt(0n, 2n ** 256n - 1n).map(String)),
});

function formatUri({ recipient, token, chainId, minorUnits }) {
  const chain = chainId === null ? '' : `@${chainId}`;
  if (token === null) {
    return `ethereum:${recipient}${chain}${minorUnits === null ? '' : `?value=${minorUnits}`}`;
  }
  return `ethereum:${token}${chain}/transfer?address=${recipient}${minorUnits === null ? '' : `&uint256=${minorUnits}`}`;
}

function parseMinorUnits(valueText) {
  return parsePaymentUri(
    `ethereum:${RECIPIENT_ADDRESS}?value=${valueText}`,
  ).value?.minorUnits.toString();
}

describe('parsePaymentUri', () => {
  test('returns the fields of any well-formed request', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        const { value } = parsePaymentUri(formatUri(request));

        expect({
          ...value,
          minorUnits: value.minorUnits?.toString() ?? null,
        }).toEqual(request);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reads scientific notation without losing a digit', () => {
    fc.assert(
      fc.property(fc.bigInt(10n, 10n ** 60n).map(String), (digits) => {
        expect(
          parseMinorUnits(
            `${digits[0]}.${digits.slice(1)}e${digits.length - 1}`,
          ),
        ).toBe(digits);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns an error or an address from the text, for any corrupted request', () => {
    fc.assert(
      fc.property(
        requestArbitrary,
        fc.nat(150),
        fc.string({ maxLength: 4 }),
        (request, index, insertion) => {
          const uri = formatUri(request);
          const text = uri.slice(0, index) + insertion + uri.slice(index + 1);
          const { value, errorCode } = parsePaymentUri(text);

          expect(
            errorCode !== undefined ||
              text
                .replaceAll(' ', '')
                .toLowerCase()
                .includes(value.recipient.toLowerCase()),
          ).toBe(true);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['a fraction of a minor unit', '?value=1.5'],
    ['a negative amount', '?value=-1'],
    ['an amount above uint256', `?value=${2n ** 256n}`],
    ['two amounts', '?value=1&value=2'],
    ['another function', `/approve?address=${VAULT_ADDRESS}&uint256=1`],
    ['a transfer without a recipient', '/transfer?uint256=1'],
    [
      'a transfer that also sends the gas asset',
      `/transfer?address=${VAULT_ADDRESS}&uint256=1&value=1`,
    ],
    [
      'transfer parameters without the function',
      `?address=${VAULT_ADDRESS}&uint256=1`,
    ],
  ])('rejects %s', (_description, suffix) => {
    expect(parsePaymentUri(`ethereum:${RECIPIENT_ADDRESS}${suffix}`)).toEqual({
      errorCode: 'payment_uri_invalid',
    });
  });
});

describe('resolvePaymentTarget', () => {
  test('applies a gas amount without a chain ID to the selected network', () => {
    const { value } = resolvePaymentTarget(
      `ethereum:${RECIPIENT_ADDRESS}?value=25e16`,
      ASSET_LIST,
      'ethereum',
    );

    expect(value).toEqual({
      address: RECIPIENT_ADDRESS,
      network: 'ethereum',
      assetId: 'ETH:ethereum',
      amount: '0.25',
    });
  });

  test.each([
    ['a token contract', USDC_ON_BASE, 'address_is_contract'],
    [
      'a transfer to a token contract',
      `ethereum:${USDC_ON_BASE}@8453/transfer?address=${USDC_ON_BASE}`,
      'address_is_contract',
    ],
    [
      'an unknown chain',
      `ethereum:${RECIPIENT_ADDRESS}@56`,
      'network_unsupported',
    ],
    [
      'a token of another network',
      `ethereum:${USDC_ON_BASE}@1/transfer?address=${RECIPIENT_ADDRESS}`,
      'payment_uri_token_unsupported',
    ],
  ])('rejects %s', (_description, text, errorCode) => {
    expect(resolvePaymentTarget(text, ASSET_LIST, 'base')).toEqual({
      errorCode,
    });
  });
});
