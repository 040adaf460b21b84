import type { WalletDetails } from '../store/api/generated';

/** Returns the spendable balance of assetId, which is zero for an asset that wallet has never held. */
export function getWalletBalance(
  wallet: WalletDetails | null | undefined,
  assetId: string,
): string {
  return (
    wallet?.assets.find(({ asset }) => asset.id === assetId)?.balance ?? '0'
  );
}
