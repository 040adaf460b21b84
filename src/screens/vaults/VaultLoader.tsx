import type { ReactNode } from 'react';

import { EmptyState, QueryContent, Screen } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import {
  type AssetResponse,
  useListAssetsQuery,
  useListVaultsQuery,
  type VaultResponse,
} from '../../store/api/generated';

export interface LoadedVault {
  vault: VaultResponse;
  asset: AssetResponse;
}

interface VaultLoaderProps {
  vaultId: string;
  children: (loadedVault: LoadedVault) => ReactNode;
}

/** Reads the vault from the cached list, so that its screens open at once and offline. */
export function VaultLoader({ vaultId, children }: VaultLoaderProps) {
  const { t } = useTranslation();
  const vaultsQuery = useListVaultsQuery();
  const assetsQuery = useListAssetsQuery();
  const vault = vaultsQuery.currentData?.items.find(({ id }) => id === vaultId);
  const asset = assetsQuery.currentData?.items.find(
    ({ id }) => id === vault?.asset,
  );

  if (vault && asset) {
    return children({ vault, asset });
  }
  return (
    <Screen title={t('vaults.detailTitle')}>
      <QueryContent<unknown>
        query={assetsQuery.currentData ? vaultsQuery : assetsQuery}
      >
        {() => (
          <EmptyState
            icon="trending-up"
            title={t('vaults.missing.title')}
            hint={t('vaults.missing.hint')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
