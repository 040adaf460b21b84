import { skipToken } from '@reduxjs/toolkit/query/react';

import { useGetWalletQuery, type WalletDetails } from '../store/api/generated';
import { useHasWalletKeyQuery } from '../store/api/walletKeys';
import { useCurrentUser } from './useCurrentUser';
import { useTranslation } from './useTranslation';

type WalletAccess =
  'loading' | 'missing' | 'watchOnly' | 'keyMissing' | 'unproven' | 'ready';

function getWalletAccess(
  wallet: WalletDetails | null | undefined,
  hasKey: boolean | undefined,
): WalletAccess {
  if (wallet === null) {
    return 'missing';
  }
  if (wallet === undefined || hasKey === undefined) {
    return 'loading';
  }
  if (!hasKey) {
    return wallet.isWatchOnly ? 'watchOnly' : 'keyMissing';
  }
  return wallet.isProvenOnDevice ? 'ready' : 'unproven';
}

/** Returns the user's wallet, and in signingBlocker the reason why this device cannot sign for it. */
export function useWalletAccess() {
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const walletQuery = useGetWalletQuery();
  const wallet = walletQuery.currentData?.wallet;
  const { currentData: hasKey } = useHasWalletKeyQuery(
    wallet ? { userId, address: wallet.address } : skipToken,
  );
  const access = getWalletAccess(wallet, hasKey);

  return {
    walletQuery,
    wallet,
    access,
    hasKey: hasKey === true,
    signingBlocker:
      access === 'ready' ? null : t(`wallet.signingBlocker.${access}`),
  };
}
