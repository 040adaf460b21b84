import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { TransactionFilters } from '../../store/api/transactionPages';
import { spacing } from '../../styles/theme';
import type { TransactionListEntry } from '../../utils/transactions';
import {
  Notice,
  OfflineNotice,
  QueryContent,
  ScreenList,
  Skeleton,
} from '../common';
import { DateHeading } from './DateHeading';
import { TransactionRow } from './TransactionRow';
import { useTransactionEntries } from './useTransactionEntries';

export interface TransactionListProps {
  filters: TransactionFilters;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** When the data of `header` was fetched. Offline, it is shown if no rows are cached. */
  headerFetchedAt?: number;
  emptyState: ReactNode;
  /** Refetches the data of `header` on pull to refresh. */
  onRefresh?: () => unknown;
}

function getEntryKey(entry: TransactionListEntry): string {
  return typeof entry === 'string' ? entry : entry.id;
}

function getEntryType(entry: TransactionListEntry): string {
  return typeof entry === 'string' ? 'heading' : 'row';
}

/** A paginated list, grouped by booking date, that fills a `Screen` with `isScrollable={false}`. */
export function TransactionList({
  filters,
  header,
  headerFetchedAt,
  emptyState,
  onRefresh,
}: TransactionListProps) {
  const { t } = useTranslation();
  const { query, entries, hasNextPage, requestNextPage } =
    useTransactionEntries(filters);
  const accountId = filters.accountId ?? undefined;

  const renderEntry = useCallback(
    ({ item }: ListRenderItemInfo<TransactionListEntry>) =>
      typeof item === 'string' ? (
        <DateHeading bookingDate={item} />
      ) : (
        <TransactionRow transaction={item} accountId={accountId} />
      ),
    [accountId],
  );

  const nextPageStatus = query.isError ? (
    <Notice
      message={t('transactions.nextPageFailed')}
      action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
    />
  ) : (
    <Skeleton rowCount={1} />
  );

  return (
    <ScreenList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1.5}
      onRefresh={() =>
        Promise.all([
          query.refetch({ refetchCachedPages: false }),
          onRefresh?.(),
        ])
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice
            fetchedAt={query.fulfilledTimeStamp ?? headerFetchedAt}
          />
          {header}
        </View>
      }
      ListEmptyComponent={
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      }
      ListFooterComponent={
        hasNextPage ? <View style={styles.footer}>{nextPageStatus}</View> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
