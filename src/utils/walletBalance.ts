import type { AccountBalance, WalletDetails } from '../store/api/generated';
import { compareAmounts, isZeroAmount } from './amounts';

/** Returns the spendable balance of assetId, which is zero for an asset that wallet has never held. */
export function getWalletBalance(
  wallet: WalletDetails | null | undefined,
  assetId: string,
): string {
  return (
    wallet?.assets.find(({ asset }) => asset.id === assetId)?.balance ?? '0'
  );
}

/** Returns the accounts that have a balance, the most valuable first. */
export function listFundedAccounts({
  assets,
}: Pick<WalletDetails, 'assets'>): AccountBalance[] {
  return assets
    .filter(({ balance }) => !isZeroAmount(balance))
    .sort((left, right) =>
      compareAmounts(right.value ?? '0', left.value ?? '0'),
    );
}
