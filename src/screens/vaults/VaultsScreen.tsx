import {
  BalanceCard,
  EmptyState,
  Notice,
  OfflineNotice,
  QueryContent,
  Screen,
  SectionTitle,
} from '../../components/common';
import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useListVaultsQuery, type VaultList } from '../../store/api/generated';
import { VaultCard } from './VaultCard';

interface VaultSectionsProps {
  vaultList: VaultList;
}

function VaultSections({
  vaultList: { items: vaults, currency },
}: VaultSectionsProps) {
  const { t } = useTranslation();
  const { formatAssetLabel } = useFormatters();
  const { formatBalance, formatValue } = useBalanceFormatter();
  const navigation = useRootNavigation();
  const positions = vaults.flatMap(({ position }) => position ?? []);
  const availableVaults = vaults.filter(({ canDeposit }) => canDeposit);

  if (positions.length === 0 && availableVaults.length === 0) {
    return (
      <EmptyState
        icon="trending-up"
        title={t('vaults.empty.title')}
        hint={t('vaults.empty.hint')}
      />
    );
  }
  return (
    <>
      {positions.length > 0 && <SectionTitle title={t('vaults.positions')} />}
      {positions.map(({ vaultId, vaultName, asset, currentValue, value }) => (
        <BalanceCard
          key={vaultId}
          icon="trending-up"
          title={vaultName}
          subtitle={formatAssetLabel(asset)}
          value={formatBalance(currentValue, asset, { hasSymbol: false })}
          caption={formatValue(value, currency)}
          onPress={() => navigation.navigate('VaultDetail', { vaultId })}
        />
      ))}
      {availableVaults.length > 0 && (
        <SectionTitle title={t('vaults.available')} />
      )}
      {availableVaults.map((vault) => (
        <VaultCard
          key={vault.id}
          vault={vault}
          title={vault.name}
          subtitle={formatAssetLabel(vault.asset)}
          onPress={() =>
            navigation.navigate('VaultDetail', { vaultId: vault.id })
          }
        />
      ))}
      <Notice tone="warning" message={t('vaults.riskNotice')} />
    </>
  );
}

export function VaultsScreen() {
  const { t } = useTranslation();
  const vaultsQuery = useListVaultsQuery();

  return (
    <Screen title={t('vaults.title')} onRefresh={vaultsQuery.refetch}>
      <OfflineNotice fetchedAt={vaultsQuery.fulfilledTimeStamp} />
      <QueryContent query={vaultsQuery}>
        {(vaultList) => <VaultSections vaultList={vaultList} />}
      </QueryContent>
    </Screen>
  );
}
