import type { ReactElement } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { SupplierResponse } from '../../store/api/generated';
import { useListSupplierPagesInfiniteQuery } from '../../store/api/supplierPages';
import { spacing } from '../../styles/theme';
import {
  EmptyState,
  Notice,
  QueryContent,
  ScreenList,
  Skeleton,
} from '../common';

const FOOTER_STYLE = { paddingTop: spacing.sm };

interface SupplierListProps {
  search: string;
  header?: ReactElement;
  renderSupplier: (supplier: SupplierResponse) => ReactElement;
  /** Whether the empty state offers to add a supplier. */
  hasAddButton?: boolean;
}

/** Fills a `Screen` with `isScrollable={false}`. */
export function SupplierList({
  search,
  header,
  renderSupplier,
  hasAddButton = true,
}: SupplierListProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = useListSupplierPagesInfiniteQuery(debouncedSearch);
  // The previous results stay visible while a search loads.
  const data = query.isFetching ? query.data : query.currentData;
  const suppliers = data?.pages.flatMap((page) => page.items) ?? [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderEmptyState() {
    const addAction = {
      label: t('suppliers.addFirst'),
      onPress: () => navigation.navigate('SupplierForm'),
    };
    return debouncedSearch ? (
      <EmptyState icon="search-outline" title={t('common.noMatches')} />
    ) : (
      <EmptyState
        icon="people-outline"
        title={t('suppliers.emptyTitle')}
        hint={t('suppliers.emptyHint')}
        action={hasAddButton ? addAction : undefined}
      />
    );
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <Skeleton rowCount={1} />;
    }
    return query.isFetchNextPageError ? (
      <Notice
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: loadNextPage }}
      />
    ) : null;
  }

  return (
    <ScreenList
      data={suppliers}
      keyExtractor={(supplier) => supplier.id}
      renderItem={({ item }) => renderSupplier(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query}>{renderEmptyState}</QueryContent>
      }
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={FOOTER_STYLE}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}
