import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen, SearchPanel } from '../../components/common';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTranslation } from '../../hooks/useTranslation';
import { useGetActivitySummaryQuery } from '../../store/api/generated';
import type { TransactionFilters } from '../../store/api/transactionPages';
import { spacing } from '../../styles/theme';
import { ActivityFilterBar } from './ActivityFilterBar';
import { ActivitySummaryCard } from './ActivitySummaryCard';

export function ActivityScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedFilters, setSelectedFilters] = useState<TransactionFilters>(
    {},
  );
  const search = useDebouncedValue(searchText.trim());
  const filters = { ...selectedFilters, search: search || undefined };
  const isFiltered = Object.values(filters).some(Boolean);
  const summaryQuery = useGetActivitySummaryQuery(filters);

  function clearFilters() {
    setSearchText('');
    setSelectedFilters({});
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('activity.noMatches.title')}
      hint={t('activity.noMatches.hint')}
      action={{ label: t('activity.noMatches.action'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('activity.empty.title')}
      hint={t('activity.empty.hint')}
    />
  );

  return (
    <Screen
      hasBackButton={false}
      isScrollable={false}
      panel={
        <SearchPanel
          title={t('common.tabs.activity')}
          label={t('activity.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <View style={styles.filterBar}>
        <ActivityFilterBar
          filters={selectedFilters}
          onChange={(changes) =>
            setSelectedFilters({ ...selectedFilters, ...changes })
          }
        />
      </View>
      <TransactionList
        // The key resets the scroll position when the filters change.
        key={JSON.stringify(filters)}
        filters={filters}
        header={
          <ActivitySummaryCard
            summary={summaryQuery.currentData}
            isLoading={summaryQuery.isFetching}
          />
        }
        emptyState={emptyState}
        onRefresh={summaryQuery.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
