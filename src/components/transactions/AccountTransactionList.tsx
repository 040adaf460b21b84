import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState, SectionTitle } from '../common';
import { TransactionList, type TransactionListProps } from './TransactionList';

interface AccountTransactionListProps extends Pick<
  TransactionListProps,
  'header' | 'headerFetchedAt' | 'onRefresh'
> {
  /** A fiat account, a wallet asset or a vault position. */
  accountId: string;
}

export function AccountTransactionList({
  accountId,
  header,
  ...listProps
}: AccountTransactionListProps) {
  const { t } = useTranslation();

  return (
    <TransactionList
      {...listProps}
      filters={{ accountId }}
      header={
        <>
          {header}
          <SectionTitle title={t('transactions.accountList.title')} />
        </>
      }
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={t('transactions.accountList.emptyTitle')}
          hint={t('transactions.accountList.emptyHint')}
        />
      }
    />
  );
}
