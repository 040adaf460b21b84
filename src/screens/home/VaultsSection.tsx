import { VaultPositionCard } from '../../components/account/VaultPositionCard';
import { MenuRow, SectionTitle } from '../../components/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Overview } from '../../store/api/generated';

interface VaultsSectionProps {
  overview: Overview;
}

export function VaultsSection({ overview }: VaultsSectionProps) {
  const { t } = useTranslation();
  const { formatAssetLabel, formatPercent } = useFormatters();
  const navigation = useRootNavigation();
  const { features } = useCurrentUser();
  const openVaults = () => navigation.navigate('Vaults');

  if (overview.vaultPositions.length === 0) {
    return (
      features.canUseVaults &&
      overview.wallet !== null && (
        <>
          <SectionTitle title={t('home.vaults.title')} />
          <MenuRow
            icon="trending-up"
            title={t('home.vaults.emptyTitle')}
            subtitle={t('home.vaults.emptyHint')}
            onPress={openVaults}
          />
        </>
      )
    );
  }
  return (
    <>
      <SectionTitle
        title={t('home.vaults.title')}
        action={{ label: t('home.vaults.open'), onPress: openVaults }}
      />
      {overview.vaultPositions.map((position) => (
        <VaultPositionCard
          key={position.vaultId}
          position={position}
          subtitle={
            position.apy === null
              ? formatAssetLabel(position.asset)
              : t('home.vaults.apy', { apy: formatPercent(position.apy) })
          }
          displayCurrency={overview.currency}
        />
      ))}
    </>
  );
}
