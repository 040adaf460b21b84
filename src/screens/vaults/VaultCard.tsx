import { Badge, BalanceCard } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { VaultResponse } from '../../store/api/generated';
import { getYieldTone } from './getYieldTone';

interface VaultCardProps {
  vault: VaultResponse;
  title: string;
  subtitle: string | undefined;
  onPress?: () => void;
}

export function VaultCard({
  vault: { apy, isApyStale },
  ...cardProps
}: VaultCardProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  if (apy === null) {
    return (
      <BalanceCard
        {...cardProps}
        icon="trending-up"
        value={t('vaults.apyUnknown')}
        caption={t('vaults.apyPending')}
      />
    );
  }
  return (
    <BalanceCard
      {...cardProps}
      icon="trending-up"
      value={formatPercent(apy)}
      valueTone={isApyStale ? 'textSecondary' : getYieldTone(apy)}
      caption={t('vaults.variableApy')}
      badge={
        isApyStale && <Badge label={t('vaults.apyStale')} tone="warning" />
      }
    />
  );
}
