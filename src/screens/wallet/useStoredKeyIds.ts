import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { WalletKeyId } from '../../services/wallet/types';
import { useListStoredWalletsQuery } from '../../store/api/walletKeys';

/** Returns the signed-in user's keys on this device, whether or not the server knows them. */
export function useStoredKeyIds(): WalletKeyId[] {
  const { id: userId } = useCurrentUser();
  const { currentData: storedWallets = [] } = useListStoredWalletsQuery(
    undefined,
    { refetchOnMountOrArgChange: true },
  );
  return storedWallets
    .filter((wallet) => wallet.userId === userId)
    .map(({ address }) => ({ userId, address }));
}
