import type { RouteProp } from '@react-navigation/native';

import { AccountStatusNotice } from '../../components/account/AccountStatusNotice';
import { EmptyState, QueryContent, Screen } from '../../components/common';
import { AccountTransactionList } from '../../components/transactions/AccountTransactionList';
import { BalanceVisibilityButton } from '../../components/account/BalanceVisibilityButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootStackParams } from '../../navigation/types';
import { useGetOverviewQuery } from '../../store/api/generated';
import { AccountSummaryCard } from './AccountSummaryCard';
import { BankDetailsSection } from './BankDetailsSection';

interface AccountDetailScreenProps {
  route: RouteProp<RootStackParams, 'AccountDetail'>;
}

/** Shows a fiat account or a wallet asset. */
export function AccountDetailScreen({ route }: AccountDetailScreenProps) {
  const { t } = useTranslation();
  const { formatAccountName } = useFormatters();
  const query = useGetOverviewQuery();
  const overview = query.data;
  const { accountId } = route.params;
  const fiatAccount = overview?.accounts.find(({ id }) => id === accountId);
  const account =
    fiatAccount ?? overview?.wallet?.assets.find(({ id }) => id === accountId);

  if (!overview || !account) {
    return (
      <Screen title={t('account.title')}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="wallet-outline"
              title={t('account.missing.title')}
              hint={t('account.missing.hint')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={formatAccountName(account.asset.id)}
      headerRight={<BalanceVisibilityButton />}
      isScrollable={false}
    >
      <AccountTransactionList
        accountId={accountId}
        onRefresh={query.refetch}
        headerFetchedAt={query.fulfilledTimeStamp}
        header={
          <>
            <AccountStatusNotice status={account.status} />
            <AccountSummaryCard
              account={account}
              displayCurrency={overview.currency}
            />
            {fiatAccount && fiatAccount.status !== 'closed' && (
              <BankDetailsSection account={fiatAccount} />
            )}
          </>
        }
      />
    </Screen>
  );
}
