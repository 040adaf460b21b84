import bigInt, { type BigInteger } from 'big-integer';

import type { AssetList } from '../store/api/generated';
import { fromMinorUnits, trimTrailingZeros } from './amounts';
import {
  type AddressErrorCode,
  isSameAddress,
  parseAddress,
  removeSpacing,
} from './walletAddress';

/** EIP-681: `ethereum:[pay-]target[@chainId][/function][?parameters]`. */
const URI_PATTERN =
  /^ethereum:(?:pay-)?([^@/?]+)(?:@(\d{1,15}))?(?:\/([^?]*))?(?:\?(.*))?$/i;
const NUMBER_PATTERN = /^(\d{1,78})(?:\.(\d{1,78}))?(?:e(\d{1,2}))?$/i;
const MAX_UINT256 = bigInt(2).pow(256).prev();
const PAYMENT_PARAMETERS = ['address', 'uint256', 'value'];

type PaymentUriErrorCode =
  | AddressErrorCode
  | 'payment_uri_invalid'
  | 'payment_uri_token_unsupported'
  | 'address_is_contract';

type Result<Value> =
  | { value: Value; errorCode?: undefined }
  | { value?: undefined; errorCode: PaymentUriErrorCode };

interface PaymentUri {
  recipient: string;
  chainId: number | null;
  token: string | null;
  minorUnits: BigInteger | null;
}

/** A field is null if the text does not specify it. */
interface PaymentTarget {
  address: string;
  network: string | null;
  assetId: string | null;
  amount: string | null;
}

/** Parses a number such as `2.014e18`. Returns null unless it is an integer that fits in uint256. */
function parseUint256(text: string): BigInteger | null {
  const match = NUMBER_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, integer, fraction = '', exponent = '0'] = match;
  const { quotient, remainder } = bigInt(integer + fraction)
    .multiply(bigInt(10).pow(Number(exponent)))
    .divmod(bigInt(10).pow(fraction.length));
  return remainder.isZero() && quotient.leq(MAX_UINT256) ? quotient : null;
}

/** Parses a plain address, or an EIP-681 URI that requests a gas asset or an ERC-20 transfer. */
export function parsePaymentUri(text: string): Result<PaymentUri> {
  const [, targetText = text, chainId, functionName, query] =
    URI_PATTERN.exec(removeSpacing(text)) ?? [];
  const target = parseAddress(targetText);
  if (target.errorCode) {
    return { errorCode: target.errorCode };
  }

  const parameters = new URLSearchParams(query);
  const isTokenTransfer = functionName === 'transfer';
  const amountText = parameters.get(isTokenTransfer ? 'uint256' : 'value');
  const minorUnits = amountText === null ? null : parseUint256(amountText);
  const hasExpectedParameters = isTokenTransfer
    ? parameters.has('address') && (parameters.get('value') ?? '0') === '0'
    : !functionName && !parameters.has('address') && !parameters.has('uint256');
  const hasRepeatedParameter = PAYMENT_PARAMETERS.some(
    (name) => parameters.getAll(name).length > 1,
  );
  if (
    !hasExpectedParameters ||
    hasRepeatedParameter ||
    (amountText !== null && minorUnits === null)
  ) {
    return { errorCode: 'payment_uri_invalid' };
  }

  const recipient = parseAddress(parameters.get('address') ?? targetText);
  if (recipient.errorCode) {
    return { errorCode: recipient.errorCode };
  }
  return {
    value: {
      recipient: recipient.address,
      chainId: chainId ? Number(chainId) : null,
      token: isTokenTransfer ? target.address : null,
      minorUnits,
    },
  };
}

/**
 * Parses text and matches it with the supported assets. As EIP-681 specifies, an amount of the
 * gas asset without a chain ID applies to selectedNetwork.
 */
export function resolvePaymentTarget(
  text: string,
  { items: assets, networks }: AssetList,
  selectedNetwork: string | null,
): Result<PaymentTarget> {
  const { value: uri, errorCode } = parsePaymentUri(text);
  if (errorCode) {
    return { errorCode };
  }
  const { recipient: address, chainId, token, minorUnits } = uri;
  if (assets.some(({ contract }) => isSameAddress(contract, address))) {
    return { errorCode: 'address_is_contract' };
  }
  const network = networks.find((item) => item.chainId === chainId)?.id ?? null;
  if (chainId !== null && network === null) {
    return { errorCode: 'network_unsupported' };
  }
  const hasAmount = minorUnits !== null && minorUnits.isPositive();
  if (token === null && !hasAmount) {
    return { value: { address, network, assetId: null, amount: null } };
  }

  const candidates = assets.filter(
    (item) =>
      (item.kind === 'token' || item.kind === 'gas') &&
      isSameAddress(item.contract, token) &&
      (network === null || item.network === network),
  );
  const asset =
    candidates.find((item) => item.network === selectedNetwork) ??
    candidates.at(0);
  if (!asset) {
    return { errorCode: 'payment_uri_token_unsupported' };
  }
  const amount = hasAmount
    ? trimTrailingZeros(fromMinorUnits(minorUnits, asset.decimals))
    : null;
  return {
    value: { address, network: asset.network, assetId: asset.id, amount },
  };
}
