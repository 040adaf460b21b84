/** Splits an IBAN, address or hash into groups of four. A `0x` prefix joins the first group. */
export function splitIdentifier(identifier: string): string[] {
  return identifier.match(/(?:^0x)?.{1,4}/g) ?? [];
}

export function groupIdentifier(identifier: string): string {
  return splitIdentifier(identifier).join(' ');
}

/** Returns `•••• 3000` for an IBAN or account number. */
export function maskAccountNumber(accountNumber: string): string {
  return `••••\u00A0${accountNumber.slice(-4)}`;
}

/** Returns `0x5290…9EE7` for an address or hash. */
export function shortenAddress(address: string): string {
  return `${address.slice(0, 6)}…${address.slice(-4)}`;
}
