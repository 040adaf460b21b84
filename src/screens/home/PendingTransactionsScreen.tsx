import { EmptyState, Screen } from '../../components/common';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useTranslation } from '../../hooks/useTranslation';

export function PendingTransactionsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('home.pending.title')} isScrollable={false}>
      <TransactionList
        filters={{ status: 'pending' }}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('home.pending.emptyTitle')}
            hint={t('home.pending.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
