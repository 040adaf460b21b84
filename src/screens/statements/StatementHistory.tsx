import { StyleSheet, View } from 'react-native';

import {
  Button,
  Notice,
  QueryContent,
  SectionTitle,
} from '../../components/common';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import { useListStatementPagesInfiniteQuery } from '../../store/api/statementPages';
import { spacing } from '../../styles/theme';
import { StatementRow } from './StatementRow';

export function StatementHistory() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = useListStatementPagesInfiniteQuery();
  const statements =
    query.currentData?.pages.flatMap((page) => page.items) ?? [];

  return (
    <View style={styles.container}>
      <SectionTitle title={t('statements.history.title')} />
      <QueryContent query={query}>
        {() =>
          statements.length > 0 ? (
            statements.map((statement) => (
              <StatementRow key={statement.id} statement={statement} />
            ))
          ) : (
            <Notice
              icon="document-text-outline"
              message={t('statements.history.empty')}
            />
          )
        }
      </QueryContent>
      {query.isFetchNextPageError && (
        <Notice tone="error" message={getErrorMessage(query.error)} />
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('statements.history.loadMore')}
          isLoading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
