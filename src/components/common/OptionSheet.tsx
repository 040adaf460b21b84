import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/theme';
import { joinDetails, matchesSearch } from '../../utils/text';
import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { OptionRow, type SelectOption } from './OptionRow';
import { SearchInput } from './SearchInput';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  options: SelectOption<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

/** A single-choice list in a bottom sheet. Long lists get a search field. */
export function OptionSheet<Value extends string>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function closeSheet() {
    setQuery('');
    onClose();
  }

  function renderOption(option: SelectOption<Value>) {
    const selectOption = () => {
      closeSheet();
      onSelect(option.value);
    };
    return (
      <OptionRow
        key={option.value}
        option={option}
        isSelected={option.value === value}
        onPress={selectOption}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeSheet}
      isScrollable={!isSearchable}
    >
      {isSearchable ? (
        <>
          <View style={styles.search}>
            <SearchInput
              label={t('common.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <FlatList
            data={options.filter(({ label, description }) =>
              matchesSearch(joinDetails(label, description), query),
            )}
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => renderOption(item)}
            initialNumToRender={16}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <EmptyState icon="search-outline" title={t('common.noMatches')} />
            }
          />
        </>
      ) : (
        <View role="radiogroup" style={styles.options}>
          {options.map(renderOption)}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  options: { marginHorizontal: -spacing.lg },
});
