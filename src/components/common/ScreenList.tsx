import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../styles/theme';

interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'contentContainerStyle'
> {
  onRefresh?: () => unknown;
}

// By default FlashList anchors the first visible row, which hides rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list that fills a `Screen` with `isScrollable={false}`. */
export function ScreenList<Item>({
  onRefresh,
  ...listProps
}: ScreenListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: bottomInset,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
});
