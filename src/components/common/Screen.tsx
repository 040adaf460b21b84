import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../styles/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** A full-width `TopPanel` above the content. */
  panel?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  /** Set to false if the child is a `ScreenList`, which scrolls and pads itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  panel,
  footer,
  onRefresh,
  isScrollable = true,
  contentStyle,
  ...headerProps
}: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAvoidingView
      // Android is edge-to-edge and does not resize the window, so both platforms need padding.
      behavior="padding"
      // The keyboard covers the home bar and the tab bar, so their inset is subtracted.
      keyboardVerticalOffset={footer ? spacing.md - bottomInset : 0}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {panel && isScrollable ? (
        <View
          style={[styles.panelBackdrop, { backgroundColor: colors.surface }]}
        />
      ) : null}
      <View
        style={{
          // Covers the top edge of the panel's shadow.
          zIndex: 1,
          height: insets.top,
          backgroundColor: panel ? colors.surface : colors.background,
        }}
      />
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            {
              backgroundColor: colors.background,
              paddingBottom: footer ? spacing.md : bottomInset,
            },
          ]}
        >
          {panel}
          <View style={[styles.content, contentStyle]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>
          {panel}
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Continues the panel's color while iOS overscrolls at the top.
  panelBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
  },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
