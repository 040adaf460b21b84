import { type Address, checksum } from 'ox/Address';

const ADDRESS_PATTERN = /^0x(?!0{40})[0-9a-f]{40}$/i;

/** Base58 (Tron, Solana, Bitcoin) and Bech32 (Bitcoin) addresses, and those networks' URIs. */
const OTHER_NETWORK_PATTERNS = [
  /^[1-9A-HJ-NP-Za-km-z]{26,44}$/,
  /^bc1[a-z0-9]{11,71}$/i,
  /^(bitcoin|solana|tron):/i,
];

export type AddressErrorCode =
  'address_invalid' | 'address_checksum' | 'network_unsupported';

type ParsedAddress =
  | { address: Address; errorCode?: undefined }
  | { address?: undefined; errorCode: AddressErrorCode };

/** Removes whitespace and the invisible marks that chat apps add to copied text. */
export function removeSpacing(text: string): string {
  return text.replace(/[\s\p{Cf}]/gu, '');
}

/** Returns the EIP-55 form of text. Mixed-case input must have a valid checksum. */
export function parseAddress(text: string): ParsedAddress {
  const compactText = removeSpacing(text);
  if (OTHER_NETWORK_PATTERNS.some((pattern) => pattern.test(compactText))) {
    return { errorCode: 'network_unsupported' };
  }
  if (!ADDRESS_PATTERN.test(compactText)) {
    return { errorCode: 'address_invalid' };
  }
  const digits = compactText.slice(2);
  const address = checksum(`0x${digits.toLowerCase()}`);
  const validForms = [
    digits.toLowerCase(),
    digits.toUpperCase(),
    address.slice(2),
  ];
  return validForms.includes(digits)
    ? { address }
    : { errorCode: 'address_checksum' };
}

/** Compares two addresses, ignoring case. Null, the contract of a gas asset, equals only null. */
export function isSameAddress(
  left: string | null,
  right: string | null,
): boolean {
  return left?.toLowerCase() === right?.toLowerCase();
}
