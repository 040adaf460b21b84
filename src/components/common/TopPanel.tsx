import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';

interface TopPanelProps extends ViewProps {
  bottomRadius?: number;
}

/** The surface at the top of a tab, which continues behind the status bar. */
export function TopPanel({
  bottomRadius = radii.panel,
  style,
  ...viewProps
}: TopPanelProps) {
  const { colors, shadows } = useAppTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.container,
        {
          backgroundColor: colors.surface,
          boxShadow: shadows.card,
          borderBottomLeftRadius: bottomRadius,
          borderBottomRightRadius: bottomRadius,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
});
