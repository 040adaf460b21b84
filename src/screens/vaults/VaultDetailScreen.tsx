import {
  Card,
  CopyableRow,
  Notice,
  OfflineNotice,
  Screen,
  SectionTitle,
} from '../../components/common';
import { WalletAccessNotice } from '../../components/wallet/WalletAccessNotice';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useWalletAccess } from '../../hooks/useWalletAccess';
import type { RootScreenProps } from '../../navigation/types';
import { useListVaultsQuery } from '../../store/api/generated';
import { getWalletBalance } from '../../utils/walletBalance';
import { PositionCard } from './PositionCard';
import { ProjectionCard } from './ProjectionCard';
import { RecentVaultActivity } from './RecentVaultActivity';
import { VaultActions } from './VaultActions';
import { VaultCard } from './VaultCard';
import { type LoadedVault, VaultLoader } from './VaultLoader';

function VaultDetail({ vault, asset }: LoadedVault) {
  const { t } = useTranslation();
  const { formatAssetLabel, formatElapsedTime } = useFormatters();
  const { refetch, fulfilledTimeStamp } = useListVaultsQuery();
  const { wallet } = useWalletAccess();
  const subtitle = vault.apyUpdatedAt
    ? t('vaults.apyUpdated', { elapsed: formatElapsedTime(vault.apyUpdatedAt) })
    : undefined;

  return (
    <Screen
      title={vault.name}
      onRefresh={refetch}
      footer={<VaultActions vault={vault} />}
    >
      <OfflineNotice fetchedAt={fulfilledTimeStamp} />
      <VaultCard
        vault={vault}
        title={formatAssetLabel(vault.asset)}
        subtitle={subtitle}
      />
      {vault.isApyStale && vault.apy !== null && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t('vaults.apyStaleNotice')}
        />
      )}
      <WalletAccessNotice />
      {vault.position && <PositionCard position={vault.position} />}
      {vault.projection.length > 0 ? (
        <ProjectionCard
          projection={vault.projection}
          asset={asset}
          walletBalance={getWalletBalance(wallet, asset.id)}
        />
      ) : (
        <Notice message={t('vaults.projection.unavailable')} />
      )}
      <Notice tone="warning" message={t('vaults.riskNotice')} />
      {vault.accountId && <RecentVaultActivity accountId={vault.accountId} />}
      <SectionTitle title={t('vaults.vaultRisks')} />
      <Notice message={vault.riskText} />
      <Card>
        <CopyableRow
          label={t('vaults.contract')}
          value={vault.contract}
          format="address"
        />
      </Card>
    </Screen>
  );
}

export function VaultDetailScreen({ route }: RootScreenProps<'VaultDetail'>) {
  return (
    <VaultLoader vaultId={route.params.vaultId}>
      {(loadedVault) => <VaultDetail {...loadedVault} />}
    </VaultLoader>
  );
}
