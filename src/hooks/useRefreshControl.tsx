import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from './useAppTheme';

/** Returns a list's `refreshControl`, which spins until the result of `onRefresh` resolves. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
