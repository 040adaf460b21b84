import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value extends string = string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.container,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant="labelLarge"
              tone={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderWidth: 1,
    borderRadius: radii.balanceCard,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
  },
});
