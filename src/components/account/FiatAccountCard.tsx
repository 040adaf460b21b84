import { useBalanceFormatter } from '../../hooks/useBalanceFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { FiatAccountResponse } from '../../store/api/generated';
import { maskAccountNumber } from '../../utils/identifiers';
import { joinDetails } from '../../utils/text';
import { BalanceCard } from '../common';
import { AccountBadge } from './AccountBadge';

interface FiatAccountCardProps {
  account: FiatAccountResponse;
  displayCurrency: string;
}

export function FiatAccountCard({
  account,
  displayCurrency,
}: FiatAccountCardProps) {
  const navigation = useRootNavigation();
  const { formatCurrencyName, getDisplaySymbol } = useFormatters();
  const { formatBalance, formatValue } = useBalanceFormatter();
  const accountNumber = account.iban ?? account.accountNumber;

  return (
    <BalanceCard
      title={formatCurrencyName(account.currency)}
      subtitle={joinDetails(
        account.rail,
        accountNumber && maskAccountNumber(accountNumber),
      )}
      symbol={getDisplaySymbol(account.currency)}
      value={formatBalance(account.balance, account.currency)}
      caption={
        account.currency === displayCurrency
          ? null
          : formatValue(account.value, displayCurrency)
      }
      badge={<AccountBadge account={account} />}
      onPress={() =>
        navigation.navigate('AccountDetail', { accountId: account.id })
      }
    />
  );
}
