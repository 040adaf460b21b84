import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { SupplierResponse } from '../../store/api/generated';
import { spacing } from '../../styles/theme';
import { SearchInput } from '../common';
import { SupplierList } from './SupplierList';

interface SearchableSupplierListProps {
  renderSupplier: (supplier: SupplierResponse) => ReactElement;
  hasAddButton?: boolean;
}

export function SearchableSupplierList(listProps: SearchableSupplierListProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          fill="surface"
          label={t('suppliers.search')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <SupplierList search={search} {...listProps} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
