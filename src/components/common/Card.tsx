import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';

interface CardProps extends ViewProps {
  /** `raised` is round and casts a shadow. It holds a screen's main figure. */
  variant?: 'flat' | 'raised';
}

export function Card({ variant = 'flat', style, ...viewProps }: CardProps) {
  const { colors, shadows } = useAppTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.container,
        { backgroundColor: colors.surface },
        variant === 'raised' && [styles.raised, { boxShadow: shadows.card }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  raised: { padding: 18, borderRadius: radii.balanceCard },
});
