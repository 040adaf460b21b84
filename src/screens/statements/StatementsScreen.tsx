import { EmptyState, QueryContent, Screen } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/types';
import { useListStatementAccountsQuery } from '../../store/api/generated';
import { StatementForm } from './StatementForm';
import { StatementHistory } from './StatementHistory';

export function StatementsScreen({ route }: RootScreenProps<'Statements'>) {
  const { t } = useTranslation();
  // Opening an account does not invalidate this list, so it is refetched on each visit.
  const query = useListStatementAccountsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const accounts = query.currentData?.items ?? [];
  const initialAccountId = accounts.find(
    ({ id }) => id === route.params?.accountId,
  )?.id;

  if (accounts.length > 0) {
    return (
      // The key resets the form if the requested account arrives after a cached list without it.
      <StatementForm
        key={initialAccountId}
        accounts={accounts}
        initialAccountId={initialAccountId}
      >
        <StatementHistory />
      </StatementForm>
    );
  }
  return (
    <Screen title={t('statements.title')} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="document-text-outline"
            title={t('statements.noAccounts.title')}
            hint={t('statements.noAccounts.hint')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
