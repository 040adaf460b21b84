import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState, SectionTitle } from '../common';
import { TransactionList, type TransactionListProps } from './TransactionList';

interface AccountTransactionListProps extends Pick<
  TransactionListProps,
  'header' | 'onRefresh'
> {
  /** A fiat account, a wallet asset or a vault position. */
  accountId: string;
}

export function AccountTransactionList({
  accountId,
  header,
  onRefresh,
}: AccountTransactionListProps) {
  const { t } = useTranslation();

  return (
    <TransactionList
      filters={{ accountId }}
      onRefresh={onRefresh}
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
