import type { StoredWallet, WalletKeyId } from '../../services/wallet/types';
import type { WalletError } from '../../services/wallet/WalletError';
import type { StoreDependencies } from '../dependencies';
import { api } from './generated';

/** Caches which keys this device holds. The keys themselves never enter the store. */
export const walletKeysApi = api
  .enhanceEndpoints({ addTagTypes: ['WalletKeys'] })
  .injectEndpoints({
    endpoints: (build) => ({
      hasWalletKey: build.query<boolean, WalletKeyId>({
        queryFn: async (keyId, { extra }) => ({
          data: await (extra as StoreDependencies).services.walletSigner.hasKey(
            keyId,
          ),
        }),
        providesTags: ['WalletKeys'],
      }),
      listStoredWallets: build.query<StoredWallet[], void>({
        queryFn: (_argument, { extra }) =>
          (extra as StoreDependencies).services.walletSigner.listWallets().then(
            (data) => ({ data }),
            (error: WalletError) => ({ error }),
          ),
        providesTags: ['WalletKeys'],
      }),
    }),
  });

export const { useHasWalletKeyQuery, useListStoredWalletsQuery } =
  walletKeysApi;
