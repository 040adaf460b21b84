import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { AccountBalance } from '../../store/api/generated';
import { formatNetworkName } from '../../utils/assets';
import { BalanceCard } from '../common';
import { AccountBadge } from './AccountBadge';

interface WalletAssetCardProps {
  account: AccountBalance;
  displayCurrency: string;
}

export function WalletAssetCard({
  account,
  displayCurrency,
}: WalletAssetCardProps) {
  const navigation = useRootNavigation();
  const { formatBalance, formatValue } = useBalanceFormatter();
  const { asset } = account;

  return (
    <BalanceCard
      title={asset.symbol}
      subtitle={asset.network ? formatNetworkName(asset.network) : undefined}
      icon={asset.kind === 'gas' ? 'diamond-outline' : 'wallet-outline'}
      value={formatBalance(account.balance, asset.id, { hasSymbol: false })}
      caption={formatValue(account.value, displayCurrency)}
      badge={<AccountBadge account={account} />}
      onPress={() =>
        navigation.navigate('AccountDetail', { accountId: account.id })
      }
    />
  );
}
