import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../styles/theme';

/** Returns the bottom padding that keeps content clear of the home bar and the floating tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return bottom + spacing.lg + (isInsideTabs ? sizes.tabBar + spacing.lg : 0);
}
