/** Returns `USDC` for `USDC:base`, and a currency code unchanged. */
export function getAssetSymbol(assetId: string): string {
  return assetId.split(':')[0];
}

/** Returns `base` for `USDC:base`, and null for a currency code. */
export function getAssetNetwork(assetId: string): string | null {
  return assetId.split(':')[1] ?? null;
}

export function isFiatAsset(assetId: string): boolean {
  return getAssetNetwork(assetId) === null;
}

export function formatNetworkName(network: string): string {
  return network.charAt(0).toUpperCase() + network.slice(1);
}
