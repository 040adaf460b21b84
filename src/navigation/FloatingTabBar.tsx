import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../components/common';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useTranslation } from '../hooks/useTranslation';
import { radii, sizes, spacing } from '../styles/theme';
import { QuickActionsButton } from './QuickActionsButton';
import { SpringPressable } from './SpringPressable';
import type { TabParams } from './types';

const LEADING_TAB_COUNT = 2;

const TABS = {
  HomeTab: { icon: 'home', labelKey: 'common.tabs.home' },
  ActivityTab: { icon: 'receipt', labelKey: 'common.tabs.activity' },
  PayTab: { icon: 'paper-plane', labelKey: 'common.tabs.pay' },
  MenuTab: { icon: 'menu', labelKey: 'common.tabs.more' },
} as const;

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) {
    return null;
  }

  const tabs = state.routes.map((route, index) => {
    const { icon, labelKey } = TABS[route.name as keyof TabParams];
    const isFocused = index === state.index;
    const tone = isFocused ? 'primary' : 'textSecondary';

    function selectTab() {
      // The focused tab's stack pops to its first screen on this event.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) {
        navigation.navigate(route.name);
      }
    }

    return (
      <SpringPressable
        key={route.key}
        role="tab"
        aria-label={t(labelKey)}
        aria-selected={isFocused}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon
          name={isFocused ? icon : `${icon}-outline`}
          size={26}
          tone={tone}
        />
        <AppText
          variant="labelSmall"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(labelKey)}
        </AppText>
      </SpringPressable>
    );
  });

  const bottomOffset = Math.max(insets.bottom + spacing.xs, spacing.lg);

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[styles.scrim, { height: bottomOffset + sizes.tabBar }]}
      />
      <View
        role="tablist"
        style={[
          styles.container,
          {
            bottom: bottomOffset,
            backgroundColor: colors.surface,
            borderColor: colors.outline,
            boxShadow: shadows.floating,
          },
        ]}
      >
        <View style={styles.side}>{tabs.slice(0, LEADING_TAB_COUNT)}</View>
        <QuickActionsButton />
        <View style={styles.side}>{tabs.slice(LEADING_TAB_COUNT)}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Fades out the content that scrolls beside and below the bar.
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.balanceCard,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1 },
});
