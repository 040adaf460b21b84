import { SectionTitle } from '../../components/common';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useListTransactionPagesInfiniteQuery } from '../../store/api/transactionPages';

const ROW_COUNT = 3;

interface RecentVaultActivityProps {
  accountId: string;
}

export function RecentVaultActivity({ accountId }: RecentVaultActivityProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { currentData } = useListTransactionPagesInfiniteQuery({ accountId });
  const transactions = currentData?.pages[0]?.items ?? [];
  const action = {
    label: t('vaults.activity.seeAll'),
    onPress: () => navigation.navigate('VaultActivity', { accountId }),
  };

  if (transactions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('vaults.activity.title')}
        action={transactions.length > ROW_COUNT ? action : undefined}
      />
      {transactions.slice(0, ROW_COUNT).map((transaction) => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          accountId={accountId}
        />
      ))}
    </>
  );
}
