import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterPillProps {
  label: string;
  isActive: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function FilterPill({
  label,
  isActive,
  onPress,
  accessibilityLabel = label,
}: FilterPillProps) {
  const { colors } = useAppTheme();
  const pillColors = isActive
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={styles.container}
    >
      <View style={[styles.pill, pillColors]}>
        <AppText variant="labelLarge" tone={isActive ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
