import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { getTint, radii, spacing, type Tone } from '../../styles/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

/** A tinted label. Its text reaches 4.5:1 contrast only on the surface color. */
export function Badge({ label, tone = 'primary' }: BadgeProps) {
  const { colors } = useAppTheme();

  return (
    <View
      style={[styles.container, { backgroundColor: getTint(colors[tone]) }]}
    >
      <AppText variant="labelSmall" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
