import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { VaultPositionResponse } from '../../store/api/generated';
import { BalanceCard } from '../common';

interface VaultPositionCardProps {
  position: VaultPositionResponse;
  subtitle: string;
  displayCurrency: string;
}

export function VaultPositionCard({
  position: { vaultId, vaultName, asset, currentValue, value },
  subtitle,
  displayCurrency,
}: VaultPositionCardProps) {
  const navigation = useRootNavigation();
  const { formatBalance, formatValue } = useBalanceFormatter();

  return (
    <BalanceCard
      icon="trending-up"
      title={vaultName}
      subtitle={subtitle}
      value={formatBalance(currentValue, asset, { hasSymbol: false })}
      caption={formatValue(value, displayCurrency)}
      onPress={() => navigation.navigate('VaultDetail', { vaultId })}
    />
  );
}
