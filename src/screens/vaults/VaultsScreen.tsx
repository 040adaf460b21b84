import { VaultPositionCard } from '../../components/account/VaultPositionCard';
import {
  EmptyState,
  Notice,
  OfflineNotice,
  QueryContent,
  Screen,
  SectionTitle,
} from '../../components/common';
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
      {positions.map((position) => (
        <VaultPositionCard
          key={position.vaultId}
          position={position}
          subtitle={formatAssetLabel(position.asset)}
          displayCurrency={currency}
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
